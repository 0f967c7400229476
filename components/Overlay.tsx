import { use, useId, useLayoutEffect, type ReactNode } from 'react';

import { useOverlayActions, type SheetOptions } from '@/components/OverlayContext';
import { OverlayLayer } from '@/components/OverlayLayer';
import { GameContext } from '@/contexts/GameContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface OverlayProps {
  /** Announced to screen readers. */
  title: string;
  /** Called by Android's back button and by VoiceOver's escape gesture. */
  onDismiss: () => void;
  /** Present for a sheet, and absent for a dialog. */
  sheetOptions?: SheetOptions;
  children: ReactNode;
}

/**
 * A portal into `OverlayProvider`. `children` see the contexts above that provider and `GameContext`,
 * and no other context of the screen that renders the overlay.
 */
export function Overlay({ title, onDismiss, sheetOptions, children }: OverlayProps): null {
  useAnnouncement(title);
  const id = useId();
  const controller = use(GameContext);
  const { setOverlay, removeOverlay } = useOverlayActions();

  useLayoutEffect(() => {
    const content = (
      <GameContext key={id} value={controller}>
        <OverlayLayer onDismiss={onDismiss}>{children}</OverlayLayer>
      </GameContext>
    );
    setOverlay(id, { content, sheetOptions });
  }, [id, controller, onDismiss, sheetOptions, children, setOverlay]);

  useLayoutEffect(() => () => removeOverlay(id), [id, removeOverlay]);

  return null;
}
