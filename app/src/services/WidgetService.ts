import type { FortuneEntry } from '@dalmasil/contract';
import type { Locale } from '@dalmasil/saju/types';

export type WidgetSize = 'small' | 'wide';

export type WidgetEntry = Pick<
  FortuneEntry,
  'profileId' | 'date' | 'score' | 'headline' | 'luckyColor' | 'luckyDirection'
>;

export interface WidgetContent {
  /** Null leaves the widget empty. */
  entry: WidgetEntry | null;
  locale: Locale;
}

export interface WidgetService {
  /** What is left out stays as it is. */
  update(change: Partial<WidgetContent>): Promise<void>;
  /** Where the system can: offers to place the widget, and tells whether the launcher took that up. */
  pin?(size: WidgetSize): Promise<boolean>;
}
