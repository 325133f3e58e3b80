import { registerRootComponent } from 'expo';

import App from './App';
import FatalError from './src/components/FatalError';
import { getFirebaseConfig, listMissingVariables } from './src/config/firebaseConfig';
import { scheduleBackgroundRefresh } from './src/services/backgroundTask';
import { createServices } from './src/services/createServices';
import { runBackgroundRefresh } from './src/stores/backgroundRefresh';

const missingVariables = listMissingVariables();

if (missingVariables.length > 0) {
  const message = `Set ${missingVariables.join(', ')} and build the app again.`;
  registerRootComponent(() => <FatalError title="This build is not configured" message={message} />);
} else {
  const services = createServices(getFirebaseConfig());
  scheduleBackgroundRefresh(() => runBackgroundRefresh(services));
  registerRootComponent(() => <App services={services} />);
}
