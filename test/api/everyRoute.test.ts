import { randomUUID } from 'node:crypto';
import { LIMITS, type Route, routes } from '@dalmasil/contract';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { MOON, refusal, STAR } from '../support/client';
import { useStack } from '../support/useStack';

const stack = await useStack();
const ROUTES = Object.entries<Route>(routes);
const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'tan' } })
  .jpeg()
  .toBuffer();

/** A member with one of everything, and a well-formed request about it for any route. */
async function furnish() {
  const owner = await stack.member({ rights: 10_000 });
  const { id, inviteToken: token } = await owner.createRoom({ name: 'Private' });
  const [profileId] = (await (await stack.guest()).join(token)).profileIds;
  const [{ id: messageId }] = await owner.settled(id);
  await owner.call(routes.shuffleDeck, { body: { id, question: 'Private?' } });

  const requestFor = ({ path }: Route) => ({
    params: { id: path.startsWith('/profiles') ? profileId : id, token },
    query: {
      profileId,
      scope: 'day',
      date: '2027-01-07',
      after: 0,
      limit: 5,
      cursor: '',
      type: 'compatRoom',
      q: 'e',
    },
    body: {
      ...MOON,
      ...{ timeMode: 'solar', timeZone: 'Europe/Paris', longitude: 2.35, name: 'Moon', isSelf: true },
      ...{ id: randomUUID(), ids: [id], profileId, profileIds: [profileId], messageId, tellerId: 'love' },
      ...{ type: 'compatSolo', partner: { name: 'Star', ...STAR }, topic: 'love', date: '2027-01-07' },
      ...{ text: 'When?', question: 'When?', slot: 1, reason: 'wrong', partnerQuestionLimit: 3 },
      ...{ email: 'a@example.com', code: '123456', inviteCode: '', locale: 'en', refreshToken: 'none' },
      ...{ viewId: 'view', store: 'appStore', packId: 'rights_10', receipt: 'none' },
    },
    photo,
  });
  return { owner, id, profileId, requestFor };
}

const ODD_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\uD800',
  "'; --",
  '%_\\',
  '__proto__',
  '-1',
  '1e99',
  '2147483648',
  'ㅎ'.repeat(9_000),
];
const ODD_DATES = [
  '0000-00-00',
  '9999-99-99',
  '2100-12-31',
  '1900-01-01',
  '2027-02-30',
  '24:00',
  'Etc/GMT+12',
  '+09:00',
];
const oddValue = fc.oneof(
  fc.constantFrom<unknown>(
    ...ODD_TEXTS,
    ...ODD_DATES,
    'tarot',
    'fortune',
    'sajuDeep',
    'lunarLeap',
    'month',
    2 ** 53,
    null,
  ),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
  fc.uuid(),
  fc.json().map((key) => Buffer.from(key).toString('base64url')),
);

/** The fields that a route reads, as [part, name]. */
function fieldsOf(route: Route) {
  return (['params', 'query', 'body'] as const).flatMap((part) => {
    const schema = route[part] as { shape?: object; options?: { shape: object }[] } | undefined;
    const shapes = schema?.options?.map(({ shape }) => shape) ?? [schema?.shape ?? {}];
    return shapes.flatMap(Object.keys).map((name) => [part, name] as const);
  });
}

test.each(ROUTES.filter(([, route]) => fieldsOf(route).length > 0))(
  'generated requests to %s never get a 500',
  async (_, route) => {
    const { owner, requestFor } = await furnish();
    const edits = fc.array(fc.tuple(fc.constantFrom(...fieldsOf(route)), oddValue), {
      minLength: 1,
      maxLength: 2,
    });
    await fc.assert(
      fc.asyncProperty(edits, async (changes) => {
        const request = requestFor(route);
        for (const [[part, name], value] of changes) {
          const inUrl = (typeof value === 'string' ? value : JSON.stringify(value))
            .slice(0, 500)
            .toWellFormed();
          Object.assign(request[part], { [name]: part === 'body' && !route.upload ? value : inUrl });
        }
        const response = await owner.fetch(route, request);
        await response.body?.cancel();
        expect(response.status).toBeLessThan(500);
      }),
      { seed: 20270107, numRuns: 100 },
    );
  },
);

test('another user walks every route and gets nothing, and changes nothing', async () => {
  const { owner, id, profileId, requestFor } = await furnish();
  const belongings = () =>
    Promise.all([
      owner.call(routes.getSession, { params: { id } }),
      owner.messages(id),
      owner.call(routes.listProfiles),
      owner.ledger(),
    ]);
  const before = await belongings();

  for (const [name, route] of ROUTES) {
    for (const takenId of [randomUUID(), id, profileId]) {
      const stranger = await stack.member({ rights: 10 });
      const request = requestFor(route);
      const response = await stranger.fetch(route, { ...request, body: { ...request.body, id: takenId } });
      if (route.path.includes(':id')) expect(response.status, name).toBe(404);
      expect(await response.text(), name).not.toMatch(new RegExp(`Private|${owner.id}`));
    }
  }
  expect(await belongings()).toEqual(before);
});

test.each(ROUTES.filter(([, { path }]) => !/^\/(health|config|auth|join)/.test(path)))(
  '%s needs a token',
  async (_, route) => {
    const response = await stack.visitor.fetch(route, { params: { id: randomUUID(), token: 'none' } });
    expect(response.status).toBe(401);
  },
);

describe('a body', () => {
  test.each([
    ['that is not JSON', '{"name":', 400],
    ['nested 20,000 deep', '['.repeat(20_000) + ']'.repeat(20_000), 400],
    ['past the size limit', JSON.stringify({ name: 'a'.repeat(LIMITS.jsonBytes) }), 413],
  ])('%s is refused as a problem', async (_, body, status) => {
    const headers = {
      authorization: `Bearer ${(await stack.guest()).accessToken}`,
      'content-type': 'application/json',
    };
    expect(
      await (await fetch(`${stack.url}/profiles`, { method: 'POST', headers, body })).json(),
    ).toMatchObject({ status });
  });
});

test("a user's 21st open stream is refused", async () => {
  const guest = (await stack.guest()).on(await stack.addInstance({ RATE_LIMIT_FACTOR: '1' }));
  const { id } = await guest.on(stack).consult();
  const open = await Promise.all(Array.from({ length: 20 }, () => guest.watch(id)));
  expect((await refusal(guest.watch(id))).code).toBe('rate_limited');
  await Promise.all(open.map((events) => events.close()));
});

test('the OpenAPI document describes every route', async () => {
  const { paths, components } = await (await fetch(`${stack.url}/openapi.json`)).json();
  const described = Object.values<object>(paths).flatMap((path) =>
    Object.values(path).map(({ operationId }) => operationId),
  );
  expect(described.sort()).toEqual(Object.keys(routes).sort());
  expect(components.schemas.Message.properties.status.enum).toEqual(['streaming', 'done', 'failed']);
});

test('a body is read as JSON under any content type, and a null field as a missing one', async () => {
  const response = await fetch(`${stack.url}/auth/guest`, { method: 'POST', body: '{"locale":"en"}' });
  expect((await response.json()).user.locale).toBe('en');
  const body = { ...MOON, birthTime: null, timeMode: null, timeZone: null, longitude: null };
  expect(await (await stack.guest()).call(routes.computePillars, { body })).toMatchObject({ hour: null });
});
