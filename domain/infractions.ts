import type { GameFormat, PenaltyType } from './types';

export interface Infraction {
  code: string;
  label: string;
  defaultMinutes: 2 | 5 | 10;
}

export const COMMON_INFRACTIONS: readonly Infraction[] = [
  { code: 'tripping', label: 'Tripping', defaultMinutes: 2 },
  { code: 'hooking', label: 'Hooking', defaultMinutes: 2 },
  { code: 'slashing', label: 'Slashing', defaultMinutes: 2 },
  { code: 'holding', label: 'Holding', defaultMinutes: 2 },
  { code: 'interference', label: 'Interference', defaultMinutes: 2 },
  { code: 'high_sticking', label: 'High-sticking', defaultMinutes: 2 },
  { code: 'roughing', label: 'Roughing', defaultMinutes: 2 },
  { code: 'cross_checking', label: 'Cross-checking', defaultMinutes: 2 },
  { code: 'boarding', label: 'Boarding', defaultMinutes: 2 },
  { code: 'too_many_men', label: 'Too many men', defaultMinutes: 2 },
  { code: 'delay_of_game', label: 'Delay of game', defaultMinutes: 2 },
  { code: 'unsportsmanlike_conduct', label: 'Unsportsmanlike conduct', defaultMinutes: 2 },
  { code: 'fighting', label: 'Fighting', defaultMinutes: 5 },
  { code: 'misconduct', label: 'Misconduct', defaultMinutes: 10 },
];

export const MORE_INFRACTIONS: readonly Infraction[] = [
  { code: 'elbowing', label: 'Elbowing', defaultMinutes: 2 },
  { code: 'charging', label: 'Charging', defaultMinutes: 2 },
  { code: 'kneeing', label: 'Kneeing', defaultMinutes: 2 },
  { code: 'spearing', label: 'Spearing', defaultMinutes: 2 },
  { code: 'body_checking', label: 'Body checking', defaultMinutes: 2 },
  { code: 'checking_from_behind', label: 'Checking from behind', defaultMinutes: 2 },
  { code: 'head_contact', label: 'Head contact', defaultMinutes: 2 },
  { code: 'bench_minor', label: 'Bench minor', defaultMinutes: 2 },
  { code: 'game_misconduct', label: 'Game misconduct', defaultMinutes: 10 },
  { code: 'other', label: 'Other', defaultMinutes: 2 },
];

const INFRACTIONS_BY_CODE = new Map(
  [...COMMON_INFRACTIONS, ...MORE_INFRACTIONS].map((infraction) => [infraction.code, infraction]),
);

export const PENALTY_TYPES: Record<PenaltyType, { label: string; minutes: number }> = {
  minor: { label: 'Minor', minutes: 2 },
  double_minor: { label: 'Double minor', minutes: 4 },
  major: { label: 'Major', minutes: 5 },
  misconduct: { label: 'Misconduct', minutes: 10 },
  game_misconduct: { label: 'Game misconduct', minutes: 10 },
};

export function getInfraction(code: string): Infraction {
  const infraction = INFRACTIONS_BY_CODE.get(code);
  if (!infraction) throw new Error(`Unknown infraction code "${code}"`);
  return infraction;
}

export function getDefaultPenaltyType({ code, defaultMinutes }: Infraction): PenaltyType {
  if (code === 'game_misconduct') return 'game_misconduct';
  return ({ 2: 'minor', 5: 'major', 10: 'misconduct' } as const)[defaultMinutes];
}

export function getPenaltyDurationSec(format: GameFormat, penaltyType: PenaltyType): number {
  switch (penaltyType) {
    case 'minor':
      return format.minorLengthSec;
    case 'double_minor':
      return 2 * format.minorLengthSec;
    case 'major':
      return format.majorLengthSec;
    case 'misconduct':
      return format.misconductLengthSec;
    case 'game_misconduct':
      return PENALTY_TYPES.game_misconduct.minutes * 60;
  }
}
