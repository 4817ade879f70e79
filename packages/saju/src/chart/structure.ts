import { elementOf, hiddenStemsOf, isYang, lifeStageOf, orderOf, tenGodOf } from '../rules/characters';
import { BRANCHES, type Branch, type FourPillars, STEMS, type Stem, type TenGod } from '../types';

/** The hidden stems that would set the structure by showing, main stem first, and the structure if none does. */
interface Choices {
  stems: Stem[];
  otherwise: TenGod;
}

const PURE_BRANCHES = '子午卯酉';

function choicesOf(dayMaster: Stem, month: Branch): Choices {
  const stage = lifeStageOf(dayMaster, month);
  if (stage === 'prime') return { stems: [], otherwise: 'friend' };
  if (stage === 'peak' && isYang(dayMaster)) return { stems: [], otherwise: 'rival' };

  const own = elementOf(dayMaster);
  const hidden = PURE_BRANCHES.includes(month) ? [] : hiddenStemsOf(month).reverse();
  return {
    stems: hidden.filter((stem) => elementOf(stem) !== own),
    // A month of the day master's own element that is not its 건록 is 월겁, whatever its polarity.
    otherwise: elementOf(month) === own ? 'rival' : tenGodOf(dayMaster, month),
  };
}

const CHOICES = STEMS.map((dayMaster) => BRANCHES.map((month) => choicesOf(dayMaster, month)));

/** 격국: the month branch's hidden stem that shows among the stems (투출), main stem first, or else its main stem. */
export function structureOf({ year, month, day, hour }: FourPillars): TenGod {
  const { stems, otherwise } = CHOICES[orderOf(day.stem)][orderOf(month.branch)];
  const shown = stems.find((stem) => stem === month.stem || stem === year.stem || stem === hour?.stem);
  return shown ? tenGodOf(day.stem, shown) : otherwise;
}
