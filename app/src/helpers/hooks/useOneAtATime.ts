import { useRef, useState } from 'react';

interface OneAtATime {
  /** A call made while another runs does nothing, and resolves to undefined. */
  run<Result>(action: () => Promise<Result>): Promise<Result | undefined>;
  busy: boolean;
}

export function useOneAtATime(): OneAtATime {
  const [busy, setBusy] = useState(false);
  // The second tap of two can come before the render that shows `busy`.
  const running = useRef(false);

  async function run<Result>(action: () => Promise<Result>): Promise<Result | undefined> {
    if (running.current) return undefined;
    running.current = true;
    setBusy(true);
    try {
      return await action();
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
