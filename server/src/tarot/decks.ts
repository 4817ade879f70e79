import { randomInt } from 'node:crypto';
import type { Deck } from '@dalmasil/contract';
import type { Localized } from '@dalmasil/saju/types';
import { type DrawnCard, shuffleDeck, SPREAD_SIZE, spreadFor } from '@dalmasil/tarot';
import { type Caller, requireMember } from '../platform/api';
import type { Sql } from '../platform/database';
import type { Platform } from '../platform/platform';
import { notFound } from '../platform/problem';
import { careReplyFor } from '../tellers';

const OPEN_QUESTION: Localized = {
  ko: '지금 제가 알아야 할 것은 무엇일까요?',
  en: 'What do I need to know right now?',
};

interface DeckRow {
  question: string;
  cards: DrawnCard[];
  slots: number[];
}

interface Asked {
  id: string;
  question: string;
}

/** Shows only the cards that were picked. */
function faceUp({ question, cards, slots }: DeckRow, care: string | null = null): Deck {
  const picked = slots.map((slot, position) => ({ ...cards[slot], position }));
  return { question, spreadId: spreadFor(question).id, slots, cards: picked, care };
}

/** Shuffles once for an id: asking again keeps the cards and the picks. */
export async function layDeck({ db, now }: Platform, caller: Caller, { id, question }: Asked): Promise<Deck> {
  const care = careReplyFor(question, caller.locale);
  if (care) return faceUp({ question, cards: [], slots: [] }, care);
  requireMember(caller);
  const row = await db.one<DeckRow>(
    `insert into decks (user_id, id, question, cards, created_at) values ($1, $2, $3, $4, $5)
     on conflict (user_id, id) do update set question = excluded.question returning question, cards, slots`,
    [caller.id, id, question, JSON.stringify(shuffleDeck(randomInt)), now()],
  );
  return faceUp(row ?? notFound('deck'));
}

/** Picking a place twice, or once the spread is full, changes nothing. */
export async function pickCard(sql: Sql, userId: string, id: string, slot: number): Promise<Deck> {
  const row = await sql.one<DeckRow>(
    `update decks set slots = case when $3 = any(slots) then slots else (slots || $3::integer)[:${SPREAD_SIZE}] end
     where user_id = $1 and id = $2 returning question, cards, slots`,
    [userId, id, slot],
  );
  return faceUp(row ?? notFound('deck'));
}

/** The cards for a reading. Any that the user has not picked come from the top of the deck. */
export async function takeCards(
  platform: Platform,
  caller: Caller,
  { id, question }: { id: string; question?: string },
): Promise<Deck> {
  const laid = await platform.db.one<Pick<DeckRow, 'question'>>(
    'select question from decks where user_id = $1 and id = $2',
    [caller.id, id],
  );
  question ??= laid?.question ?? OPEN_QUESTION[caller.locale];
  let deck = await layDeck(platform, caller, { id, question });
  for (let slot = 0; !deck.care && deck.cards.length < SPREAD_SIZE; slot += 1) {
    deck = await pickCard(platform.db, caller.id, id, slot);
  }
  return deck;
}

export async function forgetOldDecks({ db, now }: Platform): Promise<void> {
  await db.query(`delete from decks where created_at < $1::timestamptz - interval '1 day'`, [now()]);
}
