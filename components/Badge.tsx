import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, teamColors, type ColorName } from '@/styles/colors';
import { radii, spacing } from '@/styles/layout';

export type BadgeTone = 'neutral' | 'highlight' | 'success' | 'danger' | 'home' | 'away';

const TONE_COLORS: Record<BadgeTone, { backgroundColor: string; content: ColorName }> = {
  neutral: { backgroundColor: colors.surfaceRaised, content: 'textSecondary' },
  highlight: { backgroundColor: colors.stopped, content: 'textOnAccent' },
  success: { backgroundColor: colors.runningSurface, content: 'running' },
  danger: { backgroundColor: colors.dangerSurface, content: 'dangerText' },
  home: { backgroundColor: teamColors.home.tint, content: 'home' },
  away: { backgroundColor: teamColors.away.tint, content: 'away' },
};

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  hasDot?: boolean;
  /** The spoken form of an abbreviated `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'neutral',
  hasDot = false,
  accessibilityLabel,
  style,
}: BadgeProps): ReactElement {
  const { backgroundColor, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor }, style]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[content] }]} />}
      <AppText
        variant="badge"
        color={content}
        numberOfLines={1}
        aria-label={accessibilityLabel}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
