import { listEvents } from '@/domain/events';
import { getPeriodStatistics } from '@/domain/statistics';
import { createTestGame } from '@/test/createTestGame';

describe('the end of regulation', () => {
  test('is final when the score is not tied', () => {
    const game = createTestGame().addGoal('10:00', 'away').playUntil('3rd 0:00');

    expect(game.state.game).toMatchObject({ status: 'final', result: 'regulation', clockRunning: false });
  });

  test('is dated when the clock ran out, also if the app was closed', () => {
    const game = createTestGame()
      .addGoal('20:00', 'away')
      .endPeriod()
      .applyAction({ type: 'skip_intermission' });
    game.endPeriod().applyAction({ type: 'skip_intermission' });

    game.startClock().advanceTime(86_400_000);

    expect(game.state.game.endedAt).toBe('2027-01-09T18:35:00.000Z');
  });

  test('leads to an intermission and then overtime when the score is tied', () => {
    const game = createTestGame().playUntil('3rd 0:05').startClock().advanceTime(5000);

    expect(game.getClockLabel()).toBe('INT 15:00');
    expect(game.advanceTime(1_000_000).getClockLabel()).toBe('OT 5:00');
  });

  test('leads straight to overtime when the intermission is 0', () => {
    expect(createTestGame({ intermissionSec: 0 }).playUntil('3rd 0:00').getClockLabel()).toBe('OT 5:00');
  });
});

describe('overtime', () => {
  test('ends with a goal, which stops the clock', () => {
    const game = createTestGame().playUntil('OT 3:00').startClock();

    game.applyAction({ type: 'add_goal', team: 'away' });

    expect(game.state.game).toMatchObject({
      status: 'final',
      result: 'ot',
      awayScore: 1,
      clockRunning: false,
    });
  });

  test('ends in a tie with no goal', () => {
    expect(createTestGame().playUntil('OT 0:00').state.game).toMatchObject({
      status: 'final',
      result: 'tie',
    });
  });

  test('refuses a second goal', () => {
    const game = createTestGame().addGoal('OT 3:00', 'away');

    expect(game.tryAction({ type: 'add_goal', team: 'home', time: { period: 4, clockMs: 200_000 } })).toBe(
      'Overtime ends with its first goal, and this game already has one.',
    );
  });
});

describe('End period', () => {
  test('stores the time that was left, rounded up to a second', () => {
    const game = createTestGame().playUntil('42.3').endPeriod();

    expect(listEvents(game.state, 'period_end')).toMatchObject([{ period: 1, clockMs: 43_000 }]);
  });

  test('does not serve the skipped time', () => {
    const game = createTestGame().addPenalty('10:00', 'away', 7).playUntil('9:30').endPeriod();

    expect(game.playUntil('2nd 19:00').getBox('away')).toEqual(['#7 0:30']);
  });

  test('is refused when the period ran out while the question was open', () => {
    const game = createTestGame({ intermissionSec: 0 }).playUntil('0:00');

    expect(game.tryAction({ type: 'end_period', period: 1 })).toBe('The 1st period has already ended.');
  });
});

describe('End game', () => {
  const END_GAME = { type: 'end_game' } as const;

  test('gives the result regulation when a team leads', () => {
    const game = createTestGame().addGoal('10:00', 'home').startClock().applyAction(END_GAME);

    expect(game.state.game).toMatchObject({ status: 'final', result: 'regulation', clockRunning: false });
  });

  test.each(['10:00', '0:00', 'OT 2:00'])('at %s gives a tie when the score is level', (time) => {
    expect(createTestGame().playUntil(time).applyAction(END_GAME).state.game.result).toBe('tie');
  });

  test.each([
    ['2nd 20:00', [1]],
    ['2nd 19:59', [1, 2]],
    ['2nd 0:00', [1, 2]],
  ])('at %s shows only the periods that were played', (time, expectedPeriods) => {
    const game = createTestGame().playUntil(time).applyAction(END_GAME);

    expect(getPeriodStatistics(game.state).map(({ period }) => period)).toEqual(expectedPeriods);
  });

  test('closes the penalties that are still running', () => {
    const game = createTestGame().addPenalty('10:00', 'away', 7).applyAction(END_GAME);

    expect(game.state.penalties).toMatchObject([{ status: 'expired', remainingMs: 0 }]);
  });
});
