/** Rules about the day master and the chart's balance. Each takes the meanings of the topic that asks. */
import { elementFavour } from '../../chart/luck';
import { elementOf } from '../../rules/characters';
import { BRANCH_NAMES, STEM_NAMES } from '../../terms';
import {
  type Chart,
  ELEMENTS,
  type Element,
  type LifeStage,
  type Localized,
  type Stem,
  type Strength,
  type TenGod,
  type Tone,
} from '../../types';
import type { Draft } from '../draft';
import { DAY_BRANCH, DAY_STEM, MONTH_BRANCH, type Survey, charactersOf, seatsOf } from '../survey';
import * as facts from '../words/facts';

const PLENTY = 3;

/** A trait is a plain strength unless the chart already has too much of its element. */
export function toneOfElement(chart: Chart, element: Element): Tone {
  return elementFavour(chart, element) < 0 ? 'mixed' : 'good';
}

export function dayMaster({ chart }: Survey, weight: number, meanings: Record<Stem, Localized>): Draft {
  const { stem } = chart.day;
  return {
    id: `self-${STEM_NAMES[stem].en.toLowerCase()}`,
    weight,
    tone: 'good',
    evidence: [DAY_STEM],
    terms: ['dayMaster', stem],
    word: () => facts.explained(facts.dayMasterFact(stem), meanings[stem]),
  };
}

export function structure(survey: Survey, weight: number, meanings: Record<TenGod, Localized>): Draft {
  const { chart } = survey;
  const seats = seatsOf(survey, chart.structure);
  return {
    id: `structure-${chart.structure}`,
    weight,
    tone: 'good',
    evidence: [MONTH_BRANCH, ...seats.filter(({ part }) => part === 'stem')],
    terms: ['structure', chart.structure],
    stirredBy: seats[0]?.element,
    word: () => facts.explained(facts.structureFact(chart), meanings[chart.structure]),
  };
}

export function strength(survey: Survey, weight: number, meanings: Record<Strength, Localized>): Draft {
  const { level } = survey.chart.strength;
  return {
    id: `strength-${level}`,
    weight,
    tone: level === 'balanced' || level === 'strong' ? 'good' : 'mixed',
    evidence: [DAY_STEM, ...seatsOf(survey, 'peers'), ...seatsOf(survey, 'resources')],
    terms: ['strength', 'peers', 'resources'],
    word: () => facts.explained(facts.strengthFact(survey.chart.strength), meanings[level]),
  };
}

export function helpfulElement(survey: Survey, weight: number, meanings: Record<Element, Localized>): Draft {
  const element = survey.chart.helpfulElement;
  const characters = charactersOf(survey, element);
  return {
    id: `helpful-${element}`,
    weight,
    tone: 'good',
    evidence: characters.length > 0 ? characters : [DAY_STEM, MONTH_BRANCH],
    terms: ['helpfulElement', element],
    stirredBy: element,
    word: () => facts.explained(facts.helpfulFact(element), meanings[element]),
  };
}

/** Of several missing elements, the one that the chart wants most. */
export function missingElement(
  { chart }: Survey,
  weight: number,
  meanings: Record<Element, Localized>,
): Draft | null {
  const [element] = ELEMENTS.filter((each) => chart.elements[each] === 0).sort(
    (a, b) => elementFavour(chart, b) - elementFavour(chart, a),
  );
  if (!element) return null;
  return {
    id: `missing-${element}`,
    // The unknown hour may hold it.
    weight: chart.hour ? weight : weight - 20,
    tone: 'mixed',
    evidence: [],
    terms: ['elements', element],
    stirredBy: element,
    word: () => facts.explained(facts.elementCountFact(chart, element), meanings[element]),
  };
}

/** Never an element that helps the chart: one can't have too much of that. */
export function plentifulElement(
  survey: Survey,
  weight: number,
  meanings: Record<Element, Localized>,
): Draft | null {
  const { chart } = survey;
  const [element] = ELEMENTS.filter(
    (each) => chart.elements[each] >= PLENTY && elementFavour(chart, each) <= 0,
  ).sort((a, b) => chart.elements[b] - chart.elements[a]);
  if (!element) return null;
  return {
    id: `plenty-${element}`,
    weight: weight + 10 * (chart.elements[element] - PLENTY),
    tone: 'mixed',
    evidence: charactersOf(survey, element),
    terms: ['elements', element],
    stirredBy: element,
    word: () => facts.explained(facts.elementCountFact(chart, element), meanings[element]),
  };
}

export function dayStage({ chart }: Survey, weight: number, meanings: Record<LifeStage, Localized>): Draft {
  const stage = chart.lifeStages.day;
  return {
    id: `stage-${stage}`,
    weight,
    tone: 'good',
    evidence: [DAY_STEM, DAY_BRANCH],
    terms: ['lifeStages', stage],
    word: () => facts.explained(facts.dayStageFact(chart), meanings[stage]),
  };
}

export function season({ chart }: Survey, weight: number, meanings: Record<Element, Localized>): Draft {
  const { branch } = chart.month;
  return {
    id: `season-${BRANCH_NAMES[branch].en.toLowerCase()}`,
    weight,
    tone: toneOfElement(chart, elementOf(branch)),
    evidence: [MONTH_BRANCH],
    terms: ['season', branch],
    word: () => facts.explained(facts.seasonFact(chart), meanings[elementOf(branch)]),
  };
}
