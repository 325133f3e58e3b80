// Instants are Timestamps in Firestore and epoch milliseconds everywhere else. A field holds an instant when its
// name ends in "At", or is "start" or "end".
const INSTANT_FIELD_PATTERN = /At$|^start$|^end$/;

function isPlainObject(value) {
  return value?.constructor?.name === 'Object';
}

function mapLeafValues(value, mapLeaf, fieldName = '') {
  if (Array.isArray(value)) {
    return value.map((element) => mapLeafValues(element, mapLeaf, fieldName));
  }
  if (isPlainObject(value)) {
    return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, mapLeafValues(child, mapLeaf, key)]));
  }
  return mapLeaf(value, fieldName);
}

/** Replaces each instant in `fields` with a Date, which both Firestore SDKs store as a Timestamp. */
export function encodeFields(fields) {
  return mapLeafValues(fields, (value, fieldName) =>
    typeof value === 'number' && INSTANT_FIELD_PATTERN.test(fieldName) ? new Date(value) : value,
  );
}

/** Converts a document snapshot of either Firestore SDK to `{ id, ...fields }`, or null if it does not exist. */
export function decodeSnapshot(snapshot) {
  const fields = snapshot.data();
  if (fields === undefined) {
    return null;
  }
  return {
    ...mapLeafValues(fields, (value) => (value?.toMillis ? Math.floor(value.toMillis()) : value)),
    id: snapshot.id,
  };
}
