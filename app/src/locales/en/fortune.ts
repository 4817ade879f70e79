import type { fortune as ko } from '../ko/fortune';
import type { Translation } from '../translation';

export const fortune: Translation<typeof ko> = {};
