import { EMULATOR_PORTS, PROJECT_ID, SMTP_PORT } from '../environment.js';
import { startServerProcess } from './childProcesses.js';
import { startMailServer } from './mailServer.js';
import { assertCommandsInstalled, assertPortsFree } from './prerequisites.js';

// Password-reset links from the Auth emulator, and errors from the functions.
const NOTABLE_LINE_PATTERN = /To reset the password|"severity":"ERROR"|Failed to load function/;

/** Starts the SMTP server and the Auth, Firestore and Functions emulators, on loopback. */
export async function startBackend(addCleanup, { onMail } = {}) {
  assertCommandsInstalled();
  await assertPortsFree({ ...EMULATOR_PORTS, smtp: SMTP_PORT });
  await startMailServer(onMail);

  const emulators = startServerProcess(
    'firebase',
    ['emulators:start', '--config', 'firebase.dev.json', '--project', PROJECT_ID, '--only', 'auth,firestore,functions'],
    {
      variables: {
        npm_config_offline: 'true',
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        METADATA_SERVER_DETECTION: 'none',
      },
      readyPattern: /All emulators ready/,
      onLine: (line) => NOTABLE_LINE_PATTERN.test(line) && console.log(line),
    },
  );
  addCleanup(emulators.stopProcess);
  await emulators.whenReady;
}
