import { sajuMonthAt } from '../calendar/solarTerms';
import { hiddenStemsOf } from '../rules/characters';
import { godsOf, stageOf } from '../rules/dayMaster';
import { type PlacedPillar, placedPillars } from '../rules/positions';
import { relationsWithin } from '../rules/relations';
import { voidBranchesOf } from '../rules/sixty';
import { starsOf } from '../rules/stars';
import type { Birth, Chart } from '../types';
import { balanceOf } from './balance';
import { luckCyclesOf } from './luckCycles';
import { momentOf } from './moment';
import { pillarsAt } from './pillars';
import { structureOf } from './structure';

function starsWithin(placed: PlacedPillar[]): Chart['stars'] {
  const stars: Chart['stars'] = [];
  placed.forEach((pillar) => {
    starsOf(placed, pillar).forEach((star) => stars.push({ star, position: pillar.position }));
  });
  return stars;
}

/** The full chart. It takes and refuses what computePillars does. */
export function computeChart(birth: Birth, today: string): Chart {
  const moment = momentOf(birth, today);
  const sajuMonth = sajuMonthAt(moment.instant);
  const pillars = pillarsAt(moment, sajuMonth);
  const placed = placedPillars(pillars);
  const [year, month, day] = placed;
  const hour = pillars.hour && placed[3];
  const relations = relationsWithin(placed);
  const { strength, helpfulElement } = balanceOf(placed, relations);
  return {
    year: pillars.year,
    month: pillars.month,
    day: pillars.day,
    hour: pillars.hour,
    elements: pillars.elements,
    gender: birth.gender,
    tenGods: {
      year: godsOf(day, year),
      month: godsOf(day, month),
      day: { stem: 'dayMaster', branch: godsOf(day, day).branch },
      hour: hour && godsOf(day, hour),
    },
    hiddenStems: {
      year: hiddenStemsOf(year.branch),
      month: hiddenStemsOf(month.branch),
      day: hiddenStemsOf(day.branch),
      hour: hour && hiddenStemsOf(hour.branch),
    },
    lifeStages: {
      year: stageOf(day, year),
      month: stageOf(day, month),
      day: stageOf(day, day),
      hour: hour && stageOf(day, hour),
    },
    relations,
    voidBranches: voidBranchesOf(day),
    stars: starsWithin(placed),
    strength,
    structure: structureOf(pillars),
    helpfulElement,
    luck: luckCyclesOf(moment, sajuMonth, birth.gender),
  };
}
