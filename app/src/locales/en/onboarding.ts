import type { onboarding as ko } from '../ko/onboarding';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof ko> = {};
