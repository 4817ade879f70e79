import type { history as ko } from '../ko/history';
import type { Translation } from '../translation';

export const history: Translation<typeof ko> = {};
