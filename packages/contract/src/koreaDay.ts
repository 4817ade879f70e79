const KOREA_OFFSET_MS = 9 * 60 * 60 * 1000;

/** The date in Korea, as YYYY-MM-DD. Check-in, daily caps and fortunes turn with it. */
export function koreaDay(instant: Date): string {
  return new Date(instant.getTime() + KOREA_OFFSET_MS).toISOString().slice(0, 10);
}
