import { FIRESTORE_CONTROL_URL, PROJECT_ID, readJson } from './environment.js';

function describeIndex(collectionGroup, queryScope, fields) {
  const fieldDescriptions = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup} ${queryScope}: ${fieldDescriptions.join(', ')}`;
}

function listDeclaredIndexes() {
  const { indexes, fieldOverrides } = readJson('firestore.indexes.json');
  return [
    ...indexes.map(({ collectionGroup, queryScope, fields }) => describeIndex(collectionGroup, queryScope, fields)),
    ...fieldOverrides.flatMap((override) =>
      override.indexes.map((index) =>
        describeIndex(override.collectionGroup, index.queryScope, [{ ...index, fieldPath: override.fieldPath }]),
      ),
    ),
  ];
}

/** The emulator answers a query without its index, but production refuses it. The emulator's usage report names them. */
export async function assertIndexesDeclared() {
  const response = await fetch(
    `${FIRESTORE_CONTROL_URL}:indexUsage?database=projects/${PROJECT_ID}/databases/(default)`,
  );
  if (!response.ok) {
    throw new Error(`The emulator's indexUsage report returned HTTP status ${response.status}`);
  }
  const { reports = [] } = await response.json();
  const declaredIndexes = listDeclaredIndexes();
  const missingIndexes = reports
    .map(({ index }) => describeIndex(index.name.split('/').at(-3), index.queryScope, index.fields))
    .filter((description) => !declaredIndexes.includes(description));
  if (missingIndexes.length > 0) {
    throw new Error(`firestore.indexes.json lacks these indexes:\n${missingIndexes.join('\n')}`);
  }
}
