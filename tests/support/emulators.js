import { requireNative } from './requireNative';

const { assertIndexesDeclared } = requireNative('./dev/server/indexCheck.js');
const { EMULATOR_PORTS, FIRESTORE_CONTROL_URL, LOOPBACK_HOST } = requireNative('./dev/server/environment.js');

export const EMULATOR_ADDRESS = { host: LOOPBACK_HOST, ports: EMULATOR_PORTS };

async function clearDatabase() {
  const response = await fetch(`${FIRESTORE_CONTROL_URL}/databases/(default)/documents`, { method: 'DELETE' });
  if (!response.ok) {
    throw new Error(`Clearing the emulator's database returned HTTP status ${response.status}`);
  }
}

// Each test file starts with an empty database, so no result depends on which files ran before it.
beforeAll(clearDatabase);
afterAll(assertIndexesDeclared);
