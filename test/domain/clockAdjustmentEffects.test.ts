import { listEvents } from '@/domain/events';
import { createTestGame } from '@/test/createTestGame';

const createGameWithQueue = () =>
  createTestGame().addPenalty('10:00', 'away', 1).addPenalty('9:00', 'away', 2).addPenalty('8:30', 'away', 3);

describe('penalties follow the adjusted clock', () => {
  test('a clamped +10 gives back only the time that the clock moved', () => {
    const game = createTestGame().addPenalty('1:00', 'away', 7).playUntil('2nd 19:55');

    expect(game.adjustClock(10).getBox('away')).toEqual(['#7 1:00']);
  });

  test('a clamped −10 serves only the time that the clock moved', () => {
    const game = createTestGame().addPenalty('1:00', 'away', 7).playUntil('0:04');

    expect(game.adjustClock(-10).getBox('away')).toEqual(['#7 1:00']);
  });

  test('added time restores a penalty that expired within it', () => {
    const game = createTestGame().addPenalty('10:00', 'away', 7).playUntil('7:57').adjustClock(10);

    expect(game.getBox('away')).toEqual(['#7 0:07']);
    expect(listEvents(game.state, 'penalty_end')).toEqual([]);
  });

  test('added time re-queues the penalty that had started', () => {
    const game = createGameWithQueue().playUntil('7:57').adjustClock(10);

    expect(game.getBox('away')).toEqual(['#1 0:07', '#2 1:07', '#3 2:00 queued']);
  });

  test('removed time expires a penalty and promotes the next at the true time', () => {
    const game = createGameWithQueue().playUntil('8:04').adjustClock(-10);

    expect(game.getBox('away')).toEqual(['#2 0:54', '#3 1:54']);
  });

  test('Edit clock applies several expiries in order', () => {
    const game = createGameWithQueue().setClock('5:00');

    const expiryTimesMs = listEvents(game.state, 'penalty_end').map((event) => event.clockMs);
    expect(expiryTimesMs).toEqual([480_000, 420_000, 360_000]);
  });

  test('a restored penalty expires once more on the running clock', () => {
    const game = createTestGame().addPenalty('10:00', 'away', 7).startClock().advanceTime(123_000);

    game.adjustClock(10).advanceTime(7000);

    expect(listEvents(game.state, 'penalty_end')).toMatchObject([{ clockMs: 480_000 }]);
  });
});

describe('added time that passes an event', () => {
  test('moves a penalty to the new time with its full length', () => {
    const game = createTestGame().addPenalty('8:00', 'away', 7);
    const penaltyId = game.lastEventId;

    game.adjustClock(10).playUntil('8:00');

    expect(game.getEventTime(penaltyId)).toBe('1st 8:10');
    expect(game.getBox('away')).toEqual(['#7 1:50']);
  });

  test('shows the move at once while the clock is stopped', () => {
    expect(createTestGame().addPenalty('8:00', 'away', 7).adjustClock(10).getBox('away')).toEqual([
      '#7 2:00',
    ]);
  });

  test('leaves an earlier event where it is', () => {
    const game = createTestGame().addShot('8:11', 'home');
    const shotId = game.lastEventId;

    game.playUntil('8:00').adjustClock(10).startClock();

    expect(game.getEventTime(shotId)).toBe('1st 8:11');
  });

  test('saves the move at once while the clock runs', () => {
    const game = createTestGame().addShot('8:00', 'home');
    const shotId = game.lastEventId;

    game.startClock().adjustClock(10).adjustClock(-10);

    expect(game.getEventTime(shotId)).toBe('1st 8:10');
  });

  test('is cancelled by −10 while the clock is stopped', () => {
    const game = createTestGame().addPenalty('8:00', 'away', 7);
    const penaltyId = game.lastEventId;

    game.adjustClock(10).adjustClock(-10).startClock();

    expect(game.getEventTime(penaltyId)).toBe('1st 8:00');
    expect(game.getBox('away')).toEqual(['#7 2:00']);
  });

  test('is cancelled by Edit clock while the clock is stopped', () => {
    const game = createTestGame().addGoal('8:00', 'home');
    const goalId = game.lastEventId;

    game.setClock('18:00').setClock('8:00').startClock();

    expect(game.getEventTime(goalId)).toBe('1st 8:00');
  });

  test('is saved by the next command that is not an adjustment', () => {
    const game = createTestGame().addPenalty('8:00', 'away', 7).adjustClock(10);

    game.applyAction({ type: 'add_shot', team: 'home' }).adjustClock(-10);

    expect(game.getBox('away')).toEqual(['#7 1:50']);
  });

  test('turns a goal just after an expiry into a power-play goal', () => {
    const game = createTestGame().addPenalty('10:00', 'away', 7).addGoal('7:57', 'home');
    const goalId = game.lastEventId;

    game.adjustClock(10);

    expect(game.getEvent(goalId).strength).toBe('pp');
    expect(game.getBox('away')).toEqual([]);
  });

  test('keeps a player out of the box who was released within it', () => {
    const game = createTestGame().addPenalty('10:00', 'away', 7);
    const targetId = game.lastEventId;

    game.playUntil('9:00').applyAction({ type: 'release_penalty', targetId }).adjustClock(10);

    expect(game.playUntil('9:05').getBox('away')).toEqual([]);
  });
});
