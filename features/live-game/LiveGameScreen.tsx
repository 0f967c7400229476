import { Redirect, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { RouteGameProvider } from '@/components/game/RouteGameProvider';
import { getSummaryPath } from '@/components/navigation';
import { useOverlayController } from '@/components/overlay/OverlayController';
import { useGameSelector } from '@/contexts/GameContext';
import { useServices } from '@/contexts/ServicesContext';

import {
  isInputOverlay,
  LiveOverlayContext,
  useLiveOverlays,
  type LiveOverlay,
} from './overlays/LiveOverlayContext';
import { LiveOverlays } from './overlays/LiveOverlays';
import { Scoreboard } from './Scoreboard';

export function LiveGameScreen(): ReactElement {
  const { orientation } = useServices();
  const overlays = useOverlayController<LiveOverlay>();

  useFocusEffect(
    useCallback(() => {
      orientation.setRotationAllowed(true);
      return () => orientation.setRotationAllowed(false);
    }, [orientation]),
  );

  return (
    <RouteGameProvider title="Game">
      <LiveOverlayContext value={overlays}>
        <Scoreboard />
        <LiveOverlays />
        <SummaryRedirect />
      </LiveOverlayContext>
    </RouteGameProvider>
  );
}

/** Opens Summary once the final is saved and no sheet holds unsaved input. */
function SummaryRedirect(): ReactElement | null {
  const finalGameId = useGameSelector(({ state, savedState }) =>
    state.game.status === 'final' && savedState.game.status === 'final' ? state.game.id : null,
  );
  const isEditing = useStore(
    useLiveOverlays().instances,
    ({ open }) => open !== null && isInputOverlay(open.value),
  );
  return finalGameId && !isEditing ? <Redirect href={getSummaryPath(finalGameId)} /> : null;
}
