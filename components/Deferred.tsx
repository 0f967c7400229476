import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in an interruptible render, after the frame that answers a tap. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
