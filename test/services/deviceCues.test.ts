import { createTestGame } from '@/test/createTestGame';

import { launchTestApp, launchTestAppWithGame, START_CLOCK } from './launchTestApp';

const launchAppAtPeriodEnd = (intermissionSec = 900) =>
  launchTestAppWithGame(createTestGame({ intermissionSec }).playUntil('0:05').startClock());

describe('the horn', () => {
  test.each([900, 0])(
    'sounds once at a period end, with an intermission of %i s',
    async (intermissionSec) => {
      const app = await launchAppAtPeriodEnd(intermissionSec);

      await app.advanceTime(1_000_000);

      expect(app.horn.play).toHaveBeenCalledTimes(1);
    },
  );

  test.each([
    [2000, 1],
    [2001, 0],
  ])('for a period that ended %i ms before the launch sounds %i times', async (lateMs, expectedCount) => {
    const { device } = await launchAppAtPeriodEnd();
    device.clock.shiftDeviceTime(5000 + lateMs);

    await launchTestApp(device);

    expect(device.horn.play).toHaveBeenCalledTimes(expectedCount);
  });

  test('does not repeat after a restart within 2 s', async () => {
    const app = await launchAppAtPeriodEnd();
    await app.advanceTime(5500);

    await launchTestApp(app.device);

    expect(app.horn.play).toHaveBeenCalledTimes(1);
  });

  test('does not repeat when a failed End period is retried', async () => {
    const app = await launchAppAtPeriodEnd();
    app.connection.failNextWrite();
    await app.submitActions({ type: 'end_period', period: 1 });

    await app.pressRetry();

    expect(app.horn.play).toHaveBeenCalledTimes(1);
  });

  test('sounds again when a reopened period ends', async () => {
    const app = await launchAppAtPeriodEnd();
    await app.advanceTime(10_000);

    await app.submitActions({ type: 'reopen_period', clockMs: 1000 }, START_CLOCK);
    await app.advanceTime(1000);

    expect(app.horn.play).toHaveBeenCalledTimes(2);
  });

  test('is silent when it is off', async () => {
    const app = await launchAppAtPeriodEnd();
    await app.settings.updateSettings({ horn: false });

    await app.advanceTime(5000);

    expect(app.horn.play).not.toHaveBeenCalled();
  });

  test('is silent in the background', async () => {
    const app = await launchAppAtPeriodEnd();
    app.setForeground(false);

    await app.advanceTime(5000);

    expect(app.horn.play).not.toHaveBeenCalled();
  });
});

test.each([
  [true, [['phase_end']]],
  [false, []],
])('with haptics %s, the end of an intermission plays the cues %j', async (haptics, expectedCalls) => {
  const app = await launchTestAppWithGame(createTestGame().endPeriod().setClock('0:05'));
  await app.settings.updateSettings({ haptics });

  await app.advanceTime(10_000);

  expect(app.haptics.playCue.mock.calls).toEqual(expectedCalls);
});

describe('the screen', () => {
  test('stays awake through a period and an intermission', async () => {
    const app = await launchAppAtPeriodEnd();

    await app.advanceTime(10_000);

    expect(app.keepAwake.setActive).toHaveBeenCalledWith(true);
    expect(app.keepAwake.setActive).not.toHaveBeenCalledWith(false);
  });

  test.each([false, true])('is released at the final, with failing writes: %s', async (isFailing) => {
    const app = await launchTestAppWithGame(createTestGame().playUntil('OT 0:05').startClock());
    app.setWritesFailing(isFailing);

    await app.advanceTime(5000);

    expect(app.keepAwake.setActive).toHaveBeenLastCalledWith(false);
  });

  test('is released when the game is deleted', async () => {
    const app = await launchTestAppWithGame();

    await app.games.deleteGame('game');

    expect(app.keepAwake.setActive).toHaveBeenLastCalledWith(false);
  });

  test('is kept awake again when the game reopens', async () => {
    const app = await launchTestAppWithGame(createTestGame().addGoal('OT 2:00', 'home'));

    await app.submitActions({ type: 'reopen_game' });

    expect(app.keepAwake.setActive).toHaveBeenLastCalledWith(true);
  });
});
