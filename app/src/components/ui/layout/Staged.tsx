import { Children, type ReactNode, startTransition, useEffect, useState } from 'react';

interface StagedProps {
  perFrame?: number;
  /** Mounts the rest now, for a user who is about to be taken to it. */
  hurry?: boolean;
  children: ReactNode;
}

/** Mounts a long screen from the top, a child a frame, so that neither drawing nor layout holds up a touch. */
export function Staged({ perFrame = 1, hurry, children }: StagedProps): ReactNode {
  const parts = Children.toArray(children);
  const [mounted, setMounted] = useState(perFrame);
  // Once all are mounted, a child that comes later must not push the last one out.
  const next = mounted + perFrame < parts.length ? mounted + perFrame : Infinity;

  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setMounted(next)));
    return () => cancelAnimationFrame(frame);
  }, [next]);

  return hurry ? parts : parts.slice(0, mounted);
}
