import { useEffect, useRef } from 'react';

/** `onPressOut` can precede `onPress`, so the discard waits until the release has been handled. */
const DISCARD_DELAY_MS = 50;

/** Mounts, hidden, what a press will open. Returns a function that discards it if it is still hidden. */
export type PressPreparation = () => () => void;

/** The props of a control that opens a sheet or a screen. */
export interface OpeningPressProps {
  onPress: () => void;
  onPrepare?: PressPreparation;
}

interface PreparationHandlers {
  startPreparation: () => void;
  endPreparation: () => void;
}

/** Calls `onPrepare` while the finger is down, so that its release has little left to render. */
export function usePressPreparation(onPrepare: PressPreparation | undefined): PreparationHandlers {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const discardRef = useRef<() => void>(undefined);

  // The timer lets the pressed style commit first.
  function startPreparation(): void {
    if (!onPrepare) return;
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => (discardRef.current = onPrepare()));
  }

  function endPreparation(): void {
    clearTimeout(timerRef.current);
    if (discardRef.current) setTimeout(discardRef.current, DISCARD_DELAY_MS);
    discardRef.current = undefined;
  }

  // A control that unmounts under the finger gets no `onPressOut`.
  useEffect(() => endPreparation, []);

  return { startPreparation, endPreparation };
}
