import { afterAll, beforeEach } from 'vitest';
import { type StackOptions, startStack } from './stack';

/** One stack for a test file. Each test starts with the usual model and the true time. */
export async function useStack(options?: StackOptions) {
  const stack = await startStack(options);
  beforeEach(() => {
    stack.model.reset();
    stack.clock.reset();
  });
  afterAll(() => stack.close());
  return stack;
}
