import { createClockTimeSchema, formatClockKeys } from '@/domain/text/parseClockTime';

const schema = createClockTimeSchema(0, 1_200_000);

test.each([
  ['12:41', 761_000],
  [' 20:00 ', 1_200_000],
  ['0:00', 0],
  ['45', 45_000],
  ['1.5', 1500],
  ['59.9', 59_900],
])('"%s" is %i ms', (text, expectedMs) => {
  expect(schema.parse(text)).toBe(expectedMs);
});

test.each([
  ['20:01', 'Enter a time from 0:00 to 20:00.'],
  ['', 'Enter a time from 0:00 to 20:00.'],
  ['-1', 'Enter a time from 0:00 to 20:00.'],
  ['abc', 'Enter a time from 0:00 to 20:00.'],
  ['1:60', 'Seconds go up to 59. Enter a time from 0:00 to 20:00.'],
  ['1:30.5', 'Tenths are for the last minute. Enter a time from 0:00 to 20:00.'],
])('"%s" is refused with the valid range', (text, expectedMessage) => {
  expect(schema.safeParse(text).error?.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});

test('a minimum above zero is enforced and named', () => {
  expect(createClockTimeSchema(100, 300_000).safeParse('0:00').error?.issues[0]?.message).toBe(
    'Enter a time from 0.1 to 5:00.',
  );
});

test.each([
  ['', '0:00'],
  ['45', '0:45'],
  ['1241', '12:41'],
  ['1.5', '1.5'],
  ['.5', '0.5'],
])('the keys "%s" spell %s', (keys, expectedText) => {
  expect(formatClockKeys(keys)).toBe(expectedText);
});
