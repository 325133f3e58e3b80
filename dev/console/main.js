import { createFirebaseClient } from '../../console/src/data/firebaseClient';
import { renderConsole } from '../../console/src/renderConsole';
import { connectToEmulators, getEmulatorConfig } from '../emulatorClient';

const config = getEmulatorConfig();
const client = createFirebaseClient(config);
connectToEmulators(client, config.emulatorHost);
renderConsole(client);
