/** Requests that arrive together share statements. None may gain or lose by its neighbours. */
import { randomUUID } from 'node:crypto';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { faultsInTheBooks } from '../support/books';
import { useStack } from '../support/useStack';

const stack = await useStack();

afterEach(() => expect.poll(() => faultsInTheBooks(stack.db), { timeout: 10_000 }).toEqual([]));

const times = <Thing>(count: number, make: (n: number) => Promise<Thing>) =>
  Promise.all(Array.from({ length: count }, (_, n) => make(n)));

const outcomeOf = (request: Promise<unknown>) =>
  request.then(
    () => 'accepted',
    (error) => error.code,
  );

async function consulting(rights: number) {
  const member = await stack.member({ rights });
  return { member, id: (await member.consult()).id };
}

test('of forty people asking at once, only those without rights are refused', async () => {
  const isShort = (n: number) => n % 5 === 0;
  const crowd = await times(40, (n) => consulting(isShort(n) ? 0 : n));
  const outcomes = await Promise.all(
    crowd.map(({ member, id }, n) => outcomeOf(member.ask(id, `Why ${n}?`))),
  );

  for (const [n, { member, id }] of crowd.entries()) {
    const asked = (await member.messages(id)).filter(({ role }) => role === 'user').map(({ text }) => text);
    expect([outcomes[n], await member.rights(), asked]).toEqual(
      isShort(n) ? ['insufficient_rights', 0, []] : ['accepted', n - 1, [`Why ${n}?`]],
    );
  }
});

test('people who open readings at once each get their own, and a refused one leaves no session', async () => {
  const crowd = await times(30, async (n) => {
    const member = await stack.member({ rights: n % 3 === 0 ? 2 : 3 });
    return { member, profileIds: [(await member.addProfile({ name: `Moon ${n}` })).id] };
  });
  const names = await Promise.all(
    crowd.map(({ member, profileIds }) =>
      member.open({ type: 'sajuDeep', topic: 'love', profileIds }).then(
        ({ names }) => names[0],
        (error) => error.code,
      ),
    ),
  );

  expect(names).toEqual(crowd.map((_, n) => (n % 3 === 0 ? 'insufficient_rights' : `Moon ${n}`)));
  const owners = crowd.map(({ member }) => member.id);
  expect(await stack.db.query('select from sessions where owner_id = any($1)', [owners])).toHaveLength(20);
});

test("a guest's one reading, sent fifty times, is never taken for a second one", async () => {
  const guest = await stack.guest();
  const request = { id: randomUUID(), profileIds: [(await guest.addProfile()).id] };
  const sessions = await times(50, () => guest.open(request));
  await guest.settled(request.id);
  expect(new Set(sessions.map(({ id }) => id))).toEqual(new Set([request.id]));
  expect(stack.model.requests).toHaveLength(1);
});

test('an id that twenty people send at once goes to one of them', async () => {
  const id = randomUUID();
  const crowd = await times(20, async () => {
    const member = await stack.member();
    return { member, profileIds: [(await member.addProfile()).id] };
  });
  const outcomes = await Promise.all(
    crowd.map(({ member, profileIds }) => outcomeOf(member.open({ id, profileIds }))),
  );
  expect(outcomes.sort()).toEqual(['accepted', ...Array(19).fill('not_found')]);
});

test("free readings opened at once stop exactly at the day's total", async () => {
  stack.clock.advance(2 * 86_400_000);
  const capped = await stack.addInstance({ RATE_LIMIT_FACTOR: '1', FREE_CALLS_PER_DAY: '21' });
  const crowd = await times(30, async () => {
    const member = await stack.member();
    return { member: member.on(capped), profileIds: [(await member.addProfile()).id] };
  });
  const outcomes = await Promise.all(
    crowd.map(({ member, profileIds }) => outcomeOf(member.open({ profileIds }))),
  );
  expect(outcomes.sort()).toEqual([...Array(21).fill('accepted'), ...Array(9).fill('rate_limited')]);
});

test("a stream begins before the model's first word, even while another question is held up", async () => {
  const [held, free] = await times(2, () => consulting(1));
  const locker = await stack.db.pool.connect();
  onTestFinished(() => locker.release(true));
  await locker.query('begin');
  await locker.query('select from sessions where id = $1 for update', [held.id]);
  const heldUp = held.member.ask(held.id, 'When?');
  const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(() => stack.db.query(waiting), { timeout: 5_000 }).toHaveLength(1);

  const reply = stack.model.hold();
  const events = await free.member.send(free.id, 'Where?');
  expect(await events.until('message')).toMatchObject({ text: 'Where?' });
  await reply.say('Here.');
  await reply.finish();
  await locker.query('commit');
  expect((await heldUp).at(-1)?.event).toBe('done');
});
