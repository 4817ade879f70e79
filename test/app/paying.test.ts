import { COSTS } from '@dalmasil/contract';
import { expect, it } from 'vitest';
import { useStack } from '../support/useStack';
import { newDevice } from './device';
import { startProxy } from './proxy';

const stack = await useStack();

it('pays once for a request that the app was closed on, and again for the next like it', async () => {
  const [person, proxy] = await Promise.all([stack.member({ rights: 6 }), startProxy(stack.url)]);
  const request = { tellerId: 'love', profileId: (await person.addProfile()).id } as const;
  const device = await newDevice(proxy.url, person);
  const closed = await device.launch();
  proxy.faults.set(/POST \/rooms/, 'lose');
  await expect(closed.conversations.createRoom(request)).rejects.toMatchObject({ code: 'unreachable' });
  closed.quit();
  proxy.faults.clear();

  const app = await device.launch();
  await app.conversations.createRoom(request);
  expect(await person.rights()).toBe(6 - COSTS.compatRoom);
  await app.conversations.createRoom(request);
  expect(await person.rights()).toBe(6 - 2 * COSTS.compatRoom);
});
