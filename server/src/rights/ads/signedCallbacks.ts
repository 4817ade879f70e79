import { createPublicKey, type KeyObject, verify } from 'node:crypto';
import { unescape } from 'node:querystring';
import { idSchema, routes } from '@dalmasil/contract';
import { z } from 'zod';
import { Refusal } from '../../platform/problem';
import type { AdNetwork } from './adNetwork';

/** Keys rotate, and AdMob allows caching them for a day at most. */
const KEYS_FRESH_MS = 12 * 60 * 60 * 1000;
/** An unknown key id reads the list again, but not more often than the network retries. */
const KEYS_RETRY_MS = 1_000;
const TIMEOUT_MS = 5_000;

const keyListSchema = z.object({ keys: z.array(z.object({ keyId: z.coerce.string(), base64: z.string() })) });

const viewSchema = z.object({
  ad_unit: z.string(),
  transaction_id: z.string().regex(/^[!-~]{1,200}$/),
  user_id: idSchema,
  custom_data: routes.confirmAd.body.shape.viewId,
});

type Keys = Map<string, KeyObject>;

async function downloadKeys(url: string): Promise<Keys> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    const { keys } = keyListSchema.parse(await response.json());
    return new Map(
      keys.map(({ keyId, base64 }) => [
        keyId,
        createPublicKey({ key: Buffer.from(base64, 'base64'), format: 'der', type: 'spki' }),
      ]),
    );
  } catch {
    throw new Refusal('unavailable', "The ad network's keys could not be read.");
  }
}

function keyFinder(url: string): (keyId: string) => Promise<KeyObject | undefined> {
  let keys: Keys = new Map();
  let readAt = -Infinity;
  let download: Promise<Keys> | null = null;
  return async (keyId) => {
    if (Date.now() - readAt > (keys.has(keyId) ? KEYS_FRESH_MS : KEYS_RETRY_MS)) {
      download ??= downloadKeys(url).finally(() => (download = null));
      keys = await download;
      readAt = Date.now();
    }
    return keys.get(keyId);
  };
}

/** A network that confirms views in the form of AdMob's server-side verification. */
export function createAdNetwork(keysUrl: string, unitIds: string[]): AdNetwork {
  const findKey = keyFinder(keysUrl);
  // The console shows ca-app-pub-1/2, and a callback names only the 2.
  const units = new Set(unitIds.map((id) => id.slice(id.lastIndexOf('/') + 1)));

  return {
    async readCallback(query) {
      const [, signed, signature, keyId] =
        /^(.+)&signature=([\w=-]+)&key_id=(\d+)$/s.exec(unescape(query)) ?? [];
      const key = keyId && (await findKey(keyId));
      if (!key || !verify('sha256', Buffer.from(signed), key, Buffer.from(signature, 'base64url'))) {
        throw new Refusal('invalid_input', 'The ad network did not sign this callback.');
      }
      // The network signs for all its publishers, and after decoding. Any of them can have it sign
      // "&ad_unit=ours" inside custom_data, which shows here as a repeated name.
      const params = new URLSearchParams(signed);
      const fields = Object.fromEntries(params);
      const { data: view } = viewSchema.safeParse(fields);
      if (!view || !units.has(view.ad_unit) || Object.keys(fields).length < params.size) return null;
      return { transactionId: view.transaction_id, userId: view.user_id, viewId: view.custom_data };
    },
  };
}
