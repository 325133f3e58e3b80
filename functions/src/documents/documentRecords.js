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

/** Deletes a document, if it exists, together with its file. */
export async function deleteDocument(transaction, mediaStore, userId, documentId) {
  const reference = transaction.getReference(userId, 'documents', documentId);
  const document = await transaction.fetchRecord(reference);
  if (document) {
    transaction.deleteRecord(reference);
    await mediaStore.removeInTransaction(transaction, document.fileKey);
  }
}
