import { TIE_BREAKS } from '../periods';
import { formatCountdown } from '../text/format';
import type { GameFormat, LeagueRules, Settings } from '../types';

export interface NumberRange {
  min: number;
  max: number;
  step: number;
}

/** The inputs that Game Setup and Settings share. While a form holds them, a number can be NaN. */
export type FormatValues = Omit<Settings, 'haptics' | 'horn'>;

export const FORMAT_RANGES = {
  periodMin: { min: 1, max: 30, step: 1 },
  intermissionMin: { min: 0, max: 20, step: 1 },
  otMin: { min: 1, max: 20, step: 1 },
  skaters: { min: 3, max: 5, step: 1 },
  minorLengthSec: { min: 60, max: 240, step: 30 },
  majorLengthSec: { min: 180, max: 480, step: 30 },
  misconductLengthSec: { min: 300, max: 720, step: 30 },
} as const satisfies Record<string, NumberRange>;

export const STANDARD_LEAGUE_RULES: LeagueRules = {
  minorLengthSec: 120,
  majorLengthSec: 300,
  misconductLengthSec: 600,
  tieBreak: 'ot',
  otSkaterCount: null,
  otIntermissionMin: null,
};

export const DEFAULT_SETTINGS: Settings = {
  ...STANDARD_LEAGUE_RULES,
  defaultPeriodMin: 20,
  defaultIntermissionMin: 15,
  defaultOtMin: 5,
  defaultSkaters: 5,
  haptics: true,
  horn: true,
};

export function isInRange(value: number, { min, max, step }: NumberRange): boolean {
  return value >= min && value <= max && value % step === 0;
}

export function hasOvertime({ tieBreak }: Pick<FormatValues, 'tieBreak'>): boolean {
  return TIE_BREAKS[tieBreak].overtimeCount > 0;
}

/** Playoff overtime. It follows the period length, also above `FORMAT_RANGES.otMin.max`. */
export function isFullPeriodOvertime(values: FormatValues): boolean {
  return values.tieBreak === 'repeated_ot' && Object.is(values.defaultOtMin, values.defaultPeriodMin);
}

export function formatLengthSec(lengthSec: number): string {
  return formatCountdown(lengthSec * 1000);
}

export function createGameFormat(values: FormatValues): GameFormat {
  return {
    periodLengthSec: values.defaultPeriodMin * 60,
    intermissionSec: values.defaultIntermissionMin * 60,
    otLengthSec: values.defaultOtMin * 60,
    skaters: values.defaultSkaters,
    minorLengthSec: values.minorLengthSec,
    majorLengthSec: values.majorLengthSec,
    misconductLengthSec: values.misconductLengthSec,
    tieBreak: values.tieBreak,
    otSkaterCount: values.otSkaterCount ?? values.defaultSkaters,
    otIntermissionSec: (values.otIntermissionMin ?? values.defaultIntermissionMin) * 60,
  };
}
