import type { Tone } from '../../types';

/** It may be read for any date, so it never says "today" or "this month". */
export type Advice = [headlineKo: string, headlineEn: string, guidanceKo: string, guidanceEn: string];

/** A ten god returns every ten days, so four in turn keep any advice forty days apart. */
export type DayAdvice = Record<Tone, [Advice, Advice, Advice, Advice]>;
