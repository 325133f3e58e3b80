import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8, managedNonce, utf8ToBytes } from '@noble/ciphers/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { getRandomValues } from 'expo-crypto';

// Hermes has no crypto.getRandomValues, which is the default source of nonces.
const createCipher = managedNonce(xchacha20poly1305, (byteCount) => getRandomValues(new Uint8Array(byteCount)));

/**
 * Stores JSON values in `asyncStorage` under XChaCha20-Poly1305. The item's name is the associated data, so a value
 * cannot be moved to another name or user. Names are not encrypted, and must hold no personal data.
 */
export function createEncryptedStorage(asyncStorage, loadKey) {
  // Every method awaits the key first, so that calls reach `asyncStorage` in the order they were made.
  const loadValueKey = () => loadKey('values');

  return {
    async getItem(name) {
      const key = await loadValueKey();
      const storedText = await asyncStorage.getItem(name);
      if (storedText === null) {
        return null;
      }
      try {
        return JSON.parse(bytesToUtf8(createCipher(key, utf8ToBytes(name)).decrypt(toByteArray(storedText))));
      } catch {
        // The value was altered, or restored from a backup without its key.
        await asyncStorage.removeItem(name);
        return null;
      }
    },

    /** Resolves with the number of bytes that the value occupies. */
    async setItem(name, value) {
      const key = await loadValueKey();
      const storedText = fromByteArray(
        createCipher(key, utf8ToBytes(name)).encrypt(utf8ToBytes(JSON.stringify(value))),
      );
      await asyncStorage.setItem(name, storedText);
      return storedText.length;
    },

    async removeItem(name) {
      await loadValueKey();
      await asyncStorage.removeItem(name);
    },

    async listNames(prefix) {
      await loadValueKey();
      return (await asyncStorage.getAllKeys()).filter((name) => name.startsWith(prefix));
    },
  };
}
