import { administer } from '../../dev/server/postgres';

/** Stops a run with one clear message, in place of a failure in every test. */
export default async function requirePostgres() {
  await administer('select').catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
