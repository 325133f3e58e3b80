import { formatPastInstant } from '@aurelane/domain/dateFormat';
import { useState } from 'react';

import { getNotificationIcon, useNotifications, useOpenNotification } from './useNotifications';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import StatusChip from '../../components/StatusChip';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import { useCurrentTime } from '../common/useCurrentTime';
import { useReadReceipts } from '../common/useReadReceipts';

export default function NotificationListScreen({ navigation }) {
  const result = useNotifications();
  const openNotification = useOpenNotification();
  const currentTime = useCurrentTime();
  // Opening the list marks everything as read, so "New" shows what was unread on arrival.
  const [newIds] = useState(result.unreadIds);
  useReadReceipts('notifications', result.unreadIds);

  return (
    <Screen title="Notifications" isScrollable={false}>
      <RecordList
        result={result}
        shape="row"
        renderItem={(notification) => (
          <ListRow
            icon={getNotificationIcon(notification.type)}
            title={notification.title}
            subtitle={notification.body}
            footer={
              <AppText variant="caption">{`Sent ${formatPastInstant(notification.createdAt, currentTime)}`}</AppText>
            }
            badge={newIds.includes(notification.id) && <StatusChip label="New" tone="accent" />}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            message="Quotes, flight updates, statements and offers appear here."
            actionLabel="Choose what to hear about"
            onAction={() => navigation.navigate('ProfileSettings')}
          />
        }
      />
    </Screen>
  );
}
