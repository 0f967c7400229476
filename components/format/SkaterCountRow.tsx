import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/SegmentedControl';
import { SettingRow } from '@/components/SettingRow';
import { FORMAT_RANGES } from '@/domain/setup/settings';

const SKATER_COUNTS = [5, 4, 3];

interface SkaterCountRowProps {
  label: string;
  hint?: string;
  value: number | null;
  /** Higher counts are disabled. */
  maxCount?: number;
  onChange?: (skaterCount: number) => void;
}

export function SkaterCountRow({
  label,
  hint,
  value,
  maxCount = FORMAT_RANGES.skaters.max,
  onChange,
}: SkaterCountRowProps): ReactElement {
  const options = SKATER_COUNTS.map((count) => ({
    value: count,
    label: String(count),
    accessibilityLabel: `${count} skaters`,
    disabled: count > maxCount,
  }));
  return (
    <SettingRow label={label} hint={hint}>
      <SegmentedControl
        accessibilityLabel={label}
        options={options}
        value={value}
        onChange={(count) => onChange?.(count)}
      />
    </SettingRow>
  );
}
