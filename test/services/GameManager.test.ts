import { SAMPLE_SETUP } from '@/dev/samples/ScriptedGame';
import { createTestGame } from '@/test/createTestGame';

import {
  createFinishedState,
  HOME_GOAL,
  HOME_SHOT,
  launchTestAppWithGame,
  type TestApp,
} from './launchTestApp';

const REOPEN_GAME = { type: 'reopen_game' } as const;

const getUnfinishedGameId = (app: TestApp) => app.games.unfinishedGame.getState()?.getState().game.id;
const listFinishedGameIds = async (app: TestApp) =>
  (await app.store.listFinishedGames({ limit: 10 })).map(({ id }) => id);

/** Calls `callback` while the next transaction is open. */
function runDuringNextTransaction(app: TestApp, callback: () => void) {
  app.connection.shouldFailStatement = (sql) => {
    if (sql !== 'COMMIT') return false;
    app.connection.shouldFailStatement = () => false;
    callback();
    return false;
  };
}

describe('starting a game while one is unfinished', () => {
  test('is refused without a resolution', async () => {
    const app = await launchTestAppWithGame();

    await expect(app.games.startGame(SAMPLE_SETUP)).rejects.toThrow();

    expect(getUnfinishedGameId(app)).toBe('game');
  });

  test.each([
    ['end', ['game']],
    ['discard', []],
  ] as const)('with %s leaves %j in History', async (resolution, expectedIds) => {
    const app = await launchTestAppWithGame(createTestGame().startClock());

    const gameId = await app.games.startGame(SAMPLE_SETUP, resolution);

    expect(await listFinishedGameIds(app)).toEqual(expectedIds);
    expect([getUnfinishedGameId(app), app.clock.pendingTimerCount]).toEqual([gameId, 0]);
  });

  test('keeps a goal that was still being written', async () => {
    const app = await launchTestAppWithGame();
    app.controller.submitAction(HOME_GOAL);

    await app.games.startGame(SAMPLE_SETUP, 'end');

    expect((await app.store.loadGame('game'))?.game).toMatchObject({ homeScore: 1, result: 'regulation' });
  });

  test('refuses an action on the old game during the transaction', async () => {
    const app = await launchTestAppWithGame();
    const submitShot = jest.fn(() => app.controller.submitAction(HOME_SHOT).rejection);
    runDuringNextTransaction(app, submitShot);

    await app.games.startGame(SAMPLE_SETUP, 'end');

    expect(submitShot).toHaveReturnedWith("This game can't be changed right now.");
    expect(await app.store.loadGame('game')).toEqual(app.controller.getState());
  });

  test('does not restart the discarded clock on a return to the foreground', async () => {
    const app = await launchTestAppWithGame(createTestGame().playUntil('0:05').startClock());
    runDuringNextTransaction(app, () => {
      app.clock.shiftDeviceTime(5000);
      app.setForeground(true);
    });

    await app.games.startGame(SAMPLE_SETUP, 'discard');
    await app.controller.waitForWrites();

    expect([app.clock.pendingTimerCount, app.getToast()]).toEqual([0, null]);
  });

  test('leaves the old clock running when the transaction fails', async () => {
    const app = await launchTestAppWithGame(createTestGame().startClock());
    app.connection.failNextWrite();
    await expect(app.games.startGame(SAMPLE_SETUP, 'end')).rejects.toThrow();

    await app.advanceTime(3000);

    expect(app.getClockLabel()).toBe('1st 19:57');
  });

  test('twice at once starts one game and does not end it', async () => {
    const app = await launchTestAppWithGame();

    const results = await Promise.allSettled([1, 2].map(() => app.games.startGame(SAMPLE_SETUP, 'end')));

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
    expect(await listFinishedGameIds(app)).toEqual(['game']);
  });
});

describe('reopening a game while another is unfinished', () => {
  const launchAppWithFinalGame = () =>
    launchTestAppWithGame(createTestGame().addGoal('OT 2:00', 'home'), [createTestGame({}, 'other').state]);

  test('makes it the unfinished game', async () => {
    const app = await launchAppWithFinalGame();

    await app.games.reopenGame(app.controller, REOPEN_GAME, 'end');

    expect([getUnfinishedGameId(app), await listFinishedGameIds(app)]).toEqual(['game', ['other']]);
  });

  test('a second time does not discard the reopened game', async () => {
    const app = await launchAppWithFinalGame();
    await app.games.reopenGame(app.controller, REOPEN_GAME, 'discard');

    await app.games.reopenGame(app.controller, REOPEN_GAME, 'discard');

    expect(await app.store.loadUnfinishedGame()).toEqual(app.controller.getState());
  });

  test('rolls back without a resolution', async () => {
    const app = await launchAppWithFinalGame();

    await app.submitActions(REOPEN_GAME);

    expect([app.controller.getState().game.status, getUnfinishedGameId(app)]).toEqual(['final', 'other']);
  });
});

describe('a deleted game', () => {
  test('is restored whole', async () => {
    const app = await launchTestAppWithGame(createTestGame(), [createFinishedState()]);
    const deleted = await app.games.deleteGame('finished');
    expect(await listFinishedGameIds(app)).toEqual([]);

    await app.games.restoreGames(deleted ? [deleted] : []);

    expect(await app.store.loadGame('finished')).toEqual(createFinishedState());
  });

  test('is not written again by a late action', async () => {
    const app = await launchTestAppWithGame(createTestGame().addGoal('OT 2:00', 'home'));
    await app.games.deleteGame('game');

    await app.submitActions(REOPEN_GAME);

    expect(await app.store.loadGame('game')).toBeNull();
  });

  test('is not returned by a load that overlaps the deletion', async () => {
    const app = await launchTestAppWithGame(createTestGame(), [createFinishedState()]);

    const [, controller] = await Promise.all([
      app.games.deleteGame('finished'),
      app.games.loadGame('finished'),
    ]);

    expect(controller).toBeNull();
  });
});
