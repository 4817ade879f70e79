import { randomUUID } from 'node:crypto';
import { routes } from '@dalmasil/contract';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { everythingStored } from '../support/books';
import { MOON, refusal, STAR } from '../support/client';
import { fails, says } from '../support/modelServer';
import { useStack } from '../support/useStack';

const stack = await useStack();

describe('a guest', () => {
  test('gets one reading and three questions, and failed answers do not count', async () => {
    const guest = await stack.guest();
    stack.model.next(fails());
    await guest.consult();
    const { id } = await guest.consult();
    stack.model.next(fails());
    for (const text of ['Lost', 'One', 'Two', 'Three']) await guest.ask(id, text);

    expect(await refusal(guest.ask(id, 'Four'))).toMatchObject({ status: 403, code: 'signup_required' });
    expect((await guest.messages(id)).map(({ text }) => text)).not.toContain('Four');
    expect((await guest.call(routes.getMe)).guestAllowance).toEqual({ readings: 0, questions: 0 });
    await guest.call(routes.deleteSession, { params: { id } });
    expect((await refusal(guest.open())).code).toBe('signup_required');
  });

  test('gets one reading from twenty requests at once', async () => {
    const guest = await stack.guest();
    const outcomes = await Promise.allSettled(Array.from({ length: 20 }, () => guest.open()));
    const refused = outcomes.flatMap((outcome) =>
      outcome.status === 'rejected' ? [outcome.reason.code] : [],
    );
    expect(refused).toEqual(Array(19).fill('signup_required'));
    const { items } = await guest.call(routes.listSessions);
    expect(items).toHaveLength(1);
    await guest.settled(items[0].id);
  });

  test('gets help with signs of self-harm before any sign-up prompt, with no model call', async () => {
    const guest = await stack.guest();
    const { id } = await guest.consult();
    for (const text of ['One', 'Two', 'Three']) await guest.ask(id, text);
    stack.model.reset();

    const care = { kind: 'care', rightsCharged: 0, text: expect.stringContaining('109') };
    expect((await guest.ask(id, '죽고싶어요')).at(-1)).toMatchObject({
      event: 'done',
      data: { message: care },
    });
    const tarot = await guest.open({ type: 'tarot', question: 'I want to kill myself' });
    expect((await guest.messages(tarot.id)).at(-1)).toMatchObject(care);
    expect(stack.model.requests).toEqual([]);
  });
});

describe('costs', () => {
  const KINDS = [
    [{ type: 'sajuDeep', topic: 'wealth' }, 3],
    [{ type: 'compatSolo', partner: { name: '별님', ...STAR } }, 2],
    [{ type: 'tarot', question: 'Should I move?' }, 2],
    [{ type: 'fortune', scope: 'month' }, 0],
  ] as const;

  test.each(KINDS)('%j costs %i, once however often it is sent, and needs an account', async (kind, cost) => {
    const member = await stack.member({ rights: 5 });
    const request = { ...kind, id: randomUUID(), profileIds: [(await member.addProfile()).id] };
    const sessions = await Promise.all(Array.from({ length: 10 }, () => member.consult(request)));
    expect(new Set(sessions.map(({ facts }) => JSON.stringify(facts))).size).toBe(1);
    expect(await member.rights()).toBe(5 - cost);
    expect(stack.model.requests).toHaveLength(1);
    expect((await refusal((await stack.guest()).open(kind))).code).toBe('signup_required');
  });

  test("a profile's first basic reading is free, and the next costs 1", async () => {
    const member = await stack.member({ rights: 1 });
    const { profileIds } = await member.consult();
    expect(await member.rights()).toBe(1);
    await member.consult({ profileIds, tellerId: 'daily' });
    expect(await member.rights()).toBe(0);
    expect(await refusal(member.open({ profileIds, tellerId: 'action' }))).toMatchObject({
      status: 402,
      cost: 1,
    });
    expect((await member.call(routes.listSessions)).items).toHaveLength(2);
  });
});

describe('unpaid model calls', async () => {
  const limited = await useStack({ env: { RATE_LIMIT_FACTOR: '1', FREE_CALLS_PER_DAY: '45' } });

  test('stop at 20 a user and at the total, until midnight in Korea, and never stop a paid call', async () => {
    limited.clock.set('2027-03-01T23:50:00+09:00');
    const [first, second, third] = await Promise.all([1, 2, 3].map(() => limited.member({ rights: 5 })));
    for (let n = 0; n < 20; n += 1) await first.consult();
    expect(await refusal(first.open())).toMatchObject({ status: 429, code: 'rate_limited' });
    await first.consult({ type: 'sajuDeep', topic: 'love' });

    const { id } = await second.consult();
    limited.model.always(fails());
    for (let n = 0; n < 20; n += 1) await second.ask(id, 'Again?');
    expect((await refusal(second.ask(id, 'Again?'))).code).toBe('rate_limited');
    expect(await second.rights()).toBe(5);

    limited.model.reset();
    for (let n = 0; n < 4; n += 1) await third.consult();
    expect((await refusal(third.open())).code).toBe('rate_limited');
    limited.clock.set('2027-03-02T00:00:01+09:00');
    await first.consult();
  });
});

describe('questions as typed', () => {
  test.each([
    ['family emoji', '👨‍👩‍👧‍👦'],
    ['decomposed Hangul', '한'.normalize('NFD')],
  ])('500 %s fit and 501 do not', async (_, character) => {
    const member = await stack.member({ rights: 2 });
    const { id } = await member.consult();
    expect((await member.ask(id, character.repeat(500))).at(-1)?.event).toBe('done');
    expect((await refusal(member.ask(id, character.repeat(501)))).detail).toContain('500 characters');
    expect(await member.rights()).toBe(1);
  });

  test('what PostgreSQL cannot store is dropped, and a blank question is refused', async () => {
    const member = await stack.member({ rights: 2 });
    const { id } = await member.consult();
    expect((await member.ask(id, ' a\u0000b\uD83D\r\nc '))[0].data).toMatchObject({ text: 'ab\nc' });
    expect((await refusal(member.ask(id, ' \n\u200B'))).code).toBe('invalid_input');
  });
});

describe('profiles', () => {
  test('editing a birth leaves the old consultation as it was, and stops offering it as current', async () => {
    const member = await stack.member();
    const session = await member.consult();
    const edit = (fields: object) =>
      member.call(routes.updateProfile, {
        params: { id: session.profileIds[0] },
        body: { ...MOON, name: 'Moon', isSelf: true, ...fields },
      });
    expect((await edit({ timeMode: 'standard' })).readings).toMatchObject([{ sessionId: session.id }]);
    expect(await edit(STAR)).toMatchObject({ readings: [], freeReadingLeft: false });
    expect((await member.call(routes.getSession, { params: session })).facts).toEqual(session.facts);
  });

  test('lunar 02-30 is stored as typed forms are, and only one profile is me', async () => {
    const member = await stack.member();
    await Promise.all([member.addProfile(), member.addProfile(), member.addProfile()]);
    const lunar = await member.addProfile({
      birthDate: '2018년 2월 30일',
      calendar: 'lunar',
      birthTime: '오후 2:30',
    });
    expect(lunar).toMatchObject({
      birthDate: '2018-02-30',
      birthTime: '14:30',
      pillars: { solarDate: '2018-04-15' },
    });
    const { items } = await member.call(routes.listProfiles);
    expect(items.filter(({ isSelf }) => isSelf)).toEqual([lunar]);
  });

  test('a refused birth names its cause', async () => {
    const body = { ...MOON, birthDate: '2017-06-11', calendar: 'lunarLeap' } as const;
    expect(await refusal((await stack.guest()).call(routes.computePillars, { body }))).toMatchObject({
      status: 400,
      code: 'invalid_input',
      reason: 'no-such-leap-month',
      leapMonth: 5,
    });
  });

  test("a fortune is for Korea's day, and refuses a date outside 1900 to 2100", async () => {
    stack.clock.set('2027-02-28T15:00:00Z');
    const guest = await stack.guest('en');
    const profileId = (await guest.addProfile()).id;
    const day = await guest.call(routes.getFortune, { query: { profileId } });
    const month = await guest.call(routes.getFortune, {
      query: { profileId, scope: 'month', date: '2027-03' },
    });
    expect(day).toMatchObject({ date: '2027-03-01', advice: day.guidance.en });
    expect(month.days[0]).toEqual({ date: day.date, score: day.score });
    for (const date of ['1899-12-31', '2101-01-01']) {
      expect((await refusal(guest.call(routes.getFortune, { query: { profileId, date } }))).status).toBe(400);
    }
  });
});

test('tarot reads the cards that were picked, and a retry keeps them', async () => {
  const member = await stack.member({ rights: 2 });
  const body = { id: randomUUID(), question: '먼저 연락해도 될까요?' };
  await member.call(routes.shuffleDeck, { body });
  const pick = (slot: number) => member.call(routes.pickCard, { params: body, body: { slot } });
  for (const slot of [40, 40, 7, 77]) await pick(slot);
  const { slots, cards } = await pick(3);
  expect(slots).toEqual([40, 7, 77]);

  stack.model.next(fails());
  await member.consult({ ...body, type: 'tarot' });
  expect((await member.consult({ ...body, type: 'tarot' })).facts).toMatchObject({ cards });
  expect(stack.model.requests[1].prompt).toBe(stack.model.requests[0].prompt);
  const another = member.call(routes.shuffleDeck, { body: { ...body, id: randomUUID() } });
  expect(await refusal(another)).toMatchObject({ code: 'insufficient_rights', cost: 2 });
});

test("tarot answers its deck's question when the request names none", async () => {
  const member = await stack.member({ rights: 2 });
  const body = { id: randomUUID(), question: '전 애인과 다시 만날 수 있을까요?' };
  const { question, spreadId } = await member.call(routes.shuffleDeck, { body });
  expect((await member.consult({ id: body.id, type: 'tarot' })).facts).toMatchObject({ question, spreadId });
});

test('deleting a tarot reading leaves its question in no table', async () => {
  const member = await stack.member({ rights: 2 });
  const question = 'Should I tell Haneul the truth?';
  await member.call(routes.deleteSession, { params: await member.consult({ type: 'tarot', question }) });
  expect((await everythingStored(stack.db)).includes(question)).toBe(false);
});

describe('a face reading', async () => {
  const create = { width: 64, height: 64, channels: 3, background: 'tan' } as const;
  const photo = await sharp({ create }).jpeg().toBuffer();
  const request = (bytes: Uint8Array = photo) => ({
    body: { id: randomUUID(), tellerId: 'daily' as const },
    photo: bytes,
  });

  test('shows the model the photo once, and keeps it nowhere', async () => {
    const member = await stack.member({ rights: 3 });
    const { id } = await member.call(routes.readFace, request());
    await member.settled(id);
    await member.ask(id, 'And my brow?');
    const encoded = photo.toString('base64');
    expect(stack.model.requests.map(({ prompt }) => prompt.includes(encoded))).toEqual([true, false]);
    expect((await everythingStored(stack.db)) + stack.logs.join()).not.toContain(encoded.slice(0, 16));
  });

  test('refuses a non-image and an oversized upload before charging', async () => {
    const member = await stack.member({ rights: 2 });
    const send = (bytes: Uint8Array) => refusal(member.call(routes.readFace, request(bytes)));
    for (const bytes of [Buffer.from('<svg/>'), Buffer.alloc(0), photo.subarray(0, 5)]) {
      expect((await send(bytes)).code).toBe('invalid_input');
    }
    expect((await send(Buffer.concat([photo, Buffer.alloc(4_000_000)]))).code).toBe('too_large');
    expect(await member.ledger()).toHaveLength(1);
  });

  test('with a model that takes no images says so, refunds, and asks for the photo again', async () => {
    const member = await stack.member({ rights: 2 });
    const upload = request();
    stack.model.next(fails(400, 'image input is not supported'));
    const { id } = await member.call(routes.readFace, upload);
    expect(await member.settled(id)).toMatchObject([{ failure: 'images_unsupported' }]);
    expect(await member.rights()).toBe(2);
    expect((await refusal(member.stream(routes.retry, { params: { id } }))).code).toBe('photo_required');
    await member.call(routes.readFace, upload);
    expect(await member.settled(id)).toMatchObject([{ status: 'done', rightsCharged: 2 }]);
  });
});

test("a question on a later day gets that day's findings, and a reused id gets its new chart", async () => {
  stack.clock.set('2027-03-10T03:00:00Z');
  const member = await stack.member({ rights: 5 });
  const { id } = await member.consult();
  const findingsAsked = async (asker: typeof member) => {
    await asker.ask(id, 'When will I find a job?');
    return stack.model.requests
      .at(-1)
      ?.prompt.match(/^\[F.*/gm)
      ?.join('\n');
  };
  const first = await findingsAsked(member);
  expect(first).toContain('2027-');
  expect(await findingsAsked(member)).toBe(first);

  stack.clock.set('2027-08-20T03:00:00Z');
  const returned = await member.refreshed();
  const later = await findingsAsked(returned);
  expect(later).not.toBe(first);
  expect(later).not.toMatch(/2027-0[3-7]/);

  await returned.call(routes.deleteSession, { params: { id } });
  await returned.consult({ id, profileIds: [(await returned.addProfile({ birthDate: '1975-11-02' })).id] });
  expect(await findingsAsked(returned)).not.toBe(later);
});

test('history pages, filters and searches, newest first', async () => {
  const member = await stack.member({ rights: 10 });
  const saju = await member.consult();
  stack.model.next(says('**100%** the Star.'));
  const tarot = await member.consult({ type: 'tarot', tellerId: 'daily', question: '이사 갈까요?' });
  const topic = await member.consult({ type: 'sajuDeep', topic: 'career' });
  await member.ask(saju.id, 'About my Garden');
  const ids = async (query: object) =>
    (await member.call(routes.listSessions, { query })).items.map(({ id }) => id);

  const first = await member.call(routes.listSessions, { query: { limit: 2 } });
  expect(first.items.map(({ id }) => id)).toEqual([saju.id, topic.id]);
  expect(await member.call(routes.listSessions, { query: { cursor: first.next! } })).toMatchObject({
    items: [{ id: tarot.id, preview: '100% the Star.' }],
    next: null,
  });
  expect(await ids({ type: 'saju,sajuDeep' })).toEqual([saju.id, topic.id]);
  expect(await ids({ tellerId: 'daily' })).toEqual([tarot.id]);
  expect(await ids({ q: 'garden' })).toEqual([saju.id]);
  expect(await ids({ q: '이사' })).toEqual([tarot.id]);
  expect(await ids({ q: '%' })).toEqual([tarot.id]);
  expect((await refusal(ids({ cursor: 'nonsense' }))).code).toBe('invalid_input');

  await member.call(routes.deleteSession, { params: tarot });
  expect(await member.call(routes.findMissingSessions, { body: { ids: [saju.id, tarot.id] } })).toEqual({
    ids: [tarot.id],
  });
});
