import { routes } from '@dalmasil/contract';
import { afterEach, expect, it, vi } from 'vitest';
import { STAR } from '../support/client';
import { useStack } from '../support/useStack';
import { eventually, newDevice } from './device';
import { startProxy } from './proxy';

const stack = await useStack();
afterEach(() => void vi.useRealTimers());

async function launched() {
  const person = await stack.member();
  const profile = await person.addProfile();
  const proxy = await startProxy(stack.url);
  const device = await newDevice(proxy.url, person);
  const app = await device.launch();
  await eventually(() => app.fortunes.today).toBeDefined();
  return { person, profile, proxy, device, app, savedIds: app.services.cache.shelf('fortunes').ids };
}

it("keeps the last day's fortune, with its date, until the next can be fetched", async () => {
  const { app, proxy, device, savedIds } = await launched();
  const fetchedOn = app.fortunes.day;
  app.quit();
  await savedIds();

  const DAY_MS = 86_400_000;
  vi.setSystemTime(Date.now() + DAY_MS);
  proxy.faults.set(/./, 'drop');
  const { fortunes, connectivity } = await device.launch();
  await eventually(() => !connectivity.online && fortunes.today?.date).toBe(fetchedOn);
  expect(fortunes.day).not.toBe(fetchedOn);

  proxy.faults.clear();
  await connectivity.check();
  await eventually(() => fortunes.today?.date).toBe(fortunes.day);
});

it("never shows the old birth's fortune for an edited profile", async () => {
  const { app, person, profile, proxy } = await launched();
  proxy.faults.set(/^GET \/fortune/, 'drop');
  await app.profiles.update(profile.id, { ...STAR, name: '달님', isSelf: true });
  await app.fortunes.refresh();
  expect(app.fortunes.today).toBeUndefined();

  proxy.faults.clear();
  await app.fortunes.refresh();
  expect(app.fortunes.today).toEqual(
    await person.call(routes.getFortune, { query: { profileId: profile.id } }),
  );
});

it("drops a deleted profile's fortunes from the cache", async () => {
  const { app, profile, savedIds } = await launched();
  await app.fortunes.of(profile, { scope: 'month', date: '2030-01-01' }).load();
  expect(await savedIds()).toHaveLength(2);
  await app.profiles.remove(profile.id);
  await eventually(savedIds).toEqual([]);
  expect(app.fortunes.today).toBeUndefined();
});
