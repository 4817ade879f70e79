import { type ReactNode, useDeferredValue } from 'react';

interface DeferredProps {
  fallback?: ReactNode;
  children: ReactNode;
}

/** Mounts and changes a large part of a screen in the background, where React pauses for touches and frames. */
export function Deferred({ fallback = null, children }: DeferredProps): ReactNode {
  return useDeferredValue(children, fallback);
}
