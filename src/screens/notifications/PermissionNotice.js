import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import { usePushPermission } from '../../context/PushPermissionContext';
import { useServices } from '../../context/ServicesContext';
import { useToastAction } from '../common/useAction';

/** Asks for the notification permission, with its use as `message`. With `shouldShowDenial`, it explains a denial too. */
export default function PermissionNotice({ message, shouldShowDenial = false }) {
  const { linking } = useServices();
  const { permission, requestPermission } = usePushPermission();
  const request = useToastAction(requestPermission);
  const openSettings = useToastAction(linking.openSettings);

  if (permission === 'undetermined') {
    return (
      <RowGroup isHighlighted>
        <ListRow
          icon="notifications-outline"
          title="Turn on notifications"
          subtitle={message}
          onPress={request.runAction}
        />
      </RowGroup>
    );
  }
  return (
    permission === 'denied' &&
    shouldShowDenial && (
      <Notice
        tone="accent"
        icon="notifications-off"
        message="Notifications are off in your phone’s settings, so updates appear only in the app."
      >
        <Button label="Open Settings" variant="outline" onPress={openSettings.runAction} />
      </Notice>
    )
  );
}
