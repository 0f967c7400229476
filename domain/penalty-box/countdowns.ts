import { getRemainingMs } from '../clock';
import type { GameState, Team } from '../types';
import { findBoxEntry, getPenaltyBox } from './getPenaltyBox';

/** Game time since the moment that `getPenaltyBox` describes. It stays 0 during an intermission. */
function getElapsedMs({ game }: GameState, nowMs: number): number {
  return game.status === 'live' ? game.clockRemainingMs - getRemainingMs(game, nowMs) : 0;
}

/** The total time that one player in the box has left. Requires `state` to be advanced to `nowMs`. */
export function getEntryRemainingMs(state: GameState, team: Team, entryKey: string, nowMs: number): number {
  const entry = findBoxEntry(state, team, entryKey);
  if (!entry) return 0;
  return entry.remainingMs - (entry.isRunning ? getElapsedMs(state, nowMs) : 0);
}

export function getMsUntilStrengthChange(state: GameState, nowMs: number): number {
  return getPenaltyBox(state).msUntilStrengthChange - getElapsedMs(state, nowMs);
}
