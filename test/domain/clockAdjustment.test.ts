import { listEvents } from '@/domain/events';
import { createTestGame } from '@/test/createTestGame';

describe('±10 s', () => {
  test.each([
    ['12:00', 10, '1st 12:10'],
    ['12:00', -10, '1st 11:50'],
    ['19:55', 10, '1st 20:00'],
    ['55.5', 10, '1st 1:06'],
    ['10.1', -10, '1st 0.1'],
    ['OT 4:55', 10, 'OT 5:00'],
  ])('at %s, %i s gives %s', (time, deltaSec, expectedLabel) => {
    expect(createTestGame().playUntil(time).adjustClock(deltaSec).getClockLabel()).toBe(expectedLabel);
  });

  test('leaves a stopped clock stopped', () => {
    const game = createTestGame().playUntil('12:00').adjustClock(10).advanceTime(3000);

    expect(game.getClockLabel()).toBe('1st 12:10');
  });

  test('leaves a running clock running', () => {
    const game = createTestGame().startClock().advanceTime(60_000).adjustClock(10).advanceTime(3000);

    expect(game.getClockLabel()).toBe('1st 19:07');
  });

  test('logs the time before and after', () => {
    const game = createTestGame().playUntil('19:55').adjustClock(10);

    expect(listEvents(game.state, 'clock_adjust')).toMatchObject([
      { period: 1, clockBeforeMs: 1_195_000, clockAfterMs: 1_200_000 },
    ]);
  });

  test('logs nothing when the clock does not move', () => {
    expect(listEvents(createTestGame().adjustClock(10).state, 'clock_adjust')).toEqual([]);
  });

  test('never crosses back into the previous period', () => {
    expect(createTestGame().playUntil('2nd 19:58').adjustClock(10).getClockLabel()).toBe('2nd 20:00');
  });

  test('does nothing in a final game', () => {
    const game = createTestGame().playUntil('10:00').applyAction({ type: 'end_game' });
    const finalState = game.state;

    expect(game.adjustClock(10).state).toBe(finalState);
  });
});

describe('an adjustment that reaches 0:00', () => {
  test('ends the period and starts the intermission', () => {
    const game = createTestGame().playUntil('0:07').adjustClock(-10).advanceTime(5000);

    expect(game.getClockLabel()).toBe('INT 14:55');
  });

  test('ends an untied game in the 3rd', () => {
    const game = createTestGame().addGoal('10:00', 'home').playUntil('3rd 0:07').adjustClock(-10);

    expect(game.state.game).toMatchObject({ status: 'final', result: 'regulation' });
  });

  test('keeps a second tap on −10 from shortening the intermission', () => {
    const game = createTestGame().playUntil('0:07').adjustClock(-10);

    expect(game.advanceTime(200).adjustClock(-10).getClockLabel()).toBe('INT 15:00');
  });

  test('is taken back by reopening the period', () => {
    const game = createTestGame().addPenalty('2:05', 'away', 7).playUntil('0:07').adjustClock(-10);

    game.applyAction({ type: 'reopen_period' });

    expect(game.getClockLabel()).toBe('1st 7.0');
    expect(game.getBox('away')).toEqual(['#7 0:02']);
    expect(listEvents(game.state, 'clock_adjust')).toEqual([]);
  });
});

describe('Edit clock', () => {
  test('sets tenths and leaves a stopped clock stopped', () => {
    expect(createTestGame().setClock('1.5').advanceTime(1000).getClockLabel()).toBe('1st 1.5');
  });

  test('leaves a running clock running', () => {
    const game = createTestGame().startClock().advanceTime(9000).setClock('8:00').advanceTime(2000);

    expect(game.getClockLabel()).toBe('1st 7:58');
  });

  test('logs the time before and after', () => {
    expect(listEvents(createTestGame().setClock('8:00').state, 'clock_adjust')).toMatchObject([
      { clockBeforeMs: 1_200_000, clockAfterMs: 480_000 },
    ]);
  });

  test('logs nothing for the time that the clock shows', () => {
    expect(listEvents(createTestGame().setClock('20:00').state, 'clock_adjust')).toEqual([]);
  });

  test('ends the period at 0:00', () => {
    expect(createTestGame().setClock('0:00').getClockLabel()).toBe('INT 15:00');
  });

  test.each([
    ['12:00', 1_201_000, 'Enter a time from 0:00 to 20:00.'],
    ['12:00', -1, 'Enter a time from 0:00 to 20:00.'],
    ['0:00', 901_000, 'Enter a time from 0:00 to 15:00.'],
    ['OT 3:00', 301_000, 'Enter a time from 0:00 to 5:00.'],
  ])('at %s refuses %i ms and names the range of the phase', (time, clockMs, expectedRejection) => {
    expect(createTestGame().playUntil(time).tryAction({ type: 'set_clock', clockMs })).toBe(
      expectedRejection,
    );
  });
});
