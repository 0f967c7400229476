import { listEvents } from '@/domain/events';
import { createTestGame } from '@/test/createTestGame';

const HOUR_MS = 3_600_000;

test('a new game is stopped at the full length of the 1st period', () => {
  const game = createTestGame({ periodLengthSec: 720 }).advanceTime(5000);

  expect(game.getClockLabel()).toBe('1st 12:00');
  expect(game.state.game).toMatchObject({ status: 'live', clockRunning: false, clockStartedAt: null });
});

test('the clock counts down only while it runs', () => {
  const game = createTestGame().startClock().advanceTime(5000).stopClock();

  game.advanceTime(60_000);

  expect(game.getClockLabel()).toBe('1st 19:55');
});

test('start_clock on a running clock does not toggle it or lose time', () => {
  const game = createTestGame().startClock().advanceTime(5000);

  game.startClock().advanceTime(5000);

  expect(game.getClockLabel()).toBe('1st 19:50');
});

test('stop_clock on a stopped clock does not toggle it', () => {
  expect(createTestGame().stopClock().state.game.clockRunning).toBe(false);
});

test('an event takes the clock rounded up to a whole second as its timestamp', () => {
  const game = createTestGame().startClock().advanceTime(1900);

  game.applyAction({ type: 'add_shot', team: 'home' });

  expect(game.getEvent().clockMs).toBe(1_199_000);
});

test('a penalty entered between two seconds expires at a digit change of the clock', () => {
  const game = createTestGame().startClock().advanceTime(1900).stopClock().addPenalty('19:59', 'away', 7);

  game.playUntil('17:00');

  expect(listEvents(game.state, 'penalty_end')).toMatchObject([{ period: 1, clockMs: 1_079_000 }]);
});

test('a device time before the last action continues the clock from that action', () => {
  const game = createTestGame().startClock().advanceTime(60_000);
  game.applyAction({ type: 'add_shot', team: 'home' }).advanceTime(10_000);

  game.advanceTime(-HOUR_MS).advanceTime(5000);

  expect(game.getClockLabel()).toBe('1st 18:55');
});

test('a forward jump of the device time counts as elapsed', () => {
  expect(createTestGame().startClock().advanceTime(600_000).getClockLabel()).toBe('1st 10:00');
});

describe('after a period reaches 0:00', () => {
  const createExpiredGame = (intermissionSec = 900) =>
    createTestGame({ intermissionSec }).startClock().advanceTime(1_200_000);

  test('a stop within 1 s does not pause the intermission', () => {
    expect(createExpiredGame().advanceTime(999).stopClock().state.game.clockRunning).toBe(true);
  });

  test('a stop after 1 s pauses the intermission', () => {
    expect(createExpiredGame().advanceTime(1000).stopClock().state.game.clockRunning).toBe(false);
  });

  test('−10 within 1 s is ignored', () => {
    expect(createExpiredGame().advanceTime(999).adjustClock(-10).getClockLabel()).toBe('INT 15:00');
  });

  test('a start within 1 s does not start the next period when there is no intermission', () => {
    expect(createExpiredGame(0).advanceTime(500).startClock().state.game.clockRunning).toBe(false);
  });

  test('a device time moved back does not extend the 1 s', () => {
    expect(createExpiredGame().advanceTime(-HOUR_MS).stopClock().state.game.clockRunning).toBe(false);
  });
});
