import type { GameStore } from '@/database/GameStore';
import type { GameState } from '@/domain/types';

import { createPastGame, SAMPLE_SCRIPTS, type SampleScript } from './sampleGames';
import { ScriptedGame } from './ScriptedGame';

const PAST_GAME_INTERVAL_MS = (6 * 24 + 5) * 3_600_000;
const PAST_GAME_COUNTS: Record<string, number> = { history: 8, 'long-history': 120 };

/** Runs `script` twice: the first run measures its duration, so that the second ends at `nowMs`. */
function createSampleState(script: SampleScript, nowMs: number): GameState {
  const runScript = (startMs: number): ScriptedGame =>
    script((setup = {}) => new ScriptedGame(setup, 'sample', startMs));
  return runScript(nowMs - runScript(0).nowMs).state;
}

function createSeedStates(name: string, nowMs: number): GameState[] {
  const script = SAMPLE_SCRIPTS[name];
  if (script) return [createSampleState(script, nowMs)];

  const gameCount = PAST_GAME_COUNTS[name];
  if (gameCount === undefined) {
    const names = Object.keys({ ...SAMPLE_SCRIPTS, ...PAST_GAME_COUNTS }).join(', ');
    throw new Error(`Unknown seed "${name}"; expected one of: ${names}`);
  }
  return Array.from(
    { length: gameCount },
    (_, index) => createPastGame(index, nowMs - (index + 1) * PAST_GAME_INTERVAL_MS).state,
  );
}

/** `names` is a comma-separated list: at most one sample game, and optionally a history. */
export async function seedStore(store: GameStore, names: string, nowMs: number): Promise<void> {
  const states = names.split(',').flatMap((name) => createSeedStates(name, nowMs));
  await store.saveGames(states.map((next) => ({ previous: null, next })));
}
