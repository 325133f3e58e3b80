// Usage: npm test -- [JEST_ARGUMENT...]
import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

import { runCommand, startServerProcess } from '../../dev/server/processes/childProcesses.js';
import { runScript } from '../../dev/server/processes/runScript.js';

const MAX_WORKER_COUNT = 4;

// Tests often wait for the emulators, so there is one more worker than cores.
function countWorkers(jestArguments) {
  const testPaths = JSON.parse(
    execFileSync('jest', ['--listTests', '--json', ...jestArguments], { encoding: 'utf8', stdio: 'pipe' }),
  );
  return Math.min(testPaths.length, availableParallelism() + 1, MAX_WORKER_COUNT);
}

// In the emulator, a query in a transaction locks that collection in every account. Workers that shared a backend
// would therefore block each other, and time out.
function startWorkerBackend(addCleanup, workerId) {
  const backend = startServerProcess(process.execPath, ['tests/support/serveBackend.mjs'], {
    variables: {
      JEST_WORKER_ID: workerId,
      // In a run of minutes, Java's optimizing compiler and parallel collector cost more CPU time than they save.
      JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
    },
    readyPattern: /^Backend \d is ready/,
    onLine: console.log,
  });
  addCleanup(backend.stopProcess);
  return backend.whenReady;
}

await runScript(async (addCleanup) => {
  const jestArguments = process.argv.slice(2);
  const workerCount = countWorkers(jestArguments);
  await Promise.all(Array.from({ length: workerCount }, (_, index) => startWorkerBackend(addCleanup, index + 1)));
  await runCommand('jest', jestArguments, {
    BACKEND_COUNT: workerCount,
    // Tests assert text that is formatted for the en-US locale.
    LC_ALL: 'en_US.UTF-8',
    // Rendering the whole app allocates heavily, and a larger young generation is collected less often.
    NODE_OPTIONS: '--max-semi-space-size=64 --max-old-space-size=4096',
  });
});
