// Usage: npm run dev -- [--lan] [--no-operations]
import { parseArgs } from 'node:util';

import { EMULATOR_PORTS, LOOPBACK_HOST, TEST_ACCOUNTS } from './environment.js';
import { startOperationsStandIn } from './operationsStandIn.js';
import { startConsoleServer } from '../console/consoleServer.mjs';
import { startServerProcess } from './processes/childProcesses.js';
import { forwardPort, getLanAddress } from './processes/lanAccess.js';
import { assertPortsFree } from './processes/prerequisites.js';
import { runScript } from './processes/runScript.js';
import { startBackend } from './processes/startBackend.js';
import { seedDatabase } from './seed/seedDatabase.js';

const PORTS = { metro: 8081, preview: 8082, console: 8083 };

function printMail({ to, subject, text }) {
  console.log(`\n── Mail to ${to}: ${subject}\n${text.trim()}\n`);
}

function printSummary(phoneHost) {
  console.log(`
Aurelane is running. Press Ctrl-C to stop.

  Browser preview      http://localhost:${PORTS.preview}
  Staff console        http://${LOOPBACK_HOST}:${PORTS.console}
  Development client   http://${phoneHost}:${PORTS.metro}
  Emulators            ${Object.entries(EMULATOR_PORTS)
    .map(([name, port]) => `${name} ${phoneHost}:${port}`)
    .join(', ')}

Test logins, each with the password "${TEST_ACCOUNTS.password}":
`);
  for (const [accountName, { email, roles }] of Object.entries(TEST_ACCOUNTS.accounts)) {
    console.log(`  ${email.padEnd(25)}${roles.join(', ')}${accountName === 'empty' ? ' (no data)' : ''}`);
  }
}

function startExpo(addCleanup, expoArguments, phoneHost) {
  const server = startServerProcess('expo', ['start', ...expoArguments], {
    variables: { BROWSER: 'none', EXPO_PUBLIC_EMULATOR_HOST: phoneHost },
    readyPattern: /Waiting on/,
    onLine: (line) => /error|warn|Bundled/i.test(line) && console.log(line),
  });
  addCleanup(server.stopProcess);
  return server.whenReady;
}

await runScript(async (addCleanup) => {
  const { values: flags } = parseArgs({ options: { lan: { type: 'boolean' }, 'no-operations': { type: 'boolean' } } });
  const phoneHost = flags.lan ? getLanAddress() : LOOPBACK_HOST;
  await assertPortsFree(PORTS);

  console.log('Starting the emulators…');
  await startBackend(addCleanup, { onMail: printMail });
  if (flags.lan) {
    await Promise.all(Object.values(EMULATOR_PORTS).map((port) => forwardPort(phoneHost, port)));
  }

  console.log('Seeding data and starting the bundlers…');
  await Promise.all([
    seedDatabase(),
    startConsoleServer(PORTS.console),
    startExpo(
      addCleanup,
      ['dev', '--dev-client', '--port', PORTS.metro, flags.lan ? '--lan' : '--localhost'],
      phoneHost,
    ),
    startExpo(addCleanup, ['dev/preview', '--web', '--port', PORTS.preview, '--localhost'], phoneHost),
  ]);
  if (!flags['no-operations']) {
    addCleanup(await startOperationsStandIn());
  }

  printSummary(phoneHost);
  await new Promise(() => {});
});
