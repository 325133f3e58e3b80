// Serves the backend of the Jest worker JEST_WORKER_ID until this process is interrupted.
import { runScript } from '../../dev/server/processes/runScript.js';
import { startBackend } from '../../dev/server/processes/startBackend.js';

await runScript(async (addCleanup) => {
  await startBackend(addCleanup);
  console.log(`Backend ${process.env.JEST_WORKER_ID} is ready.`);
  await new Promise(() => {});
});
