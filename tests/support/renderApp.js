import { render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';

import { createPhone, createPhoneServices } from './testPhone';
import App from '../../App';
import testAccounts from '../../dev/testAccounts.json';

let runningApp = null;

/** Unmounts the app and closes its Firebase client, as ending the process would. */
export async function quitApp() {
  if (runningApp) {
    const { view, client } = runningApp;
    runningApp = null;
    view.unmount();
    await deleteApp(client.app);
  }
}

afterEach(quitApp);

/** Launches the whole app on `phone`, after quitting any earlier launch. `prepareServices` runs before the first render. */
export async function launchApp({ phone = createPhone(), isConnected = true, prepareServices } = {}) {
  await quitApp();
  const { client, services } = createPhoneServices(phone);
  if (!isConnected) {
    await services.network.setConnected(false);
  }
  await prepareServices?.(services);
  runningApp = { client, view: render(<App services={services} />) };
  return { phone, services };
}

/** Launches the app with `account` signed in, and waits for Home. */
export async function launchSignedIn(account, { prepareServices, ...options } = {}) {
  const app = await launchApp({
    ...options,
    async prepareServices(services) {
      await services.auth.signInWithPassword(account.email, testAccounts.password);
      await prepareServices?.(services);
    },
  });
  await screen.findByText('Schedule a flight');
  return app;
}
