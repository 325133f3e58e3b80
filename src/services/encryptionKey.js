import { bytesToHex, hexToBytes } from '@noble/ciphers/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { getRandomValues } from 'expo-crypto';

const KEY_NAME = 'aurelane.masterKey';
const KEY_BYTE_COUNT = 32;

/** Returns `loadKey(purpose)`, which derives a key from the one master key that `secureStore` holds. */
export function createKeyLoader(secureStore) {
  // Background refresh reads the key while an iPhone is locked, which the default accessibility forbids.
  const options = { keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  const keysByPurpose = new Map();
  let masterKeyPromise = null;

  // A read that throws must propagate: generating a new key would make all stored data unreadable.
  async function loadMasterKey() {
    const storedKey = await secureStore.getItemAsync(KEY_NAME, options);
    if (storedKey !== null) {
      return hexToBytes(storedKey);
    }
    const masterKey = getRandomValues(new Uint8Array(KEY_BYTE_COUNT));
    await secureStore.setItemAsync(KEY_NAME, bytesToHex(masterKey), options);
    return masterKey;
  }

  return async function loadKey(purpose) {
    masterKeyPromise ??= loadMasterKey().catch((error) => {
      masterKeyPromise = null;
      throw error;
    });
    const masterKey = await masterKeyPromise;
    if (!keysByPurpose.has(purpose)) {
      keysByPurpose.set(purpose, hkdf(sha256, masterKey, undefined, utf8ToBytes(purpose), KEY_BYTE_COUNT));
    }
    return keysByPurpose.get(purpose);
  };
}
