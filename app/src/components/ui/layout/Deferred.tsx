import { type ReactNode, useDeferredValue } from 'react';

interface DeferredProps {
  fallback?: ReactNode;
  children: ReactNode;
}

/** Mounts a large part of a screen in the background, where React pauses for touches and frames. */
export function Deferred({ fallback, children }: DeferredProps): ReactNode {
  return useDeferredValue(true, false) ? children : fallback;
}
