import type { Weighed } from '../evidence/weighed';
import { elementOf } from '../rules/characters';
import { placedPillars } from '../rules/positions';
import { ELEMENT_NAMES } from '../terms';
import { type CharacterRef, ELEMENTS, type Element } from '../types';
import { type Couple, PLENTY, type Partner } from './couple';
import { EXCESSES, GIFTS } from './words/people';

function charactersOf({ person, pillars }: Partner, element: Element): CharacterRef[] {
  const characters: CharacterRef[] = [];
  for (const { stem, branch, position } of placedPillars(pillars)) {
    if (elementOf(stem) === element) characters.push({ position, part: 'stem', person });
    if (elementOf(branch) === element) characters.push({ position, part: 'branch', person });
  }
  return characters;
}

/** The helpful element, or else a missing one, that the second has plenty of for the first. */
function supplied([receiver, giver]: Couple): Weighed[] {
  const [held, offered] = [receiver, giver].map(({ pillars }) => pillars.elements[receiver.helpfulElement]);
  const isHelpful = offered >= PLENTY && offered > held;
  if (!isHelpful && receiver.filled.length === 0) return [];
  const element = isHelpful ? receiver.helpfulElement : receiver.filled[0];
  const name = ELEMENT_NAMES[element];
  const want = isHelpful ? { ko: '가장 필요한', en: 'needs most' } : { ko: '없는', en: 'lacks' };
  return [
    {
      id: `supply-${receiver.person}`,
      label: { ko: `채워 주는 ${name.ko} 기운`, en: `A gift of ${name.en}` },
      text: {
        ko: `${receiver.name.ko}의 사주에 ${want.ko} ${name.ko} 기운을 ${giver.name.ko}이 넉넉히 지녔어요. ${GIFTS[element].ko}`,
        en: `${giver.name.en} brings the ${name.en} that ${receiver.name.en}’s chart ${want.en}. ${GIFTS[element].en}`,
      },
      tone: 'good',
      evidence: charactersOf(giver, element),
      terms: [element, isHelpful ? 'helpfulElement' : 'elements'],
      weight: isHelpful ? 1.15 : 0.95,
    },
  ];
}

function pooled([a, b]: Couple): Weighed {
  const total = (element: Element): number => a.pillars.elements[element] + b.pillars.elements[element];
  const element = ELEMENTS.reduce((most, next) => (total(next) > total(most) ? next : most));
  const name = ELEMENT_NAMES[element];
  return {
    id: `pooled-${element}`,
    label: { ko: `함께 커지는 ${name.ko} 기운`, en: `Plenty of ${name.en}` },
    text: {
      ko: `${a.name.ko}과 ${b.name.ko}의 사주를 합치면 ${name.ko} 기운이 두드러져요. ${EXCESSES[element].ko}`,
      en: `Put together, the charts of ${a.name.en} and ${b.name.en} lean toward ${name.en}. ${EXCESSES[element].en}`,
    },
    tone: 'mixed',
    evidence: [...charactersOf(a, element), ...charactersOf(b, element)],
    terms: [element, 'elements'],
    weight: 0.9,
  };
}

/** What each supplies to the other or, when neither does, what they have too much of together. */
export function elementFindings([a, b]: Couple): Weighed[] {
  const gifts = [...supplied([a, b]), ...supplied([b, a])];
  return gifts.length > 0 ? gifts : [pooled([a, b])];
}
