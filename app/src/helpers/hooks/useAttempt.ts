import { useRef, useState } from 'react';
import { errorText } from '../errorText';

export interface Attempt {
  /** Never rejects, and ignores a call made while one runs. */
  run(request: () => Promise<unknown>): Promise<void>;
  busy: boolean;
  /** Why the last try failed, in words to show where it was made. */
  failure: string | null;
}

export function useAttempt(): Attempt {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const running = useRef(false);

  async function run(request: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    await request().catch((error: unknown) => setFailure(errorText(error)));
    running.current = false;
    setBusy(false);
  }

  return { run, busy, failure };
}
