import { useId, useLayoutEffect, type ReactNode } from 'react';

import { useOverlayActions } from '@/components/OverlayContext';
import { OverlayLayer } from '@/components/OverlayLayer';

interface OverlayProps {
  /** Called by Android's back button and by VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * A portal into `OverlayProvider`. `children` see the contexts above that provider, and none of
 * the screen that renders the overlay.
 */
export function Overlay({ onDismiss, children }: OverlayProps): null {
  const id = useId();
  const { setOverlay, removeOverlay } = useOverlayActions();

  useLayoutEffect(() => {
    setOverlay(id, <OverlayLayer onDismiss={onDismiss}>{children}</OverlayLayer>);
  }, [id, onDismiss, children, setOverlay]);

  useLayoutEffect(() => () => removeOverlay(id), [id, removeOverlay]);

  return null;
}
