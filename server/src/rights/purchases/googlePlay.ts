import { idSchema, PACKS } from '@dalmasil/contract';
import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { type BillingStore, invalidReceipt, storeUnavailable } from './billingStore';

interface GooglePlaySettings {
  packageName: string;
  serviceAccount: { client_email: string; private_key: string };
}

const TIMEOUT_MS = 8_000;
const STATUS_BY_PURCHASE_STATE = ['paid', 'failed', 'pending'] as const;
const LICENCE_TEST = 0;
const CONSUMED = 1;
/** Any other failure is ours or Google's, and says nothing of the token. */
const TOKEN_REFUSED = [400, 404, 410];
/** A token becomes a part of a path, where dots alone would climb out. */
const TOKEN = /^\w[\w.-]{0,1999}$/;

const purchaseSchema = z.object({
  purchaseState: z.literal([0, 1, 2]),
  consumptionState: z.int().optional(),
  purchaseType: z.int().optional(),
  productId: z.string().optional(),
  quantity: z.int().default(1),
  obfuscatedExternalAccountId: idSchema.nullable().catch(null),
});

const voidedPageSchema = z.object({
  voidedPurchases: z.array(z.object({ purchaseToken: z.string() })).default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

export function createGooglePlay(
  settings: GooglePlaySettings,
  fetchImplementation: typeof fetch,
): BillingStore {
  const client = new JWT({
    email: settings.serviceAccount.client_email,
    key: settings.serviceAccount.private_key,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
    transporterOptions: { fetchImplementation, timeout: TIMEOUT_MS },
  });
  const base = `https://androidpublisher.googleapis.com/androidpublisher/v3/applications/${settings.packageName}/purchases`;
  const purchaseUrl = (packId: string, token: string): string => `${base}/products/${packId}/tokens/${token}`;

  return {
    async verify({ packId, receipt: token }) {
      if (!TOKEN.test(token)) throw invalidReceipt();
      const response = await client
        .request({ url: purchaseUrl(packId, token), validateStatus: () => true })
        .catch((error: { status?: number }) => {
          throw storeUnavailable(error.status ? 'the service account was refused' : 'no answer');
        });
      if (TOKEN_REFUSED.includes(response.status)) throw invalidReceipt();
      if (!response.ok) throw storeUnavailable(response.status);

      const purchase = purchaseSchema.safeParse(response.data).data;
      if (!purchase) throw storeUnavailable('an unknown answer');
      const pack = PACKS.find(({ id }) => id === (purchase.productId ?? packId));
      if (!pack) throw invalidReceipt();
      const status = STATUS_BY_PURCHASE_STATE[purchase.purchaseState];
      return {
        store: 'googlePlay',
        storeId: token,
        pack,
        quantity: purchase.quantity,
        buyerId: purchase.obfuscatedExternalAccountId,
        isTest: purchase.purchaseType === LICENCE_TEST,
        status,
        unfinished: status === 'paid' && purchase.consumptionState !== CONSUMED,
      };
    },

    async finish({ pack, storeId }) {
      await client.request({ method: 'POST', url: `${purchaseUrl(pack.id, storeId)}:consume` });
    },

    /** With no start time, Google lists all of the 30 days that it keeps. */
    async *listRefunded() {
      let token: string | undefined;
      do {
        const { data } = await client.request({
          url: `${base}/voidedpurchases`,
          params: token ? { token } : {},
        });
        const page = voidedPageSchema.parse(data);
        yield page.voidedPurchases.map(({ purchaseToken }) => purchaseToken);
        token = page.tokenPagination?.nextPageToken;
      } while (token);
    },
  };
}
