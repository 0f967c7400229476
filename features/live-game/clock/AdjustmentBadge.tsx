import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { sumAdjustmentsMs } from '@/domain/feed';
import { formatClockDelta } from '@/domain/text/format';
import type { GameEvent } from '@/domain/types';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/layout';

import { useNewEvents } from '../useNewEvents';

const DISPLAY_DURATION_MS = 1500;

/** Briefly shows how far the clock really moved. Adjustments in quick succession add up. */
export function AdjustmentBadge(): ReactElement | null {
  const [adjustments, setAdjustments] = useState<readonly GameEvent[]>([]);

  useNewEvents((event) => {
    if (event.type === 'clock_adjust') setAdjustments((current) => [...current, event]);
  });

  useEffect(() => {
    if (adjustments.length === 0) return undefined;
    const timer = setTimeout(() => setAdjustments([]), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [adjustments]);

  if (adjustments.length === 0) return null;
  return (
    <View style={styles.badge}>
      <AppText variant="numberSmall" color="textOnAccent" maxFontSizeMultiplier={1}>
        {formatClockDelta(sumAdjustmentsMs(adjustments))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    right: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
