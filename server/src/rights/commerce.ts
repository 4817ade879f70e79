import { createPrivateKey, X509Certificate } from 'node:crypto';
import { emailSchema, type Store } from '@dalmasil/contract';
import { z } from 'zod';
import { type Environment, parseSettings } from '../platform/settings';
import type { AdNetwork } from './ads/adNetwork';
import { createAdNetwork } from './ads/signedCallbacks';
import { createAppStore } from './purchases/appStore';
import type { BillingStore } from './purchases/billingStore';
import { createGooglePlay } from './purchases/googlePlay';

export interface Commerce {
  ads: AdNetwork | null;
  stores: Partial<Record<Store, BillingStore>>;
  /** The e-mail addresses of the accounts whose sandbox and test purchases count. */
  testers: string[];
}

export const NO_COMMERCE: Commerce = { ads: null, stores: {}, testers: [] };

const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

function readWith<Value>(read: (text: string) => Value, expected: string): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    try {
      return read(text);
    } catch {
      context.addIssue(`expected ${expected}`);
      return z.NEVER;
    }
  });
}

const certificates = readWith(
  (text) => text.split(',').map((part) => new X509Certificate(Buffer.from(part, 'base64')).raw),
  '.cer files in base64, with commas between',
);

const serviceAccount = readWith((text) => {
  const account = z.object({ client_email: z.string(), private_key: z.string() }).parse(JSON.parse(text));
  createPrivateKey(account.private_key);
  return account;
}, "the JSON of a service account's key file");

const adSettings = z.object({ ADS_KEYS_URL: z.url({ protocol: /^https?$/ }), ADS_UNIT_IDS: list });

const appStoreSettings = z.object({
  APP_STORE_BUNDLE_ID: z.string().trim(),
  APP_STORE_APPLE_ID: z.coerce.number().int().positive(),
  APP_STORE_ROOT_CERTIFICATES: certificates,
});

const googlePlaySettings = z.object({
  GOOGLE_PLAY_PACKAGE: z
    .string()
    .trim()
    .regex(/^\w+(\.\w+)+$/, 'expected a package name'),
  GOOGLE_PLAY_SERVICE_ACCOUNT: serviceAccount,
});

const testerSettings = z.object({ PURCHASE_TESTERS: list.pipe(z.array(emailSchema)).default([]) });

/** A group is off when none of it is given. Otherwise all of it is required. */
function readGroup<Schema extends z.ZodObject>(schema: Schema, env: Environment): z.output<Schema> | null {
  return Object.keys(schema.shape).some((name) => env[name]?.trim()) ? parseSettings(schema, env) : null;
}

/** Google's library fixes its own addresses, so the way to reach them is handed in. */
export function createCommerce(env: Environment, fetchFromGoogle: typeof fetch = fetch): Commerce {
  const ads = readGroup(adSettings, env);
  const apple = readGroup(appStoreSettings, env);
  const google = readGroup(googlePlaySettings, env);

  const stores: Commerce['stores'] = {};
  if (apple) {
    stores.appStore = createAppStore({
      bundleId: apple.APP_STORE_BUNDLE_ID,
      appleId: apple.APP_STORE_APPLE_ID,
      rootCertificates: apple.APP_STORE_ROOT_CERTIFICATES,
    });
  }
  if (google) {
    stores.googlePlay = createGooglePlay(
      { packageName: google.GOOGLE_PLAY_PACKAGE, serviceAccount: google.GOOGLE_PLAY_SERVICE_ACCOUNT },
      fetchFromGoogle,
    );
  }
  return {
    ads: ads && createAdNetwork(ads.ADS_KEYS_URL, ads.ADS_UNIT_IDS),
    stores,
    testers: parseSettings(testerSettings, env).PURCHASE_TESTERS,
  };
}
