import type { face as ko } from '../ko/face';
import type { Translation } from '../translation';

export const face: Translation<typeof ko> = {};
