import { useEffect, useEffectEvent, useState } from 'react';

import { useGameSelector } from '@/contexts/GameContext';

/** Calls `onClose` once, when `shouldClose` becomes true. */
export function useCloseWhen(shouldClose: boolean, onClose: () => void): void {
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (shouldClose) closeSheet();
  }, [shouldClose]);
}

/** Closes a sheet whose input applies only to the period or intermission in which it opened. */
export function useCloseOnPhaseChange(onClose: () => void): void {
  const phase = useGameSelector(({ state: { game } }) => `${game.status}:${game.currentPeriod}`);
  const [initialPhase] = useState(phase);
  useCloseWhen(phase !== initialPhase, onClose);
}
