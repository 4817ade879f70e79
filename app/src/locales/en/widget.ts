import type { widget as ko } from '../ko/widget';
import type { Translation } from '../translation';

export const widget: Translation<typeof ko> = {};
