import { readFileSync, writeFileSync } from 'node:fs';
import { routes } from '@dalmasil/contract';
import { describe, expect, it, vi } from 'vitest';
import type { HistoryStore } from '../../app/src/store/HistoryStore';
import type { Person } from '../support/client';
import { addPastSessions } from '../support/pastSessions';
import { useStack } from '../support/useStack';
import { eventually, newDevice } from './device';
import { startProxy } from './proxy';

const stack = await useStack();

const idsIn = ({ rows }: HistoryStore) => rows.map(({ id }) => id);

async function deviceOf(person: Person) {
  const proxy = await startProxy(stack.url);
  const device = await newDevice(proxy.url, person);
  let app = await device.launch();
  await app.history.refresh();

  async function restart(network: 'online' | 'offline') {
    app.quit();
    await app.services.cache.shelf('any').ids();
    proxy.faults.clear();
    if (network === 'offline') proxy.faults.set(/./, 'drop');
    app = await device.launch();
    await eventually(() => app.connectivity.online).toBe(network === 'online');
    await app.history.refresh();
    return app.history;
  }
  return { app, history: app.history, file: device.file, proxy, restart };
}

async function openRoom() {
  const [inviter, partner] = await Promise.all([stack.member({ rights: 2 }), stack.member()]);
  const { id, inviteToken } = await inviter.createRoom();
  await partner.join(inviteToken);
  await inviter.settled(id);
  return { id, inviter, partner };
}

describe('a long history', () => {
  it('keeps the rows already paged in, and takes in what was added, moved and deleted', async () => {
    const person = await stack.member();
    const ids = await addPastSessions(stack, person, 1_350);
    const { history, proxy } = await deviceOf(person);
    while (history.rows.length < 1_300) await history.list.loadOlder();

    const [moved, deleted] = [ids[700], ids[1_250]];
    await stack.db.query(`update sessions set updated_at = now() - interval '1 minute' where id = $1`, [
      moved,
    ]);
    await person.call(routes.deleteSession, { params: { id: deleted } });
    const added = await person.consult();
    const pagesBefore = proxy.count(/^GET \/sessions\?/);
    await history.refresh();
    expect(proxy.count(/^GET \/sessions\?/)).toBe(pagesBefore + 1);

    await history.list.loadOlder();
    expect(idsIn(history)).toEqual([added.id, moved, ...ids.filter((id) => id !== moved && id !== deleted)]);
  });

  it('leaves no gap when more than a page has arrived', async () => {
    const person = await stack.member();
    const older = await addPastSessions(stack, person, 20);
    await stack.db.query(
      `update sessions set updated_at = updated_at - interval '1 year' where id = any($1)`,
      [older],
    );
    const { history } = await deviceOf(person);
    const newer = await addPastSessions(stack, person, 150);
    await history.refresh();
    await history.list.loadOlder();
    expect(idsIn(history)).toEqual([...newer, ...older]);
  });

  it('forgets the name of a partner who deleted their data, however far down the room is', async () => {
    const { id, inviter, partner } = await openRoom();
    await stack.db.query(`update sessions set updated_at = now() - interval '1 year' where id = $1`, [id]);
    await addPastSessions(stack, inviter, 150);
    const { history, restart } = await deviceOf(inviter);
    await history.list.loadOlder();
    expect(history.rows[150].names).toEqual(['달님', '별님']);

    await partner.call(routes.deleteMe);
    await restart('online');
    expect((await restart('offline')).rows[150].names).toEqual(['달님']);
  });
});

describe('offline', () => {
  it('lists a conversation that the app was closed in, and searches what was said in it', async () => {
    const person = await stack.member({ rights: 1 });
    const [past] = await addPastSessions(stack, person, 1);
    const { app, restart } = await deviceOf(person);
    const { id } = await person.consult();
    await person.ask(id, 'Berlin으로 이직할까요?');
    await app.open(id);

    const history = await restart('offline');
    await eventually(() => idsIn(history)).toEqual([id, past]);
    for (const [filter, expected] of [
      [{ text: ' 이직 '.normalize('NFD') }, [id]],
      [{ text: 'bERLIN' }, [id]],
      [{ text: '손님' }, [past]],
      [{ tellerId: 'daily' }, [past]],
      [{ kind: 'tarot' }, []],
    ] as const) {
      history.setFilter(filter);
      expect(idsIn(history)).toEqual(expected);
    }
  });

  it("does not bring back a room that History saw go, and leaves nothing of it in the partner's file", async () => {
    const { id, inviter, partner } = await openRoom();
    const { app, file, restart } = await deviceOf(partner);
    const room = app.conversations.get(id);
    const leaveScreen = room.watch();
    await eventually(() => readFileSync(file.path).includes('"kind":"opening"')).toBe(true);
    leaveScreen();

    await inviter.call(routes.deleteSession, { params: { id } });
    await app.history.refresh();
    expect(idsIn(await restart('offline'))).toEqual([]);
    expect(readFileSync(file.path).includes(id)).toBe(false);
  });

  it('rebuilds a damaged cache from the server', async () => {
    const person = await stack.member();
    const { id } = await person.consult();
    const device = await newDevice(stack.url, person);
    writeFileSync(device.file.path, 'rubbish'.repeat(1_000));
    const app = await device.launch();
    await eventually(() => app.fortunes.today && idsIn(app.history)).toEqual([id]);
    await eventually(() => readFileSync(device.file.path).includes(id)).toBe(true);
  });
});

it('finishes a deletion that the app was closed on, and hides the row until it can', async () => {
  const person = await stack.member();
  const [doomed, spared] = await addPastSessions(stack, person, 2);
  const { history, restart } = await deviceOf(person);
  history.deletions.schedule(doomed, () => {});
  history.deletions.schedule(spared, () => {});
  history.deletions.release(spared);

  expect(idsIn(await restart('offline'))).toEqual([spared]);
  expect(idsIn(await restart('online'))).toEqual([spared]);
  expect((await person.call(routes.listSessions)).items).toMatchObject([{ id: spared }]);
});

it.each(['quit', 'signOut'] as const)(
  'sends a deletion without waiting for its undo, on %s',
  async (leave) => {
    const person = await stack.member();
    const [id] = await addPastSessions(stack, person, 1);
    const { app, history } = await deviceOf(person);
    // A phone runs no timer once the app is out of sight.
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    app.snackbar.show('Deleted');
    history.deletions.schedule(id, () => {});
    vi.useRealTimers();

    await app[leave]();
    await eventually(async () => (await person.call(routes.listSessions)).items).toEqual([]);
    expect(app.snackbar.current).toBeNull();
  },
);

it('honours an undo that comes while History refreshes', async () => {
  const person = await stack.member();
  const [id] = await addPastSessions(stack, person, 1);
  const { history } = await deviceOf(person);
  history.deletions.schedule(id, () => {});
  const refreshing = history.refresh();
  history.deletions.release(id);
  await refreshing;
  expect((await person.call(routes.listSessions)).items).toMatchObject([{ id }]);
});

it("holds nothing of one account's history, search or fortune under the next", async () => {
  const person = await stack.member();
  await person.consult();
  const { app, history, file } = await deviceOf(person);
  history.setFilter({ text: '달님' });
  await eventually(() => app.fortunes.today && history.list.sessions.value?.items).toHaveLength(1);

  const late = Promise.all([history.refresh(), app.fortunes.refresh()]);
  await app.account.signOut();
  await app.account.requestCode('next@example.com');
  await app.account.signIn({
    email: 'next@example.com',
    code: await stack.mailbox.codeFor('next@example.com'),
  });
  await Promise.all([late, history.refresh()]);
  expect([history.filter, history.rows, history.latest, app.fortunes.today]).toEqual([
    {},
    [],
    undefined,
    undefined,
  ]);
  expect(readFileSync(file.path).includes(person.id)).toBe(false);
});
