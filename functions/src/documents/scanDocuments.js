import { buildUploadKey } from '@aurelane/domain/media';
import { ID_TYPE_LABELS } from '@aurelane/domain/passenger';

import { addDocument, removeDocument } from './documentRecords.js';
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
        idType,
        pages,
        createdAt: getCurrentTime(),
      });
      transaction.updateRecord(passengerReference, { hasScan: true });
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

export async function deleteScanDocument(dependencies, { userId }, { documentId }) {
  const scan = await runTransaction(dependencies.firestore, async (transaction) => {
    const documents = transaction.getCollection(userId, 'documents');
    const document = await transaction.fetchRecord(documents.doc(documentId));
    if (!document) {
      return null;
    }
    if (document.kind !== 'id_scan') {
      throw createRefusal('not-found', `Document ${documentId} must have kind id_scan, has ${document.kind}`);
    }
    const passengerReference = transaction.getReference(userId, 'passengers', document.passengerId);
    const [passenger, scans] = await Promise.all([
      transaction.fetchRecord(passengerReference),
      transaction.fetchRecords(documents.where('passengerId', '==', document.passengerId)),
    ]);
    if (passenger) {
      transaction.updateRecord(passengerReference, {
        hasScan: scans.some(({ id, idType }) => id !== documentId && idType === passenger.idType),
      });
    }
    return document;
  });
  if (scan) {
    await removeDocument(dependencies, scan);
  }
}
