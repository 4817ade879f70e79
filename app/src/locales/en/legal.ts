import type { legal as ko } from '../ko/legal';
import type { Translation } from '../translation';

export const legal: Translation<typeof ko> = {};
