import type { errors as ko } from '../ko/errors';
import type { Translation } from '../translation';

export const errors: Translation<typeof ko> = {};
