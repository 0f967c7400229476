import {
  DEFAULT_SETTINGS,
  FORMAT_RANGES,
  hasOvertime,
  isFullPeriodOvertime,
  isInRange,
  type FormatValues,
} from './settings';

function getNextOvertimeMin(previous: FormatValues, next: FormatValues): number {
  if (isFullPeriodOvertime(previous)) {
    return next.tieBreak === previous.tieBreak ? next.defaultPeriodMin : DEFAULT_SETTINGS.defaultOtMin;
  }
  // Without overtime the field is hidden, so an invalid value in it could not be corrected.
  const isHiddenAndInvalid = !hasOvertime(next) && !isInRange(next.defaultOtMin, FORMAT_RANGES.otMin);
  return isHiddenAndInvalid ? DEFAULT_SETTINGS.defaultOtMin : next.defaultOtMin;
}

/** Merges `changes` into `values`, and adjusts the overtime values that depend on them. */
export function applyFormatChanges(values: FormatValues, changes: Partial<FormatValues>): FormatValues {
  const next = { ...values, ...changes };
  const keepsOtSkaterCount = hasOvertime(next) && (next.otSkaterCount ?? 0) <= next.defaultSkaters;
  return {
    ...next,
    defaultOtMin: changes.defaultOtMin ?? getNextOvertimeMin(values, next),
    otSkaterCount: keepsOtSkaterCount ? next.otSkaterCount : null,
    otIntermissionMin: hasOvertime(next) ? next.otIntermissionMin : null,
  };
}
