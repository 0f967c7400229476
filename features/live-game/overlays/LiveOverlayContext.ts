import { createContext, use, useCallback } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ActionConfirmation } from '@/components/game/ConfirmActionDialog';
import type { Team } from '@/domain/types';

type LiveOverlay =
  | { kind: 'menu' | 'edit_clock' | 'missed_event' }
  | { kind: 'goal_entry' | 'event_editor'; eventId: string }
  | { kind: 'penalty_picker'; team: Team }
  | { kind: 'restore_clock'; period: number }
  | { kind: 'confirmation'; confirmation: ActionConfirmation };

/** A store rather than React state, so that opening a sheet does not re-render the scoreboard. */
type OverlayStore = StoreApi<LiveOverlay | null>;

const INPUT_KINDS: readonly LiveOverlay['kind'][] = [
  'goal_entry',
  'penalty_picker',
  'event_editor',
  'missed_event',
];

export const LiveOverlayContext = createContext<OverlayStore | null>(null);

export function createOverlayStore(): OverlayStore {
  return createStore<LiveOverlay | null>(() => null);
}

export function isInputOverlay(overlay: LiveOverlay | null): boolean {
  return overlay !== null && INPUT_KINDS.includes(overlay.kind);
}

export function useOverlayStore(): OverlayStore {
  const store = use(LiveOverlayContext);
  if (!store) throw new Error('useOverlayStore requires a LiveOverlayContext ancestor');
  return store;
}

/** The returned function is stable. It replaces the open overlay; null closes it. */
export function useSetOverlay(): (overlay: LiveOverlay | null) => void {
  const store = useOverlayStore();
  return useCallback((overlay) => store.setState(overlay, true), [store]);
}
