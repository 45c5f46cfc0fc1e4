import {
  Environment,
  NotificationTypeV2,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { BackendError, isProductId } from '@tableside/core/backendApi';
import type { AppleStore, Refund, TransactionId } from './stores.ts';

/** `revocationPercentage` is in thousandths of a percent. */
const FULL_REVOCATION_PERCENTAGE = 100_000;

const REFUND_NOTIFICATION_TYPES: readonly unknown[] = [
  NotificationTypeV2.REFUND,
  NotificationTypeV2.REVOKE,
];

interface AppleStoreOptions {
  rootCertificates: Buffer[];
  /** Checks certificate revocation by OCSP. */
  enableOnlineChecks: boolean;
  bundleId: string;
  appAppleId: number;
}

function getTransactionId(transaction: JWSTransactionDecodedPayload): TransactionId {
  const transactionKey = `${transaction.environment}:${transaction.transactionId}`;
  return { store: 'apple', transactionKey };
}

function createRefund(transaction: JWSTransactionDecodedPayload): Refund {
  const { revocationPercentage = FULL_REVOCATION_PERCENTAGE, signedDate = 0 } = transaction;
  return {
    kind: 'refund',
    ...getTransactionId(transaction),
    refundedFraction: revocationPercentage / FULL_REVOCATION_PERCENTAGE,
    eventAt: new Date(signedDate),
  };
}

function isRetryable(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}

export function createAppleStore(options: AppleStoreOptions): AppleStore {
  const { rootCertificates, enableOnlineChecks, bundleId, appAppleId } = options;
  // App Review buys in Sandbox. The library checks no signature in the remaining environments.
  const verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map(
    (environment) =>
      new SignedDataVerifier(
        rootCertificates,
        enableOnlineChecks,
        environment,
        bundleId,
        appAppleId,
      ),
  );

  async function verifyInAnyEnvironment<Payload>(
    verify: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    try {
      return await Promise.any(verifiers.map(verify));
    } catch (cause) {
      const canRetry = (cause as AggregateError).errors.some(isRetryable);
      throw new BackendError(canRetry ? 'storeUnavailable' : 'invalidPurchase', { cause });
    }
  }

  function verifyTransaction(jws: string): Promise<JWSTransactionDecodedPayload> {
    return verifyInAnyEnvironment((verifier) => verifier.verifyAndDecodeTransaction(jws));
  }

  return {
    async verifyProof({ purchaseToken }) {
      const transaction = await verifyTransaction(purchaseToken);
      const { productId, quantity = 1, appAccountToken = null, revocationDate } = transaction;
      // The library accepts unknown products and revoked transactions.
      if (!isProductId(productId)) throw new BackendError('invalidPurchase');
      if (revocationDate !== undefined) return createRefund(transaction);

      return {
        kind: 'payment',
        ...getTransactionId(transaction),
        productId,
        quantity,
        accountId: appAccountToken,
        isTest: transaction.environment !== Environment.PRODUCTION,
      };
    },
    async verifyNotification(signedPayload) {
      const { notificationType, data } = await verifyInAnyEnvironment((verifier) =>
        verifier.verifyAndDecodeNotification(signedPayload),
      );
      if (data?.signedTransactionInfo === undefined) return null;

      const refund = createRefund(await verifyTransaction(data.signedTransactionInfo));
      if (REFUND_NOTIFICATION_TYPES.includes(notificationType)) return refund;
      return notificationType === NotificationTypeV2.REFUND_REVERSED
        ? { ...refund, refundedFraction: 0 }
        : null;
    },
  };
}
