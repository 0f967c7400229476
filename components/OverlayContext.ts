import { createContext, useContext, type ReactNode } from 'react';

export interface OverlayActions {
  /** Adds the overlay on top, or replaces the content of an existing `id`. */
  setOverlay: (id: string, content: ReactNode) => void;
  removeOverlay: (id: string) => void;
  setFooterHeight: (height: number) => void;
}

export const OverlayContext = createContext<OverlayActions | null>(null);

export function useOverlayActions(): OverlayActions {
  const actions = useContext(OverlayContext);
  if (actions === null) throw new Error('useOverlayActions requires an OverlayProvider ancestor');
  return actions;
}
