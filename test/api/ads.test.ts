import { randomUUID } from 'node:crypto';
import { routes } from '@dalmasil/contract';
import { describe, expect, it } from 'vitest';
import { createLocalAdNetwork } from '../../dev/server/commerce/adNetwork';
import { refusal } from '../support/client';
import { useCommerce } from '../support/useCommerce';

const { stack, local, callBack, watchAd } = await useCommerce();
const { adNetwork } = local;

const viewOf = ({ id }: { id: string }) => ({ user_id: id, custom_data: randomUUID() });

describe('a rewarded view', () => {
  it("is pending until the network's signed callback comes, and then gives +1", async () => {
    const member = await stack.member();
    const view = viewOf(member);
    const confirm = () => member.call(routes.confirmAd, { body: { viewId: view.custom_data } });
    expect(await confirm()).toEqual({ status: 'pending', rights: 0 });

    expect(await callBack(adNetwork.sign({ ...view, reward_amount: '100' }))).toBe(200);
    expect(await confirm()).toEqual({ status: 'granted', rights: 1 });
    expect(await confirm()).toEqual({ status: 'granted', rights: 1 });
    expect(await member.ledger()).toMatchObject([{ delta: 1, reason: 'ad' }]);
    expect(await member.call(routes.getEarnings)).toMatchObject({ adsLeft: 4 });
  });

  it('counts once when its callback comes 50 times, and each gets a 200', async () => {
    const member = await stack.member();
    const query = adNetwork.sign(viewOf(member));
    const statuses = await Promise.all(Array.from({ length: 50 }, () => callBack(query)));
    expect(new Set(statuses)).toEqual(new Set([200]));
    expect(await member.rights()).toBe(1);
  });

  it('counts once under two transaction ids', async () => {
    const member = await stack.member();
    await watchAd(member, 'same-view');
    expect(await watchAd(member, 'same-view')).toEqual({ status: 'granted', rights: 1 });
  });

  it("is nobody else's to confirm", async () => {
    const [viewer, other] = await Promise.all([stack.member(), stack.member()]);
    await watchAd(viewer, 'mine');
    expect(await other.call(routes.confirmAd, { body: { viewId: 'mine' } })).toEqual({
      status: 'pending',
      rights: 0,
    });
  });

  it('earns a guest nothing', async () => {
    const guest = await stack.guest();
    expect(await refusal(watchAd(guest))).toMatchObject({ code: 'signup_required' });
    expect(await guest.rights()).toBe(0);
  });
});

describe('the cap', () => {
  it('lets exactly 5 of 50 simultaneous views through', async () => {
    const member = await stack.member();
    const views = await Promise.all(Array.from({ length: 50 }, () => watchAd(member)));
    expect(views.filter(({ status }) => status === 'granted')).toHaveLength(5);
    expect(views.filter(({ status }) => status === 'capped')).toHaveLength(45);
    expect(await member.call(routes.getEarnings)).toMatchObject({ rights: 5, adsLeft: 0 });
  });

  it('lifts at midnight in Korea, but not for a replay of a capped view', async () => {
    stack.clock.set('2027-03-09T23:55:00+09:00');
    const member = await stack.member();
    await Promise.all(Array.from({ length: 5 }, () => watchAd(member)));
    const sixth = adNetwork.sign(viewOf(member));
    await callBack(sixth);

    stack.clock.set('2027-03-10T00:00:00+09:00');
    await callBack(sixth);
    expect(await member.rights()).toBe(5);
    expect(await watchAd(member)).toEqual({ status: 'granted', rights: 6 });
  });
});

describe('a callback', () => {
  it('is refused when it is unsigned, changed, or signed by another key', async () => {
    const [member, other] = await Promise.all([stack.member(), stack.member()]);
    const query = adNetwork.sign(viewOf(member));
    const stranger = createLocalAdNetwork('').sign(viewOf(member));
    const forgeries = [
      '',
      '%E0%A4%A&signature=%&key_id=1',
      query.replace(/&signature=.*/, ''),
      query.replace(member.id, other.id),
      query.replace(/signature=[^&]+/, 'signature=AAAA'),
      `${query}&user_id=${other.id}`,
      stranger,
      stranger.replace(/key_id=\d+/, /key_id=\d+/.exec(query)![0]),
    ];
    expect(await Promise.all(forgeries.map(callBack))).toEqual(forgeries.map(() => 400));
    expect([await member.rights(), await other.rights()]).toEqual([0, 0]);
  });

  it("earns nothing for another publisher's unit, even with ours hidden in its custom data", async () => {
    const member = await stack.member();
    const ours = /ad_unit=\d+/.exec(adNetwork.sign({}))![0];
    const foreign = adNetwork.sign({
      user_id: member.id,
      ad_unit: '42',
      custom_data: `x&${ours}&custom_data=view`,
    });
    const regrouped = foreign
      .replace(/%26|%3D/g, decodeURIComponent)
      .replace('&ad_unit=42&custom_data=x', (text) => encodeURIComponent(text));

    expect(await callBack(adNetwork.sign({ ...viewOf(member), ad_unit: '42' }))).toBe(200);
    expect([await callBack(foreign), await callBack(regrouped)]).toEqual([200, 200]);
    expect(await member.rights()).toBe(0);
  });

  it("gets a 200 when it names no user, as the console's test does, or a deleted one", async () => {
    expect(await callBack(adNetwork.sign({ ad_unit: '1234567890' }))).toBe(200);
    expect(await callBack(adNetwork.sign(viewOf({ id: randomUUID() })))).toBe(200);
  });

  it('under a new key gets a 503 while the key list is down, and counts on a later try', async () => {
    const member = await stack.member();
    await watchAd(member);
    local.setDown(/verifier-keys/);
    expect(await watchAd(member)).toEqual({ status: 'granted', rights: 2 });

    adNetwork.rotateKey();
    const query = adNetwork.sign(viewOf(member));
    await expect.poll(() => callBack(query), { timeout: 20_000 }).toBe(503);
    local.setDown(null);
    expect(await callBack(query)).toBe(200);
    expect(await member.rights()).toBe(3);
  });
});
