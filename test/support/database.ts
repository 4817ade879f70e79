import { randomBytes } from 'node:crypto';
import { administer, createDatabase, siblingDatabase } from '../../dev/server/postgres';

export async function createThrowawayDatabase() {
  const name = `dalmasil_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return { name, url: siblingDatabase(name), drop: () => administer(`drop database ${name} with (force)`) };
}
