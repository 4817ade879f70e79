import { randomUUID } from 'node:crypto';
import { routes } from '@dalmasil/contract';
import { afterEach, describe, expect, test } from 'vitest';
import { faultsInTheBooks } from '../support/books';
import { refusal } from '../support/client';
import { DEFAULT_REPLY, endFrames, fails, frame, says, type Script, textFrame } from '../support/modelServer';
import { useStack } from '../support/useStack';

const stack = await useStack();
const other = await stack.addInstance();

afterEach(() => expect.poll(() => faultsInTheBooks(stack.db), { timeout: 10_000 }).toEqual([]));

async function consulting(rights = 5) {
  const member = await stack.member({ rights });
  return { member, id: (await member.consult()).id };
}

test('a question is charged once, and its words stream and are stored', async () => {
  const { member, id } = await consulting();
  const reply = stack.model.hold();
  const events = await member.send(id, 'When?');
  await reply.say('In spring, ');
  expect((await events.until('delta')).text).toContain('In spring,');
  await reply.say('surely.');
  await reply.finish();

  const { message } = await events.until('done');
  expect(message).toMatchObject({
    text: 'In spring, surely.',
    role: 'teller',
    status: 'done',
    rightsCharged: 1,
  });
  expect(await events.next()).toBeNull();
  expect(events.transcript().map(({ text }) => text)).toEqual(['When?', 'In spring, surely.']);
  expect((await member.messages(id)).at(-1)).toEqual(message);
  expect(await member.rights()).toBe(4);
});

test('a reply is finished and stored after its client has left', async () => {
  const { member, id } = await consulting();
  const reply = stack.model.hold();
  await (await member.send(id, 'When?')).close();
  await reply.say('Soon.');
  await reply.finish();
  expect((await member.settled(id)).at(-1)).toMatchObject({ text: 'Soon.', status: 'done' });
});

test.each([
  ['the same instance', () => stack],
  ['another instance', () => other],
])('a client that returns to %s gets the text so far, then the rest', async (_, instance) => {
  const { member, id } = await consulting();
  const reply = stack.model.hold();
  const start = '달빛 아래 🌙 '.repeat(500);
  const asked = await member.send(id, 'When?');
  await reply.say(start);
  await asked.until('delta');

  const watching = await member.on(instance()).watch(id);
  while (!watching.transcript()[0]?.text.startsWith(start.trim())) await watching.next();
  await reply.say('끝.');
  await reply.finish();
  await watching.until('done');
  expect(watching.transcript().map(({ text }) => text)).toEqual([`${start}끝.`]);
  await watching.close();
});

test('one request sent 50 times through two instances is charged and answered once', async () => {
  const { member, id } = await consulting();
  const question = { id: randomUUID() };
  const streams = await Promise.all(
    Array.from({ length: 50 }, (_, n) => member.on(n % 2 ? stack : other).ask(id, 'When?', question)),
  );
  for (const events of streams)
    expect(events.at(-1)).toMatchObject({ data: { message: { text: DEFAULT_REPLY } } });
  expect(await member.rights()).toBe(4);
  expect(await member.messages(id)).toHaveLength(3);
  expect(stack.model.requests).toHaveLength(2);
});

test('a second question while the teller answers is refused and not charged', async () => {
  const { member, id } = await consulting();
  const reply = stack.model.hold();
  const first = await member.send(id, 'One');
  expect(await refusal(member.ask(id, 'Two'))).toMatchObject({ status: 409, code: 'reply_in_progress' });
  await reply.say('Yes.');
  await reply.finish();
  await first.toEnd();
  expect(await member.rights()).toBe(4);
});

test('with no rights, a question is refused before any stream and nothing is stored', async () => {
  const { member, id } = await consulting(0);
  expect(await refusal(member.ask(id, 'When?'))).toMatchObject({
    status: 402,
    code: 'insufficient_rights',
    cost: 1,
  });
  expect(await member.messages(id)).toHaveLength(1);
});

describe('a failed answer is refunded exactly once', () => {
  const neverEnds: Script = (res) => {
    const timer = setInterval(() => res.write(textFrame('끝없이 '.repeat(200))), 1);
    res.on('close', () => clearInterval(timer));
  };

  test.each<[string, Script]>([
    ['400', fails(400)],
    ['429', fails(429)],
    ['500', fails(500)],
    ['a cut connection', (res) => res.write(textFrame('Half'), () => res.destroy())],
    ['an end with no finish reason', (res) => res.end(`${textFrame('Half')}data: [DONE]\n\n`)],
    [
      'an error inside a 200',
      (res) => res.end(textFrame('Half') + frame({ error: { message: 'x' } }) + endFrames()),
    ],
    ['a frame that is not JSON', (res) => res.end(`data: <html>\n\n${endFrames()}`)],
    ['an empty reply', says(' \n')],
    ['reasoning alone', says('<think>Let me see.</think>')],
    ['a filtered reply', says('Half', 'content_filter')],
    ['a truncated reply', says('Half', 'length')],
    ['a reply that never ends', neverEnds],
  ])('%s', async (_, script) => {
    const { member, id } = await consulting();
    stack.model.next(script);
    const events = await member.ask(id, 'When?');
    expect(events.at(-1)).toMatchObject({ event: 'error', data: { code: 'model_failed' } });
    expect(await member.rights()).toBe(5);
    expect((await member.ledger()).map(({ reason }) => reason)).toEqual(['refund', 'spend', 'purchase']);
    expect((await member.messages(id)).at(-1)).toMatchObject({
      status: 'failed',
      text: '',
      rightsCharged: 0,
    });
  });
});

test('reasoning, comments, usage and a character split across chunks leave the text whole', async () => {
  const { member, id } = await consulting();
  const noise = `: ping\n\n${frame({ choices: [{ delta: { content: null, reasoning_content: 'hidden' } }] })}`;
  const usage = frame({ choices: [], usage: { prompt_tokens: 7, completion_tokens: 2 } });
  stack.model.next(async (res) => {
    for (const byte of Buffer.from(noise + textFrame('달이 밝아요.') + usage + endFrames())) {
      await new Promise((sent) => res.write(Buffer.of(byte), sent));
    }
    res.end();
  });
  expect((await member.ask(id, 'When?')).at(-1)).toMatchObject({
    data: { message: { text: '달이 밝아요.' } },
  });
  expect(await stack.platform.metrics.registry.metrics()).toContain(
    'dalmasil_model_tokens_total{kind="prompt"} 7',
  );
});

test('a risk of self-harm that only the model sees gets our caring reply, free, and leaves the prompt', async () => {
  const { member, id } = await consulting();
  stack.model.next(says('[CARE]'));
  const message = { kind: 'care', status: 'done', rightsCharged: 0, text: expect.stringContaining('109') };
  expect((await member.ask(id, 'Who will feed my cat?')).at(-1)).toMatchObject({ data: { message } });
  expect(await member.rights()).toBe(5);
  expect((await member.call(routes.getSession, { params: { id } })).preview).toBe(DEFAULT_REPLY);

  await member.ask(id, 'When?');
  expect(stack.model.requests.at(-1)?.prompt).not.toContain('my cat');
});

test("so does one in a tarot's question", async () => {
  const member = await stack.member({ rights: 2 });
  stack.model.next(says('[CARE]'));
  const { id } = await member.consult({ type: 'tarot', question: 'Who will feed my cat?', profileIds: [] });
  expect(await member.messages(id)).toMatchObject([{ status: 'done', text: expect.stringContaining('109') }]);
  expect(await member.rights()).toBe(2);
});

test('an answer is whole at [DONE], though the model server keeps the response open', async () => {
  const { member, id } = await consulting();
  stack.model.next((res) => res.write(textFrame('Soon.') + endFrames()));
  expect((await member.ask(id, 'When?')).at(-1)).toMatchObject({ data: { message: { text: 'Soon.' } } });
});

test('sending a failed question again, or retrying it, charges anew and keeps one question', async () => {
  const { member, id } = await consulting();
  const question = { id: randomUUID() };
  stack.model.next(fails(), fails());
  await member.ask(id, 'When?', question);
  expect((await member.ask(id, 'When?', question)).at(-1)?.event).toBe('error');

  const retry = async () => (await member.stream(routes.retry, { params: { id } })).toEnd();
  const endings = await Promise.all([retry(), retry(), retry()]);
  expect(endings.map((events) => events.at(-1)?.event)).toEqual(['done', 'done', 'done']);
  expect((await member.messages(id)).map(({ kind }) => kind)).toEqual(['opening', 'question', 'answer']);
  expect(stack.model.requests.at(-1)?.prompt).toContain('When?');
  expect(await member.rights()).toBe(4);
});

test('a lease that ran out is refunded by another instance, and its late answer is not stored', async () => {
  const { member, id } = await consulting();
  const frozen = await stack.addInstance();
  await frozen.platform.jobs.stop();
  const reply = stack.model.hold();
  const events = await member.on(frozen).send(id, 'When?');
  await reply.say('Late.');
  await stack.db.query(`update open_tries set lease_until = now() - interval '1 second'`);
  await other.platform.jobs.run('keep leases');
  expect(await events.until('error')).toMatchObject({ code: 'interrupted' });

  await reply.finish();
  await frozen.stop(10_000);
  expect((await member.messages(id)).at(-1)?.status).toBe('failed');
  expect(await member.rights()).toBe(5);
});

test('a stopping instance finishes the replies that it can, and refunds the rest', async () => {
  const [quick, slow] = [await consulting(), await consulting()];
  const leaving = await stack.addInstance();
  const reply = stack.model.hold();
  const finishing = await quick.member.on(leaving).send(quick.id, 'When?');
  await reply.say('Now.');
  const stopped = leaving.stop(20_000);
  await reply.finish();
  expect((await finishing.until('done')).message.text).toBe('Now.');
  await stopped;

  const hurried = await stack.addInstance();
  stack.model.hold();
  const hanging = await slow.member.on(hurried).send(slow.id, 'When?');
  await hurried.stop(0);
  expect(await hanging.until('error')).toMatchObject({ code: 'interrupted' });
  expect([await quick.member.rights(), await slow.member.rights()]).toEqual([4, 5]);
});

test('deleting a session mid-reply refunds the reply and ends its streams', async () => {
  const { member, id } = await consulting();
  const reply = stack.model.hold();
  const events = await member.send(id, 'When?');
  await reply.say('Half');
  await member.on(other).call(routes.deleteSession, { params: { id } });
  expect(await member.rights()).toBe(5);
  expect((await events.toEnd()).slice(-2).map(({ event }) => event)).toEqual(['error', 'gone']);
});

test('the prompt keeps the opening and the last 20 messages, and holds no birth date or address', async () => {
  const member = await stack.member({ rights: 20, email: 'prompt@example.com' });
  stack.model.next(says('The opening reading.'));
  const { id } = await member.consult();
  for (let n = 1; n <= 12; n += 1) await member.ask(id, `Question number ${n}!`);

  const { prompt, body } = stack.model.requests.at(-1)!;
  expect(prompt).toContain('The opening reading.');
  expect(prompt).toContain('庚辰');
  expect(prompt).toContain('Question number 2!');
  expect(prompt).not.toContain('Question number 1!');
  expect(prompt).not.toMatch(/1990|14:30|prompt@example/);
  expect(Object.keys(body).sort()).toEqual(['messages', 'model', 'stream']);
  expect(stack.logs.join()).not.toMatch(/Question number|1990-05|prompt@example/);
});

test.each([
  ['the same instance', () => stack],
  ['another instance', () => other],
])(
  'a client of %s that resumes from the latest revision still gets a reply word by word',
  async (_, instance) => {
    const member = await stack.member();
    const reply = stack.model.hold();
    const { id, revision } = await member.open();
    const watching = await member.on(instance()).watch(id, revision);
    await reply.say('So far');
    expect((await watching.until('delta')).text).toBe('So far');
    const polled = await member
      .on(instance())
      .call(routes.pollSession, { params: { id }, query: { after: revision } });
    expect(polled.messages).toMatchObject([{ text: 'So far', status: 'streaming' }]);
    await reply.finish();
    await watching.until('done');
    await watching.close();
  },
);

test("a quiet session's stream starts with an id to resume from, and ends when its device signs out", async () => {
  const { member, id } = await consulting();
  const watching = await member.watch(id);
  expect(await watching.next()).toMatchObject({ event: 'session', id: '2' });
  await member.call(routes.logOut, { body: member.tokens });
  await stack.platform.jobs.run('keep streams alive');
  expect(await watching.next()).toBeNull();
});

test('a transaction that an instance has abandoned holds up free readings only for seconds', async () => {
  await consulting();
  const abandoned = await other.platform.db.pool.connect();
  await abandoned.query(`begin; select from free_calls where key = 'all' for update`);
  const { member, id } = await consulting();
  abandoned.release(true);
  expect(await member.messages(id)).toMatchObject([{ status: 'done' }]);
});
