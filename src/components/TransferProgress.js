import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import AppText from './AppText';
import { layout, radii } from '../styles/tokens';

export default function TransferProgress({ label, fraction }) {
  return (
    <View style={layout.tightStack}>
      <View style={styles.track}>
        <ProgressBar aria-label={label} progress={fraction} />
      </View>
      <AppText variant="caption" isTabular>{`${label}, ${Math.round(fraction * 100)}%`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: radii.round, overflow: 'hidden' },
});
