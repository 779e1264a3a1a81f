import {randomUUID} from 'node:crypto';
import {androidpublisher, auth, type androidpublisher_v3} from '@googleapis/androidpublisher';
import express from 'express';
import {serveMock} from './mockServer.ts';

export const PACKAGE_NAME = 'com.ringtally.app';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;

export interface MockPurchase {
  token: string;
  resource: androidpublisher_v3.Schema$SubscriptionPurchaseV2;
  /** Set it to make the API answer with this HTTP status. */
  failureStatus?: number;
}

export interface MockPlayStore {
  client: androidpublisher_v3.Androidpublisher;
  /** The API serves the returned object's current values. */
  addPurchase(productId: string, expiryTime: string): MockPurchase;
}

/** Implements purchases.subscriptionsv2.get and purchases.subscriptions.acknowledge. */
export async function useMockPlayStore(): Promise<MockPlayStore> {
  const purchases = new Map<string, MockPurchase>();
  const app = express()
    .get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, ({params}, response) => {
      const purchase = purchases.get(params.token);
      const code = purchase ? purchase.failureStatus : 400;
      response.status(code ?? 200).json(code ? {error: {code}} : purchase?.resource);
    })
    .post(
      `${PURCHASES_PATH}/subscriptions/:productId/tokens/:token\\:acknowledge`,
      ({params}: express.Request<{productId: string; token: string}>, response) => {
        const resource = purchases.get(params.token)?.resource;
        if (resource?.lineItems?.[0]?.productId !== params.productId) {
          response.status(400).json({error: {code: 400}});
          return;
        }
        resource.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
        response.status(204).end();
      },
    );
  const rootUrl = await serveMock(app);
  // A preset access token keeps the client from contacting Google's token endpoint.
  const authClient = new auth.OAuth2();
  authClient.setCredentials({access_token: 'test-token'});

  return {
    client: androidpublisher({version: 'v3', auth: authClient, rootUrl}),
    addPurchase(productId, expiryTime) {
      const purchase = {
        token: `${randomUUID()}.AO-J1Ox_token`,
        resource: {
          subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
          acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
          lineItems: [{productId, expiryTime}],
        },
      };
      purchases.set(purchase.token, purchase);
      return purchase;
    },
  };
}
