import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { DAY_MS } from '@aurelane/domain/duration';
import forge from 'node-forge';

const VALIDITY_MS = 3650 * DAY_MS;
const DISTINGUISHED_NAME = [{ name: 'commonName', value: 'Aurelane Development' }];

let signingSettings;

function createSelfSignedCertificate(privateKey) {
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.setRsaPublicKey(privateKey.n, privateKey.e);
  certificate.serialNumber = '01';
  // Seeded statements are signed at past instants.
  certificate.validity.notBefore = new Date(Date.now() - VALIDITY_MS);
  certificate.validity.notAfter = new Date(Date.now() + VALIDITY_MS);
  certificate.setSubject(DISTINGUISHED_NAME);
  certificate.setIssuer(DISTINGUISHED_NAME);
  certificate.setExtensions([{ name: 'keyUsage', digitalSignature: true, nonRepudiation: true }]);
  certificate.sign(privateKey, forge.md.sha256.create());
  return certificate;
}

function createSigningSettings() {
  const keyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const privateKey = forge.pki.privateKeyFromPem(keyPair.privateKey.export({ type: 'pkcs1', format: 'pem' }));
  const signingPassphrase = randomUUID();
  const archive = forge.pkcs12.toPkcs12Asn1(privateKey, createSelfSignedCertificate(privateKey), signingPassphrase);
  return { signingCertificate: forge.util.encode64(forge.asn1.toDer(archive).getBytes()), signingPassphrase };
}

/** Returns `{ signingCertificate, signingPassphrase }` for a self-signed certificate, generated once per process. */
export function getDevSigningSettings() {
  signingSettings ??= createSigningSettings();
  return signingSettings;
}
