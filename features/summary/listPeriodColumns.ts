import { isOvertime } from '@/domain/clock';
import { getShootout } from '@/domain/shootout';
import { getPeriodStatistics, getTeamStatistics } from '@/domain/statistics';
import { getScore, mapTeams } from '@/domain/teams';
import { formatPeriod } from '@/domain/text/format';
import type { GameState, PerTeam } from '@/domain/types';

export interface PeriodColumn {
  heading: string;
  /** The spoken form of `heading`. */
  name: string;
  goals: PerTeam<number>;
  /** null for the shootout, whose attempts are not shots. */
  shots: PerTeam<number> | null;
}

/** The periods that were played, the shootout's deciding goal if there is one, and the total. */
export function listPeriodColumns(state: GameState): PeriodColumn[] {
  const columns: PeriodColumn[] = getPeriodStatistics(state).map(({ period, goals, shots }) => ({
    heading: isOvertime(period) ? formatPeriod(period) : String(period),
    name: formatPeriod(period),
    goals,
    shots,
  }));

  const { winner } = getShootout(state);
  if (winner) {
    const goals = mapTeams((team) => (team === winner ? 1 : 0));
    columns.push({ heading: 'SO', name: 'Shootout', goals, shots: null });
  }

  const shots = mapTeams((team) => getTeamStatistics(state)[team].shots);
  return [...columns, { heading: 'Total', name: 'Total', goals: getScore(state.game), shots }];
}
