import { createFirebaseClient } from '../../console/src/data/firebaseClient';
import { renderConsole } from '../../console/src/renderConsole';
import { connectToEmulators, getEmulatorConfig } from '../emulatorClient';

const config = getEmulatorConfig({ ports: import.meta.env.EMULATOR_PORTS });
const client = createFirebaseClient(config);
connectToEmulators(client, config);
renderConsole(client);
