import { findLatestEvent } from '@/domain/events';
import { getPeriodStatistics, getTeamStatistics } from '@/domain/statistics';
import { createTestGame } from '@/test/createTestGame';

test('shots are shot events plus goal events', () => {
  const game = createTestGame().addShot('19:00', 'home').addShot('19:00', 'home').addGoal('18:00', 'home');

  expect(getTeamStatistics(game.state)).toMatchObject({ home: { goals: 1, shots: 3 }, away: { shots: 0 } });
});

test('undoing a goal marks it undone and removes its shot', () => {
  const game = createTestGame().addGoal('18:00', 'home');
  const goalId = game.lastEventId;

  game.undoEvent();

  expect(game.getEvent(goalId).undone).toBe(true);
  expect(getTeamStatistics(game.state).home).toMatchObject({ goals: 0, shots: 0 });
});

test('undo on Shot takes the latest plain shot of that team', () => {
  const game = createTestGame().addShot('19:00', 'home').addShot('18:00', 'home');
  game.addShot('17:00', 'home').undoEvent().addGoal('16:00', 'home').addShot('15:00', 'away');

  expect(findLatestEvent(game.state, 'shot', 'home')?.clockMs).toBe(1_080_000);
});

test("undo on Shot never takes a goal's shot", () => {
  expect(findLatestEvent(createTestGame().addGoal('16:00', 'home').state, 'shot', 'home')).toBeUndefined();
});

test('a goal does not stop the clock', () => {
  const game = createTestGame().startClock().applyAction({ type: 'add_goal', team: 'home' });

  expect(game.advanceTime(3000).getClockLabel()).toBe('1st 19:57');
});

test.each(['add_goal', 'add_shot'] as const)('%s is refused after the final', (type) => {
  const game = createTestGame().applyAction({ type: 'end_game' });

  expect(game.tryAction({ type, team: 'home' })).toBe('The period is over. Use Add missed event.');
});

test('#0 is a number and blank is not', () => {
  const game = createTestGame().addGoal('16:00', 'home', { scorer: 0 });

  expect(game.getEvent()).toMatchObject({ scorer: 0, assist1: null, assist2: null });
});

test.each([
  [{ scorer: 0, assist2: 0 }, '#0 is entered twice. The scorer and assists must differ.'],
  [{ assist1: 4, assist2: 4 }, '#4 is entered twice. The scorer and assists must differ.'],
  [{ scorer: 100 }, 'Player numbers go from 0 to 99.'],
  [{ assist1: -1 }, 'Player numbers go from 0 to 99.'],
])('a goal with %j is refused', (goal, expectedRejection) => {
  expect(createTestGame().tryAction({ type: 'add_goal', team: 'home', goal })).toBe(expectedRejection);
});

test('an empty-net goal keeps its flag and its strength', () => {
  const game = createTestGame().addPenalty('2:00', 'away', 7).addGoal('1:00', 'home', { emptyNet: true });

  expect(game.getEvent()).toMatchObject({ emptyNet: true, strength: 'pp' });
});

test('goals and shots are counted by period', () => {
  const game = createTestGame().addShot('19:00', 'home').addGoal('2nd 5:00', 'away');

  expect(getPeriodStatistics(game.state)).toEqual([
    { period: 1, goals: { home: 0, away: 0 }, shots: { home: 1, away: 0 } },
    { period: 2, goals: { home: 0, away: 1 }, shots: { home: 0, away: 1 } },
  ]);
});
