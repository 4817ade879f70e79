import { setTimeout as sleep } from 'node:timers/promises';
import { routes } from '@dalmasil/contract';
import getPort from 'get-port';
import { afterAll, expect, test } from 'vitest';
import { faultsInTheBooks } from '../support/books';
import { Client, refusal } from '../support/client';
import { endFrames, fails, frame, heldReply, type Script, textFrame } from '../support/modelServer';
import { startServerProcess } from '../support/serverProcess';
import { startStack } from '../support/stack';
import { startCluster } from './cluster';
import { type Asker, startCrowd } from './crowd';

const ROUNDS = Number(process.env.FAULT_ROUNDS ?? 1);
const ANSWER = '봄이 오면 길이 열려요. 그때 한 걸음 내디뎌 보세요.';

/** The answer in pieces of 31 bytes, which cut its Korean characters apart. */
const answersInPieces: Script = async (res) => {
  const bytes = Buffer.from(
    ANSWER.split(/(?<= )/)
      .map(textFrame)
      .join('') + endFrames(),
  );
  for (let at = 0; at < bytes.length; at += 31) {
    res.write(bytes.subarray(at, at + 31));
    await sleep(10);
  }
  res.end();
};

const MISBEHAVIOURS: Script[] = [
  fails(400),
  fails(429),
  fails(500),
  (res) => res.write(textFrame('봄이'), () => res.destroy()),
  (res) => res.end(textFrame('봄이')),
  (res) => res.end(textFrame('봄이') + frame({ error: { message: 'overloaded' } }) + endFrames()),
  async (res) => {
    while (!res.destroyed) await sleep(5, res.write(textFrame('봄이 '.repeat(500))));
  },
];

const cluster = await startCluster();
const stack = await startStack({ database: cluster, env: { RATE_LIMIT_FACTOR: '100000' } });
// Only the two real processes may sweep. The test's own instance is there to set things up.
await stack.platform.jobs.stop();
const launch = (port: number) => startServerProcess({ ...stack.env, PORT: String(port) });
const instances = await Promise.all([launch(await getPort()), launch(await getPort())]);

async function openRoom() {
  const [inviter, partner] = [await stack.member({ rights: 100_000 }), await stack.guest()];
  const { id, inviteToken } = await inviter.createRoom();
  await partner.join(inviteToken);
  await inviter.settled(id);
  return { person: inviter, partner, sessionId: id };
}

async function openSession(): Promise<Asker> {
  const person = await stack.member({ rights: 100_000 });
  return { person, sessionId: (await person.consult()).id };
}

const alone = await Promise.all(Array.from({ length: 30 }, openSession));
const rooms = await Promise.all(Array.from({ length: 5 }, openRoom));
/** Replies that a test writes by hand, by the question that gets them. */
const held = new Map<string, Script>();
let calls = 0;
stack.model.always((res, request) => {
  const special = [...held].find(([question]) => request.prompt.includes(question))?.[1];
  calls += 1;
  return (special ?? (calls % 4 ? answersInPieces : MISBEHAVIOURS[calls % MISBEHAVIOURS.length]))(
    res,
    request,
  );
});
// Each room has two askers, so that questions queue in it.
const crowd = startCrowd([...alone, ...rooms, ...rooms], [instances[0].url, instances[1].url]);

/** Asks through the first instance, and leaves the model hanging after its first word. */
async function leaveHanging({ person, sessionId }: Asker) {
  const reply = heldReply();
  held.set(sessionId.slice(-12), reply.script);
  const events = await person.on(instances[0]).send(sessionId, sessionId.slice(-12));
  await reply.say('Half ');
  await events.until('delta');
  return events;
}

afterAll(async () => {
  await Promise.all([crowd.stop(), ...instances.map((instance) => instance.stop())]);
  await stack.close();
});

for (let round = 1; round <= ROUNDS; round += 1) {
  test('an instance killed mid-reply: the other fails and refunds its replies', async () => {
    const asker = await openSession();
    await crowd.served(40);
    await leaveHanging(asker);
    const watch = await asker.person.on(instances[1]).watch(asker.sessionId);
    await instances[0].stop('SIGKILL');
    const underWay = (await stack.db.query<{ id: string }>('select id from open_tries')).map(({ id }) => id);
    const stillOpen = () => stack.db.query('select from open_tries where id = any($1)', [underWay]);
    await expect.poll(stillOpen, { timeout: 60_000, interval: 500 }).toEqual([]);
    expect(await watch.until('error')).toMatchObject({ code: 'interrupted' });
    expect(await asker.person.rights()).toBe(100_000);
    instances[0] = await launch(instances[0].port);
  });

  test('a graceful restart interrupts no reply', async () => {
    await crowd.served(40);
    const interrupted = () => stack.db.query(`select try_id from messages where failure = 'interrupted'`);
    const before = await interrupted();
    expect(await instances[1].stop('SIGTERM')).toBe(0);
    instances[1] = await launch(instances[1].port);
    expect(before).toEqual(expect.arrayContaining(await interrupted()));
  });

  test.each(['fast', 'immediate'] as const)(
    'PostgreSQL restarted (%s): both instances recover',
    async (mode) => {
      const health = () =>
        Promise.all(instances.map(async ({ url }) => (await fetch(`${url}/health`)).status));
      await crowd.served(40);
      await cluster.stop(mode);
      expect(await health()).toEqual([503, 503]);
      await cluster.start();
      await expect.poll(health, { timeout: 20_000 }).toEqual([200, 200]);
    },
  );

  test('the listening connections dropped: a room still hears', async () => {
    const { person, partner, sessionId } = await openRoom();
    await crowd.served(80);
    const watch = await partner.on(instances[1]).watch(sessionId);
    await stack.db.query(
      `select pg_terminate_backend(pid) from pg_stat_activity where application_name = 'dalmasil-listener'`,
    );
    await person.on(instances[0]).ask(sessionId, '들려요?', { aside: true });
    expect((await watch.until('message')).text).toBe('들려요?');
  });

  test('mail down: a clear refusal, and sign-in works once it is back', async () => {
    const [visitor, email] = [new Client(instances[0].url), `round${round}@example.com`];
    stack.mailbox.setDown(true);
    expect((await refusal(visitor.call(routes.requestCode, { body: { email } }))).code).toBe('unavailable');
    stack.mailbox.setDown(false);
    expect((await stack.signIn(email, visitor)).tokens.user.authId).toBe(email);
  });

  test('a room and an account deleted mid-reply: their streams end', async () => {
    const [room, account] = [await openRoom(), await openSession()];
    const before = await room.person.rights();
    const streams = [await leaveHanging(room), await leaveHanging(account)];
    await room.person.on(instances[1]).call(routes.deleteSession, { params: { id: room.sessionId } });
    expect(await room.person.rights()).toBe(before);
    for (const { person } of [room, account]) await person.on(instances[1]).call(routes.deleteMe);
    for (const events of streams)
      expect((await events.toEnd()).map(({ event }) => event)).not.toContain('done');
  });
}

test('a model that hangs is given up on', async () => {
  const asker = await openSession();
  expect(await (await leaveHanging(asker)).until('error')).toMatchObject({ code: 'model_timeout' });
  expect(await asker.person.rights()).toBe(100_000);
});

test('afterwards every charge has one answer or one refund, and no delivered answer is lost', async () => {
  await crowd.stop();
  await expect.poll(() => faultsInTheBooks(stack.db), { timeout: 60_000, interval: 500 }).toEqual([]);
  const stored = await stack.db.query<{ id: string; text: string }>(
    `select id, text from messages where kind = 'answer' and status = 'done'`,
  );
  const storedIds = new Set(stored.map(({ id }) => id));
  expect([...crowd.answers.keys()].filter((id) => !storedIds.has(id))).toEqual([]);
  expect(new Set([...stored.map(({ text }) => text), ...crowd.answers.values()])).toEqual(new Set([ANSWER]));
  expect(crowd.surprises).toEqual([]);
  expect(crowd.failures()).toBeGreaterThan(MISBEHAVIOURS.length);
  console.log(`${stored.length} answers stored and ${crowd.failures()} failures refunded`);
});
