import { z } from 'zod';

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
export type FormatErrors = Partial<Record<keyof FormatValues, string>>;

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

// NaN passes the type check, because zod skips an object's refinements after a type error.
const inputNumberSchema = z.union([z.number(), z.nan()]);

function createRangeSchema(range: NumberRange, message: string): z.ZodType<number, number> {
  return inputNumberSchema.refine((value) => isInRange(value, range), message);
}

function describeMinuteRange({ min, max }: NumberRange): string {
  return `Enter whole minutes from ${min} to ${max}.`;
}

function createMinuteSchema(range: NumberRange): z.ZodType<number, number> {
  return createRangeSchema(range, describeMinuteRange(range));
}

function createPenaltyLengthSchema(range: NumberRange): z.ZodType<number, number> {
  const limits = `${formatLengthSec(range.min)} to ${formatLengthSec(range.max)}`;
  return createRangeSchema(range, `Enter ${limits}, in steps of ${range.step} seconds.`);
}

const skaterCountSchema = createRangeSchema(FORMAT_RANGES.skaters, 'Choose 5, 4 or 3 skaters.');

const FORMAT_FIELD_SCHEMAS = {
  defaultPeriodMin: createMinuteSchema(FORMAT_RANGES.periodMin),
  defaultIntermissionMin: createMinuteSchema(FORMAT_RANGES.intermissionMin),
  defaultOtMin: inputNumberSchema,
  defaultSkaters: skaterCountSchema,
  minorLengthSec: createPenaltyLengthSchema(FORMAT_RANGES.minorLengthSec),
  majorLengthSec: createPenaltyLengthSchema(FORMAT_RANGES.majorLengthSec),
  misconductLengthSec: createPenaltyLengthSchema(FORMAT_RANGES.misconductLengthSec),
  tieBreak: z.enum(['ot', 'none', 'ot_then_shootout', 'shootout', 'repeated_ot']),
  otSkaterCount: skaterCountSchema.nullable(),
  otIntermissionMin: createMinuteSchema(FORMAT_RANGES.intermissionMin).nullable(),
};

function validateCombinations(values: FormatValues, context: z.RefinementCtx): void {
  const { minorLengthSec, majorLengthSec, defaultSkaters, otSkaterCount } = values;
  const addIssue = (name: keyof FormatValues, message: string): void =>
    context.addIssue({ code: 'custom', path: [name], message });

  if (!isFullPeriodOvertime(values) && !isInRange(values.defaultOtMin, FORMAT_RANGES.otMin)) {
    addIssue('defaultOtMin', describeMinuteRange(FORMAT_RANGES.otMin));
  }
  if (minorLengthSec >= majorLengthSec) {
    addIssue('minorLengthSec', `A minor must be shorter than a major (${formatLengthSec(majorLengthSec)}).`);
    addIssue('majorLengthSec', `A major must be longer than a minor (${formatLengthSec(minorLengthSec)}).`);
  }
  if (otSkaterCount !== null && otSkaterCount > defaultSkaters) {
    addIssue('otSkaterCount', `Overtime can't have more than ${defaultSkaters} skaters per side.`);
  }
}

export const formatSchema: z.ZodType<FormatValues, FormatValues> = z
  .object(FORMAT_FIELD_SCHEMAS)
  .superRefine(validateCombinations);

export const settingsSchema: z.ZodType<Settings> = z
  .object({ ...FORMAT_FIELD_SCHEMAS, haptics: z.boolean(), horn: z.boolean() })
  .superRefine(validateCombinations);

/** The first message of each invalid field. */
export function getFormatErrors(values: FormatValues): FormatErrors {
  const { error } = formatSchema.safeParse(values);
  const fieldErrors = error ? z.flattenError(error).fieldErrors : {};
  return Object.fromEntries(Object.entries(fieldErrors).map(([name, messages]) => [name, messages[0]]));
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
