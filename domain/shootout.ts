import { countByTeam, listEvents } from './events';
import { getOpponent, mapTeams, TEAMS } from './teams';
import type { GameEvent, GameState, PerTeam, Team } from './types';

export const SHOOTOUT_ROUND_COUNT = 3;

interface Shootout {
  attempts: PerTeam<GameEvent[]>;
  goals: PerTeam<number>;
  lastAttempt: GameEvent | null;
  /** null before the first attempt, when either team may shoot. */
  nextTeam: Team | null;
  /** The round of the next attempt, from 1. */
  round: number;
  winner: Team | null;
}

export function getShootout(state: GameState): Shootout {
  const allAttempts = listEvents(state, 'shootout_attempt');
  const attempts = mapTeams((team) => allAttempts.filter((attempt) => attempt.team === team));
  const goals = countByTeam(allAttempts.filter((attempt) => attempt.scored));
  const lastAttempt = allAttempts.at(-1) ?? null;
  const roundCount = Math.max(SHOOTOUT_ROUND_COUNT, attempts.home.length, attempts.away.length);
  const maximumGoals = mapTeams((team) => goals[team] + roundCount - attempts[team].length);

  return {
    attempts,
    goals,
    lastAttempt,
    nextTeam: lastAttempt?.team ? getOpponent(lastAttempt.team) : null,
    round: Math.floor(allAttempts.length / 2) + 1,
    winner: TEAMS.find((team) => goals[team] > maximumGoals[getOpponent(team)]) ?? null,
  };
}
