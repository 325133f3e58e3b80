import { useEffect, useState } from 'react';

import { useIsContentVisible } from '../context/lockHooks';
import { useHasRole } from '../context/queryHooks';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useConcierge } from '../screens/common/useConcierge';
import { useOpenTab } from '../screens/common/useOpenTab';
import { useOpenNotification } from '../screens/notifications/useNotifications';

/** Holds the latest `{ url }` or tapped `{ notification }` until someone is signed in to open it. */
export function usePendingLink() {
  const { linking, push } = useServices();
  const [link, setLink] = useState(null);
  useEffect(() => linking.subscribeToUrls((url) => setLink({ url })), [linking]);
  useEffect(() => push.onOpen((notification) => setLink({ notification })), [push]);
  return { link, clearLink: () => setLink(null) };
}

/** Opens the pending link once, after the app is unlocked. */
export function LinkOpener({ link, clearLink }) {
  const { userId } = useSession();
  const isVisible = useIsContentVisible();
  const isMember = useHasRole('member');
  const openTab = useOpenTab();
  const openNotification = useOpenNotification();
  const { callConcierge, messageConcierge } = useConcierge();

  useEffect(() => {
    if (!link || !isVisible) {
      return;
    }
    clearLink();
    if (link.notification?.userId === userId) {
      openNotification({ ...link.notification, id: link.notification.notificationId });
    } else if (link.url === 'aurelane://messages') {
      messageConcierge();
    } else if (link.url === 'aurelane://call') {
      callConcierge();
    } else if (link.url === 'aurelane://jet-card') {
      openTab(isMember ? 'JetCard' : 'Home');
    }
  });

  return null;
}
