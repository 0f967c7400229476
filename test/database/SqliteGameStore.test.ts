import * as fc from 'fast-check';

import { appendEvent } from '@/domain/events';
import { createTestGame } from '@/test/createTestGame';
import {
  applyStep,
  createRunParameters,
  randomGameArbitrary,
  startRandomGame,
} from '@/test/domain/randomGames';
import { createTestDevice, type TestDevice } from '@/test/fakes/createTestDevice';

let device: TestDevice;

beforeEach(async () => {
  device = await createTestDevice();
  await device.store.open();
});

const selectValues = (sql: string, parameters: (string | number)[] = []) =>
  device.connection.database.exec(sql, parameters)[0]?.values ?? [];

test('a saved game loads equal after every step of a random game', async () => {
  const property = fc.asyncProperty(randomGameArbitrary, async (randomGame) => {
    const game = startRandomGame(randomGame);
    const { store, insertGames } = await createTestDevice();
    await insertGames([game.state]);

    for (const step of randomGame.steps) {
      const previous = game.state;
      applyStep(game, step);
      await store.saveGames([{ previous, next: game.state }]);

      expect(await store.loadGame('game')).toEqual(game.state);
    }
  });

  await fc.assert(property, createRunParameters(12));
});

test('the schema allows one unfinished game, whatever its status', async () => {
  await device.insertGames([createTestGame({}, 'live').state]);

  await expect(device.insertGames([createTestGame({}, 'intermission').endPeriod().state])).rejects.toThrow(
    "UNIQUE constraint failed: index 'singleUnfinishedGame'",
  );
});

test('deleting a game deletes its events and penalties', async () => {
  const { state } = createTestGame().addPenalty('9:00', 'away', 7);
  await device.insertGames([state]);

  await device.store.saveGames([{ previous: state, next: null }]);

  expect(selectValues('SELECT id FROM events UNION SELECT id FROM penalties')).toEqual([]);
});

test('an event needs its game', async () => {
  const game = createTestGame();
  const previous = game.state;

  const write = device.store.saveGames([{ previous, next: game.addShot('20:00', 'home').state }]);

  await expect(write).rejects.toThrow('FOREIGN KEY constraint failed');
});

test.each([150, 1500])('a shot on a running clock with %i events writes three rows', async (eventCount) => {
  const game = createTestGame().addPenalty('19:00', 'home', 4).addPenalty('12:00', 'away', 7).startClock();
  while (game.state.events.length < eventCount) {
    const id = `shot-${game.state.events.length}`;
    game.state = appendEvent(game.state, game.nowMs, {
      id,
      type: 'shot',
      team: 'home',
      period: 1,
      clockMs: 720_000,
    });
  }
  const previous = game.state;
  await device.insertGames([previous]);
  device.connection.statements.length = 0;

  game.advanceTime(5000).applyAction({ type: 'add_shot', team: 'home' });
  await device.store.saveGames([{ previous, next: game.state }]);

  expect(device.connection.statements.map((sql) => sql.split(' (')[0])).toEqual([
    'BEGIN',
    'INSERT INTO games',
    'INSERT INTO events',
    'INSERT INTO penalties',
    'COMMIT',
  ]);
});

test.each([
  ['first', undefined, 'SCAN games USING INDEX finishedGamesByDate'],
  [
    'next',
    { createdAt: '2027', id: 'a' },
    'SEARCH games USING INDEX finishedGamesByDate ((createdAt,id)<(?,?))',
  ],
])(
  "History's %s page is one query that reads only the index of finished games",
  async (_, after, expectedPlan) => {
    device.connection.statements.length = 0;

    await device.store.listFinishedGames({ limit: 20, after });

    const planRows = device.connection.statements.flatMap((sql) => selectValues(`EXPLAIN QUERY PLAN ${sql}`));
    expect(planRows.map((row) => row.at(-1))).toEqual([expectedPlan]);
  },
);

test('overlapping calls run in order, and a failure affects only its own transaction', async () => {
  const { store, connection } = device;
  const game = createTestGame();
  const [initial, withShot] = [game.state, game.addShot('9:00', 'home').state];
  connection.failNextWrite();

  const results = await Promise.allSettled([
    store.saveGames([{ previous: null, next: createTestGame({}, 'failed').state }]),
    store.saveGames([{ previous: null, next: initial }]),
    store.loadUnfinishedGame(),
    store.saveGames([{ previous: initial, next: withShot }]),
    store.loadUnfinishedGame(),
  ]);

  expect(results.map((result) => (result.status === 'fulfilled' ? result.value : result.status))).toEqual([
    'rejected',
    undefined,
    initial,
    undefined,
    withShot,
  ]);
});
