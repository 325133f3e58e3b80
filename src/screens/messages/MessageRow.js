import { formatRecentDate } from '@aurelane/domain/dateFormat';
import { isStaffMessage } from '@aurelane/domain/message';
import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import LinkedText from './LinkedText';
import MessageAttachment from './MessageAttachment';
import MessageCaption from './MessageCaption';
import { REFERENCE_ICONS } from './recordReferences';
import AppText from '../../components/AppText';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { colors, gradients, radii, spacing } from '../../styles/tokens';
import { useOpenRecord } from '../common/useOpenRecord';

function ReferenceCard({ reference: { type, recordId, title, subtitle } }) {
  const openRecord = useOpenRecord();
  return (
    <RowGroup style={styles.card}>
      <ListRow
        icon={REFERENCE_ICONS[type]}
        title={title}
        subtitle={subtitle}
        onPress={() => openRecord(type, recordId)}
      />
    </RowGroup>
  );
}

function MessageRow({ message, separatorDate, hasCaption, today }) {
  const isOwn = !isStaffMessage(message);
  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {separatorDate && (
        <AppText role="heading" variant="caption" style={styles.separator}>
          {formatRecentDate(separatorDate, today)}
        </AppText>
      )}
      {message.reference && <ReferenceCard reference={message.reference} />}
      {message.attachment && <MessageAttachment message={message} style={styles.card} />}
      {message.body !== '' && (
        <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.staffBubble]}>
          {isOwn && <LinearGradient {...gradients.accent} style={StyleSheet.absoluteFill} />}
          <LinkedText text={message.body} tone={isOwn ? 'onAccent' : 'default'} />
        </View>
      )}
      {hasCaption && <MessageCaption message={message} />}
    </View>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: spacing.xxs, paddingVertical: 3 },
  ownRow: { alignItems: 'flex-end' },
  separator: { alignSelf: 'center', paddingVertical: spacing.xs, fontSize: 12 },
  card: { width: 280, maxWidth: '90%' },
  bubble: { maxWidth: '82%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.card, overflow: 'hidden' },
  ownBubble: { borderBottomRightRadius: 6 },
  staffBubble: { borderBottomLeftRadius: 6, backgroundColor: colors.surfaceRaised },
});
