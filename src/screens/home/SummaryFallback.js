import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import LoadingPlaceholder from '../../components/LoadingPlaceholder';
import { layout, spacing } from '../../styles/tokens';

/** A Home card with no data: a placeholder while `result` loads, Retry if it failed, and otherwise "Nothing yet". */
export default function SummaryFallback({ result, title, message, actionLabel, onAction }) {
  if (result.status === 'loading') {
    return <LoadingPlaceholder count={1} />;
  }
  const isEmpty = result.status === 'ready';
  return (
    <Card onPress={isEmpty ? onAction : result.retryQuery} style={layout.tightStack}>
      <AppText variant="section">{title}</AppText>
      <AppText variant="heading">{isEmpty ? 'Nothing yet' : 'Not loaded'}</AppText>
      <AppText variant="caption">{isEmpty ? message : 'This will appear as soon as we can reach you.'}</AppText>
      <View style={styles.action}>
        <AppText variant="captionStrong" tone="accent">
          {isEmpty ? actionLabel : 'Retry'}
        </AppText>
        <Icon name="arrow-forward" size={14} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { ...layout.row, gap: spacing.xxs, marginTop: spacing.xxs },
});
