/** What the two day pillars say, beyond any link between them. */
import type { Weighed } from '../evidence/weighed';
import { elementOf, tenGodOf } from '../rules/characters';
import { elementSteps } from '../rules/elements';
import { ELEMENT_NAMES, STAR_NAMES, TEN_GOD_NAMES, characterName, withParticle } from '../terms';
import type { CharacterRef, Finding } from '../types';
import { type Couple, type Flow, flowBetween } from './couple';
import { HOME_FLOWS, ROLES, STAR_BONDS } from './words/people';

function dayCharacters(couple: Couple, part: CharacterRef['part']): CharacterRef[] {
  return couple.map(({ person }) => ({ position: 'day', part, person }));
}

/** The first of the couple is the one whose element feeds or controls the other's. */
function dayMasterWords(couple: Couple, flow: Flow): Pick<Finding, 'label' | 'text'> {
  const [a, b] = couple.map(({ name }) => name);
  const [acting, receiving] = couple.map(({ pillars }) => ELEMENT_NAMES[elementOf(pillars.day.stem)]);
  switch (flow) {
    case 'same':
      return {
        label: { ko: `같은 ${acting.ko} 일간`, en: `Both ${acting.en} at heart` },
        text: {
          ko: `${a.ko}과 ${b.ko}은 둘 다 ${acting.ko} 기운을 타고났어요. 닮아서 금방 통하지만 고집도 닮았으니 번갈아 양보해 보세요.`,
          en: `${a.en} and ${b.en} are both ${acting.en} at heart. You understand each other quickly and dig in over the same things, so take turns giving way.`,
        },
      };
    case 'feeds':
      return {
        label: { ko: `일간 ${acting.ko}생${receiving.ko}`, en: `${acting.en} feeds ${receiving.en}` },
        text: {
          ko: `${a.ko}의 ${acting.ko} 기운이 ${b.ko}의 ${receiving.ko} 기운을 살려 줘요. ${a.ko}이 자연스럽게 챙기는 쪽이니 ${b.ko}은 고마움을 자주 말해 주세요.`,
          en: `${a.en}’s ${acting.en} feeds ${b.en}’s ${receiving.en}. Giving comes naturally to ${a.en}, and thanks from ${b.en} keeps it flowing.`,
        },
      };
    case 'controls':
      return {
        label: { ko: `일간 ${acting.ko}극${receiving.ko}`, en: `${acting.en} shapes ${receiving.en}` },
        text: {
          ko: `${a.ko}의 ${acting.ko} 기운이 ${b.ko}의 ${receiving.ko} 기운을 다듬어요. ${a.ko}이 이끌기 쉬운 사이라, 정하기 전에 ${b.ko}의 생각을 먼저 물으면 좋아요.`,
          en: `${a.en}’s ${acting.en} shapes ${b.en}’s ${receiving.en}. ${a.en} tends to lead, so it helps to hear from ${b.en} before deciding.`,
        },
      };
  }
}

export function dayMasterFinding([a, b]: Couple): Weighed {
  const [mine, theirs] = [a.pillars.day.stem, b.pillars.day.stem];
  const flow = flowBetween(mine, theirs);
  const firstActs = elementSteps(elementOf(mine), elementOf(theirs)) <= 2;
  return {
    id: `dayMasters-${flow}`,
    ...dayMasterWords(firstActs ? [a, b] : [b, a], flow),
    tone: flow === 'feeds' ? 'good' : 'mixed',
    evidence: dayCharacters([a, b], 'stem'),
    terms: ['dayMaster', 'elements'],
    weight: 1.4,
  };
}

export function homeFinding([a, b]: Couple): Weighed {
  const flow = flowBetween(a.pillars.day.branch, b.pillars.day.branch);
  const { label, text } = HOME_FLOWS[flow];
  return {
    id: `home-${flow}`,
    label,
    text: {
      ko: `${a.name.ko}과 ${b.name.ko}의 배우자궁은 ${text.ko}`,
      en: `${a.name.en} and ${b.name.en} ${text.en}`,
    },
    tone: flow === 'feeds' ? 'good' : 'mixed',
    evidence: dayCharacters([a, b], 'branch'),
    terms: ['spousePalace'],
    weight: 1,
  };
}

export function rolesFinding([a, b]: Couple): Weighed {
  const [toA, toB] = [
    tenGodOf(a.pillars.day.stem, b.pillars.day.stem),
    tenGodOf(b.pillars.day.stem, a.pillars.day.stem),
  ];
  const mutual = {
    label: { ko: `서로에게 ${TEN_GOD_NAMES[toA].ko}`, en: `Two ${TEN_GOD_NAMES[toA].en}s` },
    text: {
      ko: `${a.name.ko}과 ${b.name.ko}은 서로에게 ${ROLES[toA].ko}이에요.`,
      en: `${a.name.en} and ${b.name.en} each find in the other ${ROLES[toA].en}.`,
    },
  };
  const distinct = {
    label: {
      ko: `${withParticle(TEN_GOD_NAMES[toA].ko, '와/과')} ${TEN_GOD_NAMES[toB].ko} 사이`,
      en: `${TEN_GOD_NAMES[toA].en} and ${TEN_GOD_NAMES[toB].en}`,
    },
    text: {
      ko: `${a.name.ko}에게 ${b.name.ko}은 ${ROLES[toA].ko}이에요. ${b.name.ko}에게 ${a.name.ko}은 ${ROLES[toB].ko}이고요.`,
      en: `To ${a.name.en}, ${b.name.en} is ${ROLES[toA].en}. To ${b.name.en}, ${a.name.en} is ${ROLES[toB].en}.`,
    },
  };
  return {
    id: 'roles',
    ...(toA === toB ? mutual : distinct),
    tone: 'mixed',
    evidence: dayCharacters([a, b], 'stem'),
    terms: [...new Set([toA, toB])],
    weight: 0.85,
  };
}

/** The stars that the second's day branch carries for the first. */
export function starFindings([receiver, giver]: Couple): Weighed[] {
  const branch = characterName(giver.pillars.day.branch);
  const carried = (['noble', 'peachBlossom'] as const).filter((star) => receiver.stars.includes(star));
  return carried.map((star) => ({
    id: `${star}-${receiver.person}`,
    label: { ko: `${branch.ko} ${STAR_NAMES[star].ko}`, en: `${branch.en} as ${STAR_NAMES[star].en}` },
    text: {
      ko: `${giver.name.ko}의 일지 ${withParticle(branch.ko, '은/는')} ${receiver.name.ko}에게 ${withParticle(STAR_NAMES[star].ko, '이에요/예요')}. ${STAR_BONDS[star].ko}`,
      en: `${giver.name.en}’s ${branch.en} is ${receiver.name.en}’s ${STAR_NAMES[star].en}. ${STAR_BONDS[star].en}`,
    },
    tone: 'good',
    evidence: [{ position: 'day', part: 'branch', person: giver.person }],
    terms: [star],
    weight: 0.8,
  }));
}
