import { useState, type ReactElement } from 'react';

import { ConfirmActionDialog, type ActionConfirmation } from '@/components/game/ConfirmActionDialog';
import { useOverlayController } from '@/components/overlay/OverlayController';
import { OverlayOutlet } from '@/components/overlay/OverlayOutlet';
import { useDeferredGameState } from '@/contexts/GameContext';
import { findPlayEvent, type PlayEvent } from '@/domain/events';
import { getTeamName } from '@/domain/teams';
import { describeEventStatus } from '@/domain/text/describeEntries';
import { useStableCallback } from '@/hooks/useStableCallback';

import { CoincidentalField } from './event-form/CoincidentalField';
import { createEditAction } from './event-form/draftActions';
import { EventActions } from './event-form/EventActions';
import { createEventDraft } from './event-form/eventDraft';
import { EventFields } from './event-form/EventFields';
import { EventFormSheet } from './event-form/EventFormSheet';
import { PlayerPenaltyTabs } from './event-form/PlayerPenaltyTabs';
import { useEventForm } from './event-form/useEventForm';
import { useCloseWhen } from './parts/useCloseWhen';

interface EventEditorSheetProps {
  eventId: string;
  onClose: () => void;
}

/** Edits, releases, undoes or restores a goal, shot or penalty. */
export function EventEditorSheet({ eventId, onClose }: EventEditorSheetProps): ReactElement | null {
  const [selectedId, setSelectedId] = useState(eventId);
  const event = findPlayEvent(useDeferredGameState(), selectedId);
  useCloseWhen(!event, onClose);
  return event ? (
    <EventEditor key={event.id} event={event} onSwitch={setSelectedId} onClose={onClose} />
  ) : null;
}

interface EventEditorProps {
  event: PlayEvent;
  onSwitch: (eventId: string) => void;
  onClose: () => void;
}

function EventEditor({ event, onSwitch, onClose }: EventEditorProps): ReactElement {
  const state = useDeferredGameState();
  const form = useEventForm(() => createEventDraft(state, event));
  const { initialDraft, draft, isChanged } = form;
  const confirmations = useOverlayController<ActionConfirmation>();

  const handleSubmitted = useStableCallback(() => {
    confirmations.closeOverlay();
    if (!isChanged) onClose();
  });

  return (
    <>
      <EventFormSheet
        form={form}
        title={event.type}
        titlePrefix={{ text: getTeamName(state.game, draft.team), team: draft.team }}
        subtitle={describeEventStatus(state, event)}
        createAction={(time) => (isChanged ? createEditAction(event.id, initialDraft, draft, time) : null)}
        actions={<EventActions event={event} onSubmitted={handleSubmitted} confirmations={confirmations} />}
        submitLabel="Save"
        onClose={onClose}
      >
        <PlayerPenaltyTabs event={event} onSelect={(otherId) => form.requestExit(() => onSwitch(otherId))} />
        <EventFields form={form} />
        <CoincidentalField
          eventId={event.id}
          value={draft.coincidentalChoice}
          onChange={(coincidentalChoice) => form.updateDraft({ coincidentalChoice })}
        />
      </EventFormSheet>
      <OverlayOutlet
        controller={confirmations}
        renderOverlay={(confirmation, onCancel) => (
          <ConfirmActionDialog {...confirmation} onCancel={onCancel} onSubmitted={handleSubmitted} />
        )}
      />
    </>
  );
}
