import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Deferred } from '@/components/Deferred';
import { ConfirmActionDialog } from '@/components/game/ConfirmActionDialog';
import { EditClockSheet } from '@/components/game/sheets/EditClockSheet';
import { EventEditorSheet } from '@/components/game/sheets/EventEditorSheet';
import { GoalEntrySheet } from '@/components/game/sheets/GoalEntrySheet';
import { MissedEventSheet } from '@/components/game/sheets/MissedEventSheet';
import { PenaltyPickerSheet } from '@/components/game/sheets/PenaltyPickerSheet';
import { RestoreClockSheet } from '@/components/game/sheets/RestoreClockSheet';

import { GameMenuSheet } from './GameMenuSheet';
import { useOverlayStore, useSetOverlay } from './LiveOverlayContext';

export function LiveOverlays(): ReactElement | null {
  const overlay = useStore(useOverlayStore());
  const setOverlay = useSetOverlay();
  const closeOverlay = useCallback(() => setOverlay(null), [setOverlay]);
  if (!overlay) return null;

  switch (overlay.kind) {
    case 'menu':
      return <GameMenuSheet onClose={closeOverlay} />;
    case 'edit_clock':
      return <EditClockSheet onClose={closeOverlay} />;
    case 'missed_event':
      return <MissedEventSheet onClose={closeOverlay} />;
    case 'goal_entry':
      // The score answers the tap; the optional sheet follows.
      return (
        <Deferred>
          <GoalEntrySheet eventId={overlay.eventId} onClose={closeOverlay} />
        </Deferred>
      );
    case 'event_editor':
      return <EventEditorSheet eventId={overlay.eventId} onClose={closeOverlay} />;
    case 'penalty_picker':
      return <PenaltyPickerSheet team={overlay.team} onClose={closeOverlay} />;
    case 'restore_clock':
      return <RestoreClockSheet period={overlay.period} actionType="reopen_period" onClose={closeOverlay} />;
    case 'confirmation':
      return (
        <ConfirmActionDialog {...overlay.confirmation} onCancel={closeOverlay} onSubmitted={closeOverlay} />
      );
  }
}
