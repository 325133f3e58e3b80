import { onCall } from 'firebase-functions/https';

import { runOperation } from './core/runOperation.js';
import { OPERATIONS } from './operations.js';

/** Returns every Cloud Function by name. `createDependencies` runs once, on the first call to an instance. */
export function createFunctions(createDependencies, functionOptions = {}) {
  let dependencies;
  const getDependencies = () => (dependencies ??= createDependencies());
  const options = { memory: '512MiB', ...functionOptions };

  const callables = Object.entries(OPERATIONS).map(([name, operation]) => [
    name,
    onCall(options, (request) => runOperation(getDependencies(), { name, ...operation }, request)),
  ]);
  return Object.fromEntries(callables);
}
