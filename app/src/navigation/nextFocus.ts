import type { AppNavigation } from './types';

/** Resolves when the user next comes back to a screen, and never if they leave it for good. */
export function nextFocus(navigation: AppNavigation): Promise<void> {
  return new Promise((resolve) => {
    const stop = navigation.addListener('focus', () => {
      stop();
      resolve();
    });
  });
}
