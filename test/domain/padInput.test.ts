import { applyClockKey, createClockInput, parseClockInput, shiftClockInput } from '@/domain/text/clockInput';
import { formatCountdown } from '@/domain/text/format';
import { applyPlayerKey, createPlayerNumberInput } from '@/domain/text/playerNumberInput';

/** `<` stands for the backspace key. */
function splitKeys(keys: string) {
  return [...keys].map((key) => (key === '<' ? 'backspace' : key));
}

test.each([
  [[null], '0', [0]],
  [[null], '7<', [null]],
  [[null], '275', [5]],
  [[27], '4', [4]],
  [[27], '<9', [29]],
  [[null, null, null], '07198', [7, 19, 8]],
  [[null, null, null], '19<8', [18, null, null]],
  [[19, 8, 4], '213', [3, 8, 4]],
])('player numbers %j with keys %s become %j', (numbers, keys, expectedNumbers) => {
  const input = splitKeys(keys).reduce(applyPlayerKey, createPlayerNumberInput(numbers));

  expect(input.numbers).toEqual(expectedNumbers);
});

test.each([
  ['1241', 761_000],
  ['45', 45_000],
  ['1.5', 1500],
  ['.5', 500],
  ['1..5', 1500],
  ['<1', 751_000],
  ['12419', 9000],
  ['175', null],
])('the clock 12:34 with keys %s becomes %s ms', (keys, expectedMs) => {
  const input = splitKeys(keys).reduce(applyClockKey, createClockInput('12:34'));

  expect(parseClockInput(input)).toBe(expectedMs);
});

test('a shifted time stays within its range', () => {
  const range = { minimumMs: 0, maximumMs: 1_200_000 };

  const input = shiftClockInput(createClockInput('19:58'), 5000, range, formatCountdown);

  expect(parseClockInput(input)).toBe(1_200_000);
});
