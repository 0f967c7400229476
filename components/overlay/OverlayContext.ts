import { createContext, useContext, type ReactNode } from 'react';

export interface SheetOptions {
  onClose: () => void;
  isCloseGuarded: boolean;
  hasTextInput: boolean;
}

export interface OverlayEntry {
  id: string;
  content: ReactNode;
  /** undefined for a dialog. */
  sheetOptions: SheetOptions | undefined;
  isVisible: boolean;
}

export interface OverlayActions {
  setOverlay: (entry: OverlayEntry) => void;
  removeOverlay: (id: string) => void;
  setFooterHeight: (height: number) => void;
}

export const OverlayContext = createContext<OverlayActions | null>(null);

/** False inside an overlay that is mounted but not shown: before it opens, and just after it closes. */
export const OverlayVisibilityContext = createContext(true);

export function useOverlayActions(): OverlayActions {
  const actions = useContext(OverlayContext);
  if (actions === null) throw new Error('useOverlayActions requires an OverlayProvider ancestor');
  return actions;
}
