import { buildIssuedKey, PDF_CONTENT_TYPE } from '@aurelane/domain/media';

import { addDocument } from './documentRecords.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';

async function countPages(mediaStore, manifest) {
  if (manifest.contentType !== PDF_CONTENT_TYPE) {
    return 1;
  }
  const { countPdfPages } = await import('../pdf/countPdfPages.js');
  const pageCount = await countPdfPages(await mediaStore.readFile(manifest));
  if (pageCount === null) {
    throw createRefusal('file-unreadable', `File ${manifest.key} cannot be parsed as a PDF`);
  }
  return pageCount;
}

/** Lists the file that staff uploaded under the account's issued key for `documentId`. */
export async function uploadClientDocument(
  { firestore, getCurrentTime, mediaStore },
  _caller,
  { userId, documentId, kind, title },
) {
  const manifest = await mediaStore.requireManifest(buildIssuedKey(userId, documentId));
  const pages = await countPages(mediaStore, manifest);
  await runTransaction(firestore, async (transaction) => {
    if (!(await transaction.fetchRecord(transaction.getReference(userId, 'documents', documentId)))) {
      addDocument(transaction, manifest, { id: documentId, kind, title, pages, createdAt: getCurrentTime() });
    }
  });
  return { documentId };
}
