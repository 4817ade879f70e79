import { DAY, HOUR, MINUTE, dayNumber } from './civil';

export interface Clock {
  name: string;
  /** Seconds that the wall clock is ahead of UTC at an instant. */
  offsetAt(instant: number): number;
}

/** A zone's wall clock from the runtime's own zone data. Throws a RangeError for an unknown zone. */
export function intlClock(timeZone: string): Clock {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  });
  return {
    name: format.resolvedOptions().timeZone,
    offsetAt(instant) {
      const fields = format.format(instant * 1000).split(/\D+/);
      const [month, day, year, hour, minute, second] = fields.map(Number);
      // Some runtimes write midnight as hour 24.
      return dayNumber(year, month, day) * DAY + (hour % 24) * HOUR + minute * MINUTE + second - instant;
    },
  };
}
