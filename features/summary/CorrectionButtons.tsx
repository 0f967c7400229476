import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { GoalEntrySheet } from '@/components/game/sheets/GoalEntrySheet';
import { MissedEventSheet } from '@/components/game/sheets/MissedEventSheet';
import { getReopenPlan } from '@/domain/commands/periodCommands';
import { findPlayEvent } from '@/domain/events';
import { spacing } from '@/styles/layout';

import { REOPEN_LABELS, ReopenPrompt } from './ReopenPrompt';
import type { SectionProps } from './types';

type OverlayName = 'scorer' | 'missed_event' | 'reopen';

/** The corrections that a scorekeeper needs right after the final horn, with their sheets. */
export function CorrectionButtons({ state }: SectionProps): ReactElement {
  const [overlay, setOverlay] = useState<OverlayName | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const plan = getReopenPlan(state);
  const winningGoal = plan.kind === 'undo_winning_goal' ? findPlayEvent(state, plan.targetId) : undefined;

  return (
    <View style={styles.container}>
      {winningGoal?.scorer === null && (
        <Button
          label="Add scorer"
          tone="success"
          size="compact"
          icon="goal-light"
          onPress={() => setOverlay('scorer')}
        />
      )}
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
      </View>
      {overlay === 'scorer' && winningGoal && (
        <GoalEntrySheet eventId={winningGoal.id} onClose={closeOverlay} />
      )}
      {overlay === 'missed_event' && <MissedEventSheet onClose={closeOverlay} />}
      {overlay === 'reopen' && <ReopenPrompt state={state} plan={plan} onClose={closeOverlay} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
