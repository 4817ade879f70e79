import { routes } from '@dalmasil/contract';
import type { ApiClient } from '../services/api/ApiClient';

const IDS_PER_CHECK = 1_000;

/** Which of these sessions the user no longer has. */
export async function missingSessions(api: ApiClient, ids: string[]): Promise<string[]> {
  const missing: string[] = [];
  for (let from = 0; from < ids.length; from += IDS_PER_CHECK) {
    const body = { ids: ids.slice(from, from + IDS_PER_CHECK) };
    missing.push(...(await api.call(routes.findMissingSessions, { body })).ids);
  }
  return missing;
}
