import { encodeFields } from '@aurelane/domain/storedRecord';

/** Records a staff action and returns the event's reference. Only IDs are copied, so no personal data is logged. */
export function recordAuditEvent({ firestore, getCurrentTime }, caller, operationName, input) {
  const { userId = null, ...otherFields } = input;
  const recordIds = Object.entries(otherFields).filter(([fieldName, value]) => fieldName.endsWith('Id') && value);
  return firestore.collection('auditEvents').add(
    encodeFields({
      staffId: caller.userId,
      staffName: caller.name,
      operation: operationName,
      userId,
      recordIds: Object.fromEntries(recordIds),
      failureReason: null,
      createdAt: getCurrentTime(),
    }),
  );
}
