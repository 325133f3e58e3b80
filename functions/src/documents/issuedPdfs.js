import { randomUUID } from 'node:crypto';

import { buildIssuedKey } from '@aurelane/domain/media';

import { addDocument } from './documentRecords.js';
import { getUserReference, requireRecord } from '../core/records.js';
import { runTransaction } from '../core/transaction.js';

/** Returns the `operator` and `customer` that every PDF's letterhead names. */
export async function fetchPdfParties({ firestore, settings }, userId) {
  const { name, email } = await requireRecord(getUserReference(firestore, userId));
  return {
    operator: { legalName: settings.operatorLegalName, address: settings.operatorAddress },
    customer: { name, email },
  };
}

/**
 * Stores `pdf`, and then runs `callback(transaction, attachPdf)`. `attachPdf({ id, kind, title })` lists the file in
 * Documents and returns its key, so a state change and its document commit together. An unattached file is deleted.
 */
export async function runTransactionWithPdf({ firestore, getCurrentTime, mediaStore }, userId, pdf, callback) {
  const manifest = await mediaStore.put(buildIssuedKey(userId, randomUUID()), pdf.bytes);
  let isAttached = false;
  try {
    return await runTransaction(firestore, (transaction) =>
      callback(transaction, (fields) => {
        isAttached = true;
        addDocument(transaction, manifest, { ...fields, pages: pdf.pageCount, createdAt: getCurrentTime() });
        return manifest.key;
      }),
    );
  } finally {
    if (!isAttached) {
      await mediaStore.remove(manifest.key);
    }
  }
}
