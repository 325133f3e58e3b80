import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { pipeline } from 'node:stream';

import { LOOPBACK_HOST } from '../environment.js';

export function getLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) {
    throw new Error('--lan needs a network interface with an IPv4 address, and this machine has none.');
  }
  return lanInterface.address;
}

/** Forwards `port` on `lanAddress` to the same port on loopback, until this process exits. */
export async function forwardPort(lanAddress, port) {
  const server = createServer((socket) =>
    pipeline(socket, connect(port, LOOPBACK_HOST), socket, () => socket.destroy()),
  );
  await once(server.listen(port, lanAddress), 'listening');
}
