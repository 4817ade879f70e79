/** A finding's label and first sentence: what stands in the chart. Its second sentence says what that means. */
import { relationTitle } from '../../evidence/relationTitle';
import { elementOf } from '../../rules/characters';
import { partOf } from '../../rules/relations';
import {
  ELEMENT_NAMES,
  GOD_GROUP_NAMES,
  type GodGroup,
  LIFE_STAGE_NAMES,
  POSITION_NAMES,
  RELATION_NAMES,
  STAR_NAMES,
  STRENGTH_NAMES,
  TEN_GOD_NAMES,
  characterName,
  pillarLabel,
  placeName,
  structureName,
  withParticle,
} from '../../terms';
import type { Chart, Element, Localized, LuckCycle, Position, Star, Stem } from '../../types';
import type { Wording } from '../draft';
import type { Seat } from '../survey';
import { GOD_GLOSSES, GROUP_GLOSSES, PLACE_GLOSSES, RELATION_GLOSSES, STEM_GLOSSES } from './glosses';
import { SEASONS } from './headlines';
import { cycleSubject } from './periods';

export function explained({ label, text }: Wording, meaning: Localized): Wording {
  return { label, text: { ko: `${text.ko} ${meaning.ko}`, en: `${text.en} ${meaning.en}` } };
}

export function dayMasterFact(stem: Stem): Wording {
  const { ko, en } = characterName(stem);
  const gloss = STEM_GLOSSES[stem];
  return {
    label: { ko: `일간 ${ko}`, en: `${en} self` },
    text: {
      ko: `나를 뜻하는 일간은 ${withParticle(gloss.ko, '을/를')} 닮은 ${withParticle(ko, '이에요/예요')}.`,
      en: `The character that stands for you is ${en}, pictured as ${gloss.en}.`,
    },
  };
}

export function structureFact(chart: Chart): Wording {
  const label = structureName(chart);
  const gloss = GOD_GLOSSES[chart.structure];
  return {
    label,
    text: {
      ko: `태어난 달로 보는 사주의 틀은 ${withParticle(gloss.ko, '이/가')} 중심인 ${label.ko}이에요.`,
      en: `Your birth month makes you the ${label.en}, built around ${gloss.en}.`,
    },
  };
}

export function strengthFact({ level, score }: Chart['strength']): Wording {
  const { ko, en } = STRENGTH_NAMES[level];
  return {
    label: { ko: `${ko} 사주`, en: `${en} chart` },
    text: {
      ko: `나를 돕는 기운이 전체의 ${score}%인 ${ko} 사주예요.`,
      en: `With ${score}% of its weight backing you, your chart counts as ${en.toLowerCase()}.`,
    },
  };
}

export function helpfulFact(element: Element): Wording {
  const { ko, en } = ELEMENT_NAMES[element];
  return {
    label: { ko: `용신 ${ko}`, en: `${en} helps you` },
    text: {
      ko: `사주의 균형을 잡아 주는 용신은 ${ko} 기운이에요.`,
      en: `${en} is the element that brings your chart into balance.`,
    },
  };
}

export function elementCountFact(chart: Chart, element: Element): Wording {
  const { ko, en } = ELEMENT_NAMES[element];
  const count = chart.elements[element];
  const all = chart.hour ? { ko: '여덟', en: 'eight' } : { ko: '여섯', en: 'six known' };
  if (count === 0) {
    return {
      label: { ko: `${ko} 기운 없음`, en: `No ${en}` },
      text: {
        ko: `드러난 ${all.ko} 글자에 ${ko} 기운이 없어요.`,
        en: `None of your ${all.en} characters is ${en}.`,
      },
    };
  }
  return {
    label: { ko: `${ko} 기운 ${count}개`, en: `Plenty of ${en}` },
    text: {
      ko: `${all.ko} 글자 가운데 ${ko} 기운이 ${count}개로 많은 편이에요.`,
      en: `${en} fills ${count} of your ${all.en} characters.`,
    },
  };
}

export function dayStageFact({ lifeStages, day }: Chart): Wording {
  const [stage, branch] = [LIFE_STAGE_NAMES[lifeStages.day], characterName(day.branch)];
  return {
    label: { ko: `일지 운성 ${stage.ko}`, en: `${stage.en} stage` },
    text: {
      ko: `일지 ${branch.ko}에서 내 기운은 십이운성의 ‘${stage.ko}’ 단계에 있어요.`,
      en: `In your day branch, the ${branch.en}, your energy is at the “${stage.en}” stage of its twelve.`,
    },
  };
}

export function godFact(seat: Seat): Wording {
  const [place, god, name] = [placeName(seat), TEN_GOD_NAMES[seat.god], characterName(seat.character)];
  const [area, gloss] = [PLACE_GLOSSES[seat.position], GOD_GLOSSES[seat.god]];
  return {
    label: { ko: `${place.ko} ${god.ko}`, en: `${god.en} in the ${seat.position}` },
    text: {
      ko: `${area.ko} 자리인 ${place.ko}의 ${withParticle(name.ko, '은/는')} ${withParticle(gloss.ko, '을/를')} 뜻하는 ${withParticle(god.ko, '이에요/예요')}.`,
      en: `The ${name.en} in your ${place.en}, the seat of ${area.en}, is your ${god.en}: the sign of ${gloss.en}.`,
    },
  };
}

export function spouseStarFact(seat: Seat): Wording {
  const [place, god, name] = [placeName(seat), TEN_GOD_NAMES[seat.god], characterName(seat.character)];
  return {
    label: { ko: `배우자성 ${god.ko}`, en: `Partner sign: ${god.en}` },
    text: {
      ko: `인연을 뜻하는 배우자성은 ${place.ko}의 ${name.ko} ${withParticle(god.ko, '이에요/예요')}.`,
      en: `The sign that stands for a partner is your ${god.en}, the ${name.en} in your ${place.en}.`,
    },
  };
}

export function hiddenGroupFact(group: GodGroup, seat: Seat, stem: Stem): Wording {
  const [{ ko, en }, place, name] = [GOD_GROUP_NAMES[group], placeName(seat), characterName(stem)];
  return {
    label: { ko: `숨은 ${ko}`, en: `Hidden ${en.toLowerCase()}` },
    text: {
      ko: `${withParticle(ko, '은/는')} 겉으로 드러나지 않고, ${place.ko} 속 지장간에 ${withParticle(name.ko, '으로/로')} 숨어 있어요.`,
      en: `Your ${en.toLowerCase()} don’t show on the surface, but one lies hidden inside your ${place.en}, as ${name.en}.`,
    },
  };
}

export function absentGroupFact(group: GodGroup, { hour }: Chart): Wording {
  const { ko, en } = GOD_GROUP_NAMES[group];
  return {
    label: { ko: `${ko} 없음`, en: `No ${en.toLowerCase()}` },
    text: {
      ko: `${hour ? '타고난 글자' : '시주를 뺀 세 기둥'}에는 ${withParticle(ko, '이/가')} 없어서 운에서 들어올 때 쓰게 돼요.`,
      en: `Your ${hour ? 'pillars' : 'three known pillars'} hold no ${en.toLowerCase()}, so these reach you through passing months and years.`,
    },
  };
}

export function largestGroupFact(group: GodGroup, count: number): Wording {
  const [{ ko, en }, gloss] = [GOD_GROUP_NAMES[group], GROUP_GLOSSES[group]];
  return {
    label: { ko: `${ko} ${count}개`, en: `${count} ${en.toLowerCase()}` },
    text: {
      ko: `${withParticle(gloss.ko, '을/를')} 뜻하는 ${withParticle(ko, '이/가')} ${count}개로 두드러져요.`,
      en: `${en}, which stand for ${gloss.en}, stand out with ${count} characters.`,
    },
  };
}

export function starFact(star: Star, position: Position): Wording {
  const [{ ko, en }, place, area] = [STAR_NAMES[star], POSITION_NAMES[position], PLACE_GLOSSES[position]];
  return {
    label: { ko: `${place.ko} ${ko}`, en },
    text: {
      ko: `${area.ko} 자리인 ${place.ko}에 ${withParticle(ko, '이/가')} 있어요.`,
      en: `The ${en} sits in your ${position} pillar, the seat of ${area.en}.`,
    },
  };
}

export function voidFact(seat: Seat): Wording {
  const [place, god] = [placeName(seat), TEN_GOD_NAMES[seat.god]];
  return {
    label: { ko: `${god.ko} 공망`, en: `${god.en} in a void` },
    text: {
      ko: `${place.ko}의 ${withParticle(god.ko, '이/가')} 빈자리를 뜻하는 공망에 들어 있어요.`,
      en: `The ${god.en} in your ${place.en} falls in a void, a seat that never feels quite full.`,
    },
  };
}

export function relationFact(chart: Chart, { kind, positions }: Chart['relations'][number]): Wording {
  const part = partOf(kind);
  const characters = positions
    .map((position) => chart[position]?.[part])
    .filter((each) => each !== undefined);
  const ko = relationTitle(kind, characters);
  const names = characters.map((each) => characterName(each).en);
  const places = positions.map((position) => placeName({ position, part }).ko).join('·');
  const listed = `${positions.slice(0, -1).join(', ')} and ${positions[positions.length - 1]}`;
  const [{ en }, gloss] = [RELATION_NAMES[kind], RELATION_GLOSSES[kind]];
  const isAnimalPair = part === 'branch' && names.length === 2;
  return {
    label: { ko, en: isAnimalPair ? `${names.join('–')} ${en.toLowerCase()}` : en },
    text: {
      ko: `${withParticle(places, '이/가')} 만나 ${gloss.ko} ${withParticle(ko, '을/를')} 이뤄요.`,
      en: `Your ${listed} ${part === 'stem' ? 'stems' : 'branches'} (${names.join(', ')}) ${gloss.en}.`,
    },
  };
}

export function seasonFact({ month }: Chart): Wording {
  const [season, element] = [SEASONS[month.branch], ELEMENT_NAMES[elementOf(month.branch)]];
  return {
    label: { ko: `${season.ko} 태생`, en: `Born in ${season.en}` },
    text: {
      ko: `${element.ko} 기운이 다스리는 ${season.ko}에 태어났어요.`,
      en: `By the Saju calendar you were born in ${season.en}, when ${element.en} rules.`,
    },
  };
}

export function cycleFact(cycle: LuckCycle, group: GodGroup): Wording {
  const [subject, name, { ko, en }] = [cycleSubject(cycle), pillarLabel(cycle), GOD_GROUP_NAMES[group]];
  return {
    label: { ko: `${name.ko} 대운의 ${ko}`, en: `Decade of ${en.toLowerCase()}` },
    text: {
      ko: `${subject.ko}에는 ${withParticle(ko, '이/가')} 들어와요.`,
      en: `${subject.en} brings ${en.toLowerCase()}.`,
    },
  };
}
