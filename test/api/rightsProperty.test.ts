import { randomUUID } from 'node:crypto';
import { type LedgerEntry, routes } from '@dalmasil/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { faultsInTheBooks } from '../support/books';
import { fails, says } from '../support/modelServer';
import { useCommerce } from '../support/useCommerce';

const { stack, local, watchAd, redeem, notify } = await useCommerce();
const second = await stack.addInstance();

const FAIR_REFUSALS = ['insufficient_rights', 'already_checked_in', 'reply_in_progress', 'receipt_used'];

async function newPlayer(rights: number) {
  const person = await stack.member({ rights });
  const session = await person.consult();
  const receipt = local.appStore.sell(person.id, 'rights_10');
  const token = local.googlePlay.sell(person.id, 'rights_10');
  return { person, session, receipt, token, repeatedId: randomUUID() };
}
type Player = Awaited<ReturnType<typeof newPlayer>>;

const deep = ({ person, session: { profileIds } }: Player, id: string) =>
  person.consult({ id, type: 'sajuDeep', topic: 'love', profileIds });

const OPERATIONS = {
  checkIn: ({ person }) => person.call(routes.checkIn),
  watchAds: ({ person }) => Promise.all([watchAd(person), watchAd(person), watchAd(person)]),
  invite: ({ person }) =>
    stack.signIn(`${randomUUID()}@example.com`, stack.visitor, person.tokens.user.inviteCode),
  ask: ({ person, session }) => person.ask(session.id, '언제가 좋을까요?'),
  read: (player) => deep(player, randomUUID()),
  readAgain: (player) => deep(player, player.repeatedId),
  async cancelRoom({ person }) {
    const { id } = await person.createRoom({ isSelf: false });
    await person.call(routes.cancelRoom, { params: { id } });
  },
  buyFromApple: ({ person, receipt }) => redeem(person, 'appStore', receipt),
  refundFromApple: ({ receipt }) =>
    expect(notify(local.appStore.notice('REFUND', receipt))).resolves.toBe(200),
  reverseRefund: ({ receipt }) =>
    expect(notify(local.appStore.notice('REFUND_REVERSED', receipt))).resolves.toBe(200),
  buyFromGoogle: ({ person, token }) => redeem(person, 'googlePlay', token),
  refundFromGoogle({ token }) {
    local.googlePlay.voided.push(token);
    return stack.platform.jobs.run('collect Google Play refunds');
  },
} satisfies Record<string, (player: Player) => Promise<unknown>>;

const step = fc.record({
  operation: fc.constantFrom(...(Object.keys(OPERATIONS) as (keyof typeof OPERATIONS)[])),
  player: fc.nat(1),
  onSecondInstance: fc.boolean(),
});

const scenario = fc.record({
  balances: fc.tuple(fc.nat(6), fc.nat(6)),
  modelFails: fc.array(fc.boolean(), { minLength: 20, maxLength: 20 }),
  waves: fc.array(fc.array(step, { minLength: 8, maxLength: 14 }), { minLength: 3, maxLength: 3 }),
});

function expectSound(entries: LedgerEntry[], balance: number) {
  const total = (keep: (entry: LedgerEntry) => boolean) =>
    entries.filter(keep).reduce((sum, { delta }) => sum + delta, 0);
  expect(total(() => true)).toBe(balance);
  expect(total(({ reason }) => reason === 'checkin')).toBeLessThanOrEqual(1);
  expect(total(({ reason }) => reason === 'ad')).toBeLessThanOrEqual(5);
  const fromPacks = total(({ item }) => item === 'rights_10');
  expect(fromPacks).toBeGreaterThanOrEqual(0);
  expect(fromPacks).toBeLessThanOrEqual(20);
}

it("keeps every balance equal to its ledger's sum through mixed concurrent operations", async () => {
  const property = fc.asyncProperty(scenario, async ({ balances, modelFails, waves }) => {
    stack.clock.set('2027-03-10T12:00:00+09:00');
    stack.model.reset();
    local.googlePlay.voided.length = 0;
    const players = await Promise.all(balances.map(newPlayer));
    stack.model.next(...modelFails.map((failing) => (failing ? fails(500) : says('좋아요.'))));

    for (const wave of waves) {
      const attempts = wave.map(({ operation, player, onSecondInstance }) => {
        const { person } = players[player];
        return OPERATIONS[operation]({
          ...players[player],
          person: onSecondInstance ? person.on(second) : person,
        });
      });
      for (const attempt of await Promise.allSettled(attempts)) {
        if (attempt.status === 'rejected' && !FAIR_REFUSALS.includes(attempt.reason.code))
          throw attempt.reason;
      }
    }
    for (const { person } of players) expectSound(await person.ledger(), await person.rights());
    expect(await faultsInTheBooks(stack.db)).toEqual([]);
  });
  await fc.assert(property, { seed: 20_270_107, numRuns: 8, endOnFailure: true });

  const kinds = await stack.db.query<{ kind: string }>(
    `select distinct reason || case when delta > 0 then '+' else '-' end as kind from ledger`,
  );
  expect(new Set(kinds.map(({ kind }) => kind))).toEqual(
    new Set(['checkin+', 'ad+', 'invite+', 'purchase+', 'spend-', 'refund+', 'refund-']),
  );
}, 120_000);
