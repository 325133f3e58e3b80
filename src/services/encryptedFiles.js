import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { deleteIfExists } from './temporaryFiles';
import { createReasonError } from '../utils/reasonError';
import { createSerialExecutor } from '../utils/serialExecutor';

/**
 * Stores files under native AES-GCM, with the path as associated data. Paths are relative to the document directory,
 * which the OS does not purge, and whose absolute path changes when the app is updated on iOS.
 */
export function createEncryptedFiles(loadKey) {
  const runSerially = createSerialExecutor();
  const loadFileKey = async () => AESEncryptionKey.import(await loadKey('files'));
  const getCipherOptions = (path) => ({ additionalData: new TextEncoder().encode(path) });

  async function readFile(path) {
    const file = new File(Paths.document, path);
    if (!file.exists) {
      return null;
    }
    const [key, storedBytes] = await Promise.all([loadFileKey(), file.bytes()]);
    try {
      return await aesDecryptAsync(AESSealedData.fromCombined(storedBytes), key, getCipherOptions(path));
    } catch {
      // The file was altered, or restored from a backup without its key.
      return null;
    }
  }

  // The bytes go to a sibling file first, so that an interrupted write leaves the previous content whole.
  async function writeFile(path, bytes) {
    try {
      const sealedData = await aesEncryptAsync(bytes, await loadFileKey(), getCipherOptions(path));
      const partialFile = new File(Paths.document, `${path}.partial`);
      partialFile.create({ intermediates: true, overwrite: true });
      partialFile.write(await sealedData.combined());
      await partialFile.move(new File(Paths.document, path), { overwrite: true });
    } catch (error) {
      throw createReasonError('storage-failed', `Writing ${path} failed: ${error.message}`);
    }
  }

  return {
    /** Resolves with null if there is no readable file at `path`. */
    readFile: (path) => runSerially(() => readFile(path)),
    writeFile: (path, bytes) => runSerially(() => writeFile(path, bytes)),
    deleteFile: (path) => runSerially(() => deleteIfExists(new File(Paths.document, path))),
    deleteDirectory: (path) => runSerially(() => deleteIfExists(new Directory(Paths.document, path))),
  };
}
