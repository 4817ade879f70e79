import { generateKeyPairSync, randomBytes } from 'node:crypto';
import type { Pack } from '@dalmasil/contract';
import express, { type Response, Router } from 'express';
import jwt from 'jsonwebtoken';

const PACKAGE = 'example.dalmasil';
const PURCHASES = `/androidpublisher/v3/applications/${PACKAGE}/purchases`;
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const VOIDED_PER_PAGE = 2;

interface ProductPurchase {
  productId: string;
  purchaseState: 0 | 1 | 2;
  consumptionState: 0 | 1;
  obfuscatedExternalAccountId?: string;
  purchaseType?: number;
  quantity?: number;
}

export interface LocalGooglePlay {
  router: Router;
  env: Record<string, string>;
  /** By purchase token. */
  purchases: Map<string, ProductPurchase>;
  /** Purchase tokens. */
  voided: string[];
  /** A purchase token. */
  sell(userId: string, packId: Pack['id'], fields?: Partial<ProductPurchase>): string;
}

function refuse(res: Response, code: number, reason: string): void {
  res
    .status(code)
    .json({ error: { code, message: reason, errors: [{ domain: 'androidpublisher', reason }] } });
}

/** Trades the service account's signed claim for an access token, and asks for that token from then on. */
function guard(publicKey: string): Router {
  const accessToken = randomBytes(16).toString('hex');
  return Router()
    .post('/token', express.urlencoded(), (req, res) => {
      jwt.verify(req.body.assertion as string, publicKey, { algorithms: ['RS256'] }, (_error, claim) => {
        if (typeof claim !== 'object' || claim.scope !== SCOPE)
          res.status(400).json({ error: 'invalid_grant' });
        else res.json({ access_token: accessToken, token_type: 'Bearer', expires_in: 3_599 });
      });
    })
    .use(PURCHASES, (req, res, next) => {
      if (req.headers.authorization === `Bearer ${accessToken}`) next();
      else refuse(res, 401, 'authError');
    });
}

export function createLocalGooglePlay(): LocalGooglePlay {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const purchases = new Map<string, ProductPurchase>();
  const voided: string[] = [];

  const api = Router()
    .get('/products/:productId/tokens/:token', ({ params }, res) => {
      const found = purchases.get(params.token);
      if (!found) return refuse(res, 400, 'invalid');
      const { productId, ...purchase } = found;
      if (productId !== params.productId) return refuse(res, 400, 'purchaseTokenDoesNotMatchProductId');
      res.json({ kind: 'androidpublisher#productPurchase', ...purchase });
    })
    .post<{ token: string }>('/products/:productId/tokens/:token\\:consume', ({ params }, res) => {
      const purchase = purchases.get(params.token);
      if (purchase?.purchaseState !== 0 || purchase.consumptionState === 1) {
        return refuse(res, 400, 'productNotOwnedByUser');
      }
      purchase.consumptionState = 1;
      res.status(204).end();
    })
    .get('/voidedpurchases', ({ query }, res) => {
      const start = Number(query.token ?? 0);
      const end = start + VOIDED_PER_PAGE;
      const page = voided.slice(start, end).map((purchaseToken) => ({ purchaseToken }));
      res.json({
        voidedPurchases: page.length > 0 ? page : undefined,
        tokenPagination: end < voided.length ? { nextPageToken: String(end) } : undefined,
      });
    });

  return {
    router: guard(publicKey).use(PURCHASES, api),
    env: {
      GOOGLE_PLAY_PACKAGE: PACKAGE,
      GOOGLE_PLAY_SERVICE_ACCOUNT: JSON.stringify({
        client_email: 'play@dalmasil.example',
        private_key: privateKey,
      }),
    },
    purchases,
    voided,
    sell(obfuscatedExternalAccountId, productId, fields) {
      const token = `local.${randomBytes(48).toString('base64url')}`;
      purchases.set(token, {
        productId,
        purchaseState: 0,
        consumptionState: 0,
        obfuscatedExternalAccountId,
        ...fields,
      });
      return token;
    },
  };
}
