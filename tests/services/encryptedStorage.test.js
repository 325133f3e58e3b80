import { createEncryptedStorage } from '../../src/services/encryptedStorage';
import { createKeyLoader } from '../../src/services/encryptionKey';
import { createMemoryAsyncStorage, createMemorySecureStore } from '../support/memoryStorage';

const VALUE = { fullName: 'Ольга Łukaszewicz' };
let asyncStorage;
let secureStore;

const openStorage = () => createEncryptedStorage(asyncStorage, createKeyLoader(secureStore));

beforeEach(async () => {
  asyncStorage = createMemoryAsyncStorage();
  secureStore = createMemorySecureStore();
  await openStorage().setItem('name', VALUE);
});

describe('encrypted storage', () => {
  it('returns a value after a restart', async () => {
    expect(await openStorage().getItem('name')).toEqual(VALUE);
  });

  it('uses a new nonce for each write', async () => {
    const firstCiphertext = asyncStorage.items.get('name');

    await openStorage().setItem('name', VALUE);

    expect(asyncStorage.items.get('name')).not.toBe(firstCiphertext);
  });

  it('rejects altered ciphertext', async () => {
    const bytes = Buffer.from(asyncStorage.items.get('name'), 'base64');
    bytes[40] ^= 1;
    asyncStorage.items.set('name', bytes.toString('base64'));

    expect(await openStorage().getItem('name')).toBeNull();
  });

  it('rejects a value that was moved to another name', async () => {
    asyncStorage.items.set('other', asyncStorage.items.get('name'));

    expect(await openStorage().getItem('other')).toBeNull();
  });

  it('discards ciphertext that was restored without its key', async () => {
    secureStore.items.clear();

    await openStorage().getItem('name');

    expect(asyncStorage.items.size).toBe(0);
  });
});

describe('encrypted storage, when one read of its key throws', () => {
  beforeEach(() => {
    jest.spyOn(secureStore, 'getItemAsync').mockRejectedValueOnce(new Error('The device is locked'));
  });

  it('rejects with that error', async () => {
    await expect(openStorage().getItem('name')).rejects.toThrow('The device is locked');
  });

  it('returns the value at the next read', async () => {
    const storage = openStorage();
    await Promise.allSettled([storage.getItem('name')]);

    expect(await storage.getItem('name')).toEqual(VALUE);
  });
});
