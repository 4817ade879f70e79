import type { room as ko } from '../ko/room';
import type { Translation } from '../translation';

export const room: Translation<typeof ko> = {};
