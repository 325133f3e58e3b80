import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { LOOPBACK_HOST } from '../environment.js';

const REQUIRED_COMMANDS = {
  java: 'Install Java 17 or later, which the Firestore emulator needs.',
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools@14',
};

export function assertCommandsInstalled() {
  for (const [command, remedy] of Object.entries(REQUIRED_COMMANDS)) {
    if (!which.sync(command, { nothrow: true })) {
      throw new Error(`Command "${command}" is not on PATH. ${remedy}`);
    }
  }
}

export async function assertPortsFree(portsByService) {
  for (const [serviceName, port] of Object.entries(portsByService)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, 'listening').catch(() => {
      throw new Error(
        `Port ${port}, which the ${serviceName} service needs, is in use. Stop the process that holds it.`,
      );
    });
    await once(server.close(), 'close');
  }
}
