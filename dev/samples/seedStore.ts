import type { GameStore } from '@/database/GameStore';
import type { SqlConnection } from '@/database/SqlConnection';
import type { GameState } from '@/domain/types';

import { copyGame } from './copyGame';
import { playLongGame } from './playLongGame';
import { createPastGame, SAMPLE_SCRIPTS, type SampleScript } from './sampleGames';
import { ScriptedGame } from './ScriptedGame';

const PAST_GAME_INTERVAL_MS = (6 * 24 + 5) * 3_600_000;
const PAST_GAME_COUNTS: Record<string, number> = { history: 8, 'long-history': 120 };
const COPIED_GAME = { id: 'copied', eventCount: 60 };

/** Runs `script` twice: the first run measures its duration, so that the second ends at `endMs`. */
function runScript(script: SampleScript, gameId: string, endMs: number): GameState {
  const runFrom = (startMs: number): ScriptedGame =>
    script((setup = {}) => new ScriptedGame(setup, gameId, startMs));
  return runFrom(endMs - runFrom(0).nowMs).state;
}

/** The number in a name such as `events-1500`, or 0. */
function parseCount(name: string, prefix: 'events' | 'games'): number {
  return Number(new RegExp(`^${prefix}-(\\d+)$`).exec(name)?.[1] ?? 0);
}

function createSeedStates(name: string, nowMs: number): GameState[] {
  const script = SAMPLE_SCRIPTS[name];
  if (script) return [runScript(script, 'sample', nowMs)];

  const eventCount = parseCount(name, 'events');
  if (eventCount > 0) return [runScript((create) => playLongGame(create(), eventCount), 'sample', nowMs)];

  if (parseCount(name, 'games') > 0) {
    const playGame: SampleScript = (create) =>
      playLongGame(create(), COPIED_GAME.eventCount).playUntil('OT 0:00');
    return [runScript(playGame, COPIED_GAME.id, nowMs - PAST_GAME_INTERVAL_MS)];
  }

  const gameCount = PAST_GAME_COUNTS[name];
  if (gameCount === undefined) {
    const names = Object.keys({ ...SAMPLE_SCRIPTS, ...PAST_GAME_COUNTS }).join(', ');
    throw new Error(`Unknown seed "${name}"; expected events-<count>, games-<count> or one of: ${names}`);
  }
  return Array.from(
    { length: gameCount },
    (_, index) => createPastGame(index, nowMs - (index + 1) * PAST_GAME_INTERVAL_MS).state,
  );
}

/** `names` is a comma-separated list: at most one sample game, and optionally a history. */
export async function seedStore(
  store: GameStore,
  connection: SqlConnection,
  names: string,
  nowMs: number,
): Promise<void> {
  for (const name of names.split(',')) {
    await store.saveGames(createSeedStates(name, nowMs).map((next) => ({ previous: null, next })));
    const copyCount = parseCount(name, 'games') - 1;
    if (copyCount > 0) await copyGame(connection, COPIED_GAME.id, copyCount);
  }
}
