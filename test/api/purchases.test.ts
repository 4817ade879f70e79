import { generateKeyPairSync } from 'node:crypto';
import { routes } from '@dalmasil/contract';
import { afterAll, describe, expect, it } from 'vitest';
import { startLocalCommerce } from '../../dev/server/commerce';
import { createCommerce, NO_COMMERCE } from '../../server/src/rights/commerce';
import { type Person, refusal } from '../support/client';
import { startStack } from '../support/stack';
import { useCommerce } from '../support/useCommerce';

const { stack, local, redeem, notify } = await useCommerce({
  PURCHASE_TESTERS: 'appStore@Example.com, googlePlay@example.com,notices@example.com',
});
const { appStore, googlePlay } = local;
const { jobs } = stack.platform;
/** Stores with keys of their own, which this server was not told to trust. */
const strangers = await startLocalCommerce({ serverUrl: () => stack.url });
afterAll(() => strangers.close());

const INVALID = { status: 400, code: 'invalid_receipt' };
const spendThree = (member: Person) => member.consult({ type: 'sajuDeep', topic: 'wealth' });
const deltas = async (member: Person) => (await member.ledger()).map(({ delta }) => delta).reverse();

describe.each(['appStore', 'googlePlay'] as const)('a receipt from %s', (store) => {
  const test = { appStore: { environment: 'Sandbox' }, googlePlay: { purchaseType: 0 } }[store];

  it('grants its pack', async () => {
    const member = await stack.member();
    expect(await redeem(member, store, local[store].sell(member.id, 'rights_30'), 'rights_30')).toMatchObject(
      {
        purchase: { userId: member.id, packId: 'rights_30', amountKRW: 5_500, status: 'paid' },
        granted: 30,
        rights: 30,
      },
    );
    expect(await member.ledger()).toMatchObject([{ delta: 30, reason: 'purchase', item: 'rights_30' }]);
  });

  it('grants once when it is sent 50 times to two instances', async () => {
    const member = await stack.member();
    const second = await stack.addInstance();
    const receipt = local[store].sell(member.id, 'rights_10');
    const answers = await Promise.allSettled(
      Array.from({ length: 50 }, (_, n) => redeem(n % 2 ? member : member.on(second), store, receipt)),
    );
    await second.stop();
    const outcomes = answers.map((answer) =>
      answer.status === 'fulfilled' ? answer.value.granted : answer.reason.code,
    );
    expect(outcomes.sort()).toEqual([10, ...Array(49).fill('receipt_used')]);
    expect(await member.rights()).toBe(10);
  });

  it('grants every pack of its quantity', async () => {
    const member = await stack.member();
    const receipt = local[store].sell(member.id, 'rights_10', { quantity: 3 });
    expect(await redeem(member, store, receipt)).toMatchObject({ granted: 30 });
  });

  it("is refused from anyone but its buyer, and stays the buyer's", async () => {
    const [buyer, other, guest] = await Promise.all([stack.member(), stack.member(), stack.guest()]);
    const receipt = local[store].sell(buyer.id.toUpperCase(), 'rights_10');
    expect(await refusal(redeem(other, store, receipt))).toMatchObject(INVALID);
    expect(await refusal(redeem(guest, store, receipt))).toMatchObject({ code: 'signup_required' });
    expect(await redeem(buyer, store, receipt)).toMatchObject({ granted: 10 });
    expect(await refusal(redeem(other, store, receipt))).toMatchObject(INVALID);
    expect(await other.rights()).toBe(0);
  });

  it("is refused when it is made up, names no buyer, or is a stand-in's", async () => {
    const member = await stack.member();
    const receipts = ['paid', '..', '../../voidedpurchases?', 'a.b.c', 'x'.repeat(20_000)];
    receipts.push(local[store].sell('', 'rights_10'), strangers[store].sell(member.id, 'rights_10'));
    for (const receipt of receipts)
      expect(await refusal(redeem(member, store, receipt))).toMatchObject(INVALID);
    expect(await stack.db.query('select from purchases where user_id = $1', [member.id])).toEqual([]);
  });

  it('counts as a test purchase only for a named account', async () => {
    const member = await stack.member();
    const tester = await stack.member({ email: `${store.toLowerCase()}@example.com` });
    const buy = (person: Person) => redeem(person, store, local[store].sell(person.id, 'rights_10', test));
    expect(await refusal(buy(member))).toMatchObject(INVALID);
    expect(await buy(tester)).toMatchObject({ granted: 10 });
  });
});

describe('an App Store transaction', () => {
  it.each([
    { bundleId: 'example.other' },
    { productId: 'something_else' },
    { environment: 'Xcode' },
    { environment: 'LocalTesting' },
  ])('is refused with %o', async (fields) => {
    const member = await stack.member();
    const receipt = appStore.sell(member.id, 'rights_10', fields);
    expect(await refusal(redeem(member, 'appStore', receipt))).toMatchObject(INVALID);
  });

  it('is refused with its payload swapped or its signature taken off', async () => {
    const member = await stack.member();
    const [header, , signature] = appStore.sell(member.id, 'rights_10').split('.');
    const [, payload] = appStore.sell(member.id, 'rights_70').split('.');
    const noAlgorithm = Buffer.from(Buffer.from(header, 'base64url').toString().replace('ES256', 'none'));
    for (const receipt of [
      `${header}.${payload}.${signature}`,
      `${noAlgorithm.toString('base64url')}.${payload}.`,
    ]) {
      expect(await refusal(redeem(member, 'appStore', receipt, 'rights_70'))).toMatchObject(INVALID);
    }
  });

  it('grants the pack that Apple signed, at the price that Apple took', async () => {
    const member = await stack.member();
    const receipt = appStore.sell(member.id, 'rights_10', { price: 1_900_000 });
    expect(await redeem(member, 'appStore', receipt, 'rights_70')).toMatchObject({
      purchase: { packId: 'rights_10', amountKRW: 1_900 },
      granted: 10,
    });
  });

  it('grants nothing once it is revoked', async () => {
    const member = await stack.member();
    const receipt = appStore.sell(member.id, 'rights_10', { revocationDate: Date.now() });
    expect(await redeem(member, 'appStore', receipt)).toMatchObject({
      purchase: { status: 'refunded' },
      rights: 0,
    });
  });

  it('is put off, not refused, while its certificates cannot be checked', async () => {
    const receipt = strangers.appStore.sell('', 'rights_10');
    const verify = () =>
      strangers.commerce.stores.appStore!.verify({ store: 'appStore', packId: 'rights_10', receipt });
    strangers.setDown(/ocsp/);
    await expect(verify()).rejects.toMatchObject({ code: 'unavailable' });
    strangers.setDown(null);
    expect(await verify()).toMatchObject({ status: 'paid' });
  });
});

describe('an App Store notice', () => {
  async function buyer() {
    const member = await stack.member();
    const receipt = appStore.sell(member.id, 'rights_10');
    const { purchase } = await redeem(member, 'appStore', receipt);
    return { member, receipt, purchase };
  }

  it('of a refund takes the pack back once, and its receipt grants no more', async () => {
    const { member, receipt } = await buyer();
    await stack.grant(member, 25);
    const refund = appStore.notice('REFUND', receipt);
    expect(await Promise.all([notify(refund), notify(refund), notify(refund)])).toEqual([200, 200, 200]);
    expect(await redeem(member, 'appStore', receipt)).toMatchObject({
      purchase: { status: 'refunded' },
      granted: 0,
    });
    const [takenBack, , bought] = await member.ledger();
    expect(takenBack).toMatchObject({ delta: -10, reason: 'refund', item: 'rights_10', refId: bought.refId });
    expect(await member.rights()).toBe(25);
  });

  it('of a refund stops at zero, and its reversal returns just what was taken', async () => {
    const { member, receipt } = await buyer();
    await spendThree(member);
    for (const type of ['REFUND', 'REFUND_REVERSED', 'REFUND_REVERSED', 'REFUND']) {
      await notify(appStore.notice(type, receipt));
    }
    expect(await deltas(member)).toEqual([10, -3, -7, 7, -7]);
  });

  it('of a prorated refund takes back only that share', async () => {
    const member = await stack.member();
    const receipt = appStore.sell(member.id, 'rights_10', { quantity: 3 });
    await redeem(member, 'appStore', receipt);
    const oneOfThree = { revocationType: 'REFUND_PRORATED', revocationPercentage: 33_333 };
    await notify(appStore.notice('REFUND', receipt, Date.now(), oneOfThree));
    await notify(appStore.notice('REFUND_REVERSED', receipt));
    expect(await deltas(member)).toEqual([30, -10, 10]);
  });

  it('that comes after a later one changes nothing', async () => {
    const { member, receipt } = await buyer();
    await notify(appStore.notice('REFUND_REVERSED', receipt, Date.now() + 120_000));
    await notify(appStore.notice('REFUND', receipt, Date.now() + 60_000));
    expect(await deltas(member)).toEqual([10]);
  });

  it('of a refund holds against a receipt that comes afterwards', async () => {
    const member = await stack.member({ rights: 4 });
    const receipt = appStore.sell(member.id, 'rights_10');
    await notify(appStore.notice('REFUND', receipt));
    expect(await redeem(member, 'appStore', receipt)).toMatchObject({ granted: 0, rights: 4 });
    await notify(appStore.notice('REFUND_REVERSED', receipt));
    expect(await member.rights()).toBe(14);
  });

  it('of a charge grants a pack whose receipt never came', async () => {
    const member = await stack.member();
    const receipt = appStore.sell(member.id, 'rights_10');
    await notify(appStore.notice('ONE_TIME_CHARGE', receipt));
    expect(await member.rights()).toBe(10);
    expect((await refusal(redeem(member, 'appStore', receipt))).code).toBe('receipt_used');
    expect(await member.rights()).toBe(10);
  });

  it('from the sandbox counts only for a named account', async () => {
    const people = [await stack.member(), await stack.member({ email: 'notices@example.com' })];
    for (const { id } of people) {
      const receipt = appStore.sell(id, 'rights_10', { environment: 'Sandbox' });
      expect(await notify(appStore.notice('ONE_TIME_CHARGE', receipt))).toBe(200);
    }
    expect(await Promise.all(people.map((person) => person.rights()))).toEqual([0, 10]);
  });

  it('changes nothing when it is forged, malformed or of another kind', async () => {
    const { member, receipt } = await buyer();
    expect(await notify(strangers.appStore.notice('REFUND', receipt))).toBe(400);
    expect(await notify({ notificationType: 'REFUND' })).toBe(400);
    expect(await notify({ signedPayload: receipt })).toBe(400);
    expect(await notify(appStore.notice('CONSUMPTION_REQUEST', receipt))).toBe(200);
    expect(await deltas(member)).toEqual([10]);
  });

  it('marks the record of a buyer who has deleted their data', async () => {
    const { member, receipt, purchase } = await buyer();
    await member.call(routes.deleteMe);
    expect(await notify(appStore.notice('REFUND', receipt))).toBe(200);
    const record = await stack.db.one('select user_id, status from purchases where id = $1', [purchase.id]);
    expect(record).toEqual({ user_id: null, status: 'refunded' });
  });
});

describe('a Google Play purchase', () => {
  const isConsumed = (token: string) => googlePlay.purchases.get(token)!.consumptionState === 1;

  it('is consumed once it is granted, and not when it is refused', async () => {
    const member = await stack.member();
    const token = googlePlay.sell(member.id, 'rights_10');
    expect(await refusal(redeem(member, 'googlePlay', token, 'rights_70'))).toMatchObject(INVALID);
    expect(isConsumed(token)).toBe(false);
    await redeem(member, 'googlePlay', token);
    expect(isConsumed(token)).toBe(true);
  });

  it('is granted though consuming fails, and consumed later', async () => {
    const member = await stack.member();
    const token = googlePlay.sell(member.id, 'rights_10');
    local.setDown(/:consume$/);
    expect(await redeem(member, 'googlePlay', token)).toMatchObject({ granted: 10 });
    expect(isConsumed(token)).toBe(false);

    local.setDown(null);
    await jobs.run('follow up purchases');
    expect(isConsumed(token)).toBe(true);
    expect(await member.rights()).toBe(10);
  });

  it('is put off, not refused, while Google is down', async () => {
    const member = await stack.member();
    const token = googlePlay.sell(member.id, 'rights_10');
    local.setDown(/androidpublisher/);
    expect(await refusal(redeem(member, 'googlePlay', token))).toMatchObject({ status: 503 });
    local.setDown(null);
    expect(await redeem(member, 'googlePlay', token)).toMatchObject({ granted: 10 });
  });

  it("is put off, not refused, when the operator's key is wrong", async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const account = {
      client_email: 'a@example.com',
      private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    };
    const env = { GOOGLE_PLAY_SERVICE_ACCOUNT: JSON.stringify(account) };
    const wrong = await startLocalCommerce({ serverUrl: () => stack.url, env });
    const receipt = wrong.googlePlay.sell('', 'rights_10');
    const verifying = wrong.commerce.stores.googlePlay!.verify({
      store: 'googlePlay',
      packId: 'rights_10',
      receipt,
    });
    await expect(verifying.finally(wrong.close)).rejects.toMatchObject({ code: 'unavailable' });
  });

  it('that is pending is granted by the server once it is paid, and never if it is cancelled', async () => {
    const member = await stack.member();
    const [paid, cancelled] = [0, 1].map(() => googlePlay.sell(member.id, 'rights_10', { purchaseState: 2 }));
    for (const token of [paid, cancelled]) {
      expect(await redeem(member, 'googlePlay', token)).toMatchObject({
        purchase: { status: 'pending' },
        rights: 0,
      });
    }
    googlePlay.purchases.get(paid)!.purchaseState = 0;
    googlePlay.purchases.get(cancelled)!.purchaseState = 1;
    await jobs.run('follow up purchases');
    expect([await member.rights(), isConsumed(paid)]).toEqual([10, true]);
    expect(await redeem(member, 'googlePlay', cancelled)).toMatchObject({
      purchase: { status: 'failed' },
      rights: 10,
    });
  });

  it('that is voided is taken back once, from any page of the list, stopping at zero', async () => {
    const collect = () => jobs.run('collect Google Play refunds');
    const member = await stack.member();
    const tokens = [0, 1, 2].map(() => googlePlay.sell(member.id, 'rights_10'));
    for (const token of tokens) await redeem(member, 'googlePlay', token);
    await spendThree(member);
    await collect();
    expect(await member.rights()).toBe(27);

    googlePlay.voided.push('never-seen', tokens[0], 'nor-this', tokens[1], tokens[2]);
    await Promise.all([collect(), collect()]);
    expect(await redeem(member, 'googlePlay', tokens[0])).toMatchObject({ purchase: { status: 'refunded' } });
    expect(await deltas(member)).toEqual([10, 10, 10, -3, -10, -10, -7]);
  });
});

describe('settings', () => {
  it('turn on only what they name', async () => {
    expect(createCommerce({ ADS_UNIT_IDS: ' ' })).toEqual(NO_COMMERCE);
    expect(Object.keys(createCommerce(appStore.env).stores)).toEqual(['appStore']);
    expect(await stack.visitor.call(routes.config)).toMatchObject({
      ads: true,
      purchases: ['appStore', 'googlePlay'],
    });
  });

  it.each([
    [{ ADS_UNIT_IDS: '1' }, 'ADS_KEYS_URL is required'],
    [
      { APP_STORE_BUNDLE_ID: 'a.b' },
      'APP_STORE_APPLE_ID is required\nAPP_STORE_ROOT_CERTIFICATES is required',
    ],
    [{ GOOGLE_PLAY_PACKAGE: 'a.b' }, 'GOOGLE_PLAY_SERVICE_ACCOUNT is required'],
    [{ APP_STORE_ROOT_CERTIFICATES: 'root.cer' }, 'APP_STORE_ROOT_CERTIFICATES is not valid'],
    [
      { GOOGLE_PLAY_SERVICE_ACCOUNT: '{"client_email":"a","private_key":"b"}' },
      'SERVICE_ACCOUNT is not valid',
    ],
    [{ PURCHASE_TESTERS: 'review' }, 'PURCHASE_TESTERS is not valid'],
  ])('of %o stop the server', (env, message) => {
    expect(() => createCommerce(env)).toThrow(message);
  });

  it("that are absent leave a server that takes no stand-in's receipt or callback", async ({
    onTestFinished,
  }) => {
    const plain = await startStack({ commerce: createCommerce({}) });
    onTestFinished(() => plain.close());
    const member = await plain.member();
    for (const store of ['appStore', 'googlePlay'] as const) {
      expect(await refusal(redeem(member, store, local[store].sell(member.id, 'rights_10')))).toMatchObject(
        INVALID,
      );
    }
    const query = local.adNetwork.sign({ user_id: member.id, custom_data: 'view' });
    expect((await fetch(`${plain.url}/callbacks/ads?${query}`)).status).toBe(404);
    expect((await fetch(`${plain.url}/callbacks/app-store`, { method: 'POST' })).status).toBe(404);
    expect(await member.rights()).toBe(0);
  });
});
