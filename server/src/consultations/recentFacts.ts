import type { Facts } from '@dalmasil/contract';
import { LRUCache } from 'lru-cache';

const recent = new LRUCache<string, Facts>({
  max: 1_000,
  ttl: 5 * 60_000,
  ttlAutopurge: true,
  memoMethod: (json) => JSON.parse(json) as Facts,
});

/**
 * Parses stored facts. A conversation's questions get one object, and so share what is worked out from it.
 * The stored text is the key, so nothing here can be stale.
 */
export function parseFacts(json: string): Facts {
  return recent.memo(json);
}
