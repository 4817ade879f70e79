import { elementOf, hiddenStemsOf, isYang, lifeStageOf, tenGodOf } from '../rules/characters';
import type { FourPillars, TenGod } from '../types';

const PURE_BRANCHES = '子午卯酉';

/** 격국: the month branch's hidden stem that shows among the stems (투출), main stem first, or else its main stem. */
export function structureOf({ year, month, day, hour }: FourPillars): TenGod {
  const stage = lifeStageOf(day.stem, month.branch);
  if (stage === 'prime') return 'friend';
  if (stage === 'peak' && isYang(day.stem)) return 'rival';

  const own = elementOf(day.stem);
  const candidates = PURE_BRANCHES.includes(month.branch) ? [] : hiddenStemsOf(month.branch).reverse();
  const shown = candidates.find(
    (stem) => elementOf(stem) !== own && (stem === month.stem || stem === year.stem || stem === hour?.stem),
  );
  const source = shown ?? month.branch;
  // A month of the day master's own element that is not its 건록 is 월겁, whatever its polarity.
  return elementOf(source) === own ? 'rival' : tenGodOf(day.stem, source);
}
