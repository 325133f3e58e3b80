import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { INK_OPTIONS } from './markupTools';
import { getTransform } from './useZoom';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { colors, layout, radii, sizes } from '../../styles/tokens';
import { convertToViewportPosition } from '../../utils/pdfGeometry';

/** A note's button, which follows its page point and keeps its size at every zoom. Drawing tools pass through it. */
export default function NotePin({ note, frame, zoom, scrollPosition, tool, onOpen, onErase }) {
  const { pageNumber, point, text } = note;
  const isErasing = tool === 'eraser';

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = convertToViewportPosition(frame, getTransform(zoom), point);
    const scrollOffset = (pageNumber - scrollPosition.get()) * frame.viewport.width;
    return { transform: [{ translateX: x + scrollOffset }, { translateY: y }] };
  });

  return (
    <Animated.View style={[styles.anchor, tool in INK_OPTIONS && styles.inert, animatedStyle]}>
      <Touchable
        aria-label={`${isErasing ? 'Erase note' : 'Note'}: ${text}`}
        onPress={isErasing ? onErase : onOpen}
        style={styles.target}
      >
        <View style={styles.pin}>
          <Icon name="chatbox" tone="onAccent" size={14} />
        </View>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: -sizes.touchTarget / 2, left: -sizes.touchTarget / 2 },
  inert: { pointerEvents: 'none' },
  target: { ...layout.centered, width: sizes.touchTarget, height: sizes.touchTarget },
  pin: {
    ...layout.centered,
    width: 28,
    height: 28,
    borderRadius: radii.round,
    backgroundColor: colors.accentBright,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.45)',
  },
});
