import { randomBytes } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

import { createEncryptedFiles } from '../../src/services/encryptedFiles';
import { clearFileSystem, listFiles } from '../support/nativeFileSystem';

jest.unmock('expo-crypto');
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => require('../support/nativeAes').nativeAes);

const TEXT = '%PDF-1.7 passport';
const BYTES = new Uint8Array(Buffer.from(TEXT));

afterEach(clearFileSystem);

describe('encrypted files', () => {
  const PATH = 'users/user/outbox/scan';
  const NEW_BYTES = Uint8Array.of(1, 2, 3);
  const openFiles = (key) => createEncryptedFiles(async () => key);
  const files = openFiles(randomBytes(32));

  // Both platforms delete the destination and then rename the source.
  function interruptWriteBeforeRename() {
    jest.spyOn(File.prototype, 'move').mockImplementationOnce(async (destination) => {
      destination.delete();
      throw new Error('The process was terminated');
    });
    return Promise.allSettled([files.writeFile(PATH, NEW_BYTES)]);
  }

  function writeToFullDisk() {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });
    return files.writeFile(PATH, NEW_BYTES);
  }

  beforeEach(() => files.writeFile(PATH, BYTES));

  it('returns the bytes that were written last', async () => {
    await files.writeFile(PATH, NEW_BYTES);

    expect(await files.readFile(PATH)).toEqual(NEW_BYTES);
  });

  it('stores only ciphertext, under the document directory', async () => {
    expect(await new File(Paths.document, PATH).text()).not.toContain(TEXT);
  });

  it('rejects a file that was moved to another path', async () => {
    await new File(Paths.document, PATH).move(new File(Paths.document, 'other'));

    expect(await files.readFile('other')).toBeNull();
  });

  it('rejects a file that was restored without its key', async () => {
    expect(await openFiles(randomBytes(32)).readFile(PATH)).toBeNull();
  });

  it('reports a full disk', async () => {
    await expect(writeToFullDisk()).rejects.toMatchObject({ reason: 'storage-failed' });
  });

  it('keeps the previous content when the disk is full', async () => {
    await Promise.allSettled([writeToFullDisk()]);

    expect(await files.readFile(PATH)).toEqual(BYTES);
  });

  it('recovers a write that was interrupted before its rename', async () => {
    await interruptWriteBeforeRename();

    expect(await files.readFile(PATH)).toEqual(NEW_BYTES);
  });

  it('deletes what an interrupted write left', async () => {
    await interruptWriteBeforeRename();

    await files.deleteFile(PATH);

    expect(listFiles(Paths.document)).toEqual([]);
  });

  it('deletes a directory with its files', async () => {
    await files.deleteDirectory('users/user');

    expect(await files.readFile(PATH)).toBeNull();
  });
});
