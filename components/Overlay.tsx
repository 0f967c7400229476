import { use, useId, useLayoutEffect, type ReactNode } from 'react';

import { useOverlayActions } from '@/components/OverlayContext';
import { OverlayLayer } from '@/components/OverlayLayer';
import { GameContext } from '@/contexts/GameContext';

interface OverlayProps {
  /** Called by Android's back button and by VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * A portal into `OverlayProvider`. `children` see the contexts above that provider and `GameContext`,
 * and no other context of the screen that renders the overlay.
 */
export function Overlay({ onDismiss, children }: OverlayProps): null {
  const id = useId();
  const controller = use(GameContext);
  const { setOverlay, removeOverlay } = useOverlayActions();

  useLayoutEffect(() => {
    setOverlay(
      id,
      <GameContext value={controller}>
        <OverlayLayer onDismiss={onDismiss}>{children}</OverlayLayer>
      </GameContext>,
    );
  }, [id, controller, onDismiss, children, setOverlay]);

  useLayoutEffect(() => () => removeOverlay(id), [id, removeOverlay]);

  return null;
}
