import {KeyObject, sign, webcrypto} from 'node:crypto';
import {BasicConstraintsExtension, Extension, X509CertificateGenerator} from '@peculiar/x509';

const ALGORITHM = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};
const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([5, 0]);

interface Identity {
  subject: string;
  privateKey: webcrypto.CryptoKey;
  certificate: Buffer;
}

export interface AppStoreSigner {
  rootCertificate: Buffer;
  signPayload(payload: object): string;
}

async function issueIdentity(
  subject: string,
  extensions: Extension[],
  issuer?: Identity,
): Promise<Identity> {
  const {publicKey, privateKey} = await webcrypto.subtle.generateKey(ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const {rawData} = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });
  return {subject, privateKey, certificate: Buffer.from(rawData)};
}

function encodeSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Signs as the App Store does, with a new chain of three certificates. */
export async function createAppStoreSigner(): Promise<AppStoreSigner> {
  const authority = new BasicConstraintsExtension(true);
  const root = await issueIdentity('CN=Test Root', [authority]);
  const intermediate = await issueIdentity(
    'CN=Test Intermediate',
    [authority, new Extension(APPLE_INTERMEDIATE_OID, false, ASN1_NULL)],
    root,
  );
  const leaf = await issueIdentity(
    'CN=Test Signer',
    [new Extension(APPLE_RECEIPT_SIGNER_OID, false, ASN1_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({certificate}) => certificate.toString('base64'));
  return {
    rootCertificate: root.certificate,
    signPayload(payload) {
      const content = [{alg: 'ES256', x5c}, payload].map(encodeSegment).join('.');
      const signature = sign('sha256', Buffer.from(content), {
        key: KeyObject.from(leaf.privateKey),
        dsaEncoding: 'ieee-p1363',
      });
      return `${content}.${signature.toString('base64url')}`;
    },
  };
}
