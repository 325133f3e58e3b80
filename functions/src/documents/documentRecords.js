import { getUserCollection } from '../core/records.js';

/** Lists a stored file in its user's Documents. `fields` has `id`, `kind`, `title`, `pages` and `createdAt`. */
export function addDocument(transaction, { key, userId, contentType, byteCount }, fields) {
  transaction.setRecord(transaction.getReference(userId, 'documents', fields.id), {
    passengerId: null,
    ...fields,
    userId,
    fileKey: key,
    contentType,
    byteCount,
  });
}

/** The file goes first, so that an interrupted call leaves a record from which it can be repeated. */
export async function removeDocument({ firestore, mediaStore }, document) {
  await mediaStore.remove(document.fileKey);
  await getUserCollection(firestore, document.userId, 'documents').doc(document.id).delete();
}
