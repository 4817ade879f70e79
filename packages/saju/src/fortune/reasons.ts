import {
  ELEMENT_WEIGHT,
  type Luck,
  RELATION_FAVOUR,
  VOID_FAVOUR,
  elementFavour,
  luckOf,
  relationFavour,
  starFavour,
  toneOfLuck,
} from '../chart/luck';
import { relationTitle } from '../evidence/relationTitle';
import { type Weighed, oneOfEachKind, rank, toneOf } from '../evidence/weighed';
import { elementOf } from '../rules/characters';
import { placedPillars } from '../rules/positions';
import { partOf } from '../rules/relations';
import {
  ELEMENT_NAMES,
  POSITION_NAMES,
  RELATION_NAMES,
  STAR_NAMES,
  TEN_GOD_NAMES,
  characterName,
  pillarLabel,
  placeName,
  withParticle,
} from '../terms';
import {
  type CharacterRef,
  type Chart,
  type Finding,
  type FortuneScope,
  POSITIONS,
  type Pillar,
} from '../types';
import {
  BACKDROP_EFFECTS,
  ELEMENT_EFFECTS,
  GOD_THEMES,
  LIFE_AREAS,
  PERIODS,
  RELATION_EFFECTS,
  STAR_EFFECTS,
} from './reasonWords';

export interface Period {
  chart: Chart;
  scope: FortuneScope;
  luck: Luck;
  /** A day's month, or a month's year. */
  backdrop: Pillar;
}

const MOST_REASONS = 5;
/** A reason weighs what it moved the score by. These two give a place to the ones that set the scene. */
const THEME_WEIGHT = 1;
const SCENERY_WEIGHT = 0.05;
const DAY_MASTER: CharacterRef = { position: 'day', part: 'stem' };

function theme({ scope, luck }: Period): Weighed {
  const god = luck.tenGods.stem;
  const [period, stem, name, about] = [
    PERIODS[scope],
    characterName(luck.pillar.stem),
    TEN_GOD_NAMES[god],
    GOD_THEMES[god],
  ];
  return {
    id: `theme-${god}`,
    label: { ko: `${stem.ko} ${name.ko}`, en: `${name.en} ${period.en}` },
    text: {
      ko: `${period.ko}의 ${withParticle(stem.ko, '은/는')} 나에게 ${withParticle(name.ko, '이에요/예요')}. ${withParticle(about.ko, '이/가')} 주제가 돼요.`,
      en: `For you, this ${period.en}’s ${stem.en} plays the ${name.en}. Its theme is ${about.en}.`,
    },
    tone: toneOfLuck(luck),
    evidence: [DAY_MASTER],
    terms: [god, `${scope}Luck`],
    weight: THEME_WEIGHT,
  };
}

function elements({ chart, scope, luck }: Period): Weighed[] {
  const arriving = [...new Set([elementOf(luck.pillar.stem), elementOf(luck.pillar.branch)])];
  return arriving.map((element) => {
    const favour = elementFavour(chart, element);
    const isHelpful = element === chart.helpfulElement;
    const [period, name, effect] = [
      PERIODS[scope],
      ELEMENT_NAMES[element],
      ELEMENT_EFFECTS[isHelpful ? 'helpful' : toneOf(favour)],
    ];
    return {
      id: `element-${element}`,
      label: isHelpful
        ? { ko: `용신 ${name.ko} 기운`, en: `Helpful ${name.en}` }
        : { ko: `${name.ko} 기운`, en: `More ${name.en}` },
      text: {
        ko: `${period.ko}에는 ${name.ko} 기운이 들어와요. ${effect.ko}`,
        en: `This ${period.en} brings ${name.en}. ${effect.en}`,
      },
      tone: toneOf(favour),
      evidence: [DAY_MASTER],
      terms: [element, 'helpfulElement'],
      weight: (Math.abs(favour) * ELEMENT_WEIGHT * 2) / arriving.length,
    };
  });
}

/** One reason for each kind of relation, told at the position where it counts most. */
function relations({ chart, scope, luck }: Period): Weighed[] {
  const pillars = placedPillars(chart);
  const weighed = luck.relations.map((met) => ({
    kind: met.kind,
    pillar: pillars[POSITIONS.indexOf(met.position)],
    weight: Math.abs(relationFavour(met)),
  }));
  return oneOfEachKind(weighed).map(({ kind, pillar, weight }) => {
    const { position } = pillar;
    const part = partOf(kind);
    const place = placeName({ position, part }).ko;
    const title = relationTitle(kind, [pillar[part], luck.pillar[part]]);
    const [theirs, mine] = [characterName(luck.pillar[part]), characterName(pillar[part])];
    const [period, area, effect] = [PERIODS[scope], LIFE_AREAS[position], RELATION_EFFECTS[kind]];
    const birthPart = `birth ${POSITION_NAMES[position].en.toLowerCase()}`;
    const verb = RELATION_FAVOUR[kind] > 0 ? 'joins' : 'is at odds with';
    return {
      id: `${kind}-${position}`,
      label: { ko: `${place} ${title}`, en: `${RELATION_NAMES[kind].en} with your ${mine.en}` },
      text: {
        ko: `${period.ko}의 ${withParticle(theirs.ko, '이/가')} 내 ${place} ${withParticle(mine.ko, '와/과')} 만나 ${withParticle(title, '을/를')} 이뤄요. ${area.ko}에서 ${effect.ko}`,
        en: `This ${period.en}’s ${theirs.en} ${verb} the ${mine.en} of your ${birthPart}. In ${area.en}, ${effect.en}`,
      },
      tone: toneOf(RELATION_FAVOUR[kind]),
      evidence: weighed
        .filter((met) => met.kind === kind)
        .map((met) => ({ position: met.pillar.position, part })),
      terms: [kind],
      weight,
    };
  });
}

function stars({ scope, luck }: Period): Weighed[] {
  return luck.stars.flatMap((star): Weighed[] => {
    const [period, name, effect] = [PERIODS[scope], STAR_NAMES[star], STAR_EFFECTS[star]];
    if (!effect) return [];
    const favour = starFavour(star);
    const text = {
      ko: `${period.ko}에는 ${withParticle(name.ko, '이/가')} 들어요. ${effect.ko}`,
      en: `This ${period.en} carries your ${name.en}. ${effect.en}`,
    };
    const weight = Math.abs(favour) + SCENERY_WEIGHT;
    return [
      {
        id: `star-${star}`,
        label: name,
        text,
        tone: favour > 0 ? 'good' : 'mixed',
        evidence: [],
        terms: [star],
        weight,
      },
    ];
  });
}

function emptiness({ scope }: Period): Weighed {
  const period = PERIODS[scope];
  return {
    id: 'void',
    label: { ko: '공망', en: `Void ${period.en}` },
    text: {
      ko: `${period.ko}은 내 사주의 공망에 해당해요. 결과를 재촉하기보다 비우고 정리하기에 알맞아요.`,
      en: `This ${period.en} falls on one of your chart’s two void signs. It suits clearing out more than chasing results.`,
    },
    tone: 'mixed',
    evidence: [DAY_MASTER, { position: 'day', part: 'branch' }],
    terms: ['voidBranches'],
    weight: Math.abs(VOID_FAVOUR),
  };
}

function surroundings({ chart, scope, backdrop }: Period): Weighed {
  const tone = toneOfLuck(luckOf(chart, backdrop));
  const name = pillarLabel(backdrop);
  const label =
    scope === 'day'
      ? { ko: `${name.ko}월`, en: `${name.en} month` }
      : { ko: `${name.ko}년`, en: `${name.en} year` };
  return {
    id: 'backdrop',
    label,
    text: {
      ko: `${label.ko}의 큰 흐름은 ${BACKDROP_EFFECTS[tone].ko}`,
      en: `The ${label.en} around it ${BACKDROP_EFFECTS[tone].en}`,
    },
    tone,
    evidence: [],
    terms: [scope === 'day' ? 'monthLuck' : 'yearLuck'],
    weight: tone === 'mixed' ? 0 : SCENERY_WEIGHT,
  };
}

export function reasonsFor(period: Period): Finding[] {
  const candidates = [
    theme(period),
    ...elements(period),
    ...relations(period),
    ...stars(period),
    surroundings(period),
  ];
  if (period.luck.isVoid) candidates.push(emptiness(period));
  return rank(candidates, MOST_REASONS);
}
