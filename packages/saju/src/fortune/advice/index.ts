import { mod } from '../../arithmetic';
import type { Fortune, TenGod, Tone } from '../../types';
import { MONTH_ADVICE } from './months';
import * as officer from './officer';
import * as output from './output';
import * as peers from './peers';
import * as resource from './resource';
import type { Advice, DayAdvice } from './types';
import * as wealth from './wealth';

type Words = Pick<Fortune, 'headline' | 'guidance'>;

const DAY_ADVICE: Record<TenGod, DayAdvice> = { ...peers, ...output, ...wealth, ...officer, ...resource };

function wordsOf([headlineKo, headlineEn, guidanceKo, guidanceEn]: Advice): Words {
  return { headline: { ko: headlineKo, en: headlineEn }, guidance: { ko: guidanceKo, en: guidanceEn } };
}

export function dayAdvice(god: TenGod, tone: Tone, day: number): Words {
  const choices = DAY_ADVICE[god][tone];
  return wordsOf(choices[mod(Math.floor(day / 10), choices.length)]);
}

export function monthAdvice(god: TenGod, tone: Tone): Words {
  return wordsOf(MONTH_ADVICE[god][tone]);
}
