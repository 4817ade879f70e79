export * from './types';
export { BirthError } from './birthError';
export { FIRST_YEAR, LAST_YEAR } from './calendar/civil';

export { normalizeBirth } from './input/normalizeBirth';
export { parseDate, parseSolarDate } from './input/parseDate';
export { parseTime } from './input/parseTime';

export { dayPillar, monthPillar, pillarsOn, toLunar } from './chart/almanac';
export { computeChart } from './chart/chart';
export { explainTime } from './chart/explainTime';
export { type Luck, elementFavour, luckOf } from './chart/luck';
export { luckCycleIn } from './chart/luckCycles';
export { computePillars } from './chart/pillars';

export { elementOf, hiddenStemsOf, isYang, lifeStageOf, tenGodOf } from './rules/characters';
export { controlledBy, controls, elementSteps, generatedBy, generates } from './rules/elements';
export { type PlacedPillar, placedPillars } from './rules/positions';
export { type PlacedRelation, type Relation, partOf, relationsBetween } from './rules/relations';
export { yearPillar } from './rules/sixty';
export { withHonorific } from './honorific';
