// Stores files in Firestore as encrypted chunks under a manifest. A stored file never changes.
import { detectContentType, getFileRefusalReason, parseMediaKey } from '@aurelane/domain/media';

import { decryptBytes, encryptBytes } from '../core/encryption.js';
import { createRefusal } from '../core/errors.js';
import { calculateSha256 } from '../core/hash.js';
import { fetchRecord, requireRecord } from '../core/records.js';
import { runTransaction } from '../core/transaction.js';

// A Firestore document holds 1 MiB.
const CHUNK_BYTE_COUNT = 900 * 1024;

export function createMediaStore(firestore, settings) {
  const getManifestReference = (key) => firestore.collection('media').doc(key.replaceAll('/', ':'));

  // A chunk's ID includes the file's hash, so two different uploads to one key cannot mix their chunks.
  function listChunkReferences({ key, sha256, byteCount }) {
    const chunks = getManifestReference(key).collection('chunks');
    return Array.from({ length: Math.ceil(byteCount / CHUNK_BYTE_COUNT) }, (_, index) =>
      chunks.doc(`${sha256}-${index}`),
    );
  }

  const requireManifest = (key) => requireRecord(getManifestReference(key));

  // The manifest is written last, so a reader never sees a partial file.
  async function writeFile(manifest, bytes) {
    await Promise.all(
      listChunkReferences(manifest).map((reference, index) => {
        const plaintext = bytes.subarray(index * CHUNK_BYTE_COUNT, (index + 1) * CHUNK_BYTE_COUNT);
        return reference.set({ bytes: encryptBytes(settings, plaintext, reference.path) });
      }),
    );
    return runTransaction(firestore, async (transaction) => {
      const storedManifest = await transaction.fetchRecord(getManifestReference(manifest.key));
      if (!storedManifest) {
        transaction.setRecord(getManifestReference(manifest.key), manifest);
      }
      return storedManifest ?? manifest;
    });
  }

  async function readFile(manifest) {
    const readChunk = async (reference) => decryptBytes(settings, (await reference.get()).get('bytes'), reference.path);
    return Buffer.concat(await Promise.all(listChunkReferences(manifest).map(readChunk)));
  }

  async function removeInTransaction(transaction, key) {
    const manifest = await transaction.fetchRecord(getManifestReference(key));
    if (manifest) {
      [getManifestReference(key), ...listChunkReferences(manifest)].forEach(transaction.deleteRecord);
    }
  }

  return {
    requireManifest,
    readFile,
    get: async (key) => readFile(await requireManifest(key)),
    removeInTransaction,
    remove: (key) => runTransaction(firestore, (transaction) => removeInTransaction(transaction, key)),

    /** Resolves with the manifest. Repeating a call succeeds, and different bytes for a stored key are refused. */
    async put(key, bytes) {
      const refusalReason = getFileRefusalReason(bytes);
      if (refusalReason) {
        throw createRefusal(refusalReason, `File ${key} of ${bytes.length} bytes was refused: ${refusalReason}`);
      }
      const { userId } = parseMediaKey(key);
      const manifest = {
        key,
        userId,
        contentType: detectContentType(bytes),
        byteCount: bytes.length,
        sha256: calculateSha256(bytes),
      };
      const storedManifest = (await fetchRecord(getManifestReference(key))) ?? (await writeFile(manifest, bytes));
      if (storedManifest.sha256 !== manifest.sha256) {
        // An upload that lost a race has written chunks that no manifest lists.
        await Promise.all(listChunkReferences(manifest).map((reference) => reference.delete()));
        throw createRefusal('file-exists', `File ${key} exists with different content`);
      }
      return manifest;
    },
  };
}
