import type { TellerId } from '@dalmasil/contract';
import { placedPillars, withHonorific } from '@dalmasil/saju';
import { placeName, withParticle } from '@dalmasil/saju/terms';
import type { Localized, Position } from '@dalmasil/saju/types';
import type { ReplyBrief } from '../brief';
import { characterWords, countWords, pillarTitle, pillarWords } from '../chartWords';
import type { Claim, When } from './claim';
import { cycleMeant } from './luckClaims';
import type { Part } from './mentions';
import type { Subject } from './misstatements';

/** "Is", in each teller's register. */
const KOREAN_IS: Record<TellerId, (noun: string) => string> = {
  bigPicture: (noun) => `${noun}일세`,
  love: (noun) => withParticle(noun, '이에요/예요'),
  action: (noun) => `${noun}입니다`,
  daily: (noun) => withParticle(noun, '이에요/예요').replace(/(?:에요|예요)$/, '야'),
};

const HOUR_UNKNOWN: Localized = {
  ko: '태어난 시각을 몰라 비워 둔 자리',
  en: 'left blank, as the birth time is unknown',
};
const NO_LUCK_CYCLE: Localized = { ko: '아직 시작 전', en: 'yet to begin' };

function nameOf(position: Position, part: Part): Localized {
  if (part === null) return pillarTitle(position);
  const name = placeName({ position, part });
  if (part === 'branch') return name;
  // 시간 would read as "the time".
  if (position === 'hour') return { ...name, ko: '시주의 천간' };
  return position === 'day' ? { ...name, en: 'day master' } : name;
}

function cycleName(when: When): Localized {
  if (typeof when === 'number') return { ko: `${when}년의 대운`, en: `luck cycle in ${when}` };
  return when === 'next'
    ? { ko: '다음 대운', en: 'next luck cycle' }
    : { ko: '지금 대운', en: 'current luck cycle' };
}

function truthAbout(
  claim: Claim,
  { pillars }: Subject,
  { locale, today }: ReplyBrief,
): [what: Localized, is: string] {
  switch (claim.kind) {
    case 'pillar': {
      const { position, part } = claim;
      const pillar = pillars[position];
      if (!pillar) return [nameOf('hour', null), HOUR_UNKNOWN[locale]];
      const words = part ? characterWords(pillar[part], locale) : pillarWords(pillar, locale);
      return [nameOf(position, part), part === 'branch' && locale === 'en' ? `the ${words}` : words];
    }
    case 'hasStem':
      return [nameOf('day', 'stem'), characterWords(pillars.day.stem, locale)];
    case 'hasHour':
      return [nameOf('hour', null), HOUR_UNKNOWN[locale]];
    case 'allPillars':
      return [
        { ko: '사주', en: 'chart' },
        placedPillars(pillars)
          .map((pillar) => pillarWords(pillar, locale))
          .join(', '),
      ];
    case 'luck': {
      const cycle = 'luck' in pillars ? cycleMeant(claim.when, pillars, Number.parseInt(today)) : null;
      return [cycleName(claim.when), cycle ? pillarWords(cycle, locale) : NO_LUCK_CYCLE[locale]];
    }
    case 'count':
    case 'most':
    case 'half':
      return [{ ko: '오행', en: 'element count' }, countWords(pillars, locale)];
  }
}

/**
 * A sentence of ours to stand where a false one stood. Swapping only the wrong word would keep what
 * the model built on it: "your day master is Yang Metal, a tall tree".
 */
export function correctionOf(claim: Claim, subject: Subject, brief: ReplyBrief): string {
  const [what, is] = truthAbout(claim, subject, brief);
  const name = brief.facts?.kind === 'compatibility' ? subject.name.replace(/[\\*_`[\]<#~]/g, '\\$&') : null;
  if (brief.locale === 'en') return `${name ? `${name}'s` : 'Your'} ${what.en} is ${is}.`;
  return `${name ? `${withHonorific(name)}의 ` : ''}${withParticle(what.ko, '은/는')} ${KOREAN_IS[brief.tellerId](is)}.`;
}
