import { randomUUID } from 'node:crypto';
import { createUser, DEFAULT_LOCALE } from '../../server/src/accounts/users';
import type { Platform } from '../../server/src/platform/platform';
import { addEntry } from '../../server/src/rights/ledger';

export const TEST_LOGIN = { email: 'test@dalmasil.example', rights: 100 };

/** Makes the test login if it is missing, and tops its balance up. */
export function prepareTestLogin({ db, now }: Platform): Promise<void> {
  return db.transaction(async (tx) => {
    const { id, rights } = (await tx.one<{ id: string; rights: number }>(
      'select id, rights from users where auth_id = $1',
      [TEST_LOGIN.email],
    )) ?? { id: await createUser(tx, DEFAULT_LOCALE, now()), rights: 0 };
    await tx.query('update users set auth_id = $2 where id = $1', [id, TEST_LOGIN.email]);
    const delta = TEST_LOGIN.rights - rights;
    if (delta > 0)
      await addEntry(tx, {
        userId: id,
        delta,
        reason: 'purchase',
        refId: randomUUID(),
        item: null,
        at: now(),
      });
  });
}
