import type { chat as ko } from '../ko/chat';
import type { Translation } from '../translation';

export const chat: Translation<typeof ko> = {};
