import { routes } from '@dalmasil/contract';
import { afterEach, expect, it, vi } from 'vitest';
import { ApiClient } from '../../app/src/services/api/ApiClient';
import type { WidgetFace } from '../../app/src/widget/face';
import { FortuneWidget } from '../../app/src/widget/FortuneWidget';
import { useStack } from '../support/useStack';
import { eventually, newDevice } from './device';
import { startProxy } from './proxy';

const stack = await useStack();
const setKoreaClock = (time: string) => stack.clock.set(`${time}:00+09:00`);
const withPlainSpaces = (face: WidgetFace) => ({ ...face, line: face.line.normalize('NFKC') });
afterEach(stack.clock.reset);

async function newPhone() {
  const [person, proxy] = await Promise.all([stack.guest(), startProxy(stack.url)]);
  const profile = await person.addProfile();
  const { vault, launch } = await newDevice(proxy.url, person);
  const newClient = (apiUrl = proxy.url) => new ApiClient({ apiUrl, fetch, vault });
  const drawn: WidgetFace[] = [];
  return {
    proxy,
    profile,
    vault,
    launch,
    newClient,
    drawn,
    shown: () => drawn.at(-1)!,
    fortuneOn: (date?: string) =>
      newClient(stack.url).call(routes.getFortune, { query: { profileId: profile.id, date } }),
    /** Each background run is a new process, with only the vault to go on. */
    newWidget: () =>
      new FortuneWidget(
        (face) => void drawn.push(withPlainSpaces(face)),
        newClient(),
        vault,
        stack.platform.now,
      ),
  };
}

async function widgetAddedOnMarch9() {
  setKoreaClock('2027-03-09T21:00');
  const phone = await newPhone();
  const entry = await phone.fortuneOn();
  await phone.newWidget().update({ entry, locale: 'ko' });
  return { ...phone, entry };
}

it("check 11: offline the next day, the widget shows the previous day's entry with its date", async () => {
  const { proxy, entry, shown, newWidget, fortuneOn } = await widgetAddedOnMarch9();
  const march9 = { date: '3월 9일', dateLine: '3월 9일 화요일', score: entry.score, line: entry.headline.ko };

  setKoreaClock('2027-03-10T00:04');
  await newWidget().refresh();
  expect(proxy.count(/./)).toBe(0);
  expect(shown()).toMatchObject(march9);

  setKoreaClock('2027-03-10T00:06');
  proxy.faults.set(/./, 'drop');
  await expect(newWidget().refresh()).rejects.toMatchObject({ code: 'unreachable' });
  expect(shown()).toMatchObject(march9);
  expect(withPlainSpaces(await newWidget().face())).toMatchObject(march9);

  proxy.faults.clear();
  await newWidget().refresh();
  const march10 = await fortuneOn('2027-03-10');
  expect(shown()).toMatchObject({ date: '3월 10일', score: march10.score, line: march10.headline.ko });

  const requests = proxy.count(/./);
  setKoreaClock('2027-03-10T23:59');
  await newWidget().refresh();
  expect(proxy.count(/./)).toBe(requests);
});

it('stays signed in while the app and a background run renew the tokens together', async () => {
  const { newWidget, newClient, shown } = await widgetAddedOnMarch9();
  for (const day of [10, 11, 12, 13]) {
    setKoreaClock(`2027-03-${day}T00:05`);
    await Promise.all([newWidget().refresh(), newClient().call(routes.getMe), newWidget().refresh()]);
    expect(shown().date).toBe(`3월 ${day}일`);
  }
});

it("keeps a background run's entry when the app offers an older one from its cache", async () => {
  const { newWidget, entry, shown } = await widgetAddedOnMarch9();
  setKoreaClock('2027-03-10T07:00');
  await newWidget().refresh();
  await newWidget().update({ entry, locale: 'en' });
  expect(shown().date).toBe('Mar 10');
});

it("drops a day ahead that a phone's wrong clock put there", async () => {
  const { newWidget, fortuneOn, shown } = await widgetAddedOnMarch9();
  await newWidget().update({ entry: await fortuneOn('2027-04-01') });
  await newWidget().refresh();
  expect(shown().date).toBe('3월 9일');
});

it('stays empty when the user signs out during a background run', async () => {
  const { newWidget, shown } = await widgetAddedOnMarch9();
  setKoreaClock('2027-03-10T00:06');
  const widget = newWidget();
  await Promise.all([widget.refresh(), widget.update({ entry: null })]);
  expect(shown()).not.toHaveProperty('score');
});

it.each(['deleteMe', 'deleteProfile'] as const)('empties after %s on another device', async (route) => {
  const { newWidget, newClient, profile, shown } = await widgetAddedOnMarch9();
  await newClient().call(routes[route], { params: profile });
  setKoreaClock('2027-03-10T00:06');
  await newWidget().refresh();
  expect(shown()).not.toHaveProperty('score');
});

it('changes nothing while the keychain is locked', async () => {
  const { newWidget, vault, drawn, shown } = await widgetAddedOnMarch9();
  setKoreaClock('2027-03-10T00:06');
  const widget = newWidget();
  const locked = vi.spyOn(vault, 'read').mockRejectedValue(new Error('Locked'));
  await expect(widget.refresh()).rejects.toThrow('Locked');
  await expect(widget.update({ entry: null })).rejects.toThrow('Locked');
  expect(drawn).toHaveLength(1);

  locked.mockRestore();
  await widget.refresh();
  expect(shown().date).toBe('3월 10일');
});

it('follows the running app: its fortune, a restart, its language and signing out', async () => {
  const { launch, newWidget, fortuneOn, vault, drawn, shown } = await newPhone();
  const { score, headline } = await fortuneOn();
  const first = await launch({ widget: newWidget() });
  await eventually(shown).toMatchObject({ score, line: headline.ko });
  first.quit();

  drawn.length = 0;
  const app = await launch({ widget: newWidget() });
  app.preferences.update({ language: 'en' });
  await eventually(shown).toMatchObject({ score, line: headline.en });
  expect(drawn.filter((face) => face.score !== score)).toEqual([]);

  await app.account.signOut();
  await eventually(() => shown().line).toBe('Tap to see your daily fortune');
  expect(await vault.read('widget')).toEqual({ entry: null, locale: 'en' });
});
