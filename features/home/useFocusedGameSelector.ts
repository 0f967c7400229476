import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import { useGameController } from '@/contexts/GameContext';
import type { GameSnapshot } from '@/services/GameController';

function skipSubscription(): () => void {
  return () => undefined;
}

/**
 * `useGameSelector` for a screen that stays mounted beneath Live Game: without focus it keeps its last
 * result, so commands and ticks render nothing.
 */
export function useFocusedGameSelector<Selection>(
  selector: (snapshot: GameSnapshot) => Selection,
): Selection {
  const { snapshots } = useGameController();
  const subscribe = useIsFocused() ? snapshots.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => selector(snapshots.getState()));
}
