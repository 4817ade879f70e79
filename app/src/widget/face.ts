import { DIRECTION_NAMES, LUCKY_COLOR_NAMES } from '@dalmasil/saju/terms';
import dayjs from 'dayjs';
import { i18n } from '../locales/i18n';
import type { WidgetContent } from '../services/WidgetService';

/** All that a widget says, ready to draw. It never holds null, which iOS can't store. */
export interface WidgetFace {
  /** Absent while the widget is empty. */
  score?: number;
  date: string;
  weekday: string;
  /** The date on one line, for the wide widget. */
  dateLine: string;
  line: string;
  charms: string;
  /** For screen readers. */
  spoken: string;
}

/** An entry is shown with its date and never as "today", since it stays up for as long as the phone is offline. */
export function faceOf({ entry, locale }: WidgetContent): WidgetFace {
  const t = i18n.getFixedT(locale);
  if (!entry) {
    const [name, line] = [t('common.appName'), t('widget.face.empty')];
    return { date: name, weekday: '', dateLine: name, line, charms: '', spoken: line };
  }

  const { score } = entry;
  const day = dayjs(entry.date).locale(locale);
  const dateLine = day.format(t('fortune.formats.day'));
  const line = entry.headline[locale];
  return {
    score,
    date: day.format(t('widget.face.dateFormat')),
    weekday: day.format(t('widget.face.weekdayFormat')),
    dateLine,
    // Most Korean headlines end in one syllable, which must not wrap alone.
    line: line.replace(/ (?=.$)/, '\u00a0'),
    charms: t('widget.face.charms', {
      color: LUCKY_COLOR_NAMES[entry.luckyColor][locale],
      direction: DIRECTION_NAMES[entry.luckyDirection][locale],
    }),
    spoken: [dateLine, t('common.score', { score }), line].join('. '),
  };
}
