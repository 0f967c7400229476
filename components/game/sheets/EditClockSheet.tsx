import type { ReactElement } from 'react';

import { useDeferredGameState, useGameController, useGameSelector } from '@/contexts/GameContext';
import { getPhaseLengthMs } from '@/domain/clock';
import { describeClockEdit } from '@/domain/text/describeEntries';
import { useSubmitAction } from '@/hooks/useSubmitAction';

import { CLOCK_MESSAGE_LINE_COUNT, ClockInputSheet } from './parts/ClockInputSheet';
import { getDisplayedClockMs } from './parts/getDisplayedClockMs';
import { ActionMessage } from './parts/ActionMessage';

function ClockEditMessage({ clockMs }: { clockMs: number }): ReactElement {
  const summary = useGameSelector((snapshot) =>
    describeClockEdit(snapshot.state.game, getDisplayedClockMs(snapshot), clockMs),
  );
  return (
    <ActionMessage
      action={{ type: 'set_clock', clockMs }}
      summary={summary}
      lineCount={CLOCK_MESSAGE_LINE_COUNT}
    />
  );
}

export function EditClockSheet({ onClose }: { onClose: () => void }): ReactElement {
  const controller = useGameController();
  const { game } = useDeferredGameState();
  const submitAction = useSubmitAction();

  function setClock(clockMs: number): void {
    const isChanged = clockMs !== getDisplayedClockMs(controller.snapshots.getState());
    if (isChanged) submitAction({ type: 'set_clock', clockMs });
    onClose();
  }

  return (
    <ClockInputSheet
      title="Edit clock"
      subtitle={game.status === 'intermission' ? 'Time left in the intermission' : undefined}
      range={{ minimumMs: 0, maximumMs: getPhaseLengthMs(game) }}
      renderPreview={(clockMs) => <ClockEditMessage clockMs={clockMs} />}
      submitLabel="Set clock"
      onSubmit={setClock}
      onClose={onClose}
    />
  );
}
