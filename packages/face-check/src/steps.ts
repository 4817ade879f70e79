/** Work that can pause. It yields the share of itself that is done, from 0 to 1. */
export type Steps<Result> = Generator<number, Result, void>;

export interface Pacing {
  /** Stops the work at its next pause, rejecting with an `AbortError`. */
  signal?: { readonly aborted: boolean };
  /** Told the share done, from 0 to 1, at each pause. */
  onProgress?: (share: number) => void;
}

/** React Native fires a timer on the next frame, so shorter slices would spend much of their time waiting. */
const SLICE_MS = 40;

/** Runs `steps` as the stretch of a longer job between two shares. */
export function* between<Result>(from: number, to: number, steps: Steps<Result>): Steps<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    yield from + (to - from) * step.value;
  }
}

/** Runs the work in slices, with the thread free for touches and drawing before each. */
export async function runInSlices<Result>(
  steps: Steps<Result>,
  { signal, onProgress }: Pacing,
): Promise<Result> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted)
      throw Object.assign(new Error('The face check was cancelled'), { name: 'AbortError' });
    const sliceEnd = Date.now() + SLICE_MS;
    let step = steps.next();
    while (!step.done && Date.now() < sliceEnd) step = steps.next();
    onProgress?.(step.done ? 1 : step.value);
    if (step.done) return step.value;
  }
}
