import { z } from 'zod';

import type { GameFormat, LeagueRules, Settings } from '../types';

export interface NumberRange {
  min: number;
  max: number;
  step: number;
}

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

function createRangeSchema({ min, max, step }: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max).multipleOf(step);
}

export const settingsSchema: z.ZodType<Settings> = z.object({
  defaultPeriodMin: createRangeSchema(FORMAT_RANGES.periodMin),
  defaultIntermissionMin: createRangeSchema(FORMAT_RANGES.intermissionMin),
  defaultOtMin: createRangeSchema(FORMAT_RANGES.otMin),
  defaultSkaters: createRangeSchema(FORMAT_RANGES.skaters),
  minorLengthSec: createRangeSchema(FORMAT_RANGES.minorLengthSec),
  majorLengthSec: createRangeSchema(FORMAT_RANGES.majorLengthSec),
  misconductLengthSec: createRangeSchema(FORMAT_RANGES.misconductLengthSec),
  tieBreak: z.enum(['ot', 'none', 'ot_then_shootout', 'shootout', 'repeated_ot']),
  otSkaterCount: createRangeSchema(FORMAT_RANGES.skaters).nullable(),
  otIntermissionMin: createRangeSchema(FORMAT_RANGES.intermissionMin).nullable(),
  haptics: z.boolean(),
  horn: z.boolean(),
});

export function createGameFormat(settings: Omit<Settings, 'haptics' | 'horn'>): GameFormat {
  return {
    periodLengthSec: settings.defaultPeriodMin * 60,
    intermissionSec: settings.defaultIntermissionMin * 60,
    otLengthSec: settings.defaultOtMin * 60,
    skaters: settings.defaultSkaters,
    minorLengthSec: settings.minorLengthSec,
    majorLengthSec: settings.majorLengthSec,
    misconductLengthSec: settings.misconductLengthSec,
    tieBreak: settings.tieBreak,
    otSkaterCount: Math.min(settings.otSkaterCount ?? settings.defaultSkaters, settings.defaultSkaters),
    otIntermissionSec: (settings.otIntermissionMin ?? settings.defaultIntermissionMin) * 60,
  };
}
