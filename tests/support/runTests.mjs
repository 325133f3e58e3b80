// Usage: npm test -- [JEST_ARGUMENT...]
import { assertIndexesDeclared } from '../../dev/server/indexCheck.js';
import { runCommand } from '../../dev/server/processes/childProcesses.js';
import { runScript } from '../../dev/server/processes/runScript.js';
import { startBackend } from '../../dev/server/processes/startBackend.js';

await runScript(async (addCleanup) => {
  await startBackend(addCleanup);
  // Tests assert text that is formatted for the en-US locale.
  await runCommand('jest', process.argv.slice(2), { LC_ALL: 'en_US.UTF-8' });
  await assertIndexesDeclared();
});
