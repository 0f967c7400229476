import { listEvents } from '@/domain/events';
import { createTestGame } from '@/test/createTestGame';

import { HOME_GOAL, HOME_SHOT, launchTestAppWithGame, START_CLOCK } from './launchTestApp';

describe('the timer', () => {
  test.each([
    ['12:00', 10],
    ['0:30', 100],
  ])('from %s wakes %i times in 10 s', async (time, expectedCount) => {
    const app = await launchTestAppWithGame(createTestGame().playUntil(time).startClock());

    await app.advanceTime(10_000);

    expect(app.clock.firedTimerCount).toBe(expectedCount);
  });

  test('is not scheduled while the clock is stopped', async () => {
    const app = await launchTestAppWithGame();

    await app.submitActions(START_CLOCK, { type: 'stop_clock' });

    expect(app.clock.pendingTimerCount).toBe(0);
  });

  test('is scheduled once, whatever was submitted', async () => {
    const app = await launchTestAppWithGame();

    await app.submitActions(START_CLOCK, HOME_SHOT, { type: 'adjust_clock', deltaMs: -10_000 });

    expect(app.clock.pendingTimerCount).toBe(1);
  });

  test('wakes at the digit change after a start between two seconds', async () => {
    const game = createTestGame().startClock().advanceTime(700).stopClock();
    const app = await launchTestAppWithGame(game.startClock());

    await app.advanceTime(300);

    expect(app.getClockLabel()).toBe('1st 19:59');
  });
});

test('a tick writes nothing', async () => {
  const app = await launchTestAppWithGame(createTestGame().addPenalty('12:00', 'away', 7).startClock());
  app.connection.statements.length = 0;

  await app.advanceTime(119_000);

  expect(app.connection.statements).toEqual([]);
});

test('a penalty expiry is stored when its timer fires', async () => {
  const app = await launchTestAppWithGame(createTestGame().addPenalty('12:00', 'away', 7).startClock());

  await app.advanceTime(120_000);

  expect((await app.store.loadGame('game'))?.penalties).toMatchObject([{ status: 'expired' }]);
});

test('a refused action returns the reason and writes nothing', async () => {
  const app = await launchTestAppWithGame(createTestGame().endPeriod());
  app.connection.statements.length = 0;

  const { rejection } = app.controller.submitAction(HOME_GOAL);
  await app.controller.waitForWrites();

  expect(rejection).toBe('The period is over. Use Add missed event.');
  expect(app.connection.statements).toEqual([]);
});

test('an action sees a period end whose timer is late', async () => {
  const app = await launchTestAppWithGame(createTestGame().playUntil('0:05').startClock());
  app.clock.shiftDeviceTime(6000);

  await app.submitActions(HOME_GOAL);

  expect((await app.store.loadGame('game'))?.game).toMatchObject({ status: 'intermission', homeScore: 0 });
});

test('a return to the foreground catches up at once', async () => {
  const app = await launchTestAppWithGame(createTestGame().playUntil('1:00').startClock());
  app.setForeground(false);
  app.clock.shiftDeviceTime(300_000);

  app.setForeground(true);

  expect(app.getClockLabel()).toBe('INT 11:00');
});

test.each([
  ['the action is shown', 1, false],
  ['the action is saved', 2, false],
  ['the action is rolled back', 2, true],
])('a subscriber can submit when %s', async (_, notificationNumber, shouldFail) => {
  const app = await launchTestAppWithGame();
  let notificationCount = 0;
  app.controller.snapshots.subscribe(() => {
    notificationCount += 1;
    if (notificationCount === notificationNumber) app.controller.submitAction(HOME_SHOT);
  });
  if (shouldFail) app.connection.failNextWrite();

  await app.submitActions(HOME_GOAL);

  expect(listEvents(app.controller.getSavedState(), 'shot')).toHaveLength(1);
  expect(await app.store.loadGame('game')).toEqual(app.controller.getState());
});
