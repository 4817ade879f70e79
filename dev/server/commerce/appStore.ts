import { randomInt, randomUUID, X509Certificate } from 'node:crypto';
import type { JWSTransactionDecodedPayload } from '@apple/app-store-server-library';
import { type Pack, PACKS } from '@dalmasil/contract';
import { Router } from 'express';
import jwt from 'jsonwebtoken';
import { AUTHORITY, issue, vouchFor } from './certificates';

const BUNDLE_ID = 'example.dalmasil';
const APPLE_ID = 1_000_000_001;
/** Empty extensions by which Apple marks its intermediate and its receipt-signing certificates. */
const INTERMEDIATE_MARK = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const SIGNER_MARK = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };

type Fields = JWSTransactionDecodedPayload;

export interface LocalAppStore {
  router: Router;
  env: Record<string, string>;
  /** A signed transaction. */
  sell(userId: string, packId: Pack['id'], fields?: Fields): string;
  /** The body of a version 2 server notification about a signed transaction. */
  notice(
    notificationType: string,
    receipt: string,
    signedDate?: number,
    fields?: Fields,
  ): { signedPayload: string };
}

export function createLocalAppStore(origin: string): LocalAppStore {
  const checkedAt = (path: string): { extname: string; array: object[] } => ({
    extname: 'authorityInfoAccess',
    array: [{ ocsp: origin + path }],
  });
  const root = issue('Local root', null, [AUTHORITY]);
  const intermediate = issue('Local intermediate', root, [
    AUTHORITY,
    INTERMEDIATE_MARK,
    checkedAt('/ocsp/intermediate'),
  ]);
  const signer = issue('Local App Store', intermediate, [SIGNER_MARK, checkedAt('/ocsp/signer')]);
  const x5c = [signer, intermediate, root].map(({ certificate }) =>
    new X509Certificate(certificate).raw.toString('base64'),
  );
  const sign = (payload: object): string =>
    jwt.sign(payload, signer.privateKey, {
      algorithm: 'ES256',
      header: { alg: 'ES256', x5c },
      noTimestamp: true,
    });

  return {
    router: Router()
      .post('/ocsp/intermediate', (_req, res) => void res.send(vouchFor(intermediate, root)))
      .post('/ocsp/signer', (_req, res) => void res.send(vouchFor(signer, intermediate))),
    env: {
      APP_STORE_BUNDLE_ID: BUNDLE_ID,
      APP_STORE_APPLE_ID: String(APPLE_ID),
      APP_STORE_ROOT_CERTIFICATES: x5c[2],
    },
    sell: (userId, packId, fields) =>
      sign({
        transactionId: String(randomInt(2 ** 47)),
        bundleId: BUNDLE_ID,
        productId: packId,
        type: 'Consumable',
        quantity: 1,
        appAccountToken: userId,
        environment: 'Production',
        currency: 'KRW',
        price: (PACKS.find(({ id }) => id === packId)?.amountKRW ?? 0) * 1000,
        purchaseDate: Date.now(),
        signedDate: Date.now(),
        ...fields,
      } satisfies Fields),
    notice(notificationType, receipt, signedDate = Date.now(), fields) {
      const transaction = jwt.decode(receipt) as Fields;
      const { bundleId, environment } = transaction;
      const revocationDate = notificationType === 'REFUND' ? signedDate : undefined;
      const data = {
        bundleId,
        environment,
        appAppleId: environment === 'Production' ? APPLE_ID : undefined,
        signedTransactionInfo: sign({ ...transaction, signedDate, revocationDate, ...fields }),
      };
      const notificationUUID = randomUUID();
      return {
        signedPayload: sign({ notificationType, notificationUUID, version: '2.0', signedDate, data }),
      };
    },
  };
}
