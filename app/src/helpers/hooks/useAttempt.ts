import { useState } from 'react';
import { errorText } from '../errorText';
import { useOneAtATime } from './useOneAtATime';

interface Attempt {
  /** Never rejects, and ignores a call made while one runs. */
  run(request: () => Promise<unknown>): Promise<void>;
  busy: boolean;
  /** Why the last try failed, in words to show where it was made. */
  failure: string | null;
}

export function useAttempt(): Attempt {
  const single = useOneAtATime();
  const [failure, setFailure] = useState<string | null>(null);

  function run(request: () => Promise<unknown>): Promise<void> {
    return single.run(async () => {
      setFailure(null);
      await request().catch((error: unknown) => setFailure(errorText(error)));
    });
  }

  return { run, busy: single.busy, failure };
}
