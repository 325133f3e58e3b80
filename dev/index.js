import { registerRootComponent } from 'expo';

import { createFakePush } from './fakePush';
import App from '../App';
import { createEmulatorClient, getEmulatorConfig } from './emulatorClient';
import { scheduleBackgroundRefresh } from '../src/services/backgroundTask';
import { createServices } from '../src/services/createServices';
import { runBackgroundRefresh } from '../src/stores/backgroundRefresh';

const phoneServices = createServices(
  getEmulatorConfig({ host: process.env.EXPO_PUBLIC_EMULATOR_HOST }),
  createEmulatorClient,
);

// A device token needs Apple's or Google's credentials, so only registration is replaced. Badges stay real.
const { register, unregister } = createFakePush();
const services = { ...phoneServices, push: { ...phoneServices.push, register, unregister } };
scheduleBackgroundRefresh(() => runBackgroundRefresh(services));

registerRootComponent(() => <App services={services} />);
