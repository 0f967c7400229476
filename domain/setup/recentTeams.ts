import { getTeamCode, getTeamName, TEAMS } from '../teams';
import type { GameSetup } from '../types';
import { isSameName } from './teamNames';

const MAX_RECENT_TEAM_COUNT = 8;

export interface RecentTeam {
  name: string;
  code: string;
}

/** The distinct teams of `games`, which are ordered newest first. Each has its latest spelling and code. */
export function listRecentTeams(games: readonly GameSetup[]): RecentTeam[] {
  const recentTeams: RecentTeam[] = [];
  for (const game of games) {
    for (const team of TEAMS) {
      const name = getTeamName(game, team);
      if (recentTeams.some((recentTeam) => isSameName(recentTeam.name, name))) continue;
      recentTeams.push({ name, code: getTeamCode(game, team) });
    }
  }
  return recentTeams.slice(0, MAX_RECENT_TEAM_COUNT);
}
