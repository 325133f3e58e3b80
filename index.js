import { registerRootComponent } from 'expo';

import App from './App';
import FatalError from './src/components/FatalError';
import { getFirebaseConfig, listMissingVariables } from './src/config/firebaseConfig';
import { createServices } from './src/services/createServices';

const missingVariables = listMissingVariables();

if (missingVariables.length > 0) {
  const message = `Set ${missingVariables.join(', ')} and build the app again.`;
  registerRootComponent(() => <FatalError title="This build is not configured" message={message} />);
} else {
  const services = createServices(getFirebaseConfig());
  registerRootComponent(() => <App services={services} />);
}
