import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';

const KEY_ENTRY_PATTERN = /^(\d{1,2}):([0-9a-f]{64})$/i;
const createCipher = managedNonce(xchacha20poly1305);

function parseKeys(encryptionKeys) {
  const entries = encryptionKeys.split(',').map((entry, entryIndex) => {
    const match = KEY_ENTRY_PATTERN.exec(entry.trim());
    if (!match) {
      throw new Error(`ENCRYPTION_KEYS entry at index ${entryIndex} must be VERSION:64_HEX_DIGITS`);
    }
    return [Number(match[1]), Buffer.from(match[2], 'hex')];
  });
  return new Map(entries);
}

/** Encrypts with the highest key version. The result is one version byte, the nonce, the ciphertext and the tag. */
export function encryptBytes({ encryptionKeys }, plaintext, associatedData) {
  const keysByVersion = parseKeys(encryptionKeys);
  const version = Math.max(...keysByVersion.keys());
  const cipher = createCipher(keysByVersion.get(version), Buffer.from(associatedData));
  return Buffer.concat([Buffer.of(version), cipher.encrypt(plaintext)]);
}

/** Throws if `ciphertext` was altered, or was encrypted with other `associatedData`. */
export function decryptBytes({ encryptionKeys }, ciphertext, associatedData) {
  const key = parseKeys(encryptionKeys).get(ciphertext[0]);
  if (!key) {
    throw new Error(`ENCRYPTION_KEYS has no key with version ${ciphertext[0]}`);
  }
  return Buffer.from(createCipher(key, Buffer.from(associatedData)).decrypt(ciphertext.subarray(1)));
}
