import { listEvents } from '@/domain/events';
import { createTestGame } from '@/test/createTestGame';

import { HOME_GOAL, HOME_SHOT, launchTestAppWithGame, START_CLOCK, type TestApp } from './launchTestApp';

const FAILURE_MESSAGE = "Couldn't save — try again";

async function listStoredEvents(app: TestApp, type: 'goal' | 'shot' | 'period_end') {
  const state = await app.store.loadGame('game');
  return state && listEvents(state, type);
}

/** The clock runs from 12:00, a penalty expires at 11:50, and a goal at 12:00 has failed. */
async function launchAppWithFailedGoal() {
  const app = await launchTestAppWithGame(
    createTestGame().addPenalty('13:50', 'home', 7).playUntil('12:00').startClock(),
  );
  app.connection.failNextWrite();
  await app.submitActions(HOME_GOAL);
  return app;
}

test('an action shows at once, and rolls back with a message when its write fails', async () => {
  const app = await launchTestAppWithGame();
  app.connection.failNextWrite();

  app.controller.submitAction(HOME_GOAL);
  expect(app.controller.getState().game.homeScore).toBe(1);
  await app.controller.waitForWrites();

  expect(app.controller.getState().game.homeScore).toBe(0);
  expect(app.getToast()).toMatchObject({ message: FAILURE_MESSAGE, action: { label: 'Retry' } });
});

test('a failure drops the taps behind it, and Retry saves them all in order', async () => {
  const app = await launchTestAppWithGame();
  app.connection.failNextWrite();
  await app.submitActions(HOME_SHOT, HOME_GOAL, HOME_SHOT);
  expect(app.controller.getState().events).toHaveLength(1);

  await app.pressRetry();

  expect((await app.store.loadGame('game'))?.events.map(({ type }) => type)).toEqual([
    'period_start',
    'shot',
    'goal',
    'shot',
  ]);
});

describe('Retry', () => {
  test('keeps the original time', async () => {
    const app = await launchAppWithFailedGoal();
    await app.advanceTime(5000);

    await app.pressRetry();

    expect(await listStoredEvents(app, 'goal')).toMatchObject([{ clockMs: 720_000 }]);
    expect(app.getClockLabel()).toBe('1st 11:55');
  });

  test('is offered again when it fails', async () => {
    const app = await launchAppWithFailedGoal();
    app.connection.failNextWrite();
    await app.pressRetry();

    await app.pressRetry();

    expect(await listStoredEvents(app, 'goal')).toHaveLength(1);
  });

  test('saves once after a double tap', async () => {
    const app = await launchAppWithFailedGoal();
    const action = app.getToast()?.action;

    action?.onPress();
    action?.onPress();
    await app.controller.waitForWrites();

    expect(await listStoredEvents(app, 'goal')).toHaveLength(1);
  });

  test('saves one goal when Goal was tapped again and failed again', async () => {
    const app = await launchAppWithFailedGoal();
    app.connection.failNextWrite();
    await app.submitActions(HOME_GOAL);

    await app.pressRetry();

    expect(await listStoredEvents(app, 'goal')).toHaveLength(1);
  });

  test('survives a tap with no effect and a failed deadline', async () => {
    const app = await launchAppWithFailedGoal();
    app.setWritesFailing(true);
    await app.advanceTime(15_000);
    await app.submitActions(START_CLOCK);
    app.setWritesFailing(false);

    await app.pressRetry();

    expect(await listStoredEvents(app, 'goal')).toMatchObject([{ clockMs: 720_000 }]);
  });

  test('is withdrawn when another action is saved', async () => {
    const app = await launchAppWithFailedGoal();

    await app.submitActions(HOME_SHOT);

    expect(app.getToast()).toBeNull();
  });

  test('is withdrawn when deadlines are saved, while the message stays', async () => {
    const app = await launchAppWithFailedGoal();

    await app.advanceTime(720_000);

    expect(app.getToast()).toMatchObject({ message: FAILURE_MESSAGE, action: undefined });
  });

  test('that was withdrawn does not come back with a later failure', async () => {
    const app = await launchAppWithFailedGoal();
    await app.settings.updateSettings({ horn: false });
    app.connection.failNextWrite();
    await app.advanceTime(10_000);

    await app.pressRetry();

    expect(await listStoredEvents(app, 'goal')).toEqual([]);
  });

  test('says that it saved nothing when a write in flight succeeds first', async () => {
    const app = await launchAppWithFailedGoal();

    app.controller.submitAction(HOME_SHOT);
    await app.pressRetry();

    expect(await listStoredEvents(app, 'shot')).toHaveLength(1);
    expect(app.getToast()).toMatchObject({ message: FAILURE_MESSAGE, action: undefined });
  });
});

describe('a failed write at a period end', () => {
  async function launchAppAfterFailedPeriodEnd(game = createTestGame().playUntil('0:05')) {
    const app = await launchTestAppWithGame(game.startClock());
    const onToastChange = jest.fn();
    app.toasts.snapshots.subscribe(onToastChange);
    app.setWritesFailing(true);
    for (let index = 0; index < 15; index += 1) await app.advanceTime(1000);
    app.setWritesFailing(false);
    return { app, onToastChange };
  }

  test('does not hold up the intermission', async () => {
    expect((await launchAppAfterFailedPeriodEnd()).app.getClockLabel()).toBe('INT 14:50');
  });

  test('plays one horn and shows one toast', async () => {
    const { app, onToastChange } = await launchAppAfterFailedPeriodEnd();

    expect(app.horn.play).toHaveBeenCalledTimes(1);
    expect(onToastChange).toHaveBeenCalledTimes(1);
  });

  test('is stored by Retry', async () => {
    const { app } = await launchAppAfterFailedPeriodEnd();

    await app.pressRetry();

    expect(await listStoredEvents(app, 'period_end')).toHaveLength(1);
  });

  test('of the final is stored by the next action, even one with no effect', async () => {
    const { app } = await launchAppAfterFailedPeriodEnd(createTestGame().playUntil('OT 0:05'));

    await app.submitActions({ type: 'end_game' });

    expect(await app.store.listFinishedGames({ limit: 1 })).toMatchObject([{ result: 'tie' }]);
    expect(app.getToast()).toBeNull();
  });
});

test('a full disk loses only the failed action, which Retry saves once there is space', async () => {
  const app = await launchTestAppWithGame();
  // SQLite raises this limit to the current page count.
  app.connection.database.exec('PRAGMA max_page_count = 1');
  let tapCount = 0;
  for (; tapCount < 500 && !app.getToast(); tapCount += 1) await app.submitActions(HOME_SHOT);
  expect(await listStoredEvents(app, 'shot')).toHaveLength(tapCount - 1);
  expect(await app.store.loadGame('game')).toEqual(app.controller.getState());

  app.connection.database.exec('PRAGMA max_page_count = 10000');
  await app.pressRetry();

  expect(await listStoredEvents(app, 'shot')).toHaveLength(tapCount);
});
