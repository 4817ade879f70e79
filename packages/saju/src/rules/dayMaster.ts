/** What a pillar is to the day master, the stem of `day`. */
import { BRANCHES, type LifeStage, STEMS, type TenGod } from '../types';
import { lifeStageOf, tenGodOf } from './characters';
import type { NumberedPillar } from './positions';

const STEM_GODS = STEMS.map((dayMaster) => STEMS.map((stem) => tenGodOf(dayMaster, stem)));
const BRANCH_GODS = STEMS.map((dayMaster) => BRANCHES.map((branch) => tenGodOf(dayMaster, branch)));
const STAGES = STEMS.map((dayMaster) => BRANCHES.map((branch) => lifeStageOf(dayMaster, branch)));

export function godsOf(day: NumberedPillar, pillar: NumberedPillar): { stem: TenGod; branch: TenGod } {
  return {
    stem: STEM_GODS[day.stemOrder][pillar.stemOrder],
    branch: BRANCH_GODS[day.stemOrder][pillar.branchOrder],
  };
}

export function stageOf(day: NumberedPillar, pillar: NumberedPillar): LifeStage {
  return STAGES[day.stemOrder][pillar.branchOrder];
}
