import { getDefaultPenaltyType, getPenaltyDurationSec, type Infraction } from '@/domain/infractions';
import { formatPenaltyMinutes } from '@/domain/text/format';
import type { GameFormat, PenaltyType } from '@/domain/types';

/** The selected length chip overrides the infraction's default, except for a game misconduct. */
export function resolvePenaltyType(infraction: Infraction, selectedType: PenaltyType | null): PenaltyType {
  const defaultType = getDefaultPenaltyType(infraction);
  return defaultType === 'game_misconduct' ? defaultType : (selectedType ?? defaultType);
}

export function formatTypeMinutes(format: GameFormat, penaltyType: PenaltyType): string {
  return formatPenaltyMinutes(getPenaltyDurationSec(format, penaltyType));
}
