export * from './types';
export { BirthError } from './birthError';
export { FIRST_YEAR, LAST_YEAR } from './calendar/civil';

export { normalizeBirth } from './input/normalizeBirth';
export { parseDate, parseSolarDate } from './input/parseDate';
export { parseTime } from './input/parseTime';

export { pillarsOn, toLunar } from './chart/almanac';
export { computeChart } from './chart/chart';
export { explainTime } from './chart/explainTime';
export { luckCycleIn } from './chart/luckCycles';
export { computePillars } from './chart/pillars';

export { placedPillars } from './rules/positions';
export { partOf } from './rules/relations';
export { yearPillar } from './rules/sixty';
export { withHonorific } from './honorific';
