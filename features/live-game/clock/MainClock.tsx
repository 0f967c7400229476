import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '@/components/AppText';
import { ClockText } from '@/components/game/ClockText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useGameController, useGameSelector } from '@/contexts/GameContext';
import { isOvertime } from '@/domain/clock';
import { formatPeriod } from '@/domain/text/format';
import type { Game } from '@/domain/types';
import { useClockControl } from '@/hooks/useClock';
import { colors, type ColorName } from '@/styles/colors';
import { radii, spacing } from '@/styles/layout';

import type { ScoreboardMetrics } from '../useScoreboardMetrics';
import { AdjustmentBadge } from './AdjustmentBadge';
import { PeriodIndicator } from './PeriodIndicator';

interface ClockAppearance {
  color: ColorName;
  icon: IconName;
  caption: string;
  isFinal: boolean;
}

function getClockAppearance({ status, clockRunning, currentPeriod }: Game): ClockAppearance {
  // A final game stays on this screen only while a sheet is open or its last write has failed.
  if (status === 'final') return { color: 'textSecondary', icon: 'flag', caption: 'Final', isFinal: true };
  if (!clockRunning)
    return { color: 'stopped', icon: 'play', caption: 'Stopped · tap to start', isFinal: false };
  if (status === 'live')
    return { color: 'running', icon: 'pause', caption: 'Running · tap to stop', isFinal: false };

  const nextPeriod = currentPeriod + 1;
  const caption = `${formatPeriod(nextPeriod)} ${isOvertime(nextPeriod) ? 'next' : 'period next'}`;
  return { color: 'intermission', icon: 'pause', caption, isFinal: false };
}

export function MainClock({ metrics }: { metrics: ScoreboardMetrics }): ReactElement {
  const controller = useGameController();
  const { isRunning, label, valueText, pressClock } = useClockControl();
  const { color, icon, caption, isFinal } = useGameSelector(
    useShallow(({ state }) => getClockAppearance(state.game)),
  );
  const { clockFontSize, scale, isLandscape } = metrics;

  return (
    <View style={styles.container}>
      <Touchable
        aria-label={isFinal ? 'Save the final' : label}
        aria-valuetext={valueText}
        onPress={isFinal ? () => void controller.retryWrites() : pressClock}
        style={[styles.clock, { borderColor: colors[color], boxShadow: `0 0 18px ${colors[color]}30` }]}
        pressedStyle={styles.pressed}
      >
        {isLandscape && <PeriodIndicator isInline />}
        <View style={[styles.digits, { height: clockFontSize * 0.9 }]}>
          <ClockText
            role="timer"
            variant="score"
            color={isRunning ? 'text' : color}
            style={{ fontSize: clockFontSize, height: clockFontSize * 1.2, marginTop: -clockFontSize * 0.1 }}
          />
        </View>
        <View style={styles.caption}>
          <Icon name={icon} size={12 * scale} color={color} />
          <AppText variant="label" color={color} maxFontSizeMultiplier={1.1} style={{ fontSize: 14 * scale }}>
            {caption}
          </AppText>
        </View>
      </Touchable>
      <AdjustmentBadge />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  clock: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card + spacing.xs,
    borderWidth: 1.5,
    backgroundColor: colors.surfaceSunken,
  },
  pressed: { backgroundColor: colors.surface },
  digits: { justifyContent: 'center' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
