import { buildUploadKey } from '@aurelane/domain/media';
import { appendScan, ID_TYPE_LABELS } from '@aurelane/domain/passenger';

import { addDocument, deleteDocument } from './documentRecords.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';

/** Attaches the file that the caller uploaded under `documentId` to a passenger. */
export async function createScanDocument(
  { firestore, getCurrentTime, mediaStore },
  { userId },
  { documentId, passengerId, pages },
) {
  const manifest = await mediaStore.requireManifest(buildUploadKey(userId, documentId));
  const hasPassenger = await runTransaction(firestore, async (transaction) => {
    const passengerReference = transaction.getReference(userId, 'passengers', passengerId);
    const [existingDocument, passenger] = await Promise.all([
      transaction.fetchRecord(transaction.getReference(userId, 'documents', documentId)),
      transaction.fetchRecord(passengerReference),
    ]);
    if (passenger && !existingDocument) {
      const { idType, fullName } = passenger;
      const title = `${ID_TYPE_LABELS[idType]}, ${fullName}`;
      addDocument(transaction, manifest, {
        id: documentId,
        kind: 'id_scan',
        title,
        passengerId,
        pages,
        createdAt: getCurrentTime(),
      });
      transaction.updateRecord(passengerReference, { scans: appendScan(passenger, documentId) });
    }
    return Boolean(passenger || existingDocument);
  });

  if (!hasPassenger) {
    // The phone keeps its copy with the refused mutation, so the server need not hold an unlisted scan.
    await mediaStore.remove(manifest.key);
    throw createRefusal('passenger-not-found', `Passenger ${passengerId} does not exist`);
  }
  return { documentId };
}

export async function deleteScanDocument({ firestore, mediaStore }, { userId }, { documentId }) {
  await runTransaction(firestore, async (transaction) => {
    const document = await transaction.fetchRecord(transaction.getReference(userId, 'documents', documentId));
    if (!document) {
      return;
    }
    if (document.kind !== 'id_scan') {
      throw createRefusal('not-found', `Document ${documentId} must have kind id_scan, has ${document.kind}`);
    }
    const passengerReference = transaction.getReference(userId, 'passengers', document.passengerId);
    const [passenger] = await Promise.all([
      transaction.requireRecord(passengerReference),
      deleteDocument(transaction, mediaStore, userId, documentId),
    ]);
    transaction.updateRecord(passengerReference, {
      scans: passenger.scans.filter((scan) => scan.documentId !== documentId),
    });
  });
}
