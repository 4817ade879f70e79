import { generateKeyPairSync, randomBytes, randomInt, sign } from 'node:crypto';
import { stringify } from 'node:querystring';
import { Router } from 'express';

const UNIT = '5500000001';

export interface LocalAdNetwork {
  router: Router;
  env: Record<string, string>;
  /** The query of a callback, in the form of AdMob's server-side verification. */
  sign(fields: Record<string, string>): string;
  rotateKey(): void;
}

function newKey(): { keyId: number; base64: string; pem: string; privateKey: string } {
  const { publicKey: pem, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  return { keyId: randomInt(2 ** 32), pem, base64: pem.replace(/-.*-|\n/g, ''), privateKey };
}

export function createLocalAdNetwork(origin: string): LocalAdNetwork {
  const keys = [newKey()];
  return {
    router: Router().get('/verifier-keys.json', (_req, res) => {
      res.json({ keys: keys.map(({ privateKey, ...published }) => published) });
    }),
    env: {
      ADS_KEYS_URL: `${origin}/verifier-keys.json`,
      ADS_UNIT_IDS: `ca-app-pub-0000000000000000/${UNIT}`,
    },
    sign(given) {
      const fields = {
        ad_network: '1',
        ad_unit: UNIT,
        reward_amount: '1',
        reward_item: '이용권 1개',
        timestamp: String(Date.now()),
        transaction_id: randomBytes(16).toString('hex'),
        ...given,
      };
      const query = stringify(Object.fromEntries(Object.entries(fields).sort()));
      const [{ keyId, privateKey }] = keys;
      const signature = sign('sha256', Buffer.from(decodeURIComponent(query)), privateKey);
      return `${query}&signature=${signature.toString('base64url')}&key_id=${keyId}`;
    },
    rotateKey: () => void keys.unshift(newKey()),
  };
}
