import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { GameEvent, Team } from '@/domain/types';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/layout';

interface ShootoutMarksProps {
  attempts: readonly GameEvent[];
  team: Team;
  /** Empty marks fill the row up to this count. */
  minimumCount: number;
}

export function ShootoutMarks({ attempts, team, minimumCount }: ShootoutMarksProps): ReactElement {
  const emptyCount = Math.max(0, minimumCount - attempts.length);
  const description = attempts.map(({ scored }) => (scored ? 'goal' : 'miss')).join(', ') || 'no attempts';
  return (
    <View
      accessible
      role="img"
      aria-label={`${team === 'home' ? 'Home' : 'Away'}: ${description}`}
      style={styles.row}
    >
      {attempts.map(({ id, scored }) => (
        <View key={id} style={[styles.mark, { backgroundColor: colors[scored ? team : 'border'] }]}>
          <Icon name={scored ? 'checkmark' : 'close'} size={16} color={scored ? 'textOnAccent' : 'text'} />
        </View>
      ))}
      {Array.from({ length: emptyCount }, (_, index) => (
        <View key={index} style={[styles.mark, styles.emptyMark]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  mark: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  emptyMark: { borderWidth: 1.5, borderColor: colors.borderStrong },
});
