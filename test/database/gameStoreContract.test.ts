import type { GameStore } from '@/database/GameStore';
import { DEFAULT_SETTINGS } from '@/domain/setup/settings';
import type { GameState } from '@/domain/types';
import { createTestGame } from '@/test/createTestGame';
import { createTestDevice } from '@/test/fakes/createTestDevice';
import { InMemoryGameStore } from '@/test/fakes/InMemoryGameStore';

const createFinishedGame = (gameId: string, nowMs = 0) =>
  createTestGame({}, gameId, nowMs).addGoal('9:00', 'home').applyAction({ type: 'end_game' }).state;
const createUnfinishedGame = (gameId = 'unfinished') =>
  createTestGame({}, gameId)
    .addPenalty('9:00', 'away', 0)
    .addGoal('8:30', 'away', { scorer: 9, emptyNet: true })
    .startClock();

async function createSqliteSubject() {
  const { store, connection } = await createTestDevice();
  return { store, failNextWrite: () => connection.failNextWrite() };
}

function createInMemorySubject() {
  const store = new InMemoryGameStore();
  return Promise.resolve({ store, failNextWrite: () => store.failNextWrite() });
}

describe.each([
  ['InMemoryGameStore', createInMemorySubject],
  ['SqliteGameStore', createSqliteSubject],
])('%s', (_, createSubject) => {
  let store: GameStore;
  let failNextWrite: () => void;
  const insertGames = (...states: GameState[]) =>
    store.saveGames(states.map((next) => ({ previous: null, next })));

  beforeEach(async () => {
    ({ store, failNextWrite } = await createSubject());
    await store.open();
  });

  test('starts with no games', async () => {
    expect(await store.loadUnfinishedGame()).toBeNull();
    expect(await store.loadGame('unknown')).toBeNull();
    expect(await store.listFinishedGames({ limit: 10 })).toEqual([]);
  });

  test('loads an inserted game whole', async () => {
    const { state } = createUnfinishedGame();

    await insertGames(state);

    expect(await store.loadGame('unfinished')).toEqual(state);
  });

  test('finds the unfinished game among finished ones', async () => {
    await insertGames(createFinishedGame('a'), createUnfinishedGame().state, createFinishedGame('z'));

    expect((await store.loadUnfinishedGame())?.game.id).toBe('unfinished');
  });

  test('stores added, changed and removed events', async () => {
    const game = createUnfinishedGame().playUntil('0:00');
    const previous = game.state;
    await insertGames(previous);

    game.applyAction({ type: 'reopen_period', clockMs: 600_000 }).addShot('9:50', 'home');
    await store.saveGames([{ previous, next: game.state }]);

    expect(await store.loadGame('unfinished')).toEqual(game.state);
  });

  test('deletes one game and keeps the others', async () => {
    const [deleted, kept] = [createFinishedGame('a'), createFinishedGame('b')];
    await insertGames(deleted, kept);

    await store.saveGames([{ previous: deleted, next: null }]);

    expect([await store.loadGame('a'), await store.loadGame('b')]).toEqual([null, kept]);
  });

  test('pages finished games newest first, also through equal dates', async () => {
    const dates = { a: 1000, b: 2000, c: 2000, d: 3000 };
    await insertGames(
      ...Object.entries(dates).map(([id, nowMs]) => createFinishedGame(id, nowMs)),
      createUnfinishedGame().state,
    );

    const firstPage = await store.listFinishedGames({ limit: 2 });
    const secondPage = await store.listFinishedGames({ limit: 5, after: firstPage.at(-1) });

    expect([firstPage, secondPage].map((page) => page.map(({ id }) => id))).toEqual([
      ['d', 'c'],
      ['b', 'a'],
    ]);
  });

  test('refuses a second unfinished game, and with it the whole transaction', async () => {
    await insertGames(createUnfinishedGame().state);

    await expect(
      insertGames(createFinishedGame('a'), createUnfinishedGame('second').state),
    ).rejects.toThrow();

    expect([await store.loadGame('a'), await store.loadGame('second')]).toEqual([null, null]);
  });

  test('replaces the unfinished game in one transaction', async () => {
    const previous = createUnfinishedGame().state;
    await insertGames(previous);

    await store.saveGames([
      { previous, next: null },
      { previous: null, next: createUnfinishedGame('second').state },
    ]);

    expect((await store.loadUnfinishedGame())?.game.id).toBe('second');
  });

  test('stores nothing of a failed write, and accepts the next one', async () => {
    failNextWrite();

    await expect(insertGames(createFinishedGame('a'))).rejects.toThrow();
    await insertGames(createFinishedGame('b'));

    expect(await store.listFinishedGames({ limit: 10 })).toMatchObject([{ id: 'b' }]);
  });

  test.each([`O'Neil "A"`, "'); DROP TABLE games;--", '🏒 Hawks 👩‍👧', 'נשרים نسور', '007', '? $1 %s'])(
    'keeps the team name %s as text',
    async (homeName) => {
      await insertGames(createTestGame({ homeName }).state);

      expect((await store.loadGame('game'))?.game.homeName).toBe(homeName);
    },
  );

  test('has default settings', async () => {
    expect(await store.loadSettings()).toEqual(DEFAULT_SETTINGS);
  });

  test('keeps a setting of 0, false or null', async () => {
    const settings = { ...DEFAULT_SETTINGS, defaultIntermissionMin: 0, horn: false, otIntermissionMin: null };
    await store.saveSettings({ ...DEFAULT_SETTINGS, otIntermissionMin: 3 });

    await store.saveSettings(settings);

    expect(await store.loadSettings()).toEqual(settings);
  });
});
