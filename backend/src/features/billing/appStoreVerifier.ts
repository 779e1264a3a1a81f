import {
  APIError,
  APIException,
  Status,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type Environment,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
  type SignedDataVerifier,
} from '@apple/app-store-server-library';
import type {ReceiptVerifier, Subscription} from './receiptVerifier.ts';

const NOT_FOUND_ERRORS = [
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
];

/** Production and Sandbox each have their own host and transaction ids. */
export interface AppStoreEnvironment {
  name: Environment;
  client: AppStoreServerAPIClient;
  /** Checks the certificate chain, the signature, the bundle id and the environment. */
  signedDataVerifier: SignedDataVerifier;
}

async function decodeReceipt(
  {signedDataVerifier}: AppStoreEnvironment,
  receipt: string,
): Promise<JWSTransactionDecodedPayload | undefined> {
  try {
    return await signedDataVerifier.verifyAndDecodeTransaction(receipt);
  } catch (error) {
    if (
      error instanceof VerificationException &&
      error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
    ) {
      return undefined;
    }
    throw error;
  }
}

async function fetchLastTransaction(
  {client}: AppStoreEnvironment,
  originalTransactionId: string,
): Promise<LastTransactionsItem | undefined> {
  try {
    const {data: groups = []} = await client.getAllSubscriptionStatuses(originalTransactionId);
    return groups
      .flatMap(group => group.lastTransactions ?? [])
      .find(item => item.originalTransactionId === originalTransactionId);
  } catch (error) {
    if (error instanceof APIException && NOT_FOUND_ERRORS.some(code => code === error.apiError)) {
      return undefined;
    }
    throw error;
  }
}

/** A subscription's id is `<environment>:<originalTransactionId>`. */
export function createAppStoreVerifier(
  environments: AppStoreEnvironment[],
  productIds: string[],
): ReceiptVerifier {
  async function fetchSubscription(
    environment: AppStoreEnvironment,
    originalTransactionId: string,
  ): Promise<Subscription | undefined> {
    const {signedDataVerifier} = environment;
    const item = await fetchLastTransaction(environment, originalTransactionId);
    if (!item?.signedTransactionInfo || !item.signedRenewalInfo) {
      return undefined;
    }
    const {productId, expiresDate} = await signedDataVerifier.verifyAndDecodeTransaction(
      item.signedTransactionInfo,
    );
    if (!productId || !productIds.includes(productId) || expiresDate === undefined) {
      return undefined;
    }
    const isInGracePeriod = item.status === Status.BILLING_GRACE_PERIOD;
    const renewal = isInGracePeriod
      ? await signedDataVerifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo)
      : undefined;
    return {
      id: `${environment.name}:${originalTransactionId}`,
      status: item.status === Status.ACTIVE || isInGracePeriod ? 'active' : 'inactive',
      expiresAt: new Date(renewal?.gracePeriodExpiresDate ?? expiresDate).toISOString(),
    };
  }

  return {
    // The signature proves that the caller holds the purchase: a bare transaction id can be guessed.
    async verifyReceipt(receipt) {
      for (const environment of environments) {
        const transaction = await decodeReceipt(environment, receipt);
        if (transaction?.originalTransactionId) {
          return fetchSubscription(environment, transaction.originalTransactionId);
        }
      }
      return undefined;
    },
    async findSubscription(subscriptionId) {
      const [environmentName, originalTransactionId = ''] = subscriptionId.split(':');
      const environment = environments.find(({name}) => name === environmentName);
      return environment && fetchSubscription(environment, originalTransactionId);
    },
  };
}
