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
  // Declared apart from the result, so that their identity survives a change of the draft.
  const updateDraft: EventForm['updateDraft'] = (changes) =>
    setDraft((current) => ({ ...current, ...changes }));
  const pressKey = (key: string): void => setDraft((current) => applyDraftKey(current, key));
  return {
    initialDraft,
    draft,
    isChanged,
    updateDraft,
    pressKey,
    requestExit: (onExit) => (isChanged ? setPendingExit({ onExit }) : onExit()),
    pendingExit,
    cancelExit: () => setPendingExit(null),
  };
}
