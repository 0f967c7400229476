import { listEvents } from '@/domain/events';
import {
  COMMON_INFRACTIONS,
  getDefaultPenaltyType,
  getInfraction,
  MORE_INFRACTIONS,
} from '@/domain/infractions';
import { getPenaltyBox } from '@/domain/penalty-box/getPenaltyBox';
import { getTeamStatistics } from '@/domain/statistics';
import { createTestGame } from '@/test/createTestGame';

const createGameWithQueue = () =>
  createTestGame().addPenalty('10:00', 'away', 1).addPenalty('9:30', 'away', 2).addPenalty('9:00', 'away', 3);

test.each([
  ['minor', ['#7 2:00'], '5v4', 120],
  ['double_minor', ['#7 4:00'], '5v4', 240],
  ['major', ['#7 5:00'], '5v4', 300],
  ['misconduct', ['#7 10:00'], '5v5', 600],
  ['game_misconduct', [], '5v5', 600],
] as const)(
  'a %s shows %j, plays %s and totals %i s',
  (penaltyType, expectedBox, expectedSkaters, expectedSec) => {
    const game = createTestGame().addPenalty('10:00', 'away', 7, penaltyType);

    expect(game.getBox('away')).toEqual(expectedBox);
    expect(game.getSkaters()).toBe(expectedSkaters);
    expect(getTeamStatistics(game.state).away.penaltySec).toBe(expectedSec);
  },
);

test('a penalty counts down only while the game clock runs', () => {
  const game = createTestGame().addPenalty('10:00', 'away', 7).playUntil('9:20').advanceTime(600_000);

  expect(game.startClock().getBox('away')).toEqual(['#7 1:20']);
});

test('a penalty that reaches 0 is expired and logs penalty_end', () => {
  const game = createTestGame().addPenalty('10:00', 'away', 7).startClock().advanceTime(120_000);

  expect(game.state.penalties).toMatchObject([{ status: 'expired', remainingMs: 0 }]);
  expect(listEvents(game.state, 'penalty_end')).toMatchObject([
    { team: 'away', period: 1, clockMs: 480_000 },
  ]);
});

test('a penalty that expires with the period ends in that period', () => {
  const game = createTestGame().addPenalty('2:00', 'away', 7).playUntil('2nd 19:00');

  expect(listEvents(game.state, 'penalty_end')).toMatchObject([{ period: 1, clockMs: 0 }]);
});

test('a penalty carries over to the next period', () => {
  const game = createTestGame().addPenalty('0:45', 'away', 7).playUntil('2nd 20:00');

  expect(game.getBox('away')).toEqual(['#7 1:15']);
});

test('a double minor counts its segments', () => {
  const game = createTestGame().addPenalty('10:00', 'away', 7, 'double_minor');

  expect(game.state.penalties).toMatchObject([{ minutes: 4, minorSegmentsLeft: 2 }]);
  expect(game.playUntil('8:00').state.penalties).toMatchObject([{ status: 'active', minorSegmentsLeft: 1 }]);
});

test('a third skater-reducing penalty is queued', () => {
  const game = createGameWithQueue().playUntil('8:30');

  expect(game.getBox('away')).toEqual(['#1 0:30', '#2 1:00', '#3 2:00 queued']);
  expect(game.getSkaters()).toBe('5v3');
});

test('a queued penalty starts when a slot frees', () => {
  expect(createGameWithQueue().playUntil('7:50').getBox('away')).toEqual(['#2 0:20', '#3 1:50']);
});

test('a misconduct runs while both slots are taken', () => {
  const game = createGameWithQueue().addPenalty('9:00', 'away', 4, 'misconduct');

  expect(game.getActivePlayerNumbers('away')).toEqual([1, 2, 4]);
});

test.each([
  [4, '4v3'],
  [3, '3v3'],
])('with %i skaters a side, two penalties leave %s', (skaters, expectedSkaters) => {
  const game = createTestGame({ skaters }).addPenalty('10:00', 'away', 1).addPenalty('9:30', 'away', 2);

  expect(game.getSkaters()).toBe(expectedSkaters);
});

test('an undone penalty leaves the box and the penalty minutes', () => {
  const game = createTestGame().addPenalty('10:00', 'away', 7).undoEvent();

  expect(game.getSkaters()).toBe('5v5');
  expect(getTeamStatistics(game.state).away.penaltySec).toBe(0);
});

test('the next change in strength skips an expiry that a queued penalty replaces', () => {
  expect(getPenaltyBox(createGameWithQueue().state).msUntilStrengthChange).toBe(90_000);
});

test('the picker has 14 common infractions and 10 more', () => {
  expect([COMMON_INFRACTIONS.length, MORE_INFRACTIONS.length]).toEqual([14, 10]);
});

test.each([
  ['tripping', 'minor'],
  ['fighting', 'major'],
  ['misconduct', 'misconduct'],
  ['game_misconduct', 'game_misconduct'],
])('%s defaults to a %s', (code, expectedType) => {
  expect(getDefaultPenaltyType(getInfraction(code))).toBe(expectedType);
});
