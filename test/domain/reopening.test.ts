import { findReopenablePeriod } from '@/domain/commands/periodCommands';
import { createTestGame, parsePeriodTime } from '@/test/createTestGame';

const REOPEN_PERIOD = { type: 'reopen_period' } as const;
const REOPEN_GAME = { type: 'reopen_game' } as const;
const END_GAME = { type: 'end_game' } as const;

describe('Back to 1st', () => {
  test('after End period restores the time that was left, stopped', () => {
    const game = createTestGame().playUntil('42.3').startClock().endPeriod().advanceTime(60_000);

    game.applyAction(REOPEN_PERIOD).advanceTime(5000);

    expect(game.getClockLabel()).toBe('1st 42.3');
  });

  test('after the clock ran out needs the time to put back', () => {
    const game = createTestGame().playUntil('0:00');

    expect(findReopenablePeriod(game.state)).toEqual({ period: 1, restoreClockMs: null });
    expect(game.tryAction(REOPEN_PERIOD)).toBe('Enter a time from 0.1 to 20:00.');
  });

  test('gives penalties the time that is put back', () => {
    const game = createTestGame().addPenalty('1:00', 'away', 7).playUntil('0:00');

    game.applyAction({ type: 'reopen_period', clockMs: 3000 });

    expect(game.getBox('away')).toEqual(['#7 1:03']);
  });

  test('moves a penalty from the intermission to the restored time', () => {
    const game = createTestGame().addPenalty('0:00', 'away', 7);
    const penaltyId = game.lastEventId;

    game.applyAction({ type: 'reopen_period', clockMs: 3000 });

    expect(game.getEventTime(penaltyId)).toBe('1st 0:03');
  });

  test('removes the events of the period end, the intermission and the next period', () => {
    const game = createTestGame().endPeriod().adjustClock(-10).playUntil('2nd 20:00');

    expect(game.applyAction(REOPEN_PERIOD).state.events.map(({ type }) => type)).toEqual(['period_start']);
  });

  test('is followed by a full intermission when the period ends again', () => {
    const game = createTestGame().playUntil('0:00').advanceTime(300_000);

    game.applyAction({ type: 'reopen_period', clockMs: 3000 }).startClock().advanceTime(3000);

    expect(game.getClockLabel()).toBe('INT 15:00');
  });

  test('is refused once the next period has lost time', () => {
    expect(createTestGame().playUntil('2nd 19:59').tryAction({ type: 'reopen_period', clockMs: 3000 })).toBe(
      'Play has continued, so the last period can no longer be reopened.',
    );
  });

  test('is not offered once the next period has a shot', () => {
    expect(findReopenablePeriod(createTestGame().addShot('2nd 20:00', 'home').state)).toBeNull();
  });

  test('is offered again when that shot is undone', () => {
    const game = createTestGame().addShot('2nd 20:00', 'home').undoEvent();

    expect(findReopenablePeriod(game.state)?.period).toBe(1);
  });

  test('is not offered in the 1st', () => {
    expect(findReopenablePeriod(createTestGame().state)).toBeNull();
  });
});

describe('Reopen game', () => {
  test('after End game restores the clock and the closed penalties', () => {
    const game = createTestGame().addPenalty('10:00', 'away', 7).playUntil('9:00').applyAction(END_GAME);

    game.applyAction(REOPEN_GAME);

    expect(game.state.game).toMatchObject({
      status: 'live',
      clockRemainingMs: 540_000,
      endedAt: null,
      result: null,
    });
    expect(game.state.penalties).toMatchObject([{ status: 'active', remainingMs: 60_000 }]);
  });

  test('after End game in an intermission returns to it, stopped', () => {
    const game = createTestGame().endPeriod().advanceTime(60_000).applyAction(END_GAME);

    expect(game.applyAction(REOPEN_GAME).advanceTime(5000).getClockLabel()).toBe('INT 14:00');
  });

  test('after the clock ran out puts back the given time', () => {
    const game = createTestGame().addGoal('10:00', 'home').playUntil('3rd 0:00');

    expect(game.applyAction({ type: 'reopen_game', clockMs: 1500 }).getClockLabel()).toBe('3rd 1.5');
  });

  test('after an overtime goal undoes it and returns to overtime, stopped', () => {
    const game = createTestGame().addGoal('OT 2:31', 'away');

    game.applyAction(REOPEN_GAME).advanceTime(5000);

    expect([game.getScore(), game.getClockLabel()]).toEqual(['0–0', 'OT 2:31']);
  });

  test.each(['3rd 0:00', 'OT 5:00'])(
    'returns to the 3rd when End game at %s was followed by a missed winner',
    (time) => {
      const game = createTestGame().playUntil(time).applyAction(END_GAME);
      game.applyAction({ type: 'add_goal', team: 'home', time: parsePeriodTime('3rd 1:00') });

      game.applyAction({ type: 'reopen_game', clockMs: 5000 });

      expect(game.getClockLabel()).toBe('3rd 5.0');
    },
  );
});
