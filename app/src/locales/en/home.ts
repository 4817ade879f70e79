import type { home as ko } from '../ko/home';
import type { Translation } from '../translation';

export const home: Translation<typeof ko> = {};
