import type { BirthRefusal } from './types';

/** A date, time or place that the engine refuses. `reason` is what an app translates. */
export class BirthError extends Error {
  override readonly name = 'BirthError';
  readonly reason: BirthRefusal;
  /** For `no-such-leap-month`: the leap month that the year does have, or null when it has none. */
  readonly leapMonth?: number | null;

  constructor(reason: BirthRefusal, message: string, leapMonth?: number | null) {
    super(message);
    this.reason = reason;
    this.leapMonth = leapMonth;
  }
}
