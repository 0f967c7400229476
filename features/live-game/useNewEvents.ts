import { useEffect, useEffectEvent } from 'react';

import { useGameController } from '@/contexts/GameContext';
import type { GameEvent, GameState } from '@/domain/types';

/** The events of `state` that `other` does not have at the same index. */
function listChangedEvents(state: GameState, other: GameState): GameEvent[] {
  return state.events.filter((event, index) => event !== other.events[index]);
}

/** Calls `onEvent` for each event that a command or deadline adds while the caller is mounted. */
export function useNewEvents(onEvent: (event: GameEvent, state: GameState) => void): void {
  const controller = useGameController();
  const handleEvent = useEffectEvent(onEvent);

  useEffect(
    () =>
      controller.snapshots.subscribe(({ state }, { state: previous }) => {
        if (state.events === previous.events) return;
        const knownIds = new Set(listChangedEvents(previous, state).map(({ id }) => id));
        for (const event of listChangedEvents(state, previous)) {
          if (!knownIds.has(event.id)) handleEvent(event, state);
        }
      }),
    [controller],
  );
}
