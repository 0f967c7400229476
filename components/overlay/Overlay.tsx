import { use, useId, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { GameContext } from '@/contexts/GameContext';
import { useStableCallback } from '@/hooks/useStableCallback';

import { OverlayVisibilityContext, useOverlayActions, type SheetOptions } from './OverlayContext';
import { OverlayLayer } from './OverlayLayer';

type ContentStore = StoreApi<{ children: ReactNode }>;

interface OverlayProps {
  /** Called by Android's back button and by VoiceOver's escape gesture. */
  onDismiss: () => void;
  /** Present for a sheet, and absent for a dialog. A new identity re-renders the sheet's host. */
  sheetOptions?: SheetOptions;
  children: ReactNode;
}

/**
 * A portal into `OverlayProvider`. `children` see the contexts above that provider, `GameContext` and
 * `OverlayVisibilityContext`, and no other context of the screen that renders the overlay.
 */
export function Overlay({ onDismiss, sheetOptions, children }: OverlayProps): null {
  const id = useId();
  const controller = use(GameContext);
  const isVisible = use(OverlayVisibilityContext);
  const { setOverlay, removeOverlay } = useOverlayActions();
  const dismissOverlay = useStableCallback(onDismiss);
  // New children pass through a store, so that a key press does not re-render the provider.
  const [contentStore] = useState<ContentStore>(() => createStore(() => ({ children })));

  // An effect below depends on this element's identity.
  const content = useMemo(
    () => (
      <GameContext value={controller}>
        <OverlayLayer onDismiss={dismissOverlay}>
          <OverlayContent store={contentStore} />
        </OverlayLayer>
      </GameContext>
    ),
    [controller, dismissOverlay, contentStore],
  );

  useLayoutEffect(() => contentStore.setState({ children }), [contentStore, children]);

  useLayoutEffect(
    () => setOverlay({ id, content, sheetOptions, isVisible }),
    [id, content, sheetOptions, isVisible, setOverlay],
  );

  useLayoutEffect(() => () => removeOverlay(id), [id, removeOverlay]);

  return null;
}

function OverlayContent({ store }: { store: ContentStore }): ReactNode {
  return useStore(store).children;
}
