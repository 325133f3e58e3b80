import { decryptBytes, encryptBytes } from '../core/encryption.js';
import { requireRecord } from '../core/records.js';

/** The record's ID is also the associated data, so a ciphertext cannot be moved to another user or passenger. */
export function getSecretReference(firestore, userId, passengerId) {
  return firestore.collection('passengerSecrets').doc(`${userId}:${passengerId}`);
}

export function saveIdNumber(transaction, settings, { userId, passengerId, idNumber }) {
  const reference = getSecretReference(transaction.firestore, userId, passengerId);
  const idNumberEnc = encryptBytes(settings, Buffer.from(idNumber), reference.id).toString('base64');
  transaction.setRecord(reference, { userId, idNumberEnc });
}

export async function revealPassengerId({ firestore, settings }, _caller, { userId, passengerId }) {
  const { id, idNumberEnc } = await requireRecord(getSecretReference(firestore, userId, passengerId));
  return { idNumber: decryptBytes(settings, Buffer.from(idNumberEnc, 'base64'), id).toString() };
}
