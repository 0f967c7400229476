import type { ReactElement } from 'react';

import { Deferred } from '@/components/Deferred';
import { ConfirmActionDialog } from '@/components/game/ConfirmActionDialog';
import { EditClockSheet } from '@/components/game/sheets/EditClockSheet';
import { EventEditorSheet } from '@/components/game/sheets/EventEditorSheet';
import { GoalEntrySheet } from '@/components/game/sheets/GoalEntrySheet';
import { MissedEventSheet } from '@/components/game/sheets/MissedEventSheet';
import { PenaltyPickerSheet } from '@/components/game/sheets/PenaltyPickerSheet';
import { RestoreClockSheet } from '@/components/game/sheets/RestoreClockSheet';
import { OverlayOutlet } from '@/components/overlay/OverlayOutlet';

import { GameMenuSheet } from './GameMenuSheet';
import { useLiveOverlays, type LiveOverlay } from './LiveOverlayContext';

function renderOverlay(overlay: LiveOverlay, onClose: () => void): ReactElement {
  switch (overlay.kind) {
    case 'menu':
      return <GameMenuSheet onClose={onClose} />;
    case 'edit_clock':
      return <EditClockSheet onClose={onClose} />;
    case 'missed_event':
      return <MissedEventSheet onClose={onClose} />;
    case 'goal_entry':
      // The score answers the tap; the optional sheet follows.
      return (
        <Deferred>
          <GoalEntrySheet eventId={overlay.eventId} onClose={onClose} />
        </Deferred>
      );
    case 'event_editor':
      return <EventEditorSheet eventId={overlay.eventId} onClose={onClose} />;
    case 'penalty_picker':
      return <PenaltyPickerSheet team={overlay.team} onClose={onClose} />;
    case 'restore_clock':
      return <RestoreClockSheet period={overlay.period} actionType="reopen_period" onClose={onClose} />;
    case 'confirmation':
      return <ConfirmActionDialog {...overlay.confirmation} onCancel={onClose} onSubmitted={onClose} />;
  }
}

export function LiveOverlays(): ReactElement {
  return <OverlayOutlet controller={useLiveOverlays()} renderOverlay={renderOverlay} />;
}
