import { sajuMonthAt } from '../calendar/solarTerms';
import { godsOf, hiddenStemsOf, lifeStageOf, tenGodOf } from '../rules/characters';
import { type PlacedPillar, mapPillars, placedPillars } from '../rules/positions';
import { relationsWithin } from '../rules/relations';
import { voidBranchesOf } from '../rules/sixty';
import { starsOf } from '../rules/stars';
import type { Birth, Chart, FourPillars } from '../types';
import { balanceOf } from './balance';
import { luckCyclesOf } from './luckCycles';
import { momentOf } from './moment';
import { pillarsAt } from './pillars';
import { structureOf } from './structure';

function starsWithin(pillars: FourPillars, placed: PlacedPillar[]): Chart['stars'] {
  const stars: Chart['stars'] = [];
  for (const pillar of placed) {
    for (const star of starsOf(pillars, pillar, pillar.position))
      stars.push({ star, position: pillar.position });
  }
  return stars;
}

/** The full chart. It takes and refuses what computePillars does. */
export function computeChart(birth: Birth, today: string): Chart {
  const moment = momentOf(birth, today);
  const sajuMonth = sajuMonthAt(moment.instant);
  const pillars = pillarsAt(moment, sajuMonth);
  const { year, month, day, hour, elements } = pillars;
  const placed = placedPillars(pillars);
  const relations = relationsWithin(placed);
  const { strength, helpfulElement } = balanceOf(placed, relations);
  return {
    year,
    month,
    day,
    hour,
    elements,
    gender: birth.gender,
    tenGods: {
      year: godsOf(day.stem, year),
      month: godsOf(day.stem, month),
      day: { stem: 'dayMaster', branch: tenGodOf(day.stem, day.branch) },
      hour: hour && godsOf(day.stem, hour),
    },
    hiddenStems: mapPillars(pillars, ({ branch }) => hiddenStemsOf(branch)),
    lifeStages: mapPillars(pillars, ({ branch }) => lifeStageOf(day.stem, branch)),
    relations,
    voidBranches: voidBranchesOf(day),
    stars: starsWithin(pillars, placed),
    strength,
    structure: structureOf(pillars),
    helpfulElement,
    luck: luckCyclesOf(moment, sajuMonth, birth.gender),
  };
}
