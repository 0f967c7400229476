import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/SegmentedControl';
import { useGameController } from '@/contexts/GameContext';

import { createAddAction } from './event-form/draftActions';
import { createMissedEventDraft } from './event-form/eventDraft';
import { EventFields } from './event-form/EventFields';
import { EventFormSheet } from './event-form/EventFormSheet';
import { useEventForm } from './event-form/useEventForm';

const TYPE_OPTIONS = [
  { value: 'goal', label: 'Goal' },
  { value: 'shot', label: 'Shot' },
  { value: 'penalty', label: 'Penalty' },
] as const;

export function MissedEventSheet({ onClose }: { onClose: () => void }): ReactElement {
  const controller = useGameController();
  const form = useEventForm(() => {
    const { state, nowMs } = controller.snapshots.getState();
    return createMissedEventDraft(state, nowMs);
  });

  return (
    <EventFormSheet
      form={form}
      title="Add missed event"
      createAction={(time) => createAddAction(form.draft, time)}
      submitLabel={`Add ${form.draft.type}`}
      onClose={onClose}
    >
      <SegmentedControl
        accessibilityLabel="Event"
        options={TYPE_OPTIONS}
        value={form.draft.type}
        onChange={(type) => form.updateDraft({ type })}
      />
      <EventFields form={form} />
    </EventFormSheet>
  );
}
