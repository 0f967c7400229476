import {
  formatClockDelta,
  formatClockTime,
  formatCountdown,
  formatPenaltyMinutes,
  formatPeriod,
  formatScore,
  formatShootingPercentage,
  formatSkaters,
  formatSpokenTime,
} from '@/domain/text/format';

test.each([
  [1_200_000, '20:00'],
  [545_000, '9:05'],
  [60_001, '1:01'],
  [59_901, '1:00'],
  [59_900, '59.9'],
  [1, '0.1'],
  [0, '0.0'],
])('the main clock shows %i ms as %s', (remainingMs, expectedText) => {
  expect(formatClockTime(remainingMs)).toBe(expectedText);
});

test.each([
  [119_001, '2:00'],
  [42_700, '0:43'],
  [1, '0:01'],
  [0, '0:00'],
])('a penalty countdown shows %i ms as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});

test('periods are labelled 1st to 3rd, OT, 2OT and up', () => {
  expect([1, 2, 3, 4, 5, 6].map(formatPeriod)).toEqual(['1st', '2nd', '3rd', 'OT', '2OT', '3OT']);
});

test('scores and skater counts read home first', () => {
  expect([formatScore({ home: 2, away: 3 }), formatSkaters({ home: 4, away: 5 })]).toEqual(['2–3', '4v5']);
});

test('penalty minutes show seconds only when there are some', () => {
  expect([0, 240, 270].map(formatPenaltyMinutes)).toEqual(['0', '4', '4:30']);
});

test.each([
  [2, 25, '8.0%'],
  [2, 3, '66.7%'],
  [1, 16, '6.3%'],
  [0, 9, '0.0%'],
  [0, 0, '—'],
])('%i goals on %i shots is %s', (goalCount, shotCount, expectedText) => {
  expect(formatShootingPercentage(goalCount, shotCount)).toBe(expectedText);
});

test.each([
  [10_000, '+10 s'],
  [-4300, '−4.3 s'],
  [20, '+0.1 s'],
  [-90_000, '−1:30'],
])('an adjustment of %i ms reads %s', (deltaMs, expectedText) => {
  expect(formatClockDelta(deltaMs)).toBe(expectedText);
});

test.each([
  [754_000, '12:34 left'],
  [42_700, '0:43 left'],
])('a stopped time of %i ms is spoken as %s', (remainingMs, expectedText) => {
  expect(formatSpokenTime(remainingMs, false)).toBe(expectedText);
});

test.each([
  [120_000, 'under 2 min left'],
  [60_001, 'under 2 min left'],
  [60_000, 'under 1 min left'],
  [1, 'under 1 min left'],
])('a running time of %i ms is spoken as %s', (remainingMs, expectedText) => {
  expect(formatSpokenTime(remainingMs, true)).toBe(expectedText);
});
