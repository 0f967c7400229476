import { useEffect, useEffectEvent } from 'react';

import { useGameController } from '@/contexts/GameContext';
import type { GameEvent, GameState } from '@/domain/types';

/** Calls `onEvent` for each event that a command or deadline adds while the caller is mounted. */
export function useNewEvents(onEvent: (event: GameEvent, state: GameState) => void): void {
  const controller = useGameController();
  const handleEvent = useEffectEvent(onEvent);

  useEffect(
    () =>
      controller.snapshots.subscribe(({ state }, { state: previous }) => {
        if (state === previous) return;
        const changedEvents = state.events.filter((event, index) => event !== previous.events[index]);
        for (const event of changedEvents) {
          if (!previous.events.some(({ id }) => id === event.id)) handleEvent(event, state);
        }
      }),
    [controller],
  );
}
