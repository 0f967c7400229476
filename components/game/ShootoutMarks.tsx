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
  size?: number;
}

export function ShootoutMarks({ attempts, team, minimumCount, size = 24 }: ShootoutMarksProps): ReactElement {
  const emptyCount = Math.max(0, minimumCount - attempts.length);
  const dimensions = { width: size, height: size };
  const description = attempts.map(({ scored }) => (scored ? 'goal' : 'miss')).join(', ') || 'no attempts';
  return (
    <View
      accessible
      role="img"
      aria-label={`${team === 'home' ? 'Home' : 'Away'}: ${description}`}
      style={styles.row}
    >
      {attempts.map(({ id, scored }) => (
        <View
          key={id}
          style={[styles.mark, dimensions, { backgroundColor: colors[scored ? team : 'border'] }]}
        >
          <Icon
            name={scored ? 'checkmark' : 'close'}
            size={size * 0.7}
            color={scored ? 'textOnAccent' : 'text'}
          />
        </View>
      ))}
      {Array.from({ length: emptyCount }, (_, index) => (
        <View key={index} style={[styles.mark, dimensions, styles.emptyMark]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  emptyMark: { borderWidth: 1.5, borderColor: colors.borderStrong },
});
