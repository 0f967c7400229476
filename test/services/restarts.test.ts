import * as fc from 'fast-check';

import { createTestGame } from '@/test/createTestGame';
import {
  createAction,
  createRunParameters,
  randomGameArbitrary,
  startRandomGame,
} from '@/test/domain/randomGames';

import { HOME_SHOT, launchTestApp, launchTestAppWithGame, type TestApp } from './launchTestApp';

const HOUR_MS = 3_600_000;

function restartApp(app: TestApp, closedMs: number) {
  app.device.terminateProcess();
  app.clock.shiftDeviceTime(closedMs);
  return launchTestApp(app.device);
}

test('a game restarted after every step equals the game that never stopped', async () => {
  const property = fc.asyncProperty(randomGameArbitrary, async (randomGame) => {
    const uninterrupted = await launchTestAppWithGame(startRandomGame(randomGame));
    let restarted = await launchTestAppWithGame(startRandomGame(randomGame));

    for (const step of randomGame.steps) {
      await uninterrupted.advanceTime(step.elapsedMs);
      restarted = await restartApp(restarted, step.elapsedMs);
      for (const app of [uninterrupted, restarted])
        await app.submitActions(createAction(app.controller.getState(), step));

      expect(restarted.controller.getState()).toEqual(uninterrupted.controller.getState());
    }
  });

  await fc.assert(property, createRunParameters(10));
});

test('a burst of 50 random actions stores what the same actions store one at a time', async () => {
  const burstArbitrary = randomGameArbitrary.filter(({ steps }) => steps.length >= 50);
  const property = fc.asyncProperty(burstArbitrary, async (randomGame) => {
    const burst = await launchTestAppWithGame(startRandomGame(randomGame));
    const sequential = await launchTestAppWithGame(startRandomGame(randomGame));

    for (const step of randomGame.steps)
      burst.controller.submitAction(createAction(burst.controller.getState(), step));
    await burst.controller.waitForWrites();
    for (const step of randomGame.steps)
      await sequential.submitActions(createAction(sequential.controller.getState(), step));

    expect(await burst.store.loadGame('game')).toEqual(sequential.controller.getState());
  });

  await fc.assert(property, createRunParameters(8));
});

test('a game that went final while the app was closed is in History', async () => {
  const app = await restartApp(
    await launchTestAppWithGame(createTestGame().playUntil('OT 1:00').startClock()),
    HOUR_MS,
  );

  expect(app.games.unfinishedGame.getState()).toBeNull();
  expect(await app.store.listFinishedGames({ limit: 1 })).toMatchObject([{ id: 'game' }]);
});

describe('with the last action at 11:00 and the clock at 10:50', () => {
  async function launchRunningApp() {
    const app = await launchTestAppWithGame(createTestGame().playUntil('12:00').startClock());
    await app.advanceTime(60_000);
    await app.submitActions(HOME_SHOT);
    await app.advanceTime(10_000);
    return app;
  }

  test('a restart after 30 s resumes the running clock', async () => {
    const app = await restartApp(await launchRunningApp(), 30_000);

    await app.advanceTime(1000);

    expect(app.getClockLabel()).toBe('1st 10:19');
  });

  test.each([
    [-HOUR_MS, '1st 10:56'],
    [HOUR_MS, '2nd 20:00'],
  ])(
    'the device time moves by %i ms in the running app, and 5 s later it shows %s',
    async (deltaMs, expectedLabel) => {
      const app = await launchRunningApp();

      app.clock.shiftDeviceTime(deltaMs);
      await app.advanceTime(5000);

      expect(app.getClockLabel()).toBe(expectedLabel);
    },
  );

  test.each([
    [-HOUR_MS, '1st 10:55'],
    [HOUR_MS, '2nd 20:00'],
  ])(
    'the device time moves by %i ms across a restart, and 5 s later it shows %s',
    async (deltaMs, expectedLabel) => {
      const app = await restartApp(await launchRunningApp(), deltaMs);

      await app.advanceTime(5000);

      expect(app.getClockLabel()).toBe(expectedLabel);
    },
  );

  test('the time played after the device time moved back survives another restart', async () => {
    const app = await restartApp(await launchRunningApp(), -HOUR_MS);

    expect((await restartApp(app, 30_000)).getClockLabel()).toBe('1st 10:30');
  });
});
