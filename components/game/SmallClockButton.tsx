import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useGameSelector } from '@/contexts/GameContext';
import { hasClock } from '@/domain/clock';
import { useClockControl } from '@/hooks/useClock';
import { colors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/layout';

import { ClockText } from './ClockText';

/** Starts and stops the clock from a sheet or dialog, which covers the main clock. */
export function SmallClockButton(): ReactElement | null {
  const isVisible = useGameSelector(({ state }) => hasClock(state.game));
  const { isRunning, label, valueText, pressClock } = useClockControl();
  if (!isVisible) return null;

  const color = isRunning ? 'running' : 'stopped';
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText}
      onPress={pressClock}
      style={[styles.button, { borderColor: colors[color] }]}
    >
      <Icon name={isRunning ? 'pause' : 'play'} size={14} color={color} />
      <ClockText variant="numberSmall" color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 86,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    backgroundColor: colors.surfaceSunken,
  },
});
