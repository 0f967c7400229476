import { z } from 'zod';
import type { Settings } from '../types';
import {
  FORMAT_RANGES,
  formatLengthSec,
  isFullPeriodOvertime,
  isInRange,
  type FormatValues,
  type NumberRange,
} from './settings';

export type FormatErrors = Partial<Record<keyof FormatValues, string>>;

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
