import { convertInstantToDeviceTime, formatClockTime } from '@aurelane/domain/dateFormat';
import { isStaffMessage } from '@aurelane/domain/message';
import { getGivenName, joinDetails } from '@aurelane/domain/text';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import TextButton from '../../components/TextButton';
import { useIsOnline } from '../../context/queryHooks';
import { spacing } from '../../styles/tokens';

function describeMessage(message, isOnline) {
  const time = formatClockTime(convertInstantToDeviceTime(message.sentAt));
  if (isStaffMessage(message)) {
    return joinDetails(getGivenName(message.authorName), time);
  }
  if (message.mutationStatus === 'queued') {
    return isOnline ? 'Sending…' : 'Waiting to send';
  }
  return joinDetails(time, message.readAt ? 'Read' : 'Sent');
}

export default function MessageCaption({ message }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  if (message.mutationStatus === 'refused') {
    return (
      <TextButton label="Not sent. Tap to review." tone="danger" onPress={() => navigation.navigate('UnsentChanges')} />
    );
  }
  return (
    <AppText variant="caption" style={styles.caption}>
      {describeMessage(message, isOnline)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { paddingBottom: spacing.xxs, fontSize: 12 },
});
