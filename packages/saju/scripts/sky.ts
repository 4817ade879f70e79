import { type AstroTime, SearchSunLongitude } from 'astronomy-engine';

export function secondsOf(found: AstroTime | null): number {
  if (!found) throw new Error('The search window holds no such event.');
  return Math.round(found.date.getTime() / 1000);
}

/** The instant, within two weeks of `from`, at which the sun's apparent longitude is `degrees`. */
export function sunReaches(degrees: number, from: Date): number {
  return secondsOf(SearchSunLongitude(degrees % 360, from, 14));
}
