import { isOvertime } from '../clock';
import { mapTeams } from '../teams';
import type { GameFormat, PerTeam } from '../types';

export const MIN_SKATER_COUNT = 3;

export function getFullSkaterCount(format: GameFormat, period: number): number {
  return isOvertime(period) ? format.otSkaterCount : format.skaters;
}

export function computeSkaterCounts(
  format: GameFormat,
  period: number,
  activePenaltyCounts: PerTeam<number>,
): PerTeam<number> {
  const fullCount = getFullSkaterCount(format, period);
  const counts = mapTeams((team) => fullCount - activePenaltyCounts[team]);
  if (fullCount === format.skaters) return mapTeams((team) => Math.max(MIN_SKATER_COUNT, counts[team]));

  // Reduced overtime keeps the difference by adding skaters: 3v3 becomes 4v3, then 5v3.
  const addedCount = Math.max(0, MIN_SKATER_COUNT - Math.min(counts.home, counts.away));
  return mapTeams((team) => Math.min(format.skaters, counts[team] + addedCount));
}
