import {
  cleanText,
  type Message,
  type Session,
  type SessionSummary,
  type SessionType,
  type TellerId,
} from '@dalmasil/contract';
import type { ListQuery } from './SessionList';

/** Each kind goes by the name of its first type. */
export const KINDS = {
  saju: ['saju', 'sajuDeep'],
  compatSolo: ['compatSolo', 'compatRoom'],
  tarot: ['tarot'],
  face: ['face'],
  fortune: ['fortune'],
} satisfies Partial<Record<SessionType, SessionType[]>>;
export type Kind = keyof typeof KINDS;

export interface Filter {
  kind?: Kind;
  tellerId?: TellerId;
  /** As typed. Left out while the search field is closed. */
  text?: string;
}

/** Null when the filter lets everything through. */
export function queryOf({ kind, tellerId, text = '' }: Filter): ListQuery | null {
  const q = cleanText(text) || undefined;
  return kind || tellerId || q ? { type: kind && KINDS[kind].join(), tellerId, q } : null;
}

/** What a search looks through in a conversation that is saved whole. */
export function saidIn({ facts }: Session, messages: Message[]): string {
  const question = facts?.kind === 'tarot' ? facts.question : '';
  return [question, ...messages.map(({ text }) => text)].join('\n').toLowerCase();
}

/** Answers a query as the server does, from what the phone holds. `said` is by session id. */
export function matching(
  sessions: SessionSummary[],
  { type, tellerId, q = '' }: ListQuery,
  said: Map<string, string>,
): SessionSummary[] {
  const types = type?.split(',');
  const wanted = q.toLowerCase();
  return sessions.filter(
    (session) =>
      (!types || types.includes(session.type)) &&
      (!tellerId || tellerId === session.tellerId) &&
      ([...session.names, session.preview].join(' ').toLowerCase().includes(wanted) ||
        said.get(session.id)?.includes(wanted)),
  );
}
