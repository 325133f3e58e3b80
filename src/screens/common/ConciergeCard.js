import { StyleSheet, View } from 'react-native';

import { useConcierge } from './useConcierge';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import { layout, spacing } from '../../styles/tokens';

export default function ConciergeCard({ shouldShowPhone = false }) {
  const { concierge, callConcierge, messageConcierge, saveConciergeContact } = useConcierge();
  return (
    <Card style={layout.row}>
      <View style={[layout.fill, layout.tightStack]}>
        <AppText variant="section" numberOfLines={1}>
          Concierge
        </AppText>
        <AppText variant="label" numberOfLines={3}>
          {concierge.displayName}
        </AppText>
        {shouldShowPhone && <AppText variant="caption">{concierge.phone}</AppText>}
      </View>
      <View style={styles.actions}>
        <IconButton icon="call" label="Call your concierge" onPress={callConcierge} />
        <IconButton icon="chatbubble" label="Message your concierge" onPress={messageConcierge} />
        <IconButton icon="person-add" label="Save your concierge to contacts" onPress={saveConciergeContact} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.xs },
});
