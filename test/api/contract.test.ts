import { randomUUID } from 'node:crypto';
import { eventSchemas, routes } from '@dalmasil/contract';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { type Backend, startMemoryBackend } from '../fakes/memoryBackend';
import { Client, MOON, Person, refusal, STAR } from '../support/client';
import { DEFAULT_REPLY, fails } from '../support/modelServer';
import { startStack } from '../support/stack';

async function startRealBackend(): Promise<Backend> {
  const { url, mailbox, model, grant, close } = await startStack();
  return { url, codeFor: mailbox.codeFor, failNextReply: () => model.next(fails()), grant, close };
}

describe.each([
  ['the real server', startRealBackend],
  ['the in-memory backend', startMemoryBackend],
])('%s', async (_, start) => {
  const backend = await start();
  const visitor = new Client(backend.url);
  afterAll(() => backend.close());

  const newEmail = () => `${randomUUID()}@example.com`;
  const newGuest = async () => new Person(backend.url, await visitor.call(routes.createGuest));

  async function signIn(email: string, from: Client = visitor, inviteCode?: string) {
    await visitor.call(routes.requestCode, { body: { email } });
    const body = { email, code: await backend.codeFor(email), inviteCode };
    return new Person(backend.url, await from.call(inviteCode ? routes.signUp : routes.logIn, { body }));
  }

  async function newMember(rights: number) {
    const member = await signIn(newEmail());
    await backend.grant(member, rights);
    return member;
  }

  test('is healthy, has ads and purchases off, and wants a token', async () => {
    expect(await visitor.call(routes.health)).toEqual({ status: 'ok' });
    expect(await visitor.call(routes.config)).toMatchObject({ ads: false, purchases: [] });
    const response = await visitor.fetch(routes.getMe);
    expect(response.headers.get('content-type')).toContain('application/problem+json');
    expect(await response.json()).toMatchObject({ status: 401, code: 'unauthorized' });
  });

  test('computes pillars, and keeps profiles with their fortunes', async () => {
    const guest = await newGuest();
    const pillars = await guest.call(routes.computePillars, { body: { ...MOON, birthDate: '1990.5.15' } });
    expect(pillars).toMatchObject({ solarDate: '1990-05-15', day: { stem: '庚', branch: '辰' } });
    expect(await refusal(guest.addProfile({ birthDate: '1899-12-31' }))).toMatchObject({
      reason: 'before-1900',
    });

    const { id } = await guest.addProfile(STAR);
    await guest.call(routes.updateProfile, { params: { id }, body: { ...MOON, name: 'Moon' } });
    expect((await guest.call(routes.listProfiles)).items).toMatchObject([{ id, name: 'Moon', pillars }]);
    await guest.call(routes.updateMe, { body: { locale: 'en' } });
    const fortune = await guest.call(routes.getFortune, { query: { profileId: id, date: '2027-01-07' } });
    expect(fortune).toMatchObject({ pillar: { stem: '丙', branch: '戌' }, advice: fortune.guidance.en });
    await guest.call(routes.deleteProfile, { params: { id } });
    expect((await refusal(guest.call(routes.getFortune, { query: { profileId: id } }))).status).toBe(404);
  });

  test("streams a guest's three answers, then asks for sign-up and merges the guest", async () => {
    const email = newEmail();
    const account = await signIn(email);
    const guest = await newGuest();
    const { id } = await guest.consult();
    for (const text of ['One', 'Two', 'Three']) {
      const events = await guest.send(id, text);
      for (const { event, data } of await events.toEnd()) eventSchemas[event].parse(data);
      expect(events.transcript()).toMatchObject([{ text }, { text: DEFAULT_REPLY, status: 'done' }]);
    }
    expect(await refusal(guest.ask(id, 'Four'))).toMatchObject({ status: 403, code: 'signup_required' });

    expect((await signIn(email, guest)).id).toBe(account.id);
    const newest = await account.call(routes.listMessages, { params: { id }, query: { limit: 5 } });
    const oldest = await account.call(routes.listMessages, {
      params: { id },
      query: { cursor: newest.next! },
    });
    expect([...newest.items, ...oldest.items].map(({ seq }) => seq)).toEqual([7, 6, 5, 4, 3, 2, 1]);
    expect([newest.opening, oldest.opening]).toEqual([oldest.items.at(-1), undefined]);
    expect(await refusal(account.ask(id, 'Four'))).toMatchObject({ status: 402, cost: 1 });
  });

  test('pays for check-in once a day and for an invite', async () => {
    const member = await signIn(newEmail());
    expect(await member.call(routes.checkIn)).toEqual({ rights: 1 });
    expect(await refusal(member.call(routes.checkIn))).toMatchObject({
      status: 409,
      code: 'already_checked_in',
    });
    await signIn(newEmail(), visitor, member.tokens.user.inviteCode);
    const { rights, today, checkIns } = await member.call(routes.getEarnings);
    expect({ rights, checkIns }).toEqual({ rights: 4, checkIns: [today] });
    expect((await refusal((await newGuest()).call(routes.checkIn))).code).toBe('signup_required');
  });

  test('charges a request once, and refunds a failed answer', async () => {
    const member = await newMember(5);
    const request = {
      id: randomUUID(),
      type: 'sajuDeep',
      topic: 'love',
      profileIds: [(await member.addProfile()).id],
    };
    await member.consult(request);
    const { id } = await member.consult(request);
    backend.failNextReply();
    expect((await member.ask(id, 'When?')).at(-1)?.event).toBe('error');
    const { message } = await (await member.stream(routes.retry, { params: { id } })).until('done');
    await member.call(routes.reportMessage, {
      params: { id },
      body: { messageId: message.id, reason: 'wrong' },
    });
    expect((await member.ledger()).map(({ delta }) => delta)).toEqual([-1, 1, -1, -3, 5]);
  });

  test('reads picked cards and a photo', async () => {
    const member = await newMember(4);
    const body = { id: randomUUID(), question: 'Should I move?' };
    await member.call(routes.shuffleDeck, { body });
    const [card] = (await member.call(routes.pickCard, { params: body, body: { slot: 1 } })).cards;
    expect((await member.consult({ ...body, type: 'tarot' })).facts).toMatchObject({ cards: [card, {}, {}] });

    const readFace = (photo: Buffer) =>
      member.call(routes.readFace, { body: { id: randomUUID(), tellerId: 'daily' }, photo });
    expect((await refusal(readFace(Buffer.from('text')))).code).toBe('invalid_input');
    await readFace(
      await sharp({ create: { width: 8, height: 8, channels: 3, background: 'tan' } })
        .jpeg()
        .toBuffer(),
    );
    expect(await member.rights()).toBe(0);
  });

  test('seats two in a room, on the inviter, until it is deleted', async () => {
    const [inviter, partner] = [await newMember(5), await newGuest()];
    const cancelled = await inviter.createRoom();
    expect((await inviter.call(routes.cancelRoom, { params: cancelled })).status).toBe('closed');
    expect(await refusal(partner.join(cancelled.inviteToken))).toMatchObject({
      status: 410,
      code: 'invite_expired',
    });

    const { id, inviteToken: token } = await inviter.createRoom();
    expect(await visitor.call(routes.previewInvite, { params: { token } })).toMatchObject({
      inviterName: '달님',
    });
    expect((await partner.join(token)).names).toEqual(['달님', '별님']);
    expect(await refusal((await newGuest()).join(token))).toMatchObject({ status: 409, code: 'room_full' });
    await inviter.settled(id);

    const watch = await partner.stream(routes.watchRoom, { params: { id } });
    await partner.ask(id, 'Us?');
    expect(
      (await inviter.call(routes.pollSession, { params: { id }, query: { after: 0 } })).messages,
    ).toHaveLength(3);
    expect(await inviter.rights()).toBe(2);
    await inviter.call(routes.deleteSession, { params: { id } });
    await watch.until('gone');
    expect(await partner.call(routes.findMissingSessions, { body: { ids: [id] } })).toEqual({ ids: [id] });
  });

  test('refreshes, signs out, and forgets a deleted account', async () => {
    const email = newEmail();
    const [phone, tablet] = [await (await signIn(email)).refreshed(), await signIn(email)];
    await visitor.call(routes.logOut, { body: tablet.tokens });
    expect((await refusal(tablet.refreshed())).status).toBe(401);
    await phone.consult();
    await phone.call(routes.deleteMe);
    expect((await refusal(phone.rights())).status).toBe(401);
    expect((await (await signIn(email)).call(routes.listSessions)).items).toEqual([]);
  });
});
