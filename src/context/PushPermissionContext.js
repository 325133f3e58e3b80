import { createContext, use, useEffect, useState } from 'react';

import { useIsContentVisible } from './lockHooks';
import { useIsOnline } from './queryHooks';
import { useServices } from './ServicesContext';
import { logFailure } from '../utils/logFailure';

const PushPermissionContext = createContext(null);

/** Tracks the notification permission, and registers this phone with the server whenever it is granted. */
export function PushPermissionProvider({ children }) {
  const { functions, push } = useServices();
  const isVisible = useIsContentVisible();
  const isOnline = useIsOnline();
  const [permission, setPermission] = useState(null);

  // The user can change the permission in Settings while the app is in the background.
  useEffect(() => {
    if (isVisible) {
      push.getPermission().then(setPermission, logFailure('Permission check'));
    }
  }, [isVisible, push]);

  useEffect(() => {
    if (permission === 'granted' && isOnline) {
      push
        .register()
        .then((device) => functions.callFunction('registerPushToken', device))
        .catch(logFailure('Push registration'));
    }
  }, [functions, isOnline, permission, push]);

  const requestPermission = () => push.requestPermission().then(setPermission);
  return <PushPermissionContext value={{ permission, requestPermission }}>{children}</PushPermissionContext>;
}

export function usePushPermission() {
  return use(PushPermissionContext);
}
