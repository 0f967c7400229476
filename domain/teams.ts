import type { Game, GameSetup, PerTeam, Team } from './types';

export const TEAMS: readonly Team[] = ['home', 'away'];

export function getOpponent(team: Team): Team {
  return team === 'home' ? 'away' : 'home';
}

export function mapTeams<Value>(getValue: (team: Team) => Value): PerTeam<Value> {
  return { home: getValue('home'), away: getValue('away') };
}

/** The team with the higher count, or null when the counts are equal. */
export function getLeadingTeam(counts: PerTeam<number>): Team | null {
  if (counts.home === counts.away) return null;
  return counts.home > counts.away ? 'home' : 'away';
}

export function getTeamName(game: GameSetup, team: Team): string {
  return team === 'home' ? game.homeName : game.awayName;
}

export function getTeamCode(game: GameSetup, team: Team): string {
  return team === 'home' ? game.homeCode : game.awayCode;
}

export function getScore(game: Game): PerTeam<number> {
  return { home: game.homeScore, away: game.awayScore };
}
