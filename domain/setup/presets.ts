import { applyFormatChanges } from './applyFormatChanges';
import { createGameFormat, STANDARD_LEAGUE_RULES, type FormatValues } from './settings';

export const PRESET_NAMES = ['Standard', 'Youth', 'Pro', 'Playoff'] as const;
type PresetName = (typeof PRESET_NAMES)[number];

/** The differences from `STANDARD_LEAGUE_RULES`. */
function getPresetChanges(presetName: PresetName, periodMin: number): Partial<FormatValues> {
  switch (presetName) {
    case 'Standard':
      return {};
    case 'Youth':
      return { minorLengthSec: 90, majorLengthSec: 240, misconductLengthSec: 480, tieBreak: 'none' };
    case 'Pro':
      return { tieBreak: 'ot_then_shootout', defaultOtMin: 5, otSkaterCount: 3, otIntermissionMin: 1 };
    case 'Playoff':
      return { tieBreak: 'repeated_ot', defaultOtMin: periodMin };
  }
}

export function applyPreset(values: FormatValues, presetName: PresetName): FormatValues {
  const changes = getPresetChanges(presetName, values.defaultPeriodMin);
  return applyFormatChanges(values, { ...STANDARD_LEAGUE_RULES, ...changes });
}

/** The preset that yields the same `GameFormat` as `values`, or null for custom rules. */
export function findPreset(values: FormatValues): PresetName | null {
  const serializeFormat = (candidate: FormatValues): string => JSON.stringify(createGameFormat(candidate));
  return (
    PRESET_NAMES.find((name) => serializeFormat(applyPreset(values, name)) === serializeFormat(values)) ??
    null
  );
}
