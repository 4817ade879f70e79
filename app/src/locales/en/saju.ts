import type { saju as ko } from '../ko/saju';
import type { Translation } from '../translation';

export const saju: Translation<typeof ko> = {};
