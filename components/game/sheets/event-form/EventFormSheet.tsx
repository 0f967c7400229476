import { useRef, useState, type ReactElement, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ConfirmActionDialog } from '@/components/game/ConfirmActionDialog';
import { SmallClockButton } from '@/components/game/SmallClockButton';
import { useGameController, useGameSelector } from '@/contexts/GameContext';
import { getPeriodLengthMs } from '@/domain/clock';
import type { GameAction } from '@/domain/commands/types';
import { previewOutcome } from '@/domain/previewAction';
import { findClockInputError, parseClockInput } from '@/domain/text/clockInput';
import type { PeriodTime } from '@/domain/types';
import { usePlayHaptic } from '@/hooks/usePlayHaptic';
import { useSubmitAction } from '@/hooks/useSubmitAction';

import { PadSheet, type SheetTitleProps } from '../parts/PadSheet';
import { ActionMessage } from '../parts/ActionMessage';
import { SheetMessage } from '../parts/SheetMessage';
import type { EventForm } from './useEventForm';

const MESSAGE_LINE_COUNT = 3;

interface EventFormSheetProps extends SheetTitleProps {
  form: EventForm;
  /** Returns null when there is nothing to save. */
  createAction: (time: PeriodTime) => GameAction | null;
  actions?: ReactNode;
  submitLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** Previews, confirms and saves a draft, and asks before discarding one. */
export function EventFormSheet({
  form,
  createAction,
  onClose,
  ...sheetProps
}: EventFormSheetProps): ReactElement {
  const { period, clock } = form.draft;
  const controller = useGameController();
  const periodLengthMs = useGameSelector(({ state }) => getPeriodLengthMs(state.game, period));
  const submitAction = useSubmitAction();
  const playHaptic = usePlayHaptic();
  const [pendingAction, setPendingAction] = useState<GameAction | null>(null);
  const hasSubmitted = useRef(false);

  const clockMs = parseClockInput(clock);
  const action = clockMs === null ? null : createAction({ period, clockMs });

  function rejectDraft(): void {
    playHaptic('warning');
    form.updateDraft({ clock: { ...clock, isAppending: false } });
  }

  function submitPreviewedAction(draftAction: GameAction): void {
    const { state, nowMs } = controller.snapshots.getState();
    const { rejection, outcomeChange } = previewOutcome(state, draftAction, nowMs);
    if (rejection) rejectDraft();
    else if (outcomeChange) setPendingAction(draftAction);
    else if (!submitAction(draftAction).rejection) {
      hasSubmitted.current = true;
      onClose();
    }
  }

  function saveDraft(): void {
    // The second tap of a double tap can arrive before the sheet is hidden.
    if (hasSubmitted.current) return;
    if (clockMs === null) rejectDraft();
    else if (action) submitPreviewedAction(action);
    else onClose();
  }

  function renderMessage(): ReactElement {
    if (action)
      return (
        <ActionMessage
          action={action}
          fallback="Nothing else in the game changes."
          lineCount={MESSAGE_LINE_COUNT}
        />
      );
    const error = findClockInputError(clock, { minimumMs: 0, maximumMs: periodLengthMs });
    const tone = error && !clock.isAppending ? 'error' : 'info';
    return (
      <SheetMessage
        text={error ?? 'Tap a field, then type on the pad.'}
        tone={tone}
        lineCount={MESSAGE_LINE_COUNT}
      />
    );
  }

  return (
    <>
      <PadSheet
        {...sheetProps}
        message={renderMessage()}
        isMessageAbovePad
        onKey={form.pressKey}
        onSubmit={saveDraft}
        isCloseGuarded={form.isChanged}
        onClose={() => form.requestExit(onClose)}
      />
      {pendingAction && (
        <ConfirmActionDialog
          title="Change the outcome?"
          confirmLabel={sheetProps.submitLabel}
          action={pendingAction}
          onCancel={() => setPendingAction(null)}
          onSubmitted={onClose}
        />
      )}
      {form.pendingExit && (
        <ConfirmDialog
          title="Discard changes?"
          message="What you entered here isn't saved yet."
          actions={[{ label: 'Discard', tone: 'danger', onPress: form.pendingExit.onExit }]}
          cancelLabel="Keep editing"
          accessory={<SmallClockButton />}
          onCancel={form.cancelExit}
        />
      )}
    </>
  );
}
