import { routes } from '@dalmasil/contract';
import { autorun } from 'mobx';
import { afterEach, expect, it } from 'vitest';
import type { Conversation } from '../../app/src/store/conversation/Conversation';
import type { Person } from '../support/client';
import { lengthenChat } from '../support/longChat';
import { DEFAULT_REPLY, fails } from '../support/modelServer';
import { useStack } from '../support/useStack';
import { eventually, newDevice } from './device';
import { startProxy } from './proxy';

const stack = await useStack();
afterEach(stack.model.reset);

const texts = ({ messages }: Conversation) => messages.map(({ text }) => text);

async function opened(person: Person, sessionId?: string) {
  const id = sessionId ?? (await person.consult()).id;
  const proxy = await startProxy(stack.url);
  const device = await newDevice(proxy.url, person);
  const app = await device.launch();
  return { id, person, proxy, device, app, chat: await app.open(id) };
}

async function openedRoom() {
  const [inviter, partner] = await Promise.all([stack.member({ rights: 5 }), stack.guest()]);
  const room = await inviter.createRoom();
  await partner.join(room.inviteToken);
  await inviter.settled(room.id);
  return { inviter, partner, id: room.id };
}

it('streams a reply once, and its words touch nothing but their own message', async () => {
  const { chat, app } = await opened(await stack.member({ rights: 5 }));
  const reply = stack.model.hold();
  await chat.outbox.send('올해는요?');
  await eventually(() => texts(chat)).toEqual([DEFAULT_REPLY, '올해는요?', '']);

  let draws = 0;
  const stop = autorun(() => [draws++, chat.session, chat.replying, chat.messages.map(({ info }) => info)]);
  await reply.say('달이 밝아요. ');
  await reply.say('걸어 보세요.');
  await eventually(() => texts(chat)[2]).toBe('달이 밝아요. 걸어 보세요.');
  stop();
  expect(draws).toBe(1);

  await reply.finish();
  await eventually(() => [chat.replying, app.account.rights, chat.outbox.pending]).toEqual([false, 4, []]);
});

it.each(['drop', 'buffer', null] as const)(
  'loses and doubles nothing after a cut, when streams meet: %s',
  async (fault) => {
    const { chat, proxy } = await opened(await stack.member({ rights: 5 }));
    const reply = stack.model.hold();
    await chat.outbox.send('언제요?');
    await reply.say('Rest.');
    await eventually(() => texts(chat)[2]).toBe('Rest.');
    if (fault) proxy.faults.set(/events/, fault);
    proxy.cutConnections();
    await reply.say(' Walk.');
    await eventually(() => texts(chat)[2]).toBe('Rest. Walk.');
    await reply.say(' Smile.');
    await reply.finish();
    await eventually(() => chat.replying).toBe(false);
    expect(texts(chat)).toEqual([DEFAULT_REPLY, '언제요?', 'Rest. Walk. Smile.']);
  },
);

it('shows the refund of a failed reply, and pays anew for its retry', async () => {
  const { chat, app } = await opened(await stack.member({ rights: 5 }));
  const reply = stack.model.hold();
  await chat.outbox.send('왜요?');
  await eventually(() => app.account.rights).toBe(4);
  await reply.cut();
  await eventually(() => [chat.messages[2]?.info.status, app.account.rights]).toEqual(['failed', 5]);
  await chat.retry(chat.messages[2].id);
  await eventually(() => [texts(chat)[2], app.account.rights]).toEqual([DEFAULT_REPLY, 4]);
});

it('shows the right coming back when the model hands over to the caring reply', async () => {
  const { chat, app } = await opened(await stack.member({ rights: 5 }));
  const reply = stack.model.hold();
  await chat.outbox.send('고양이는 누가 맡아 줄까요?');
  await eventually(() => app.account.rights).toBe(4);
  await reply.say('[CARE]');
  await reply.finish();
  await eventually(() => [chat.messages[2]?.info.kind, app.account.rights]).toEqual(['care', 5]);
});

it('pays once for a question that is sent again because its answer was lost', async () => {
  const { chat, proxy, person } = await opened(await stack.member({ rights: 5 }));
  proxy.faults.set(/sessions/, 'lose');
  proxy.cutConnections();
  await chat.outbox.send('들려요?');
  await chat.outbox.resend(chat.outbox.pending[0]);
  chat.outbox.takeBack(chat.outbox.pending[0]);
  await chat.outbox.sendDraft();
  expect(chat.outbox.pending).toMatchObject([{ text: '들려요?', unanswered: true }]);
  proxy.faults.clear();
  await chat.outbox.resend(chat.outbox.pending[0]);
  await eventually(() => texts(chat)).toEqual([DEFAULT_REPLY, '들려요?', DEFAULT_REPLY]);
  expect([chat.outbox.pending, await person.rights()]).toEqual([[], 4]);
});

it('pays once for a reading that is asked for again because its answer was lost', async () => {
  const { app, proxy, person, chat } = await opened(await stack.member({ rights: 6 }));
  const request = {
    type: 'sajuDeep',
    topic: 'love',
    tellerId: 'love',
    profileIds: chat.session!.profileIds,
  } as const;
  proxy.faults.set(/POST \/sessions$/, 'lose');
  await expect(app.conversations.start(request)).rejects.toMatchObject({ code: 'unreachable' });
  proxy.faults.clear();
  await app.conversations.start(request);
  expect(await person.rights()).toBe(3);
});

it('puts a refused question back in the draft', async () => {
  const { chat } = await opened(await stack.member());
  chat.outbox.setDraft('돈은요?');
  await expect(chat.outbox.sendDraft()).rejects.toMatchObject({ code: 'insufficient_rights' });
  expect([chat.outbox.draft, chat.outbox.pending]).toEqual(['돈은요?', []]);
});

it('starts with no network from the cache, with the draft and what was never sent', async () => {
  const { id, app, chat, proxy, device } = await opened(await stack.member({ rights: 5 }));
  proxy.faults.set(/./, 'drop');
  await chat.outbox.send('못 보낸 말');
  chat.outbox.setDraft('쓰던 말');
  await app.services.cache.shelf('unsent').ids();
  app.quit();

  const again = await (await device.launch()).open(id);
  expect([again.state, texts(again), again.outbox.draft]).toEqual(['ready', [DEFAULT_REPLY], '쓰던 말']);
  expect(again.outbox.pending).toMatchObject([{ text: '못 보낸 말', unanswered: true }]);
});

it.each([
  [
    'a new version of the cache',
    `UPDATE entries SET json = json_replace(json, '$[0]', 0) WHERE id = 'stamp'`,
  ],
  ['an unreadable value beside them', `UPDATE entries SET json = '{"cut' WHERE shelf = 'conversations'`],
])("opens the first release's drafts after %s", async (_, sql) => {
  const { id, app, device } = await opened(await stack.member());
  await app.services.cache.shelf('unsent').ids();
  app.quit();
  const database = await device.file.open();
  const stored =
    '{"draft":"쓰던 말","pending":[{"id":"a","text":"못 보낸 말","aside":false,"unanswered":true}]}';
  await database.runAsync(`INSERT INTO entries VALUES ('unsent', ?, ?)`, [id, stored]);
  await database.runAsync(sql, []);

  await (await device.launch()).open(id);
  const { outbox } = await (await device.launch()).open(id);
  expect(outbox).toMatchObject({ draft: '쓰던 말', pending: [{ text: '못 보낸 말' }] });
});

it('has the opening reading of 2,000 messages after one request, keeps it live, and shows it offline', async () => {
  const person = await stack.member();
  stack.model.next(fails(400));
  const { id } = await person.consult();
  await lengthenChat(stack, id, 2_000);
  const { app, chat, proxy, device } = await opened(person, id);
  expect(chat.opening?.info.status).toBe('failed');
  await chat.retry(chat.opening!.id);
  await eventually(() => [chat.opening?.text, chat.replying]).toEqual([DEFAULT_REPLY, false]);
  expect([chat.messages.length, proxy.count(/GET .*messages/)]).toEqual([30, 1]);
  await app.services.cache.shelf('conversations').ids();
  app.quit();

  proxy.faults.set(/./, 'drop');
  expect((await (await device.launch()).open(id)).opening?.text).toBe(DEFAULT_REPLY);
});

it("carries a guest's conversation and draft into an existing account", async () => {
  const member = await stack.member({ email: 'moon@example.com' });
  const { app, chat } = await opened(await stack.guest());
  stack.model.next(fails());
  await chat.outbox.send('첫 질문');
  await eventually(() => chat.messages[2]?.info.status).toBe('failed');
  chat.outbox.setDraft('다음 질문');
  await app.account.requestCode('moon@example.com');
  await app.account.signIn({
    email: 'moon@example.com',
    code: await stack.mailbox.codeFor('moon@example.com'),
  });
  await eventually(() => chat.messages[1].info.senderId).toBe(member.id);
  expect(chat.outbox.draft).toBe('다음 질문');
});

it('pages back to the opening reading, also from a cache that holds only the end', async () => {
  const { inviter, partner, id } = await openedRoom();
  for (let n = 0; n < 205; n++) await partner.ask(id, `${n}`, { aside: true });
  const all = [DEFAULT_REPLY, ...Array.from({ length: 205 }, (_, n) => `${n}`)];
  const { app, chat, device } = await opened(inviter, id);
  expect(texts(chat)).toEqual(all.slice(-30));
  while (chat.hasOlder) await chat.loadOlder();
  await partner.ask(id, 'last', { aside: true });
  await eventually(() => texts(chat)).toEqual([...all, 'last']);
  app.quit();

  const again = await (await device.launch()).open(id);
  expect(again.messages).toHaveLength(200);
  await again.loadOlder();
  expect([texts(again), again.hasOlder]).toEqual([[...all, 'last'], false]);
});

it('drops the messages of a partner who deleted their data', async () => {
  const { inviter, partner, id } = await openedRoom();
  await partner.ask(id, '지워질 말', { aside: true });
  const { app, chat } = await opened(inviter, id);
  expect(texts(chat)).toContain('지워질 말');
  await partner.call(routes.deleteMe);
  await eventually(() => texts(chat)).toEqual([DEFAULT_REPLY]);
  expect(JSON.stringify(await app.services.cache.shelf('conversations').get(id))).not.toMatch(
    /지워질 말|별님/,
  );
});

it('drops a room that was deleted while the app was closed', async () => {
  const { inviter, partner, id } = await openedRoom();
  const { app, device } = await opened(partner, id);
  expect(await app.services.cache.shelf('conversations').ids()).toEqual([id]);
  app.quit();
  await inviter.call(routes.deleteSession, { params: { id } });
  const { services } = await device.launch();
  await eventually(() => services.cache.shelf('conversations').ids()).toEqual([]);
});

it('drops a partner who deleted their data while the app was closed', async () => {
  const { inviter, partner, id } = await openedRoom();
  const { app, device } = await opened(inviter, id);
  expect(await app.services.cache.shelf('conversations').ids()).toEqual([id]);
  app.quit();
  await partner.call(routes.deleteMe);
  const { services } = await device.launch();
  await eventually(() => services.cache.shelf('conversations').ids()).toEqual([]);
});
