import { type Message, routes } from '@dalmasil/contract';
import { describe, expect, test } from 'vitest';
import { everythingStored } from '../support/books';
import { type Client, refusal, STAR } from '../support/client';
import { fails, says } from '../support/modelServer';
import { useStack } from '../support/useStack';

const stack = await useStack({
  env: { PUBLIC_URL: 'https://dalmasil.example' },
  web: { files: (_req, _res, next) => next(), page: () => '<html><head></head></html>' },
});
const other = await stack.addInstance();

const stateFor = async (client: Client, token: string) =>
  (await client.call(routes.previewInvite, { params: { token } })).state;

/** An open room, with its two members on different instances. */
async function together(rights = 10) {
  const inviter = await stack.member({ rights });
  const partner = (await stack.guest()).on(other);
  const { id, inviteToken: token } = await inviter.createRoom();
  await partner.join(token);
  await inviter.settled(id);
  return { inviter, partner, id, token, params: { id } };
}

describe('an invite', () => {
  test('seats exactly one of twenty who open it at once', async () => {
    const inviter = await stack.member({ rights: 2 });
    const { id, inviteToken } = await inviter.createRoom();
    const guests = await Promise.all(Array.from({ length: 20 }, () => stack.guest()));
    const outcomes = await Promise.allSettled(
      guests.map((guest, n) => guest.on(n % 2 ? stack : other).join(inviteToken)),
    );
    const refused = outcomes.flatMap((outcome) =>
      outcome.status === 'rejected' ? [outcome.reason.code] : [],
    );
    expect(refused).toEqual(Array(19).fill('room_full'));
    expect(await inviter.settled(id)).toMatchObject([{ kind: 'opening', status: 'done', rightsCharged: 2 }]);
    expect(await inviter.rights()).toBe(0);
  });

  test('says what it is to each person who opens it', async () => {
    const { inviter, partner, token, params } = await together();
    expect(await stateFor(inviter, token)).toBe('own');
    expect(await stateFor(partner, `${token.toUpperCase()}).`)).toBe('member');
    expect(await stateFor(stack.visitor, token)).toBe('full');
    expect(await stateFor(stack.visitor, token.slice(0, -3))).toBe('malformed');
    expect(await partner.join(token)).toMatchObject(params);
    await inviter.call(routes.deleteSession, { params });
    expect(await stateFor(partner, token)).toBe('deleted');
  });

  test('is refunded once when it runs out, is cancelled or is deleted', async () => {
    let inviter = await stack.member({ rights: 6 });
    const [lapsed, cancelled, deleted] = [
      await inviter.createRoom(),
      await inviter.createRoom(),
      await inviter.createRoom(),
    ];
    expect((await refusal(inviter.createRoom())).code).toBe('insufficient_rights');
    await Promise.all([1, 2, 3].map(() => inviter.call(routes.cancelRoom, { params: cancelled })));
    await inviter.call(routes.deleteSession, { params: deleted });
    expect(await stateFor(stack.visitor, cancelled.inviteToken)).toBe('closed');
    expect(await inviter.rights()).toBe(4);

    stack.clock.advance(48 * 3_600_000);
    expect(await refusal((await stack.guest()).join(lapsed.inviteToken))).toMatchObject({ status: 410 });
    await Promise.all([stack, other].map(({ platform }) => platform.jobs.run('close expired rooms')));
    inviter = await inviter.refreshed();
    expect((await inviter.call(routes.getSession, { params: lapsed })).status).toBe('closed');
    await inviter.call(routes.deleteSession, { params: lapsed });
    expect(await inviter.rights()).toBe(6);
  });

  test("has a preview card in which the inviter's name stays text, and previewing takes no seat", async () => {
    const inviter = await stack.member({ rights: 2, locale: 'en' });
    const { inviteUrl, inviteToken } = await inviter.createRoom({ name: '"><b>$&' });
    expect(inviteUrl).toBe(`https://dalmasil.example/join/${inviteToken}`);
    const page = await (await fetch(`${stack.url}/join/${inviteToken}`)).text();
    expect(page).toContain('<meta property="og:title" content="&quot;&gt;&lt;b&gt;$&amp; invites you');
    expect(await stateFor(stack.visitor, inviteToken)).toBe('open');
  });
});

describe('in a room', () => {
  test('a failed opening refunds the room, and its retry charges the inviter again', async () => {
    stack.model.next(fails());
    const { inviter, partner, params } = await together(2);
    expect(await inviter.rights()).toBe(2);
    await (await partner.stream(routes.retry, { params })).until('done');
    expect(await inviter.rights()).toBe(0);
  });

  test('a question waits its turn, both see both replies, and the teller hears the first', async () => {
    const { inviter, partner, id } = await together();
    const watches = await Promise.all([inviter.watch(id), partner.watch(id)]);
    const first = stack.model.hold();
    stack.model.next(says('Second answer.'));
    await inviter.send(id, 'First?');
    await first.say('First answer.');
    const queued = await partner.send(id, 'Second?');
    await inviter.ask(id, 'Between us', { aside: true });
    expect(stack.model.requests).toHaveLength(2);
    await first.finish();

    expect((await queued.until('done')).message.text).toBe('Second answer.');
    for (const watch of watches) {
      await watch.until('done', ({ message }) => message.text === 'Second answer.');
      const texts = watch.transcript().map(({ text }) => text);
      expect(texts).toEqual(['First?', 'First answer.', 'Second?', 'Second answer.', 'Between us']);
      await watch.close();
    }
    expect(stack.model.requests[2].prompt).toContain('First answer.');
    expect(stack.model.requests[2].prompt).not.toContain('Between us');
    expect(await inviter.rights()).toBe(6);
    expect((await partner.call(routes.getMe)).guestAllowance).toEqual({ readings: 1, questions: 3 });
  });

  test("the partner's questions stop at the inviter's limit and at the inviter's balance", async () => {
    const { inviter, partner, id, params } = await together(4);
    const allow = (who: Client, partnerQuestionLimit: number) =>
      who.call(routes.updateRoom, { params, body: { partnerQuestionLimit } });
    await allow(inviter, 1);
    await partner.ask(id, 'One');
    expect((await refusal(partner.ask(id, 'Two'))).code).toBe('question_limit');
    expect((await refusal(allow(partner, 50))).status).toBe(404);
    await allow(inviter, 5);
    await partner.ask(id, 'Two');
    expect((await refusal(partner.ask(id, 'Three'))).code).toBe('insufficient_rights');

    const watch = await partner.watch(id);
    expect((await watch.until('session')).room).toMatchObject({
      inviterCanPay: false,
      partnerQuestionsUsed: 2,
    });
    await stack.grant(inviter, 1);
    await other.platform.jobs.run('reconcile streams');
    await watch.until('session', ({ room }) => room?.inviterCanPay);
    await watch.close();
  });

  test('each sees who is here', async () => {
    const { inviter, partner, id } = await together();
    const watch = await inviter.watch(id);
    const visit = await partner.watch(id);
    await watch.until('session', ({ room }) => room?.presentIds.includes(partner.id));
    await visit.close();
    const { room } = await watch.until('session', ({ room }) => !room?.presentIds.includes(partner.id));
    expect(room?.presentIds).toEqual([inviter.id]);
    await watch.close();
  });

  test('resuming and polling give every missed message once, in order', async () => {
    const { inviter, partner, id, params } = await together();
    const watch = await partner.watch(id);
    await inviter.ask(id, 'Before', { aside: true });
    await watch.until('message');
    const lastEventId = watch.seen.at(-1)!.id!;
    await watch.close();
    const missed = Array.from({ length: 110 }, (_, n) => `Missed ${n}`);
    for (const text of missed) await inviter.ask(id, text, { aside: true });

    const resumed = await partner.stream(routes.watchRoom, {
      params,
      headers: { 'last-event-id': lastEventId },
    });
    await resumed.until('message', ({ text }) => text === missed.at(-1));
    expect(resumed.seen.flatMap(({ event, data }) => (event === 'message' ? [data.text] : []))).toEqual(
      missed,
    );
    await resumed.close();

    const polled: Message[] = [];
    for (let after = Number(lastEventId), round = 0; round < 3; round += 1) {
      const changes = await partner.call(routes.pollSession, { params, query: { after } });
      polled.push(...changes.messages);
      after = changes.revision;
    }
    expect(polled.map(({ text }) => text)).toEqual(missed);
  });

  test('a message sent while the listening connections are down still arrives', async () => {
    const { inviter, partner, id } = await together();
    const watch = await partner.watch(id);
    await stack.db.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = 'dalmasil-listener'`,
    );
    await inviter.ask(id, 'Still there?', { aside: true });
    expect((await watch.until('message')).text).toBe('Still there?');
    await watch.close();
  });

  test("nobody sees the other's birth date or time, and nobody outside sees anything", async () => {
    const { inviter, partner, id, params } = await together();
    for (const member of [inviter, partner]) {
      const session = await member.call(routes.getSession, { params });
      expect(JSON.stringify(session)).not.toMatch(/1988-11|1990-05|"06:10"|"14:30"|solarDate/);
    }
    const stranger = await stack.member({ rights: 1 });
    const tries = [() => stranger.messages(id), () => stranger.watch(id), () => stranger.ask(id, 'Hello?')];
    for (const attempt of tries) expect((await refusal(attempt())).status).toBe(404);
  });
});

describe('the end of a room', () => {
  test("deleting it ends the partner's access and open stream", async () => {
    const { inviter, partner, id, params } = await together();
    const watch = await partner.watch(id);
    await inviter.call(routes.deleteSession, { params });
    expect((await watch.toEnd()).at(-1)?.event).toBe('gone');
    expect((await partner.call(routes.listSessions)).items).toEqual([]);
  });

  test('a partner who leaves loses access, and only they can take the seat again', async () => {
    const { inviter, partner, id, token, params } = await together();
    await partner.call(routes.deleteSession, { params });
    expect((await refusal(partner.messages(id))).status).toBe(404);
    expect((await inviter.call(routes.getSession, { params })).room?.memberIds).toEqual([inviter.id]);
    expect((await refusal((await stack.guest()).join(token))).code).toBe('room_full');
    await partner.join(token);
    expect(await partner.messages(id)).toHaveLength(1);
  });

  test('a partner who deletes their data takes their messages, chart and name, even mid-reply', async () => {
    const inviter = await stack.member({ rights: 5 });
    const partner = await stack.guest();
    const { id, inviteToken } = await inviter.createRoom();
    stack.model.always(says('달님과 남궁별님, 궁별 씨가 먼저 말해요.'));
    await partner.join(inviteToken, { ...STAR, name: '남궁별' });
    await partner.ask(id, 'My secret question');
    const reply = stack.model.hold();
    const underWay = await inviter.send(id, 'And then?');
    await reply.say('남궁별님은');

    await partner.call(routes.deleteMe);
    await underWay.until('error');
    const kept = '달님과 ○○님, ○○ 씨가 먼저 말해요.';
    expect((await inviter.messages(id)).map(({ text }) => text)).toEqual([kept, kept, 'And then?', '']);
    expect(await inviter.call(routes.getSession, { params: { id } })).toMatchObject({
      facts: null,
      names: ['달님'],
    });
    expect(await everythingStored(stack.db)).not.toMatch(new RegExp(`궁별|secret question|${partner.id}`));
    expect(await inviter.rights()).toBe(2);
  });
});

test("rooms deleted mid-reading count toward the inviter's daily refunds", async () => {
  const strict = await stack.addInstance({ RATE_LIMIT_FACTOR: '0.1' });
  const inviter = (await stack.member({ rights: 2 })).on(strict);
  for (let round = 0; round < 2; round += 1) {
    const { id, inviteToken } = await inviter.createRoom();
    stack.model.hold();
    await (await stack.guest()).on(strict).join(inviteToken);
    await inviter.call(routes.deleteSession, { params: { id } });
  }
  expect((await refusal(inviter.createRoom())).code).toBe('rate_limited');
  expect(await inviter.rights()).toBe(2);
});
