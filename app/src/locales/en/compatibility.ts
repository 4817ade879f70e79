import type { compatibility as ko } from '../ko/compatibility';
import type { Translation } from '../translation';

export const compatibility: Translation<typeof ko> = {};
