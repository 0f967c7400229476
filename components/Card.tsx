import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Gradient } from '@/components/Gradient';
import type { Team } from '@/domain/types';
import { colors, teamColors } from '@/styles/colors';
import { radii, spacing } from '@/styles/layout';

interface CardProps extends ViewProps {
  /** A team's colour from the top, or both teams' colours from the sides. */
  tint?: Team | 'matchup';
}

export function Card({ tint, style, children, ...viewProps }: CardProps): ReactElement {
  const borderColor = tint === 'home' || tint === 'away' ? teamColors[tint].border : colors.border;
  return (
    <View {...viewProps} style={[styles.card, { borderColor }, style]}>
      {tint && <Gradient name={tint} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.surface,
  },
});
