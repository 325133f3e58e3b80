import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { deleteIfExists } from './temporaryFiles';
import { createReasonError } from '../utils/reasonError';
import { createSerialExecutor } from '../utils/serialExecutor';

const getFile = (path) => new File(Paths.document, path);
const getPartialFile = (path) => getFile(`${path}.partial`);

/**
 * Stores files under native AES-GCM, with the path as associated data. Paths are relative to the document directory,
 * which the OS does not purge, and whose absolute path changes when the app is updated on iOS.
 */
export function createEncryptedFiles(loadKey) {
  const runSerially = createSerialExecutor();
  const loadFileKey = async () => AESEncryptionKey.import(await loadKey('files'));
  const getCipherOptions = (path) => ({ additionalData: new TextEncoder().encode(path) });

  async function readFile(path) {
    // `move` deletes its destination before it renames, so an interruption can leave only the partial file.
    const file = [getFile(path), getPartialFile(path)].find(({ exists }) => exists);
    if (!file) {
      return null;
    }
    const [key, storedBytes] = await Promise.all([loadFileKey(), file.bytes()]);
    try {
      return await aesDecryptAsync(AESSealedData.fromCombined(storedBytes), key, getCipherOptions(path));
    } catch {
      // The file was truncated, altered, or restored from a backup without its key.
      return null;
    }
  }

  // The bytes go to a sibling file first, so that an interrupted write leaves the previous content whole.
  async function writeFile(path, bytes) {
    try {
      const sealedData = await aesEncryptAsync(bytes, await loadFileKey(), getCipherOptions(path));
      const partialFile = getPartialFile(path);
      partialFile.create({ intermediates: true, overwrite: true });
      partialFile.write(await sealedData.combined());
      await partialFile.move(getFile(path), { overwrite: true });
    } catch (error) {
      throw createReasonError('storage-failed', `Writing ${path} failed: ${error.message}`);
    }
  }

  return {
    /** Resolves with null if there is no readable file at `path`. */
    readFile: (path) => runSerially(() => readFile(path)),
    writeFile: (path, bytes) => runSerially(() => writeFile(path, bytes)),
    deleteFile: (path) => runSerially(() => [getPartialFile(path), getFile(path)].forEach(deleteIfExists)),
    deleteDirectory: (path) => runSerially(() => deleteIfExists(new Directory(Paths.document, path))),
  };
}
