import type { Locale } from '@dalmasil/saju/types';
import type { Person } from '../support/client';
import type { Stack } from '../support/stack';
import type { Device } from './device';

/** A walk through one part of the app, which stops at each of its scenes. */
export type Tour = (setting: {
  stack: Stack;
  locale: Locale;
  /** A new phone, signed in as `person` or freshly installed. With no path, the app is not yet open. */
  open: (person?: Person, path?: string) => Promise<Device>;
}) => Promise<void>;
