import type { settings as ko } from '../ko/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof ko> = {};
