import { randomUUID } from 'node:crypto';
import {
  type Deck,
  koreaDay,
  type LedgerEntry,
  type Message,
  type Page,
  type PageQuery,
  type Profile,
  type RouteRequest,
  type routes,
  type Session,
  type User,
} from '@dalmasil/contract';
import type { Response } from 'express';
import type { EventStream } from '../../../server/src/consultations/live/eventStream';
import { notFound, Refusal } from '../../../server/src/platform/problem';

type Routes = typeof routes;

/** `user` is missing on routes that need no token. */
export type Handlers = {
  [Name in keyof Routes]: (
    call: RouteRequest<Routes[Name]> & { user: User; res: Response; photo?: Buffer },
  ) => unknown;
};

export interface Conversation {
  session: Session;
  messages: Message[];
  watchers: Set<EventStream>;
}

export const today = () => koreaDay(new Date());

export function pageOfNewest<Item>(oldestFirst: Item[], { cursor, limit }: PageQuery): Page<Item> {
  const end = cursor ? Number(cursor) : oldestFirst.length;
  const start = Math.max(0, end - limit);
  return { items: oldestFirst.slice(start, end).reverse(), next: start > 0 ? String(start) : null };
}

export class State {
  readonly users = new Map<string, User>();
  readonly tokens = new Map<string, string>();
  readonly codes = new Map<string, string>();
  readonly profiles = new Map<string, Profile>();
  readonly conversations = new Map<string, Conversation>();
  readonly decks = new Map<string, Deck>();
  readonly ledger: LedgerEntry[] = [];
  failNextReply = false;

  move(userId: string, delta: number, reason: LedgerEntry['reason'], refId: string = randomUUID()) {
    const user = this.users.get(userId)!;
    if (user.rights + delta < 0)
      throw new Refusal('insufficient_rights', 'Too few rights.', { cost: -delta });
    if (delta === 0) return;
    user.rights += delta;
    this.ledger.push({
      id: randomUUID(),
      userId,
      delta,
      reason,
      refId,
      item: null,
      createdAt: new Date().toISOString(),
    });
  }

  profilesOf(user: User) {
    return [...this.profiles.values()].filter(({ userId }) => userId === user.id);
  }

  profile(user: User, id: string) {
    return this.profilesOf(user).find((profile) => profile.id === id) ?? notFound('profile');
  }

  conversationsOf(user: User) {
    return [...this.conversations.values()].filter(
      ({ session }) => session.ownerId === user.id || session.room?.memberIds.includes(user.id),
    );
  }

  conversation(user: User, id: string) {
    return this.conversationsOf(user).find(({ session }) => session.id === id) ?? notFound('session');
  }
}
