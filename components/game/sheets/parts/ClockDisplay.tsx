import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ClockText } from '@/components/game/ClockText';
import type { ClockInput } from '@/domain/text/clockInput';
import { formatClockKeys } from '@/domain/text/parseClockTime';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/layout';

import { StepButton } from './StepButton';

const STEP_MS = 1000;

interface ClockDisplayProps {
  /** null shows the game clock. */
  input: ClockInput | null;
  isInvalid: boolean;
  onShift: (deltaMs: number) => void;
}

/** The large time that the number pad edits, between its −1 and +1 buttons. */
export function ClockDisplay({ input, isInvalid, onShift }: ClockDisplayProps): ReactElement {
  const typedText = input ? formatClockKeys(input.keys) : '';
  useAnnouncement(typedText);
  const color = isInvalid ? 'danger' : 'stopped';
  const textProps = { variant: 'score', color, style: styles.digits } as const;
  return (
    <View style={styles.row}>
      <StepButton label="−1" accessibilityLabel="Subtract 1 second" onPress={() => onShift(-STEP_MS)} />
      <View style={[styles.display, { borderColor: colors[color] }]}>
        {input ? <AppText {...textProps}>{typedText}</AppText> : <ClockText {...textProps} />}
      </View>
      <StepButton label="+1" accessibilityLabel="Add 1 second" onPress={() => onShift(STEP_MS)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: 96, flexDirection: 'row', gap: spacing.sm },
  display: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    backgroundColor: colors.background,
  },
  digits: { fontSize: 72 },
});
