import type { Facts, SessionType, TellerId } from '@dalmasil/contract';
import type { Locale, Topic } from '@dalmasil/saju/types';

export interface Turn {
  role: 'user' | 'teller';
  /** The asker's name, in a room. */
  speaker: string | null;
  text: string;
}

/** All that a teller is told before one reply. */
export interface ReplyBrief {
  tellerId: TellerId;
  type: SessionType;
  topic: Topic | null;
  /** Null in a room whose partner has deleted their data. */
  facts: Facts | null;
  locale: Locale;
  /** YYYY-MM-DD in Korea. */
  today: string;
  opening: string | null;
  /** The last 20 messages, oldest first, without the opening reading. */
  history: Turn[];
  /** Null asks for the opening reading. */
  question: Turn | null;
  photo?: { bytes: Buffer; mediaType: string };
}

/** Whether the reply is to words that a user typed. */
export function answersTypedWords({ question, type }: ReplyBrief): boolean {
  return question !== null || type === 'tarot';
}
