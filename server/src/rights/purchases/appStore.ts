import {
  Environment,
  type JWSTransactionDecodedPayload,
  NotificationTypeV2,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { idSchema, PACKS } from '@dalmasil/contract';
import { z } from 'zod';
import { type BillingStore, invalidReceipt, type Sale, storeUnavailable } from './billingStore';

interface AppStoreSettings {
  bundleId: string;
  appleId: number;
  rootCertificates: Buffer[];
}

const STATUS_AFTER_NOTICE: Partial<Record<string, Sale['status']>> = {
  [NotificationTypeV2.ONE_TIME_CHARGE]: 'paid',
  [NotificationTypeV2.REFUND]: 'refunded',
  [NotificationTypeV2.REFUND_REVERSED]: 'paid',
};

/** Apple gives percentages in thousandths. */
const WHOLE = 100_000;

const noticeSchema = z.object({ signedPayload: z.string() });

function failedWith(error: unknown, ...statuses: VerificationStatus[]): boolean {
  return error instanceof VerificationException && statuses.includes(error.status);
}

function saleOf(transaction: JWSTransactionDecodedPayload): Sale | null {
  const { transactionId, signedDate, currency, price, revocationPercentage = WHOLE } = transaction;
  const pack = PACKS.find(({ id }) => id === transaction.productId);
  if (!pack || !transactionId || !signedDate) return null;
  return {
    store: 'appStore',
    storeId: transactionId,
    pack,
    quantity: transaction.quantity ?? 1,
    amountKRW: currency === 'KRW' && price !== undefined ? Math.round(price / 1000) : undefined,
    buyerId: idSchema.safeParse(transaction.appAccountToken).data ?? null,
    isTest: transaction.environment !== Environment.PRODUCTION,
    status: transaction.revocationDate ? 'refunded' : 'paid',
    refundedShare: revocationPercentage / WHOLE,
    signedAt: new Date(signedDate),
    unfinished: false,
  };
}

export function createAppStore({ bundleId, appleId, rootCertificates }: AppStoreSettings): BillingStore {
  const [production, sandbox] = [Environment.PRODUCTION, Environment.SANDBOX].map(
    (environment) => new SignedDataVerifier(rootCertificates, true, environment, bundleId, appleId),
  );

  /** App Review buys in the sandbox from the production server. A sandbox notice names no Apple id. */
  function inEither<Result>(read: (verifier: SignedDataVerifier) => Promise<Result>): Promise<Result> {
    const { INVALID_ENVIRONMENT, INVALID_APP_IDENTIFIER, RETRYABLE_VERIFICATION_FAILURE } =
      VerificationStatus;
    return read(production)
      .catch((error: unknown) => {
        if (failedWith(error, INVALID_ENVIRONMENT, INVALID_APP_IDENTIFIER)) return read(sandbox);
        throw error;
      })
      .catch((error: unknown) => {
        throw failedWith(error, RETRYABLE_VERIFICATION_FAILURE) ? storeUnavailable('OCSP') : invalidReceipt();
      });
  }

  return {
    async verify({ receipt }) {
      const sale = saleOf(await inEither((verifier) => verifier.verifyAndDecodeTransaction(receipt)));
      if (!sale) throw invalidReceipt();
      return sale;
    },

    readNotice(body) {
      const { signedPayload } = noticeSchema.parse(body);
      return inEither(async (verifier) => {
        const {
          notificationType = '',
          data,
          signedDate,
        } = await verifier.verifyAndDecodeNotification(signedPayload);
        const status = STATUS_AFTER_NOTICE[notificationType];
        if (!status || !signedDate || !data?.signedTransactionInfo) return null;
        const sale = saleOf(await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo));
        return sale && { ...sale, status, signedAt: new Date(signedDate) };
      });
    },
  };
}
