import type { SqlConnection } from './SqlConnection';

/** Entry N upgrades `user_version` N to N + 1. A released entry is never edited. */
const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE games (
    id TEXT PRIMARY KEY NOT NULL,
    createdAt TEXT NOT NULL,
    homeName TEXT NOT NULL,
    awayName TEXT NOT NULL,
    homeCode TEXT NOT NULL,
    awayCode TEXT NOT NULL,
    periodLengthSec INTEGER NOT NULL CHECK (periodLengthSec > 0),
    intermissionSec INTEGER NOT NULL CHECK (intermissionSec >= 0),
    otLengthSec INTEGER NOT NULL CHECK (otLengthSec > 0),
    skaters INTEGER NOT NULL CHECK (skaters BETWEEN 3 AND 5),
    minorLengthSec INTEGER NOT NULL CHECK (minorLengthSec > 0),
    majorLengthSec INTEGER NOT NULL CHECK (majorLengthSec > 0),
    misconductLengthSec INTEGER NOT NULL CHECK (misconductLengthSec > 0),
    tieBreak TEXT NOT NULL CHECK (tieBreak IN ('ot', 'none', 'ot_then_shootout', 'shootout', 'repeated_ot')),
    otSkaterCount INTEGER NOT NULL CHECK (otSkaterCount BETWEEN 3 AND skaters),
    otIntermissionSec INTEGER NOT NULL CHECK (otIntermissionSec >= 0),
    status TEXT NOT NULL CHECK (status IN ('live', 'intermission', 'shootout', 'final')),
    currentPeriod INTEGER NOT NULL CHECK (currentPeriod >= 1),
    clockRemainingMs INTEGER NOT NULL CHECK (clockRemainingMs >= 0),
    clockRunning INTEGER NOT NULL CHECK (clockRunning = (clockStartedAt IS NOT NULL)),
    clockStartedAt INTEGER,
    homeScore INTEGER NOT NULL CHECK (homeScore >= 0),
    awayScore INTEGER NOT NULL CHECK (awayScore >= 0),
    result TEXT CHECK (result IN ('regulation', 'ot', 'shootout', 'tie')),
    endedAt TEXT,
    endedEarly INTEGER NOT NULL CHECK (endedEarly IN (0, 1)),
    CHECK ((status = 'final') = (result IS NOT NULL))
  );
  CREATE UNIQUE INDEX singleUnfinishedGame ON games ((status <> 'final')) WHERE status <> 'final';
  CREATE INDEX finishedGamesByDate ON games (createdAt DESC, id DESC) WHERE status = 'final';

  CREATE TABLE events (
    id TEXT PRIMARY KEY NOT NULL,
    gameId TEXT NOT NULL REFERENCES games (id) ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('goal', 'shot', 'penalty', 'penalty_end', 'period_start', 'period_end',
      'intermission', 'clock_adjust', 'shootout_attempt', 'game_end')),
    team TEXT CHECK (team IN ('home', 'away')),
    period INTEGER NOT NULL CHECK (period >= 1),
    clockMs INTEGER NOT NULL CHECK (clockMs >= 0),
    scorer INTEGER CHECK (scorer BETWEEN 0 AND 99),
    assist1 INTEGER CHECK (assist1 BETWEEN 0 AND 99),
    assist2 INTEGER CHECK (assist2 BETWEEN 0 AND 99),
    penaltyShot INTEGER NOT NULL CHECK (penaltyShot IN (0, 1)),
    emptyNet INTEGER NOT NULL CHECK (emptyNet IN (0, 1)),
    strength TEXT CHECK (strength IN ('even', 'pp', 'sh')),
    undone INTEGER NOT NULL CHECK (undone IN (0, 1)),
    createdAt TEXT NOT NULL,
    gameStatus TEXT NOT NULL CHECK (gameStatus IN ('live', 'intermission', 'shootout', 'final')),
    clockBeforeMs INTEGER,
    clockAfterMs INTEGER,
    endReason TEXT CHECK (endReason IN ('expired', 'adjusted', 'manual', 'overtime_goal', 'game_ended')),
    scored INTEGER NOT NULL CHECK (scored IN (0, 1))
  );
  CREATE INDEX eventsByGame ON events (gameId, seq);

  CREATE TABLE penalties (
    id TEXT PRIMARY KEY NOT NULL,
    gameId TEXT NOT NULL REFERENCES games (id) ON DELETE CASCADE,
    eventId TEXT NOT NULL UNIQUE REFERENCES events (id) ON DELETE CASCADE,
    team TEXT NOT NULL CHECK (team IN ('home', 'away')),
    playerNumber INTEGER CHECK (playerNumber BETWEEN 0 AND 99),
    infraction TEXT NOT NULL,
    penaltyType TEXT NOT NULL
      CHECK (penaltyType IN ('minor', 'double_minor', 'major', 'misconduct', 'game_misconduct')),
    minutes INTEGER NOT NULL CHECK (minutes IN (2, 4, 5, 10)),
    durationSec INTEGER NOT NULL CHECK (durationSec > 0),
    reducesSkaters INTEGER NOT NULL CHECK (reducesSkaters IN (0, 1)),
    status TEXT NOT NULL CHECK (status IN ('queued', 'active', 'expired', 'released')),
    remainingMs INTEGER NOT NULL CHECK (remainingMs >= 0),
    minorSegmentsLeft INTEGER NOT NULL CHECK (minorSegmentsLeft BETWEEN 0 AND 2),
    coincidentalChoice TEXT CHECK (coincidentalChoice IN ('substitute', 'four_on_four', 'separate')),
    releasedAtGameTimeMs INTEGER
  );
  CREATE INDEX penaltiesByGame ON penalties (gameId);

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    defaultPeriodMin INTEGER NOT NULL,
    defaultIntermissionMin INTEGER NOT NULL,
    defaultOtMin INTEGER NOT NULL,
    defaultSkaters INTEGER NOT NULL,
    minorLengthSec INTEGER NOT NULL,
    majorLengthSec INTEGER NOT NULL,
    misconductLengthSec INTEGER NOT NULL,
    tieBreak TEXT NOT NULL,
    otSkaterCount INTEGER,
    otIntermissionMin INTEGER,
    haptics INTEGER NOT NULL CHECK (haptics IN (0, 1)),
    horn INTEGER NOT NULL CHECK (horn IN (0, 1))
  );
  `,
];

export class NewerSchemaError extends Error {
  constructor(storedVersion: number) {
    super(`Database user_version ${storedVersion} exceeds the supported version ${MIGRATIONS.length}`);
  }
}

/** Reads `user_version` before any write, so that a corrupt or newer file stays unmodified. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) throw new NewerSchemaError(storedVersion);

  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < storedVersion) continue;
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${sql} PRAGMA user_version = ${index + 1};`),
    );
  }
}
