import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  DEBUGGER_PORT,
  EMULATOR_PORTS,
  FIREBASE_CONFIG,
  PROJECT_ID,
  ROOT_DIRECTORY,
  SMTP_PORT,
} from '../environment.js';
import { startServerProcess } from './childProcesses.js';
import { startMailServer } from './mailServer.js';
import { assertCommandsInstalled, assertPortsFree } from './prerequisites.js';

// Password-reset links from the Auth emulator, and errors from the functions.
const NOTABLE_LINE_PATTERN = /To reset the password|"severity":"ERROR"|Failed to load function/;

// With a debugger port, every function runs in one process. Otherwise each of about 50 has its own cold start.
const SINGLE_PROCESS_FLAG = `--inspect-functions=${DEBUGGER_PORT}`;

/** Starts the SMTP server and the Auth, Firestore and Functions emulators, on loopback. */
export async function startBackend(addCleanup, { onMail } = {}) {
  assertCommandsInstalled();
  await assertPortsFree({ ...EMULATOR_PORTS, smtp: SMTP_PORT, debugger: DEBUGGER_PORT });
  await startMailServer(onMail);

  // The CLI reads ports only from a file, and takes that file's directory as the project root.
  const configPath = path.join(ROOT_DIRECTORY, `firebase.${EMULATOR_PORTS.firestore}.local`);
  await writeFile(configPath, JSON.stringify(FIREBASE_CONFIG));
  addCleanup(() => rm(configPath));

  const emulators = startServerProcess(
    'firebase',
    [
      'emulators:start',
      '--config',
      configPath,
      '--project',
      PROJECT_ID,
      '--only',
      'auth,firestore,functions',
      SINGLE_PROCESS_FLAG,
    ],
    {
      variables: {
        npm_config_offline: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        // Otherwise the CLI lists the functions through a random port, which two backends could both choose.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        METADATA_SERVER_DETECTION: 'none',
      },
      readyPattern: /All emulators ready/,
      onLine: (line) => NOTABLE_LINE_PATTERN.test(line) && console.log(line),
    },
  );
  addCleanup(emulators.stopProcess);
  await emulators.whenReady;
}
