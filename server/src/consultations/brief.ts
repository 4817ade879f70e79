import type { Locale } from '@dalmasil/saju/types';
import type { ReplyBrief, Turn } from '../tellers';
import type { Situation } from './situation';

interface Asked {
  question?: { senderId: string; text: string };
  photo?: ReplyBrief['photo'];
}

/** What the teller is told of a session, for one reply. */
export function briefFor(
  situation: Situation,
  { question, photo }: Asked,
  locale: Locale,
  today: string,
): ReplyBrief {
  const { tellerId, type, topic, facts, opening, ownerId, names, exchanges } = situation;
  const asked = (askerId: string, text: string): Turn => ({
    role: 'user',
    speaker: (type === 'compatRoom' && names.at(askerId === ownerId ? 0 : 1)) || null,
    text,
  });
  const history = exchanges.flatMap((exchange): Turn[] => [
    asked(exchange.askerId, exchange.question),
    { role: 'teller', speaker: null, text: exchange.answer },
  ]);
  const turn = question ? asked(question.senderId, question.text) : null;
  return { tellerId, type, topic, facts, locale, today, opening, history, question: turn, photo };
}
