import { act, render } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';

import { createPhone, createPhoneServices } from './testPhone';
import { expectText, pressButton, signInWithPassword } from './userActions';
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
  runningApp = { client, services, view: render(<App services={services} />) };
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
  await expectText('Schedule a flight');
  return app;
}

/** Signs in on a phone with biometrics, and turns the lock on from the setup prompt. */
export async function launchWithLock(account) {
  const app = await launchApp({ phone: createPhone({ enrolledLevel: 'biometric' }) });
  await signInWithPassword(account.email);
  await pressButton('Turn on the lock');
  await expectText('Schedule a flight');
  app.phone.biometrics.promptCount = 0;
  return app;
}

export function setConnected(isConnected) {
  return act(() => runningApp.services.network.setConnected(isConnected));
}

export function setAppStatus(status) {
  return act(async () => runningApp.services.appState.setStatus(status));
}

export async function leaveAndReturn() {
  await setAppStatus('background');
  await setAppStatus('active');
}
