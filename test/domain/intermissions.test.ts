import { listEvents } from '@/domain/events';
import { createTestGame } from '@/test/createTestGame';

const MINUTE_MS = 60_000;

const createIntermissionGame = () => createTestGame().endPeriod();

describe('an intermission', () => {
  test.each([
    [1, 'INT 15:00'],
    [5, 'INT 11:00'],
    [16, '2nd 20:00'],
    [60, '2nd 20:00'],
  ])('starts when the period ended: %i min after 1:00 shows %s', (minuteCount, expectedLabel) => {
    const game = createTestGame().playUntil('1:00').startClock();

    expect(game.advanceTime(minuteCount * MINUTE_MS).getClockLabel()).toBe(expectedLabel);
  });

  test('ends with the next period stopped', () => {
    const game = createIntermissionGame().advanceTime(15 * MINUTE_MS);

    expect(game.state.game).toMatchObject({ status: 'live', currentPeriod: 2, clockRunning: false });
  });

  test('logs each deadline in order, at its true time', () => {
    const game = createTestGame().addPenalty('20:00', 'away', 7).startClock();

    game.advanceTime(60 * MINUTE_MS);

    expect(game.state.events.slice(2).map(({ type, createdAt }) => [type, createdAt.slice(11, 19)])).toEqual([
      ['penalty_end', '18:17:00'],
      ['period_end', '18:35:00'],
      ['intermission', '18:35:00'],
      ['period_start', '18:50:00'],
    ]);
  });

  test('of length 0 is skipped', () => {
    const game = createTestGame({ intermissionSec: 0 }).playUntil('0:00');

    expect(game.getClockLabel()).toBe('2nd 20:00');
    expect(listEvents(game.state, 'intermission')).toEqual([]);
  });

  test('ends on Skip', () => {
    expect(createIntermissionGame().applyAction({ type: 'skip_intermission' }).getClockLabel()).toBe(
      '2nd 20:00',
    );
  });

  test('that has ended ignores a late Skip', () => {
    const game = createIntermissionGame().advanceTime(15 * MINUTE_MS);

    expect(game.applyAction({ type: 'skip_intermission' }).getClockLabel()).toBe('2nd 20:00');
  });

  test('before overtime has its own length', () => {
    const game = createTestGame({ otIntermissionSec: 60 }).playUntil('3rd 1:00').endPeriod();

    expect(game.advanceTime(3000).adjustClock(10).getClockLabel()).toBe('INT 1:00');
  });
});

describe('the intermission clock', () => {
  test('stops and starts', () => {
    const game = createIntermissionGame().advanceTime(MINUTE_MS).stopClock();

    game.advanceTime(60 * MINUTE_MS).startClock();

    expect(game.advanceTime(MINUTE_MS).getClockLabel()).toBe('INT 13:00');
  });

  test('takes −10', () => {
    expect(createIntermissionGame().adjustClock(-10).getClockLabel()).toBe('INT 14:50');
  });

  test('clamps +10 to the intermission length', () => {
    expect(createIntermissionGame().advanceTime(4000).adjustClock(10).getClockLabel()).toBe('INT 15:00');
  });

  test('keeps running after Edit clock', () => {
    expect(createIntermissionGame().setClock('2:00').advanceTime(1000).getClockLabel()).toBe('INT 1:59');
  });

  test('starts the next period when adjusted to 0:00', () => {
    const game = createIntermissionGame().setClock('0:04').adjustClock(-10).advanceTime(5000);

    expect(game.getClockLabel()).toBe('2nd 20:00');
  });

  test('moves no penalty time', () => {
    const game = createTestGame().addPenalty('0:30', 'away', 7).playUntil('0:00');

    game
      .advanceTime(5 * MINUTE_MS)
      .adjustClock(10)
      .setClock('0:10')
      .advanceTime(MINUTE_MS);

    expect(game.getBox('away')).toEqual(['#7 1:30']);
  });
});

describe('during an intermission', () => {
  test.each(['add_goal', 'add_shot'] as const)('%s is refused', (type) => {
    expect(createIntermissionGame().tryAction({ type, team: 'home' })).toBe(
      'The period is over. Use Add missed event.',
    );
  });

  test('a penalty takes the end of the previous period as its timestamp', () => {
    const game = createTestGame().playUntil('3:20').endPeriod().advanceTime(MINUTE_MS);

    expect(game.addPenalty('0:00', 'away', 7).getEventTime()).toBe('1st 3:20');
  });

  test('a penalty starts in full with the next period', () => {
    const game = createTestGame().addPenalty('0:00', 'away', 7);

    expect(game.playUntil('2nd 19:50').getBox('away')).toEqual(['#7 1:50']);
  });

  test('a missed goal at the horn does not release a penalty that has yet to start', () => {
    const game = createTestGame().addPenalty('0:00', 'away', 7);

    game.applyAction({ type: 'add_goal', team: 'home', time: { period: 1, clockMs: 0 } });

    expect(game.getBox('away')).toEqual(['#7 2:00']);
  });

  test('undo works and leaves the intermission running', () => {
    const game = createTestGame().addGoal('5:00', 'home');
    const goalId = game.lastEventId;

    game.endPeriod().undoEvent(goalId).advanceTime(1000);

    expect([game.getScore(), game.getClockLabel()]).toEqual(['0–0', 'INT 14:59']);
  });
});
