import type { TieBreak } from '../types';
import { createGameFormat, formatLengthSec, type FormatValues } from './settings';

export const TIE_BREAK_LABELS: Record<TieBreak, string> = {
  ot: 'Overtime, then a tie',
  ot_then_shootout: 'Overtime, then a shootout',
  repeated_ot: 'Overtime until a goal',
  shootout: 'Straight to a shootout',
  none: 'Ends in a tie',
};

/** For example `2:00 minors · Overtime, then a shootout · 3v3`. */
export function describeLeagueRules(values: FormatValues): string {
  const { minorLengthSec, tieBreak, skaters, otSkaterCount } = createGameFormat(values);
  const parts = [`${formatLengthSec(minorLengthSec)} minors`, TIE_BREAK_LABELS[tieBreak]];
  if (otSkaterCount < skaters) parts.push(`${otSkaterCount}v${otSkaterCount}`);
  return parts.join(' · ');
}
