import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import type { ActionConfirmation } from '@/components/game/ConfirmActionDialog';
import { createUndoConfirmation } from '@/components/game/createUndoConfirmation';
import type { OverlayController } from '@/components/overlay/OverlayController';
import { useDeferredGameState } from '@/contexts/GameContext';
import { getPenalty, type PlayEvent } from '@/domain/events';
import { describeEvent } from '@/domain/text/describeEvents';
import type { GameState } from '@/domain/types';
import { useSubmitAction } from '@/hooks/useSubmitAction';
import { sizes, spacing } from '@/styles/layout';

const RELEASE_LABELS = { release_penalty: 'Release now', cancel_release: 'Cancel release' } as const;

function findReleaseActionType(state: GameState, event: PlayEvent): keyof typeof RELEASE_LABELS | null {
  if (event.type !== 'penalty' || event.undone) return null;
  const { releasedAtGameTimeMs, remainingMs } = getPenalty(state, event.id);
  if (releasedAtGameTimeMs !== null) return 'cancel_release';
  return remainingMs > 0 ? 'release_penalty' : null;
}

function createRestoreConfirmation(state: GameState, event: PlayEvent): ActionConfirmation {
  return {
    title: `Restore ${event.type}?`,
    message: describeEvent(state, event),
    confirmLabel: `Restore ${event.type}`,
    action: { type: 'restore_event', targetId: event.id },
  };
}

interface EventActionsProps {
  event: PlayEvent;
  onSubmitted: () => void;
  confirmations: OverlayController<ActionConfirmation>;
}

/** Release, undo and restore. They act on the saved event, apart from the draft. */
export function EventActions({ event, onSubmitted, confirmations }: EventActionsProps): ReactElement {
  const state = useDeferredGameState();
  const submitAction = useSubmitAction();
  const releaseActionType = findReleaseActionType(state, event);
  const confirmation = (event.undone ? createRestoreConfirmation : createUndoConfirmation)(state, event);

  return (
    <View style={styles.row}>
      {releaseActionType && (
        <Button
          label={RELEASE_LABELS[releaseActionType]}
          tone="secondary"
          size="compact"
          icon="exit-outline"
          onPress={() => {
            if (!submitAction({ type: releaseActionType, targetId: event.id }).rejection) onSubmitted();
          }}
          style={styles.button}
        />
      )}
      <Button
        label={confirmation.confirmLabel}
        tone={event.undone ? 'success' : 'dangerSubtle'}
        size="compact"
        icon={event.undone ? 'arrow-redo' : 'arrow-undo'}
        {...confirmations.createPressProps(confirmation)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, minHeight: sizes.touchTarget, gap: spacing.xs, paddingHorizontal: spacing.sm },
});
