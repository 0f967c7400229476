import { startNextPeriod, STOPPED_CLOCK } from './periods';
import type { Game, GameSetup, GameState } from './types';

/** A game in its first period, stopped at full length. */
export function createGame(setup: GameSetup, id: string, nowMs: number): GameState {
  const game: Game = {
    ...setup,
    ...STOPPED_CLOCK,
    id,
    createdAt: new Date(nowMs).toISOString(),
    status: 'setup',
    currentPeriod: 0,
    clockRemainingMs: 0,
    homeScore: 0,
    awayScore: 0,
    result: null,
    endedAt: null,
    endedEarly: false,
  };
  return startNextPeriod({ game, events: [], penalties: [] }, nowMs);
}
