import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { MissedEventSheet } from '@/components/game/sheets/MissedEventSheet';
import { getReopenPlan } from '@/domain/commands/periodCommands';
import { spacing } from '@/styles/layout';

import { REOPEN_LABELS, ReopenPrompt } from './ReopenPrompt';
import type { SectionProps } from './types';

/** The corrections of a final game that have no existing entry to open. */
export function CorrectionButtons({ state }: SectionProps): ReactElement {
  const [overlay, setOverlay] = useState<'missed_event' | 'reopen' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const plan = getReopenPlan(state);

  return (
    <View style={styles.row}>
      <Button
        label="Add missed event"
        tone="secondary"
        size="compact"
        onPress={() => setOverlay('missed_event')}
        style={styles.button}
      />
      <Button
        label={REOPEN_LABELS[plan.kind]}
        tone="secondary"
        size="compact"
        onPress={() => setOverlay('reopen')}
        style={styles.button}
      />
      {overlay === 'missed_event' && <MissedEventSheet onClose={closeOverlay} />}
      {overlay === 'reopen' && <ReopenPrompt state={state} plan={plan} onClose={closeOverlay} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
