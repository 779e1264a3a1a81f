import {readFileSync} from 'node:fs';
import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import {androidpublisher, auth} from '@googleapis/androidpublisher';
import {bool, cleanEnv, makeValidator, num, str} from 'envalid';
import {createAppStoreVerifier} from './appStoreVerifier.ts';
import {createPlayStoreVerifier} from './playStoreVerifier.ts';
import type {ReceiptVerifier, ReceiptVerifiers} from './receiptVerifier.ts';

const ANDROID_PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

function splitList(value: string): string[] {
  return value.split(',').map(item => item.trim());
}

const list = makeValidator(splitList);
const textFile = makeValidator(path => readFileSync(path, 'utf8'));
const jsonFile = makeValidator<object>(path => JSON.parse(readFileSync(path, 'utf8')) as object);
const binaryFiles = makeValidator(paths => splitList(paths).map(path => readFileSync(path)));

const APP_STORE_VARIABLES = {
  APP_STORE_BUNDLE_ID: str({desc: 'Bundle id of the iOS app'}),
  APP_STORE_APP_ID: num({desc: 'Numeric Apple ID of the app'}),
  APP_STORE_PRODUCT_IDS: list({desc: 'Comma-separated ids of the subscription products'}),
  APP_STORE_ISSUER_ID: str({desc: 'Issuer ID of the In-App Purchase key'}),
  APP_STORE_KEY_ID: str({desc: 'ID of the In-App Purchase key'}),
  APP_STORE_KEY_FILE: textFile({desc: 'Path of the .p8 file of the In-App Purchase key'}),
  APP_STORE_ROOT_CERTIFICATE_FILES: binaryFiles({desc: 'Comma-separated paths of Apple root CAs'}),
  APP_STORE_ACCEPT_SANDBOX: bool({default: false}),
};

const PLAY_STORE_VARIABLES = {
  PLAY_STORE_PACKAGE_NAME: str({desc: 'Application id of the Android app'}),
  PLAY_STORE_PRODUCT_IDS: list({desc: 'Comma-separated ids of the subscription products'}),
  PLAY_STORE_KEY_FILE: jsonFile({desc: "Path of the service account's JSON key"}),
};

function configureAppStore(environment: NodeJS.ProcessEnv): ReceiptVerifier {
  const config = cleanEnv(environment, APP_STORE_VARIABLES);
  const names = config.APP_STORE_ACCEPT_SANDBOX
    ? [Environment.PRODUCTION, Environment.SANDBOX]
    : [Environment.PRODUCTION];
  const checksCertificateRevocation = true;
  return createAppStoreVerifier(
    names.map(name => ({
      name,
      client: new AppStoreServerAPIClient(
        config.APP_STORE_KEY_FILE,
        config.APP_STORE_KEY_ID,
        config.APP_STORE_ISSUER_ID,
        config.APP_STORE_BUNDLE_ID,
        name,
      ),
      signedDataVerifier: new SignedDataVerifier(
        config.APP_STORE_ROOT_CERTIFICATE_FILES,
        checksCertificateRevocation,
        name,
        config.APP_STORE_BUNDLE_ID,
        config.APP_STORE_APP_ID,
      ),
    })),
    config.APP_STORE_PRODUCT_IDS,
  );
}

function configurePlayStore(environment: NodeJS.ProcessEnv): ReceiptVerifier {
  const config = cleanEnv(environment, PLAY_STORE_VARIABLES);
  const client = new auth.JWT({scopes: ANDROID_PUBLISHER_SCOPE});
  client.fromJSON(config.PLAY_STORE_KEY_FILE);
  return createPlayStoreVerifier(
    androidpublisher({version: 'v3', auth: client}),
    config.PLAY_STORE_PACKAGE_NAME,
    config.PLAY_STORE_PRODUCT_IDS,
  );
}

/** Setting any variable of a store requires its others: the process exits, naming those missing. */
export function createReceiptVerifiers(environment: NodeJS.ProcessEnv): ReceiptVerifiers {
  const isAnySet = (variables: object): boolean =>
    Object.keys(variables).some(name => environment[name]);
  return {
    app_store: isAnySet(APP_STORE_VARIABLES) ? configureAppStore(environment) : undefined,
    play_store: isAnySet(PLAY_STORE_VARIABLES) ? configurePlayStore(environment) : undefined,
  };
}
