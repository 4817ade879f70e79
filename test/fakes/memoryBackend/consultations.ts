import { randomInt, randomUUID } from 'node:crypto';
import {
  COSTS,
  LIMITS,
  type Message,
  type Session,
  type SessionRequest,
  type User,
} from '@dalmasil/contract';
import { shuffleDeck, SPREAD_SIZE, spreadFor } from '@dalmasil/tarot';
import type { Response } from 'express';
import { EventStream } from '../../../server/src/consultations/live/eventStream';
import type { Subject } from '../../../server/src/consultations/opening';
import type { Heading } from '../../../server/src/consultations/situation';
import { chartSubject, coupleSubject, personOf } from '../../../server/src/consultations/subjects';
import { notFound, Refusal } from '../../../server/src/platform/problem';
import { charge, eventsOf, post } from './replies';
import { type Conversation, type Handlers, pageOfNewest, type State, today } from './state';

const NOBODY = { profileIds: [], names: [] };

function draft(user: User, { id, type, tellerId, topic = null }: Heading, subject: Subject): Conversation {
  const now = new Date().toISOString();
  const counts = { revision: 0, erasedRevision: 0, createdAt: now, updatedAt: now };
  return {
    session: {
      id,
      type,
      tellerId,
      topic,
      ownerId: user.id,
      status: 'open',
      preview: '',
      room: null,
      ...counts,
      ...subject,
    },
    messages: [],
    watchers: new Set(),
  };
}

function answer(res: Response, messages: Message[]) {
  const stream = new EventStream(res);
  stream.send(messages.flatMap(eventsOf));
  stream.end();
}

export function consultationHandlers(state: State) {
  const cards = shuffleDeck(randomInt);

  /** A failed reply is tried again. Any other message stays as it is. */
  const retried = (conversation: Conversation, user: User, message: Message) =>
    message.failure ? charge(state, conversation, user, message.kind === 'opening')(message) : message;

  function open(user: User, heading: Heading, subject: Subject): Session {
    if (state.conversations.has(heading.id)) {
      const earlier = state.conversation(user, heading.id);
      retried(earlier, user, earlier.messages[0]);
      return earlier.session;
    }
    const conversation = draft(user, heading, subject);
    charge(state, conversation, user, true)();
    state.conversations.set(heading.id, conversation);
    return conversation.session;
  }

  function layDeck({ id, question = '' }: { id: string; question?: string }) {
    const deck = state.decks.get(id) ?? {
      question,
      spreadId: spreadFor(question).id,
      slots: [],
      cards: [],
      care: null,
    };
    state.decks.set(id, deck);
    return deck;
  }

  function pick(id: string, slot: number) {
    const deck = state.decks.get(id) ?? notFound('deck');
    deck.slots = [...new Set([...deck.slots, slot])].slice(0, SPREAD_SIZE);
    deck.cards = deck.slots.map((picked, position) => ({ ...cards[picked], position }));
    return deck;
  }

  function subjectOf(user: User, request: SessionRequest): Subject {
    if (request.type !== 'tarot') {
      const births = request.profileIds.map((id) => state.profile(user, id));
      return chartSubject(request, births, today());
    }
    const deck = layDeck(request);
    for (let slot = 0; slot < SPREAD_SIZE; slot += 1) pick(request.id, slot);
    return { ...NOBODY, facts: { kind: 'tarot', ...deck } };
  }

  const roomOf = (token: string) =>
    [...state.conversations.values()].find(({ session }) => session.room?.inviteToken === token);

  function closeIfWaiting({ session }: Conversation) {
    if (session.status !== 'waiting') return session;
    state.move(session.ownerId, COSTS.compatRoom, 'refund', session.id);
    return Object.assign(session, { status: 'closed' });
  }

  const watch: Handlers['watchSession'] = ({ user, params, query: { after = Infinity }, res }) => {
    const { session, messages, watchers } = state.conversation(user, params.id);
    const stream = new EventStream(res);
    const missed = messages.filter(({ revision }) => revision > after).flatMap(eventsOf);
    stream.send([{ event: 'session', data: session }, ...missed], session.revision);
    watchers.add(stream);
    res.on('close', () => watchers.delete(stream));
  };

  return {
    createSession: ({ user, body }) => open(user, body, subjectOf(user, body)),
    readFace({ user, body, photo }) {
      if (photo?.toString('hex', 0, 2) !== 'ffd8')
        throw new Refusal('invalid_input', 'photo: expected a JPEG');
      return open(user, { ...body, type: 'face' }, { ...NOBODY, facts: { kind: 'face' } });
    },
    shuffleDeck: ({ body }) => layDeck(body),
    pickCard: ({ params, body }) => pick(params.id, body.slot),
    listSessions({ user, query }) {
      const sessions = state.conversationsOf(user).map(({ session }) => session);
      return pageOfNewest(sessions, query);
    },
    findMissingSessions: ({ user, body }) => ({
      ids: body.ids.filter((id) => !state.conversationsOf(user).some(({ session }) => session.id === id)),
    }),
    getSession: ({ user, params }) => state.conversation(user, params.id).session,
    deleteSession({ user, params }) {
      const conversation = state.conversation(user, params.id);
      if (conversation.session.ownerId !== user.id) return conversation.session.room?.memberIds.pop();
      closeIfWaiting(conversation);
      state.conversations.delete(params.id);
      for (const watcher of conversation.watchers) {
        watcher.send([{ event: 'gone', data: { sessionId: params.id } }]);
        watcher.end();
      }
    },
    listMessages({ user, params, query }) {
      const { messages } = state.conversation(user, params.id);
      const page = pageOfNewest(messages, query);
      return page.next && !query.cursor ? { ...page, opening: messages[0] } : page;
    },
    reportMessage: ({ user, params }) => state.conversation(user, params.id),
    ask({ user, params, body: { id, text, aside }, res }) {
      const conversation = state.conversation(user, params.id);
      const earlier = conversation.messages.filter((message) => message.id === id || message.replyTo === id);
      const resumed = earlier.map((message) => retried(conversation, user, message));
      if (resumed.length > 0) return answer(res, resumed);
      const reply = aside ? null : charge(state, conversation, user, false);
      const said = post(conversation, {
        id,
        text,
        senderId: user.id,
        role: 'user',
        kind: aside ? 'aside' : 'question',
      });
      answer(res, reply ? [said, reply({ kind: 'answer', replyTo: id })] : [said]);
    },
    retry({ user, params, body, res }) {
      const conversation = state.conversation(user, params.id);
      const reply = conversation.messages.findLast(
        ({ id, role }) => role === 'teller' && id === (body.messageId ?? id),
      );
      answer(res, [retried(conversation, user, reply ?? notFound('reply'))]);
    },
    watchSession: watch,
    watchRoom: watch,
    pollSession({ user, params, query }) {
      const { session, messages } = state.conversation(user, params.id);
      return {
        session,
        revision: session.revision,
        messages: messages.filter(({ revision }) => revision > query.after),
      };
    },

    createRoom({ user, body: { id, tellerId, profileId } }) {
      if (!state.conversations.has(id)) {
        const subject = {
          profileIds: [profileId],
          names: [state.profile(user, profileId).name],
          facts: null,
        };
        const conversation = draft(user, { id, tellerId, type: 'compatRoom' }, subject);
        const inviteToken = randomUUID();
        state.move(user.id, -COSTS.compatRoom, 'spend', id);
        conversation.session.status = 'waiting';
        conversation.session.room = {
          inviteToken,
          inviteUrl: `https://dalmasil.example/join/${inviteToken}`,
          expiresAt: new Date(Date.now() + LIMITS.inviteHours * 3_600_000).toISOString(),
          memberIds: [user.id],
          presentIds: [],
          partnerQuestionLimit: LIMITS.partnerQuestions,
          partnerQuestionsUsed: 0,
          inviterCanPay: user.rights > 0,
        };
        state.conversations.set(id, conversation);
      }
      return { id, ...state.conversation(user, id).session.room };
    },
    previewInvite({ params }) {
      const session = roomOf(params.token)?.session;
      const shown = session?.status === 'waiting' ? session : undefined;
      return {
        state: session ? { waiting: 'open', open: 'full', closed: 'closed' }[session.status] : 'deleted',
        inviterName: shown?.names[0] ?? null,
        tellerId: shown?.tellerId ?? null,
        inviteCode: null,
        sessionId: null,
      };
    },
    joinRoom({ user, params, body }) {
      const conversation = roomOf(params.token) ?? notFound('room');
      const { session } = conversation;
      if (session.room!.memberIds.includes(user.id)) return session;
      if (session.status !== 'waiting')
        throw new Refusal(session.status === 'open' ? 'room_full' : 'invite_expired', 'No seat.');
      const [inviter, partner] = [
        state.profiles.get(session.profileIds[0])!,
        state.profile(user, body.profileId),
      ];
      const subject = coupleSubject(
        [inviter.id, partner.id],
        [personOf(inviter, today()), personOf(partner, today())],
      );
      // The room's charge passes to its opening reading.
      closeIfWaiting(conversation);
      Object.assign(session, subject, { status: 'open' }).room!.memberIds.push(user.id);
      charge(state, conversation, user, true)();
      return session;
    },
    updateRoom({ user, params, body }) {
      const { session } = state.conversation(user, params.id);
      Object.assign(session.room ?? notFound('room'), body);
      return session;
    },
    cancelRoom: ({ user, params }) => closeIfWaiting(state.conversation(user, params.id)),
  } satisfies Partial<Handlers>;
}
