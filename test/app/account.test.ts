import { readFileSync } from 'node:fs';
import { routes } from '@dalmasil/contract';
import { when } from 'mobx';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { Cache } from '../../app/src/services/cache/Cache';
import { MOON } from '../support/client';
import { addPastSessions } from '../support/pastSessions';
import { useStack } from '../support/useStack';
import { eventually, newDevice, sqliteFile } from './device';
import { startProxy } from './proxy';

const stack = await useStack();
const expireAccessTokens = () => stack.clock.advance(60 * 60_000);
afterEach(stack.clock.reset);

async function signedIn() {
  const [person, proxy] = await Promise.all([stack.member({ rights: 2 }), startProxy(stack.url)]);
  const session = await person.consult();
  const device = await newDevice(proxy.url, person);
  const app = await device.launch();
  await eventually(() => app.profiles.all).toHaveLength(1);
  return { person, proxy, session, device, app };
}

it('gives a refusal as a typed error', async () => {
  const { app } = await signedIn();
  await expect(
    app.api.call(routes.computePillars, { body: { ...MOON, birthDate: '1899-01-01' } }),
  ).rejects.toMatchObject({
    code: 'invalid_input',
    problem: { reason: 'before-1900' },
  });
});

it('refreshes once, however many requests and streams failed together', async () => {
  const { app, proxy, session } = await signedIn();
  expireAccessTokens();
  await Promise.all([
    ...Array.from({ length: 8 }, () => app.api.call(routes.getMe)),
    app.api.openStream(routes.watchSession, { params: session, query: {} }, new AbortController().signal),
  ]);
  expect(proxy.count(/refresh/)).toBe(1);
});

it('keeps two tabs signed in while both refresh, again and again', async () => {
  const { app, device, person } = await signedIn();
  const tabs = [app, await device.launch()];
  for (let round = 0; round < 4; round++) {
    expireAccessTokens();
    const users = await Promise.all(tabs.map(({ api }) => api.call(routes.getMe)));
    expect(users.map(({ id }) => id)).toEqual([person.id, person.id]);
  }
});

it.each(['drop', 'lose'] as const)('signs nobody out when the network fails a refresh: %s', async (fault) => {
  const { app, proxy, person } = await signedIn();
  proxy.faults.set(/refresh/, fault);
  expireAccessTokens();
  await expect(app.api.call(routes.getMe)).rejects.toMatchObject({ code: 'unreachable' });
  proxy.faults.clear();
  await eventually(() => app.api.call(routes.getMe)).toMatchObject({ id: person.id });
  expect(app.account.prompt).toBeNull();
});

it('asks for a sign-in when the refresh is refused', async () => {
  const { app, person, device } = await signedIn();
  await person.call(routes.deleteMe);
  await expect(app.api.call(routes.getMe)).rejects.toMatchObject({ code: 'unauthorized' });
  expect([app.account.user, app.account.prompt, await device.vault.read('credentials')]).toEqual([
    null,
    'expired',
    null,
  ]);
});

it('clears the phone on sign-out, even offline', async () => {
  const { app, proxy, device, session } = await signedIn();
  (await app.open(session.id)).outbox.setDraft('달님의 비밀');
  const holdsName = () => readFileSync(device.file.path).includes('달님');
  await eventually(holdsName).toBe(true);
  proxy.faults.set(/./, 'drop');
  await app.account.signOut();
  expect([holdsName(), app.profiles.all, await device.vault.read('user')]).toEqual([false, [], null]);
});

it('counts an unreachable API as offline, and catches up by itself', async () => {
  const { app, proxy, person } = await signedIn();
  proxy.faults.set(/./, 'drop');
  await app.account.refresh();
  await eventually(() => app.connectivity.online).toBe(false);
  await stack.grant(person, 3);
  proxy.faults.clear();
  await eventually(() => [app.connectivity.online, app.account.rights]).toEqual([true, 5]);
});

it('counts a network that swallows requests as offline, before they time out', async () => {
  const { app, proxy } = await signedIn();
  proxy.faults.set(/./, 'hang');
  const request = app.api.call(routes.getMe).catch(() => 'timed out');
  const verdict = app.connectivity.check().then(() => app.connectivity.online);
  expect(await Promise.race([request, verdict])).toBe(false);
});

it('redraws nothing for a user that has not changed', async () => {
  const { account } = (await signedIn()).app;
  await account.refresh();
  const held = account.user;
  await account.refresh();
  expect(account.user).toBe(held);
});

it('keeps the chosen language, and has the tellers follow it', async () => {
  const { app, device, person } = await signedIn();
  app.preferences.update({ language: 'en' });
  await eventually(() => person.call(routes.getMe)).toMatchObject({ locale: 'en' });
  expect((await device.launch()).preferences.locale).toBe('en');
});

it('lets the next account save a profile whose answer the last one lost', async () => {
  const { app, proxy } = await signedIn();
  const input = { ...MOON, name: '별님', isSelf: false };
  proxy.faults.set(/POST .*profiles/, 'lose');
  await expect(app.profiles.create(input)).rejects.toMatchObject({ code: 'unreachable' });
  proxy.faults.clear();
  await app.account.signOut();
  expect((await app.profiles.create(input)).userId).toBe(app.account.userId);
});

it('catches up when a guest signs up, although their id stays', async () => {
  const email = 'returning@example.com';
  const former = await stack.member({ email });
  await former.call(routes.checkIn);
  await former.call(routes.deleteMe);
  const app = await (await newDevice(stack.url, await stack.guest())).launch();
  await eventually(() => app.earning.summary.value?.checkIns).toEqual([]);

  await app.account.requestCode(email);
  await app.account.signIn({ email, code: await stack.mailbox.codeFor(email) });
  await eventually(() => app.earning.checkedIn).toBe(true);
});

it("keeps a guest's consent and draft when their old tokens are refused in the middle of signing up", async () => {
  const [guest, email] = [await stack.guest(), 'slow@example.com'];
  const device = await newDevice(stack.url, guest);
  const app = await device.launch();
  const chat = await app.open((await guest.consult()).id);
  app.preferences.update({ consented: true });
  chat.outbox.setDraft('네 번째 질문');
  await app.account.requestCode(email);

  const write = device.vault.write.bind(device.vault);
  vi.spyOn(device.vault, 'write').mockImplementation(async (key, value) => {
    if (key === 'credentials') await app.profiles.list.load();
    await write(key, value);
  });
  await app.account.signIn({ email, code: await stack.mailbox.codeFor(email) });
  expect([chat.gone, chat.outbox.draft, app.preferences.consented]).toEqual([false, '네 번째 질문', true]);
});

it("carries a guest's saved drafts and deletions into an existing account", async () => {
  const email = 'existing@example.com';
  const [guest, member] = [await stack.guest(), await stack.member({ email })];
  const { id } = await guest.consult();
  const [deleted] = await addPastSessions(stack, guest, 1);
  const app = await (await newDevice(stack.url, guest)).launch();
  await app.history.refresh();
  const drafts = app.services.cache.shelf('unsent');
  await drafts.set('not opened since the launch', { draft: '쓰던 말', pending: [] });
  await app.account.requestCode(email);
  const code = await stack.mailbox.codeFor(email);

  app.history.deletions.schedule(deleted, () => {});
  await app.account.signIn({ email, code });
  expect(await drafts.ids()).toEqual(['not opened since the launch']);
  await eventually(async () => (await member.call(routes.listSessions)).items).toMatchObject([{ id }]);
});

describe('two tabs', () => {
  it('share one guest, although both were opened before there was any', async () => {
    const device = await newDevice(stack.url);
    const [first, second] = [await device.launch(), await device.launch()];
    const { userId } = await first.profiles.create({ ...MOON, name: '달님', isSelf: true });
    expect(await second.profiles.create({ ...MOON, name: '별님', isSelf: false })).toMatchObject({ userId });
  });

  it('show nothing of a member once the other tab has signed somebody else in', async () => {
    const { app: hidden, device, session } = await signedIn();
    const chat = await hidden.open(session.id);
    chat.outbox.setDraft('달님의 비밀');
    hidden.quit();

    const email = 'sibling@example.com';
    const { account } = await device.launch({ cache: new Cache(sqliteFile()) });
    await account.signOut();
    await account.requestCode(email);
    await account.signIn({ email, code: await stack.mailbox.codeFor(email) });

    hidden.comeBack();
    await when(() => hidden.account.userId === account.userId);
    expect([chat.messages, await hidden.services.cache.shelf('unsent').ids()]).toEqual([[], []]);
  });
});
