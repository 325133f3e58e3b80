import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import StatusChip from '../../components/StatusChip';
import { useUnsentMutations } from '../../context/mutationHooks';
import { useProfile } from '../../context/queryHooks';
import { layout, spacing } from '../../styles/tokens';
import Screen from '../common/Screen';
import { useNotifications } from '../notifications/useNotifications';

const ROLE_LABELS = { client: 'Charter client', member: 'Jet card member', owner: 'Owner' };

export default function AccountScreen({ navigation }) {
  const { name, email, roles } = useProfile();
  const unreadCount = useNotifications().unreadIds.length;
  const unsentCount = useUnsentMutations().length;

  return (
    <Screen title="Account" hasGlow>
      <Card style={styles.profile}>
        <Avatar name={name} size={72} />
        <View style={styles.identity}>
          <AppText variant="heading" align="center">
            {name}
          </AppText>
          <AppText variant="caption" align="center">
            {email}
          </AppText>
        </View>
        <View style={[layout.chipRow, layout.centered]}>
          {roles
            .filter((role) => role in ROLE_LABELS)
            .map((role) => (
              <StatusChip key={role} label={ROLE_LABELS[role]} tone="accent" />
            ))}
        </View>
      </Card>
      <RowGroup>
        <ListRow icon="people-outline" title="Passengers" onPress={() => navigation.navigate('Passengers')} />
        <ListRow icon="document-text-outline" title="Documents" onPress={() => navigation.navigate('Documents')} />
        <ListRow
          icon="notifications-outline"
          title="Notifications"
          badge={unreadCount > 0 && <StatusChip label={`${unreadCount} new`} tone="accent" />}
          onPress={() => navigation.navigate('NotificationList')}
        />
        {unsentCount > 0 && (
          <ListRow
            icon="cloud-upload-outline"
            title="Unsent changes"
            badge={<StatusChip label={String(unsentCount)} tone="info" />}
            onPress={() => navigation.navigate('UnsentChanges')}
          />
        )}
        <ListRow
          icon="settings-outline"
          title="Profile Settings"
          onPress={() => navigation.navigate('ProfileSettings')}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { alignItems: 'center', paddingVertical: spacing.xl },
  identity: { alignSelf: 'stretch' },
});
