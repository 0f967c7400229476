import { readFileSync } from 'node:fs';
import path from 'node:path';

import { NewerSchemaError } from '@/database/migrations';
import { getTeamStatistics } from '@/domain/statistics';
import { createTestDevice } from '@/test/fakes/createTestDevice';

/** A released database. Never regenerate it: every later migration must open it as it is. */
const VERSION_1_SQL = readFileSync(path.join(__dirname, 'fixtures/version1.sql'), 'utf8');

async function createVersion1Device(extraSql = '') {
  const device = await createTestDevice();
  device.connection.database.exec(VERSION_1_SQL + extraSql);
  return device;
}

async function openVersion1Store() {
  const { store } = await createVersion1Device();
  await store.open();
  return store;
}

describe('a version 1 database', () => {
  test('keeps its finished game', async () => {
    const state = await (await openVersion1Store()).loadGame('finished');

    expect(state?.game).toMatchObject({
      homeName: 'Hawks',
      awayName: 'Élan',
      homeScore: 1,
      awayScore: 2,
      result: 'ot',
    });
    expect(state?.events).toHaveLength(18);
    expect(state?.events.filter(({ type }) => type === 'goal')).toMatchObject([
      { team: 'home', period: 1, clockMs: 660_000, scorer: 19, assist1: 0, strength: 'pp' },
      { team: 'away', period: 3, clockMs: 30_000, emptyNet: true, strength: 'even' },
      { team: 'away', period: 4, clockMs: 151_000, scorer: 91, strength: 'even' },
    ]);
    expect(state && getTeamStatistics(state)).toEqual({
      home: { goals: 1, shots: 1, penaltySec: 0, powerPlayGoals: 1 },
      away: { goals: 2, shots: 2, penaltySec: 120, powerPlayGoals: 0 },
    });
  });

  test('keeps its unfinished game', async () => {
    const state = await (await openVersion1Store()).loadUnfinishedGame();

    expect(state?.game).toMatchObject({
      id: 'unfinished',
      currentPeriod: 2,
      clockRemainingMs: 550_000,
      clockRunning: true,
      minorLengthSec: 90,
    });
    expect(state?.events).toHaveLength(8);
    expect(state?.penalties).toMatchObject([
      { team: 'home', playerNumber: 3, remainingMs: 40_000, coincidentalChoice: 'substitute' },
      { team: 'away', playerNumber: null, remainingMs: 130_000, penaltyType: 'double_minor' },
    ]);
  });

  test('keeps its settings', async () => {
    expect(await (await openVersion1Store()).loadSettings()).toMatchObject({
      defaultIntermissionMin: 0,
      horn: false,
    });
  });
});

describe('a database that cannot be opened is left untouched', () => {
  test('when it has a newer version', async () => {
    const { store, connection } = await createVersion1Device('PRAGMA user_version = 999;');
    const bytesBefore = connection.database.export();

    await expect(store.open()).rejects.toThrow(NewerSchemaError);

    expect(Buffer.compare(connection.database.export(), bytesBefore)).toBe(0);
  });

  test('when it is corrupt', async () => {
    const { store, connection } = await createTestDevice(undefined, new Uint8Array(4096).fill(0x5a));

    await expect(store.open()).rejects.toThrow('file is not a database');

    // sql.js cannot export a corrupt file, so this checks that the only statement was a read.
    expect(connection.statements).toEqual(['PRAGMA user_version']);
  });
});

test('open succeeds when it is called again after a failed migration', async () => {
  const { store, connection } = await createTestDevice();
  connection.shouldFailStatement = (sql) => sql === 'COMMIT';
  await expect(store.open()).rejects.toThrow('COMMIT');

  connection.shouldFailStatement = () => false;
  await store.open();

  expect(await store.listFinishedGames({ limit: 1 })).toEqual([]);
});
