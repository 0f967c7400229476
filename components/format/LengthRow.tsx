import type { ReactElement } from 'react';

import { SettingRow } from '@/components/SettingRow';
import { Stepper, type StepperNotation } from '@/components/Stepper';
import { parseInteger, parseLengthSec } from '@/domain/setup/parseInput';
import { FORMAT_RANGES, formatLengthSec, type NumberRange } from '@/domain/setup/settings';

import type { FormatEditor } from './types';

const MINUTES: StepperNotation = { formatValue: String, parseText: parseInteger, unit: 'min' };
const MINUTES_AND_SECONDS: StepperNotation = { formatValue: formatLengthSec, parseText: parseLengthSec };

const LENGTH_FIELDS = {
  defaultPeriodMin: { label: 'Period', range: FORMAT_RANGES.periodMin, notation: MINUTES },
  defaultIntermissionMin: { label: 'Intermission', range: FORMAT_RANGES.intermissionMin, notation: MINUTES },
  defaultOtMin: { label: 'Overtime', range: FORMAT_RANGES.otMin, notation: MINUTES },
  otIntermissionMin: { label: 'Break before OT', range: FORMAT_RANGES.intermissionMin, notation: MINUTES },
  minorLengthSec: { label: 'Minor', range: FORMAT_RANGES.minorLengthSec, notation: MINUTES_AND_SECONDS },
  majorLengthSec: { label: 'Major', range: FORMAT_RANGES.majorLengthSec, notation: MINUTES_AND_SECONDS },
  misconductLengthSec: {
    label: 'Misconduct',
    range: FORMAT_RANGES.misconductLengthSec,
    notation: MINUTES_AND_SECONDS,
  },
} satisfies Record<string, { label: string; range: NumberRange; notation: StepperNotation }>;

interface LengthRowProps {
  editor: FormatEditor;
  name: keyof typeof LENGTH_FIELDS;
  hint?: string;
}

export function LengthRow({
  editor: { values, errors, changeField },
  name,
  hint,
}: LengthRowProps): ReactElement {
  const { label, range, notation } = LENGTH_FIELDS[name];
  // Only `otIntermissionMin` is nullable.
  const value = values[name] ?? values.defaultIntermissionMin;
  return (
    <SettingRow label={label} hint={hint} error={errors[name]}>
      <Stepper
        accessibilityLabel={`${label} length`}
        value={value}
        range={range}
        notation={notation}
        hasError={errors[name] !== undefined}
        onChange={(nextValue, valueBeforeEdit) => changeField(name, nextValue, valueBeforeEdit)}
      />
    </SettingRow>
  );
}
