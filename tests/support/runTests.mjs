// Usage: npm test -- [JEST_ARGUMENT...]
import { assertIndexesDeclared } from '../../dev/server/indexCheck.js';
import { runCommand } from '../../dev/server/processes/childProcesses.js';
import { runScript } from '../../dev/server/processes/runScript.js';
import { startBackend } from '../../dev/server/processes/startBackend.js';

await runScript(async (addCleanup) => {
  await startBackend(addCleanup);
  await runCommand('jest', process.argv.slice(2), {
    // Tests assert text that is formatted for the en-US locale.
    LC_ALL: 'en_US.UTF-8',
    // Rendering the whole app allocates heavily, and a larger young generation is collected less often.
    NODE_OPTIONS: '--max-semi-space-size=64 --max-old-space-size=4096',
  }).finally(assertIndexesDeclared);
});
