import { createContext, useContext, type ReactNode } from 'react';

export interface SheetOptions {
  onClose: () => void;
  isCloseGuarded: boolean;
  hasTextInput: boolean;
}

export interface OverlayEntry {
  content: ReactNode;
  /** undefined for a dialog. */
  sheetOptions: SheetOptions | undefined;
}

export interface OverlayActions {
  /** Adds the overlay on top, or replaces the content of an existing `id`. */
  setOverlay: (id: string, entry: OverlayEntry) => void;
  removeOverlay: (id: string) => void;
  setFooterHeight: (height: number) => void;
}

export const OverlayContext = createContext<OverlayActions | null>(null);

export function useOverlayActions(): OverlayActions {
  const actions = useContext(OverlayContext);
  if (actions === null) throw new Error('useOverlayActions requires an OverlayProvider ancestor');
  return actions;
}
