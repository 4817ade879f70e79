import type { tarot as ko } from '../ko/tarot';
import type { Translation } from '../translation';

export const tarot: Translation<typeof ko> = {};
