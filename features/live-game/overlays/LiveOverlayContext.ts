import { createContext, use } from 'react';

import type { ActionConfirmation } from '@/components/game/ConfirmActionDialog';
import type { OverlayController } from '@/components/overlay/OverlayController';
import type { Team } from '@/domain/types';

export type LiveOverlay =
  | { kind: 'menu' | 'edit_clock' | 'missed_event' }
  | { kind: 'goal_entry' | 'event_editor'; eventId: string }
  | { kind: 'penalty_picker'; team: Team }
  | { kind: 'restore_clock'; period: number }
  | { kind: 'confirmation'; confirmation: ActionConfirmation };

const INPUT_KINDS: readonly LiveOverlay['kind'][] = [
  'goal_entry',
  'penalty_picker',
  'event_editor',
  'missed_event',
];

export const LiveOverlayContext = createContext<OverlayController<LiveOverlay> | null>(null);

export function isInputOverlay(overlay: LiveOverlay): boolean {
  return INPUT_KINDS.includes(overlay.kind);
}

export function useLiveOverlays(): OverlayController<LiveOverlay> {
  const controller = use(LiveOverlayContext);
  if (!controller) throw new Error('useLiveOverlays requires a LiveOverlayContext ancestor');
  return controller;
}
