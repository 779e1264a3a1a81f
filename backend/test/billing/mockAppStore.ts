import {generateKeyPairSync, randomInt} from 'node:crypto';
import {
  APIError,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import express from 'express';
import type {AppStoreEnvironment} from '../../src/features/billing/appStoreVerifier.ts';
import {createAppStoreSigner} from './appStoreSigner.ts';
import {serveMock} from './mockServer.ts';

const BUNDLE_ID = 'com.ringtally.app';
const APP_ID = 1234567890;

export interface MockSubscription {
  status: Status;
  transaction: JWSTransactionDecodedPayload;
  renewal: JWSRenewalInfoDecodedPayload;
  /** What StoreKit gave the app at purchase. */
  receipt: string;
  /** Set it to make the API answer with this error. */
  failure?: {httpStatus: number; errorCode: APIError};
}

export interface MockAppStore {
  connect(name: Environment): AppStoreEnvironment;
  /** The API serves the returned object's current values. */
  addSubscription(fields: JWSTransactionDecodedPayload): MockSubscription;
}

/** Apple's client takes no base URL, so this replaces its transport, as the library's own tests do. */
function createClient(url: string, name: Environment): AppStoreServerAPIClient {
  class LoopbackClient extends AppStoreServerAPIClient {
    protected override async makeFetchRequest(path: string): Promise<never> {
      return (await fetch(`${url}/${name}${path}`)) as never;
    }
  }
  const {privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const signingKey = privateKey.export({type: 'pkcs8', format: 'pem'}).toString();
  return new LoopbackClient(signingKey, 'key-id', 'issuer-id', BUNDLE_ID, name);
}

/** Implements Get All Subscription Statuses. */
export async function useMockAppStore(): Promise<MockAppStore> {
  const {rootCertificate, signPayload} = await createAppStoreSigner();
  const subscriptions = new Map<string, MockSubscription>();
  const app = express().get('/:environment/inApps/v1/subscriptions/:id', ({params}, response) => {
    const subscription = subscriptions.get(params.id);
    if (subscription?.transaction.environment !== params.environment) {
      response.status(404).json({errorCode: APIError.TRANSACTION_ID_NOT_FOUND});
      return;
    }
    const {status, transaction, renewal, failure} = subscription;
    if (failure) {
      response.status(failure.httpStatus).json({errorCode: failure.errorCode});
      return;
    }
    const lastTransaction = {
      status,
      originalTransactionId: params.id,
      signedTransactionInfo: signPayload(transaction),
      signedRenewalInfo: signPayload(renewal),
    };
    response.json({
      environment: params.environment,
      bundleId: BUNDLE_ID,
      data: [{subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction]}],
    });
  });
  const url = await serveMock(app);

  return {
    connect: name => ({
      name,
      client: createClient(url, name),
      signedDataVerifier: new SignedDataVerifier([rootCertificate], false, name, BUNDLE_ID, APP_ID),
    }),
    addSubscription(fields) {
      const transaction = {
        originalTransactionId: String(randomInt(2 ** 47)),
        bundleId: BUNDLE_ID,
        environment: Environment.PRODUCTION,
        ...fields,
      };
      const subscription = {
        status: Status.ACTIVE,
        transaction,
        renewal: {environment: transaction.environment},
        receipt: signPayload(transaction),
      };
      subscriptions.set(transaction.originalTransactionId, subscription);
      return subscription;
    },
  };
}
