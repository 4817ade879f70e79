import { expect, it, vi } from 'vitest';
import { RecordingPush } from '../fakes/push';
import { useStack } from '../support/useStack';
import { eventually, newDevice } from './device';
import { startProxy } from './proxy';

// To run the widget's task, iOS starts the whole app out of sight, and the user opens that same process later.

const stack = await useStack();
const UNSEEN = { foreground: false };

async function usedPhone() {
  const [person, proxy] = await Promise.all([stack.member(), startProxy(stack.url)]);
  await person.addProfile();
  const device = await newDevice(proxy.url, person);
  const push = new RecordingPush();
  const app = await device.launch({ push });
  await app.morning!.switchOn();
  await eventually(() => push.scheduled && app.fortunes.today).toBeTruthy();
  app.quit();
  await app.services.cache.shelf('any').ids();
  return { person, proxy, device, push };
}

it('asks nothing while out of sight, and catches up when it is opened', async () => {
  const { person, device } = await usedPhone();
  const proxy = await startProxy(stack.url);
  const app = await device.launch({ apiUrl: proxy.url }, UNSEEN);
  await stack.grant(person, 3);
  expect([app.config.loading, proxy.count(/./)]).toEqual([false, 0]);
  app.comeBack();
  await eventually(() => app.account.rights).toBe(3);
});

it('keeps the account, the notification and the widget of a phone that was still locked, even offline', async () => {
  const { person, proxy, device, push } = await usedPhone();
  const [cancel, widget] = [vi.spyOn(push, 'cancel'), { update: vi.fn(async () => {}) }];
  const lock = vi
    .spyOn(device.vault, 'read')
    .mockRejectedValue(new Error('User interaction is not allowed.'));
  proxy.faults.set(/./, 'drop');
  const app = await device.launch({ push, widget }, UNSEEN);

  lock.mockRestore();
  app.comeBack();
  await eventually(() => app.fortunes.today).toBeDefined();
  expect([app.account.userId, app.preferences.morningOn]).toEqual([person.id, true]);
  expect(cancel).not.toHaveBeenCalled();
  expect(widget.update).not.toHaveBeenCalledWith(expect.objectContaining({ entry: null }));
});
