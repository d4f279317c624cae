import { useDeferredValue, type ReactNode } from 'react';

/** Mounts its children just after the screen around them, so that a heavy screen still opens at once. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
