import type { FortuneEntry } from '@dalmasil/contract';
import type { Locale } from '@dalmasil/saju/types';

export interface WidgetService {
  show(entry: FortuneEntry, locale: Locale): Promise<void>;
  clear(): Promise<void>;
}
