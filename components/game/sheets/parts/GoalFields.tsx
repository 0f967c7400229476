import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { selectPlayerField } from '@/domain/text/playerNumberInput';
import type { Team } from '@/domain/types';
import { spacing } from '@/styles/layout';

import type { GoalDraft } from './goalDraft';
import { LabelledField } from './LabelledField';
import { PadField } from './PadField';

const NUMBER_FIELDS = [
  { label: 'Scorer', accessibilityLabel: 'Scorer' },
  { label: 'Assist', accessibilityLabel: 'First assist' },
  { label: 'Assist', accessibilityLabel: 'Second assist' },
];

const FLAGS = [
  { name: 'penaltyShot', label: 'Penalty shot' },
  { name: 'emptyNet', label: 'Empty net' },
] as const;

interface GoalFieldsProps {
  draft: GoalDraft;
  team: Team;
  /** False while the number pad edits a field outside this component. */
  isActive?: boolean;
  onChange: (draft: GoalDraft) => void;
}

export function GoalFields({ draft, team, isActive = true, onChange }: GoalFieldsProps): ReactElement {
  const { players } = draft;
  return (
    <>
      <View style={styles.row}>
        {NUMBER_FIELDS.map(({ label, accessibilityLabel }, index) => (
          <LabelledField key={accessibilityLabel} label={label} style={styles.flexible}>
            <PadField
              accessibilityLabel={accessibilityLabel}
              text={String(players.numbers[index] ?? '')}
              isActive={isActive && players.activeIndex === index}
              activeColor={team}
              onPress={() => onChange({ ...draft, players: selectPlayerField(players, index) })}
            />
          </LabelledField>
        ))}
      </View>
      <View style={styles.row}>
        {FLAGS.map(({ name, label }) => (
          <Chip
            key={name}
            role="checkbox"
            label={label}
            isSelected={draft[name]}
            selectedColor={team}
            onPress={() => onChange({ ...draft, [name]: !draft[name] })}
            style={styles.flexible}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  flexible: { flex: 1 },
});
