import type { Team } from '@/domain/types';
import { createTestGame, parsePeriodTime } from '@/test/createTestGame';

const createMissedGoal = (team: Team, time: string) =>
  ({ type: 'add_goal', team, time: parsePeriodTime(time) }) as const;

test('a tying goal at the final horn reopens the game, with the intermission running since the horn', () => {
  const game = createTestGame()
    .addGoal('10:00', 'home')
    .playUntil('3rd 1:00')
    .startClock()
    .advanceTime(120_000);

  game.applyAction(createMissedGoal('away', '3rd 0:00'));

  expect(game.getClockLabel()).toBe('INT 14:00');
  expect(game.state.game).toMatchObject({ result: null, endedAt: null });
});

test('an undo that ties a final from an hour ago reopens the game in overtime', () => {
  const game = createTestGame().addGoal('10:00', 'home');
  const goalId = game.lastEventId;

  game.playUntil('3rd 0:00').advanceTime(3_600_000).undoEvent(goalId);

  expect(game.getClockLabel()).toBe('OT 5:00');
});

test('a correction that ties a final with no tie-break makes it a tie', () => {
  const game = createTestGame({ tieBreak: 'none' }).addGoal('10:00', 'home').playUntil('3rd 0:00');

  game.applyAction(createMissedGoal('away', '2nd 5:00'));

  expect(game.state.game).toMatchObject({ status: 'final', result: 'tie' });
});

test.each(['3rd 0:00', 'OT 5:00'])('a correction at %s that unties regulation ends the game', (time) => {
  const game = createTestGame().playUntil(time);

  game.applyAction(createMissedGoal('away', '3rd 0:01'));

  expect(game.state.game).toMatchObject({ status: 'final', result: 'regulation', currentPeriod: 3 });
});

test('a goal entered before overtime started and moved into the 3rd makes a regulation win', () => {
  const game = createTestGame().addGoal('OT 5:00', 'away');

  game.applyAction({ type: 'edit_event', targetId: game.lastEventId, time: parsePeriodTime('3rd 0:01') });

  expect(game.state.game).toMatchObject({ status: 'final', result: 'regulation', currentPeriod: 3 });
});

test('a correction that contradicts overtime already played is refused and changes nothing', () => {
  const game = createTestGame().playUntil('OT 4:59');
  const stateBefore = game.state;

  const rejection = game.tryAction(createMissedGoal('away', '3rd 0:01'));

  expect(rejection).toBe(
    'The game would not be tied after regulation, but overtime has already been played.',
  );
  expect(game.state).toBe(stateBefore);
});

test('a correction that contradicts a started shootout is refused', () => {
  const game = createTestGame({ tieBreak: 'shootout' }).playUntil('3rd 0:00');
  game.applyAction({ type: 'add_shootout_attempt', team: 'home', scored: true });

  expect(game.tryAction(createMissedGoal('away', '3rd 0:01'))).toBe(
    'The game would not be tied after regulation, but the shootout has already started.',
  );
});

test('a game finished with End game stays final, and its result is recomputed', () => {
  const game = createTestGame().addGoal('3rd 10:00', 'home');
  const goalId = game.lastEventId;

  game.applyAction({ type: 'end_game' }).undoEvent(goalId);

  expect(game.state.game).toMatchObject({ status: 'final', result: 'tie' });
});

test('a missed winner after End game drops the overtime that was never played', () => {
  const game = createTestGame().playUntil('OT 5:00').applyAction({ type: 'end_game' });

  game.applyAction(createMissedGoal('home', '3rd 0:01'));

  expect(game.state.game).toMatchObject({ result: 'regulation', currentPeriod: 3, endedEarly: true });
});

test('undoing the overtime winner reopens the game, live and stopped', () => {
  const game = createTestGame().addGoal('OT 2:31', 'away').undoEvent();

  expect(game.state.game).toMatchObject({ status: 'live', clockRunning: false, clockRemainingMs: 151_000 });
});

test('a missed overtime goal turns a tie into an overtime win', () => {
  const game = createTestGame().playUntil('OT 0:00').applyAction(createMissedGoal('home', 'OT 0:01'));

  expect(game.state.game).toMatchObject({ status: 'final', result: 'ot', homeScore: 1 });
});

test('undoing a winner that was entered after overtime ran out restores the tie', () => {
  const game = createTestGame().playUntil('OT 0:00').applyAction(createMissedGoal('home', 'OT 0:01'));

  expect(game.undoEvent().state.game).toMatchObject({ status: 'final', result: 'tie' });
});

test('the scorer of the overtime winner can be entered after the final', () => {
  const game = createTestGame().addGoal('OT 2:31', 'away');
  const targetId = game.lastEventId;

  game.applyAction({ type: 'edit_event', targetId, goal: { scorer: 9, assist1: 4 } });

  expect(game.getEvent(targetId)).toMatchObject({ scorer: 9, assist1: 4 });
  expect(game.state.game.status).toBe('final');
});
