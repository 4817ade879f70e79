import { randomUUID } from 'node:crypto';
import { routes } from '@dalmasil/contract';
import { describe, expect, it } from 'vitest';
import { addEntry } from '../../server/src/rights/ledger';
import { faultsInTheBooks } from '../support/books';
import { type Person, refusal } from '../support/client';
import { useStack } from '../support/useStack';

const stack = await useStack();
const second = await stack.addInstance();
const { db, clock, visitor, mailbox } = stack;

const newAddress = () => `${randomUUID()}@example.com`;
const codeOf = (person: Person) => person.tokens.user.inviteCode;

/** Does something 50 times at once, through two instances, and counts each outcome. */
async function fiftyAtOnce(person: Person, act: (person: Person) => Promise<unknown>) {
  const counts: Record<string, number> = {};
  const attempts = Array.from({ length: 50 }, (_, n) => act(n % 2 ? person : person.on(second)));
  for (const attempt of await Promise.allSettled(attempts)) {
    const outcome = attempt.status === 'fulfilled' ? 'ok' : attempt.reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

describe('the database', () => {
  it.each([
    ['update ledger set delta = 99 where user_id = $1', 'entries_are_only_added'],
    ['delete from ledger where user_id = $1', 'entries_are_only_added'],
    ['update users set rights = 99 where id = $1', 'only_the_ledger_moves_a_balance'],
    [
      `insert into users (rights, invite_code, locale, created_at) values (9, $1, 'ko', now())`,
      'a_balance_starts_at_zero',
    ],
    [
      `insert into ledger (user_id, delta, reason, ref_id, created_at) values ($1, -3, 'spend', 'x', now())`,
      'rights_never_negative',
    ],
    [
      `insert into ledger (user_id, delta, reason, ref_id, created_at)
       select user_id, delta, reason, ref_id, now() from ledger where user_id = $1`,
      'one_entry_per_cause',
    ],
  ])('itself refuses: %s', async (statement, constraint) => {
    const member = await stack.member({ rights: 2 });
    await expect(db.query(statement, [member.id])).rejects.toMatchObject({ constraint });
    expect(await member.rights()).toBe(2);
  });

  it('refuses an overdraft with no address in the error, which goes to its log', async () => {
    const email = newAddress();
    const error = await stack.grant(await stack.member({ email }), -1).catch((refused) => refused);
    expect(error).toMatchObject({ constraint: 'rights_never_negative' });
    expect(error.message + JSON.stringify(error)).not.toContain(email);
  });

  it('itself refuses to empty the ledger', async () => {
    await expect(db.query('truncate ledger')).rejects.toMatchObject({
      constraint: 'the_ledger_is_never_emptied',
    });
  });
});

describe('the ledger', () => {
  it('takes a cause once', async () => {
    const member = await stack.member();
    const entry = {
      userId: member.id,
      delta: 1,
      reason: 'ad',
      refId: 'view',
      item: null,
      at: new Date(),
    } as const;
    expect([await addEntry(db, entry), await addEntry(db, entry)]).toEqual([true, false]);
    expect(await member.rights()).toBe(1);
  });

  it('is read newest first, with no entry missed or repeated as new ones come', async () => {
    const member = await stack.member();
    for (let delta = 1; delta <= 12; delta++) await stack.grant(member, delta);
    const seen: number[] = [];
    let cursor: string | undefined;
    do {
      const page = await member.call(routes.listLedger, { query: { limit: 5, cursor } });
      seen.push(...page.items.map(({ delta }) => delta));
      cursor = page.next ?? undefined;
      await stack.grant(member, 100);
    } while (cursor);
    expect(seen).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);
    expect(await refusal(member.call(routes.listLedger, { query: { cursor: 'x' } }))).toMatchObject({
      status: 400,
    });
  });
});

describe('spending', () => {
  async function buyer() {
    const member = await stack.member({ rights: 5 });
    const { profileIds } = await member.consult();
    const settle = async () => {
      for (const { id } of (await member.call(routes.listSessions)).items) await member.settled(id);
    };
    return { member, profileIds, settle };
  }

  it('lets exactly five of 50 simultaneous spends through a balance of 5', async () => {
    const { member, profileIds, settle } = await buyer();
    expect(await fiftyAtOnce(member, (person) => person.open({ profileIds }))).toEqual({
      ok: 5,
      insufficient_rights: 45,
    });
    await settle();
    expect(await member.rights()).toBe(0);
    expect(await faultsInTheBooks(db)).toEqual([]);
  });

  it('charges once for one request sent 50 times', async () => {
    const { member, profileIds, settle } = await buyer();
    const request = { id: randomUUID(), type: 'sajuDeep', topic: 'wealth', profileIds };
    expect(await fiftyAtOnce(member, (person) => person.open(request))).toEqual({ ok: 50 });
    await settle();
    expect(await member.rights()).toBe(2);
    expect(await faultsInTheBooks(db)).toEqual([]);
  });
});

describe('check-in', () => {
  it('gives +1 for 50 taps at once', async () => {
    clock.set('2027-03-10T12:00:00+09:00');
    const member = await stack.member();
    expect(await fiftyAtOnce(member, (person) => person.call(routes.checkIn))).toEqual({
      ok: 1,
      already_checked_in: 49,
    });
    expect(await member.ledger()).toMatchObject([{ delta: 1, reason: 'checkin', refId: '2027-03-10' }]);
    expect(await member.call(routes.getMe)).toMatchObject({ rights: 1, lastCheckIn: '2027-03-10' });
  });

  it("turns at midnight in Korea, not in UTC, and the calendar holds Korea's month", async () => {
    clock.set('2027-03-30T08:55:00+09:00');
    let member = await stack.member();
    const checkInAt = async (instant: string) => {
      clock.set(instant);
      member = await member.refreshed();
      return member.call(routes.checkIn);
    };
    await checkInAt('2027-03-30T08:55:00+09:00');
    expect(await refusal(checkInAt('2027-03-30T09:05:00+09:00'))).toMatchObject({ status: 409 });
    await checkInAt('2027-03-31T23:55:00+09:00');
    expect((await member.call(routes.getEarnings)).checkIns).toEqual(['2027-03-30', '2027-03-31']);

    expect(await checkInAt('2027-04-01T00:00:00+09:00')).toEqual({ rights: 3 });
    expect(await member.call(routes.getEarnings)).toEqual({
      rights: 3,
      today: '2027-04-01',
      checkIns: ['2027-04-01'],
      adsLeft: 5,
      invitesLeft: 10,
    });
  });

  it('asks a guest to sign up', async () => {
    expect(await refusal((await stack.guest()).call(routes.checkIn))).toMatchObject({
      code: 'signup_required',
    });
  });
});

describe('an invite code', () => {
  it('gives its owner +3 for a new account, however it is typed, and the friend nothing', async () => {
    const inviter = await stack.member();
    const typed = ` ${codeOf(inviter).toLowerCase().replace(/^..../, '$&-')} `;
    const friend = await stack.signIn(newAddress(), await stack.guest(), typed);
    expect(await inviter.ledger()).toMatchObject([{ delta: 3, reason: 'invite' }]);
    expect(await inviter.call(routes.getEarnings)).toMatchObject({ rights: 3, invitesLeft: 9 });
    expect(await friend.rights()).toBe(0);
  });

  it('gives nothing for an account that exists', async () => {
    const email = newAddress();
    const [inviter] = await Promise.all([stack.member(), stack.member({ email })]);
    await stack.signIn(email, visitor, codeOf(inviter));
    expect(await inviter.rights()).toBe(0);
  });

  it("that is wrong, a guest's or one's own changes nothing and leaves the mailed code good", async () => {
    const email = newAddress();
    const [account, guest, stranger] = await Promise.all([
      stack.member({ email }),
      stack.guest(),
      stack.guest(),
    ]);
    await visitor.call(routes.requestCode, { body: { email } });
    const code = await mailbox.codeFor(email);
    const signUp = (inviteCode: string) => guest.call(routes.signUp, { body: { email, code, inviteCode } });

    for (let round = 0; round < 2; round++) {
      expect(await refusal(signUp('NOSUCHCODE'))).toMatchObject({ code: 'invalid_invite_code' });
      expect(await refusal(signUp(codeOf(stranger)))).toMatchObject({ code: 'invalid_invite_code' });
      expect(await refusal(signUp(codeOf(account)))).toMatchObject({ code: 'own_invite_code' });
      expect(await refusal(signUp(codeOf(guest)))).toMatchObject({ code: 'own_invite_code' });
    }
    expect(await guest.call(routes.getMe)).toMatchObject({ authId: null });
    expect((await signUp('')).user).toMatchObject({ id: account.id, rights: 0 });
  });

  it('pays for 10 of 14 friends who come at once, and again when the month turns in Korea', async () => {
    clock.set('2027-03-31T23:50:00+09:00');
    const inviter = await stack.member();
    const invite = () => stack.signIn(newAddress(), visitor, codeOf(inviter));
    await Promise.all(Array.from({ length: 14 }, invite));
    expect(await inviter.call(routes.getEarnings)).toMatchObject({ rights: 30, invitesLeft: 0 });

    clock.set('2027-04-01T00:00:00+09:00');
    await invite();
    expect(await inviter.call(routes.getEarnings)).toMatchObject({ rights: 33, invitesLeft: 9 });
  });

  it("is not needed from a room's partner, and counts once if they give it too", async () => {
    const inviter = await stack.member({ rights: 4 });
    for (const inviteCode of [undefined, codeOf(inviter)]) {
      const [room, partner] = await Promise.all([inviter.createRoom(), stack.guest()]);
      await partner.join(room.inviteToken);
      await partner.settled(room.id);
      await stack.signIn(newAddress(), partner, inviteCode);
    }
    expect(await inviter.rights()).toBe(6);
  });
});
