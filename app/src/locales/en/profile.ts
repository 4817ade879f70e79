import type { profile as ko } from '../ko/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof ko> = {};
