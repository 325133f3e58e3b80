import { registerRootComponent } from 'expo';

import App from '../App';
import { createEmulatorClient, getEmulatorConfig } from './emulatorClient';
import { createServices } from '../src/services/createServices';

const services = createServices(getEmulatorConfig(process.env.EXPO_PUBLIC_EMULATOR_HOST), createEmulatorClient);

registerRootComponent(() => <App services={services} />);
