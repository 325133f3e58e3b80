import { buildUploadKey } from '@aurelane/domain/media';
import { createStore } from 'zustand/vanilla';

import { logFailure } from '../utils/logFailure';
import { createReasonError } from '../utils/reasonError';

/** One user's encrypted files on the phone: downloads, unsent uploads and markup. Its state is upload progress. */
export function createFileStore({ files, media }, userId) {
  const store = createStore(() => ({ uploadFractionsById: {} }));
  const getDirectory = (area) => `users/${userId}/${area}`;
  const getPath = (area, key) => `${getDirectory(area)}/${key.replaceAll('/', '.')}`;
  const getOutboxPath = (fileId) => getPath('outbox', buildUploadKey(userId, fileId));
  const saveDownload = (key, bytes) =>
    files.writeFile(getPath('downloads', key), bytes).catch(logFailure('Download save'));
  let isCleared = false;

  function setUploadFraction(fileId, fraction) {
    store.setState(({ uploadFractionsById }) => ({
      uploadFractionsById: { ...uploadFractionsById, [fileId]: fraction },
    }));
  }

  return {
    ...store,

    /** Returns a file from the phone if it is there, and otherwise downloads it and keeps it. */
    async loadFile(key, onProgress) {
      const localBytes =
        (await files.readFile(getPath('downloads', key))) ?? (await files.readFile(getPath('outbox', key)));
      if (localBytes) {
        return localBytes;
      }
      const bytes = await media.get(key, { onProgress });
      if (!isCleared) {
        await saveDownload(key, bytes);
      }
      return bytes;
    },

    deleteDownload: (key) => files.deleteFile(getPath('downloads', key)),
    saveToOutbox: (fileId, bytes) => files.writeFile(getOutboxPath(fileId), bytes),
    deleteFromOutbox: (fileId) => files.deleteFile(getOutboxPath(fileId)),

    async uploadFromOutbox(fileId) {
      const bytes = await files.readFile(getOutboxPath(fileId));
      if (!bytes) {
        throw createReasonError('file-missing', `The outbox has no file ${fileId}`);
      }
      try {
        setUploadFraction(fileId, 0);
        await media.put(buildUploadKey(userId, fileId), bytes, {
          onProgress: (fraction) => setUploadFraction(fileId, fraction),
        });
      } finally {
        setUploadFraction(fileId, undefined);
      }
    },

    async loadMarkup(key) {
      const bytes = await files.readFile(getPath('markup', key));
      return bytes && new TextDecoder().decode(bytes);
    },

    saveMarkup: (key, markupJson) => files.writeFile(getPath('markup', key), new TextEncoder().encode(markupJson)),

    /** Markup has no other copy, so it is never deleted here. */
    async clearFiles({ shouldDiscardUnsent }) {
      isCleared = true;
      await files.deleteDirectory(getDirectory('downloads'));
      if (shouldDiscardUnsent) {
        await files.deleteDirectory(getDirectory('outbox'));
      }
    },
  };
}
