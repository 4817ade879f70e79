import type { SessionSummary } from '@dalmasil/contract';
import dayjs from 'dayjs';
import { i18n } from '../../locales/i18n';

const WEEK_DAYS = 7;

export function titleOf({ type, topic, names, ownerId }: SessionSummary, userId: string | null): string {
  const [first, other] = names;
  const name = type === 'compatRoom' && ownerId === userId ? other : first;
  if (!name || type === 'tarot' || type === 'face') return i18n.t(`common.sessionTypes.${type}`);
  return i18n.t(`history.titles.${type}`, {
    name,
    other,
    topic: topic ? i18n.t(`common.topics.${topic}`) : '',
  });
}

export function lastLineOf({ tellerId, status, preview }: SessionSummary): string {
  const teller = i18n.t(`tellers.${tellerId}.name`);
  return preview
    ? i18n.t('history.line', { teller, preview })
    : i18n.t(`history.states.${status}`, { teller });
}

export interface Span {
  name: string;
  /** Its first instant, as an ISO string in UTC. */
  since: string;
  timeFormat: string;
}

/** The heading that an instant falls under, by the phone's own calendar. */
export function spanOf(instant: string, now: Date): Span {
  const daysAgo = (days: number): string => dayjs(now).subtract(days, 'day').startOf('day').toISOString();
  const recent = [
    { name: i18n.t('history.groups.today'), since: daysAgo(0), timeFormat: 'LT' },
    { name: i18n.t('history.groups.yesterday'), since: daysAgo(1), timeFormat: 'LT' },
    {
      name: i18n.t('history.groups.week'),
      since: daysAgo(WEEK_DAYS - 1),
      timeFormat: i18n.t('history.formats.weekday'),
    },
  ];
  return (
    recent.find(({ since }) => instant >= since) ?? {
      name: dayjs(instant).format(i18n.t('history.formats.month')),
      since: dayjs(instant).startOf('month').toISOString(),
      timeFormat: i18n.t('history.formats.day'),
    }
  );
}

/** When something happened, where no heading says which day. */
export function whenOf(instant: string, now: Date): string {
  return dayjs(instant).format(dayjs(instant).isSame(now, 'day') ? 'LT' : i18n.t('history.formats.day'));
}
