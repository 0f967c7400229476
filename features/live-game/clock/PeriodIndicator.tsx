import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useGameSelector } from '@/contexts/GameContext';
import { REGULATION_PERIOD_COUNT } from '@/domain/clock';
import { formatPhase } from '@/domain/text/format';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/layout';

/** The period's label, with one bar for each regulation period and one for all overtime. */
export function PeriodIndicator({ isInline = false }: { isInline?: boolean }): ReactElement {
  const status = useGameSelector(({ state }) => state.game.status);
  const currentPeriod = useGameSelector(({ state }) => state.game.currentPeriod);
  const currentIndex = Math.min(currentPeriod - 1, REGULATION_PERIOD_COUNT);

  function getBarColor(index: number): string {
    if (index > currentIndex) return colors.border;
    return index === currentIndex && status === 'live' ? colors.text : colors.textSecondary;
  }

  return (
    <View style={[styles.container, isInline && styles.inline]}>
      <AppText role="heading" variant="number" maxFontSizeMultiplier={1.1}>
        {formatPhase({ status, currentPeriod })}
      </AppText>
      <View style={styles.bars}>
        {Array.from({ length: Math.max(REGULATION_PERIOD_COUNT, currentIndex + 1) }, (_, index) => (
          <View key={index} style={[styles.bar, { backgroundColor: getBarColor(index) }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 2 },
  inline: { flexDirection: 'row', gap: spacing.md },
  bars: { flexDirection: 'row', gap: spacing.xs },
  bar: { width: 22, height: 4, borderRadius: radii.pill },
});
