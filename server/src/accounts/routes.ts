import { routes } from '@dalmasil/contract';
import type { Desk } from '../consultations/desk';
import { type Api, networkAddress } from '../platform/api';
import type { Mailer } from '../platform/mail';
import { cleanUpAccounts } from './cleanUp';
import { mailCode } from './codes';
import { deleteUser } from './deletion';
import { signIn } from './signIn';
import { issueTokens, refreshTokens, signOut } from './tokens';
import { createUser, DEFAULT_LOCALE, readUser } from './users';

const HOUR = 3_600;

export function serveAccounts(api: Api, desk: Desk, mailer: Mailer): void {
  const { platform } = desk;
  const { db, limits, jobs, now } = platform;
  // A mobile carrier puts hundreds of people behind one network address.
  const guestsByNetwork = limits.shared('guests', { times: 300, seconds: HOUR });
  const codesByNetwork = limits.shared('codes', { times: 200, seconds: HOUR });
  const proofsByNetwork = limits.shared('proofs', { times: 600, seconds: HOUR });
  const codesInARow = limits.shared('codes-in-a-row', { times: 5, seconds: HOUR / 4 });
  const codesInADay = limits.shared('codes-in-a-day', { times: 20, seconds: 24 * HOUR });

  api.serve(routes.createGuest, async ({ body, req }) => {
    await guestsByNetwork(networkAddress(req));
    const locale = body.locale ?? DEFAULT_LOCALE;
    return db.transaction(async (tx) => issueTokens(tx, await createUser(tx, locale, now()), now()));
  });

  api.serve(routes.requestCode, async ({ body, req }) => {
    await codesByNetwork(networkAddress(req));
    await codesInARow(body.email);
    await codesInADay(body.email);
    await mailCode(platform, mailer, body.email, body.locale ?? DEFAULT_LOCALE);
  });

  for (const route of [routes.signUp, routes.logIn]) {
    api.serve(route, async ({ body, caller, req }) => {
      await proofsByNetwork(networkAddress(req));
      return signIn(platform, body, caller);
    });
  }

  api.serve(routes.refresh, ({ body }) => refreshTokens(platform, body.refreshToken));

  api.serve(routes.logOut, ({ body }) => signOut(platform, body.refreshToken));

  api.serve(routes.getMe, ({ caller }) => readUser(db, caller.id));

  api.serve(routes.updateMe, async ({ body, caller }) => {
    await db.query('update users set locale = $2 where id = $1', [caller.id, body.locale]);
    return readUser(db, caller.id);
  });

  api.serve(routes.deleteMe, async ({ caller }) => desk.afterErasure(await deleteUser(platform, caller.id)));

  jobs.every(HOUR, 'clean up accounts', () => cleanUpAccounts(platform));
}
