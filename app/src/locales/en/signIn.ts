import type { signIn as ko } from '../ko/signIn';
import type { Translation } from '../translation';

export const signIn: Translation<typeof ko> = {};
