import type { WidgetSize } from '../services/WidgetService';

// The app config gives the native projects the same names, which `npm run check:phones` holds it to.
export const IOS_WIDGET = 'DailyFortune';
export const ANDROID_WIDGETS: Record<WidgetSize, string> = { small: 'FortuneSmall', wide: 'FortuneWide' };

export const FORTUNE_LINK = 'dalmasil://today';
