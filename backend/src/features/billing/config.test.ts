import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, expect, test} from 'vitest';
import {createAppStoreSigner} from '../../../test/billing/appStoreSigner.ts';
import {createReceiptVerifiers} from './config.ts';

const directory = mkdtempSync(join(tmpdir(), 'ringtally-billing-'));
afterAll(() => rmSync(directory, {recursive: true}));

function writeFile(name, content) {
  writeFileSync(join(directory, name), content);
  return join(directory, name);
}

test('without variables no store has a verifier', () => {
  expect(createReceiptVerifiers({})).toEqual({});
});

test("the App Store's variables configure only its verifier", async () => {
  const {rootCertificate} = await createAppStoreSigner();

  const verifiers = createReceiptVerifiers({
    APP_STORE_BUNDLE_ID: 'com.ringtally.app',
    APP_STORE_APP_ID: '1234567890',
    APP_STORE_PRODUCT_IDS: 'monthly, yearly',
    APP_STORE_ISSUER_ID: 'issuer-id',
    APP_STORE_KEY_ID: 'key-id',
    APP_STORE_KEY_FILE: writeFile('key.p8', 'unused'),
    APP_STORE_ROOT_CERTIFICATE_FILES: writeFile('root.cer', rootCertificate),
  });

  expect(verifiers).toEqual({app_store: expect.any(Object)});
});

test("Google Play's variables configure only its verifier", () => {
  const key = {client_email: 'billing@example.com', private_key: 'unused'};

  const verifiers = createReceiptVerifiers({
    PLAY_STORE_PACKAGE_NAME: 'com.ringtally.app',
    PLAY_STORE_PRODUCT_IDS: 'monthly,yearly',
    PLAY_STORE_KEY_FILE: writeFile('key.json', JSON.stringify(key)),
  });

  expect(verifiers).toEqual({play_store: expect.any(Object)});
});

test('a partly configured store stops the process', () => {
  expect(() => createReceiptVerifiers({PLAY_STORE_PRODUCT_IDS: 'monthly'})).toThrow('process.exit');
});
