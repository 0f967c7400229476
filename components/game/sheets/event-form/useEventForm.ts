import { useState } from 'react';

import { isDraftChanged } from './draftActions';
import { applyDraftKey, type EventDraft } from './eventDraft';

export interface EventForm {
  initialDraft: EventDraft;
  draft: EventDraft;
  isChanged: boolean;
  updateDraft: (changes: Partial<EventDraft>) => void;
  pressKey: (key: string) => void;
  /** Calls `onExit` at once if nothing is changed; otherwise stores it in `pendingExit` for confirmation. */
  requestExit: (onExit: () => void) => void;
  pendingExit: { onExit: () => void } | null;
  cancelExit: () => void;
}

export function useEventForm(createInitialDraft: () => EventDraft): EventForm {
  const [initialDraft] = useState(createInitialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [pendingExit, setPendingExit] = useState<EventForm['pendingExit']>(null);
  const isChanged = isDraftChanged(initialDraft, draft);
  return {
    initialDraft,
    draft,
    isChanged,
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    pressKey: (key) => setDraft((current) => applyDraftKey(current, key)),
    requestExit: (onExit) => (isChanged ? setPendingExit({ onExit }) : onExit()),
    pendingExit,
    cancelExit: () => setPendingExit(null),
  };
}
