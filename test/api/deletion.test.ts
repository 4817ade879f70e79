import { randomUUID } from 'node:crypto';
import { routes } from '@dalmasil/contract';
import { describe, expect, it } from 'vitest';
import { everythingStored, faultsInTheBooks } from '../support/books';
import { refusal } from '../support/client';
import { useCommerce } from '../support/useCommerce';

const { stack, local, watchAd, redeem } = await useCommerce();
const { db, clock, visitor } = stack;
const { jobs } = stack.platform;

const DAY = 24 * 60 * 60 * 1000;
const newAddress = () => `${randomUUID()}@example.com`;
const rowsStored = async () => (await everythingStored(db)).split('\n');
const count = async (table: string) => (await db.query(`select from ${table}`)).length;

describe('deleting my data', () => {
  const BIRTH = { name: '지울사람', birthDate: '1973-08-19', birthTime: '04:44' };

  async function busyMember(email: string, inviteCode?: string) {
    const guest = await stack.guest();
    const profile = await guest.addProfile(BIRTH);
    const session = await guest.consult({ profileIds: [profile.id] });
    await guest.ask(session.id, '아무도 모르는 고민');
    const member = await stack.signIn(email, guest, inviteCode);
    await member.call(routes.checkIn);
    await watchAd(member);
    await redeem(member, 'appStore', local.appStore.sell(member.id, 'rights_10'));
    await redeem(member, 'googlePlay', local.googlePlay.sell(member.id, 'rights_10'));
    await visitor.call(routes.requestCode, { body: { email } });
    return { member, traces: [email, member.id, member.tokens.user.inviteCode, profile.id, session.id] };
  }

  it('leaves only purchase records, the keyed hash and nameless counters, in any table', async () => {
    const before = new Set(await rowsStored());
    const { member, traces } = await busyMember(newAddress());
    await member.call(routes.deleteMe);

    const left = (await rowsStored()).filter((row) => !before.has(row));
    const tables = new Set(left.map((row) => row.split(' ')[0]));
    expect(tables).toEqual(new Set(['purchases', 'departures', 'rate_limits', 'free_calls']));
    for (const trace of traces) expect(left.join()).not.toContain(trace);
    expect(await db.query('select user_id, amount_krw, status from purchases')).toEqual(
      Array(2).fill({ user_id: null, amount_krw: 2_200, status: 'paid' }),
    );
  });

  it("leaves nothing of me in other people's rows either", async () => {
    const inviter = await stack.member({ rights: 5 });
    const { member, traces } = await busyMember(newAddress(), inviter.tokens.user.inviteCode);
    const room = await inviter.createRoom();
    await member.join(room.inviteToken, BIRTH);
    await member.settled(room.id);
    await member.ask(room.id, '아무도 모르는 고민');
    traces.push(BIRTH.name, BIRTH.birthDate, '아무도 모르는 고민');
    const [held, balance] = [await everythingStored(db), await inviter.rights()];
    await member.call(routes.deleteMe);

    const left = await everythingStored(db);
    expect(traces.filter((trace) => held.includes(trace))).toEqual(traces);
    expect(traces.filter((trace) => left.includes(trace))).toEqual([]);
    expect(await inviter.rights()).toBe(balance);
  });

  it('signs out every device at once, and the next sign-in starts empty', async () => {
    const email = newAddress();
    const [phone, tablet] = [await stack.signIn(email), await stack.signIn(email)];
    await stack.grant(phone, 5);
    await phone.consult();
    await phone.call(routes.deleteMe);
    for (const device of [phone, tablet]) {
      expect(await refusal(device.rights())).toMatchObject({ status: 401 });
      expect(await refusal(device.refreshed())).toMatchObject({ status: 401 });
    }
    const returned = await stack.signIn(email);
    expect((await returned.call(routes.listSessions)).items).toEqual([]);
    expect([await returned.ledger(), await returned.rights()]).toEqual([[], 0]);
  });

  it('wins over whatever is under way at that moment', async () => {
    const member = await stack.member({ rights: 5 });
    const { id, profileIds } = await member.consult();
    const outcomes = await Promise.allSettled([
      member.ask(id, '언제가 좋을까요?'),
      member.open({ profileIds }),
      member.call(routes.checkIn),
      member.call(routes.deleteMe),
      member.refreshed(),
      watchAd(member),
      redeem(member, 'googlePlay', local.googlePlay.sell(member.id, 'rights_10')),
    ]);
    expect(outcomes[3].status).toBe('fulfilled');
    expect(outcomes.filter((outcome) => 'reason' in outcome && !(outcome.reason.status < 500))).toEqual([]);
    expect(await everythingStored(db)).not.toContain(member.id);
    expect((await faultsInTheBooks(db)).filter((fault) => fault.startsWith('balance'))).toEqual([]);
  });
});

describe('coming back', () => {
  it('earns no second check-in that day', async () => {
    clock.set('2027-03-10T23:50:00+09:00');
    const email = newAddress();
    const member = await stack.signIn(email);
    await member.call(routes.checkIn);
    await member.call(routes.deleteMe);
    await (await stack.signIn(email)).call(routes.deleteMe);

    const returned = await stack.signIn(email);
    expect(await refusal(returned.call(routes.checkIn))).toMatchObject({ code: 'already_checked_in' });
    expect(await returned.call(routes.getEarnings)).toMatchObject({ rights: 0, checkIns: ['2027-03-10'] });
    clock.set('2027-03-11T00:00:00+09:00');
    expect(await returned.call(routes.checkIn)).toEqual({ rights: 1 });
  });

  it('earns no second invite bonus for 30 days', async () => {
    const email = newAddress();
    const inviter = await stack.member();
    const balanceAfterVisit = async (daysLater: number) => {
      clock.advance(daysLater * DAY);
      await jobs.run('clean up accounts');
      await (await stack.signIn(email, visitor, inviter.tokens.user.inviteCode)).call(routes.deleteMe);
      return (await inviter.refreshed()).rights();
    };
    expect([await balanceAfterVisit(0), await balanceAfterVisit(29), await balanceAfterVisit(30)]).toEqual([
      3, 3, 6,
    ]);
  });
});

describe('clean-up', () => {
  it('forgets the keyed hash after 30 days, and codes that ran out', async () => {
    await (await stack.member()).call(routes.deleteMe);
    await visitor.call(routes.requestCode, { body: { email: newAddress() } });
    const [{ last }] = await db.query<{ last: string }>('select max(expires_at) as last from departures');
    clock.set(last);
    await jobs.run('clean up accounts');
    expect([await count('departures'), await count('sign_in_codes')]).toEqual([0, 0]);
  });

  it('deletes a guest whom no token can reach, and never a member', async () => {
    const [gone, staying, member] = await Promise.all([stack.guest(), stack.guest(), stack.member()]);
    await gone.consult();
    clock.advance(179 * DAY);
    await staying.refreshed();
    clock.advance(2 * DAY);
    await jobs.run('clean up accounts');
    const stored = await everythingStored(db);
    expect([gone, staying, member].map(({ id }) => stored.includes(id))).toEqual([false, true, true]);
  });

  it("keeps a deleted buyer's record five years, and a member's for good", async () => {
    const [leaver, member] = await Promise.all([stack.member(), stack.member()]);
    const { purchase } = await redeem(leaver, 'appStore', local.appStore.sell(leaver.id, 'rights_10'));
    const { purchase: kept } = await redeem(member, 'appStore', local.appStore.sell(member.id, 'rights_10'));
    await leaver.call(routes.deleteMe);
    const storedAfter = async (days: number) => {
      clock.advance(days * DAY);
      await jobs.run('forget old purchases');
      const stored = await everythingStored(db);
      return [stored.includes(purchase.id), stored.includes(kept.id)];
    };
    expect(await storedAfter(5 * 365)).toEqual([true, true]);
    expect(await storedAfter(3)).toEqual([false, true]);
  });
});
