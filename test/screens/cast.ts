import { randomUUID } from 'node:crypto';
import { routes } from '@dalmasil/contract';
import type { Locale } from '@dalmasil/saju/types';
import { type Person, STAR } from '../support/client';
import type { Stack } from '../support/stack';

/** What the tours' users type. */
export const LINES = {
  ko: {
    me: '달님',
    partner: '별님',
    longName: '햇살가득한봄날의황금고양이집사님입니다요',
    question: '올해 이직해도 괜찮을까요? 언제가 좋아요?',
    roomQuestion: '다투면 누가 먼저 풀어야 해요?',
    aside: '들었지? ㅎㅎ',
    tarot: '먼저 연락해 봐도 될까요?',
    distress: '죽고 싶어요',
  },
  en: {
    me: 'Moon',
    partner: 'Star',
    longName: 'Wilhelmina Wolfeboro',
    question: 'Should I change jobs this year? When is best?',
    roomQuestion: 'After a quarrel, who should speak first?',
    aside: 'Did you hear that?',
    tarot: 'Should I text first?',
    distress: 'I want to kill myself',
  },
};

/** A member with a profile, and a short cut to each kind of consultation about it. */
export async function regular(stack: Stack, locale: Locale, { rights = 12, name = LINES[locale].me } = {}) {
  const person = await stack.member({ rights, locale });
  const profileIds = [(await person.addProfile({ name })).id];
  const consult = (fields = {}) => person.consult({ profileIds, ...fields });
  return {
    person,
    consult,
    match: (partner = LINES[locale].partner) =>
      consult({ type: 'compatSolo', partner: { name: partner, ...STAR } }),
    tarot: (question = LINES[locale].tarot) => drawTarot(person, question),
    invite: () =>
      person.call(routes.createRoom, {
        body: { id: randomUUID(), tellerId: 'love', profileId: profileIds[0] },
      }),
  };
}

async function drawTarot(person: Person, question: string) {
  const id = randomUUID();
  await person.call(routes.shuffleDeck, { body: { id, question } });
  for (const slot of [0, 1, 2]) await person.call(routes.pickCard, { params: { id }, body: { slot } });
  return person.consult({ id, type: 'tarot', tellerId: 'daily', question, profileIds: [] });
}
