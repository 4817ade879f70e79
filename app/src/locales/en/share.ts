import type { share as ko } from '../ko/share';
import type { Translation } from '../translation';

export const share: Translation<typeof ko> = {};
