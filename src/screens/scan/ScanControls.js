import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Touchable from '../../components/Touchable';
import { colors, layout, radii, sizes } from '../../styles/tokens';

export default function ScanControls({ canImport, canCapture, canFinish, isFinishing, onImport, onCapture, onFinish }) {
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <IconButton icon="images-outline" label="Import from photos" isDisabled={!canImport} onPress={onImport} />
      </View>
      <Touchable
        aria-label="Take photo"
        disabled={!canCapture}
        onPress={onCapture}
        style={[styles.shutter, !canCapture && styles.disabled]}
      >
        <View style={styles.shutterCenter} />
      </Touchable>
      <View style={layout.fill}>
        <Button label="Done" isDisabled={!canFinish} isPending={isFinishing} onPress={onFinish} style={styles.done} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  shutter: { width: 68, height: 68, padding: 3, borderRadius: radii.round, borderWidth: 3, borderColor: colors.text },
  shutterCenter: { flex: 1, borderRadius: radii.round, backgroundColor: colors.text },
  disabled: { opacity: 0.35 },
  done: { alignSelf: 'flex-end', minHeight: sizes.touchTarget },
});
