import type { rights as ko } from '../ko/rights';
import type { Translation } from '../translation';

export const rights: Translation<typeof ko> = {};
