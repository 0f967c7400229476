import { useState, type ReactElement } from 'react';

import { ConfirmActionDialog } from '@/components/game/ConfirmActionDialog';
import { useGameSelector } from '@/contexts/GameContext';
import { CLOCK_ADJUSTMENT_MS, getPeriodLengthMs } from '@/domain/clock';
import type { GameAction } from '@/domain/commands/types';
import { formatClockAmount, formatPeriod, formatPeriodName } from '@/domain/text/format';
import { useSubmitAction } from '@/hooks/useSubmitAction';

import { CLOCK_MESSAGE_LINE_COUNT, ClockInputSheet } from './parts/ClockInputSheet';
import { ActionMessage } from './parts/ActionMessage';

const MINIMUM_RESTORED_MS = 100;

interface RestoreClockSheetProps {
  period: number;
  actionType: 'reopen_period' | 'reopen_game';
  onClose: () => void;
}

/** Asks how much time to put back when a period whose clock ran out is reopened. */
export function RestoreClockSheet({ period, actionType, onClose }: RestoreClockSheetProps): ReactElement {
  const periodLengthMs = useGameSelector(({ state }) => getPeriodLengthMs(state.game, period));
  const submitAction = useSubmitAction();
  const [pendingAction, setPendingAction] = useState<GameAction | null>(null);
  const isGameReopened = actionType === 'reopen_game';

  function restoreClock(clockMs: number): void {
    const action = { type: actionType, clockMs };
    if (isGameReopened) setPendingAction(action);
    else if (!submitAction(action).rejection) onClose();
  }

  return (
    <>
      <ClockInputSheet
        title={isGameReopened ? 'Reopen game' : `Back to ${formatPeriod(period)}`}
        subtitle="How much time goes back on the clock?"
        range={{ minimumMs: MINIMUM_RESTORED_MS, maximumMs: periodLengthMs }}
        initialMs={CLOCK_ADJUSTMENT_MS}
        renderPreview={(clockMs) => (
          <ActionMessage
            action={{ type: actionType, clockMs }}
            summary={
              isGameReopened
                ? undefined
                : `Reopens ${formatPeriodName(period)}, stopped with ${formatClockAmount(clockMs)} left.`
            }
            lineCount={CLOCK_MESSAGE_LINE_COUNT}
          />
        )}
        submitLabel="Put time back"
        onSubmit={restoreClock}
        onClose={onClose}
      />
      {pendingAction && (
        <ConfirmActionDialog
          title="Reopen game?"
          confirmLabel="Reopen game"
          action={pendingAction}
          onCancel={() => setPendingAction(null)}
          onSubmitted={onClose}
        />
      )}
    </>
  );
}
