import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { KEY_GAP } from '@/components/NumberPad';
import { PENALTY_TYPES } from '@/domain/infractions';
import type { GameFormat, PenaltyType, Team } from '@/domain/types';
import { spacing } from '@/styles/layout';

import { formatTypeMinutes } from './penaltyLengths';

const SELECTABLE_TYPES = ['minor', 'double_minor', 'major', 'misconduct'] as const;

interface LengthChipsProps {
  format: GameFormat;
  team: Team;
  selectedType: PenaltyType | null;
  disabled?: boolean;
  onSelect: (penaltyType: PenaltyType) => void;
}

export function LengthChips({
  format,
  team,
  selectedType,
  disabled,
  onSelect,
}: LengthChipsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Length" style={styles.row}>
      {SELECTABLE_TYPES.map((penaltyType) => (
        <Chip
          key={penaltyType}
          label={`${PENALTY_TYPES[penaltyType].label} ${formatTypeMinutes(format, penaltyType)}`}
          isSelected={penaltyType === selectedType}
          selectedColor={team}
          disabled={disabled}
          onPress={() => onSelect(penaltyType)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: KEY_GAP },
  chip: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
});
