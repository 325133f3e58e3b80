import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { INK_OPTIONS, TOOLS } from './markupTools';
import Stroke from './Stroke';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ChoiceChip from '../../components/ChoiceChip';
import Sheet from '../../components/Sheet';
import Touchable from '../../components/Touchable';
import { colors, layout, radii, sizes, spacing } from '../../styles/tokens';

const SAMPLE_WIDTH = 350;
const SAMPLE_HEIGHT = 64;
const SAMPLE_POINTS = [0.6, 0.15, 0.85, 0.15, 0.85, 0.4].map((y, index) => [0.125 + index * 0.15, y]);

function ColorSwatch({ label, color, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.swatch, isSelected && styles.selectedSwatch]}
    >
      <View style={[styles.swatchFill, { backgroundColor: color }]} />
    </Touchable>
  );
}

export default function InkSheet({ tool, ink, onChange, onClose }) {
  const options = INK_OPTIONS[tool];
  const sampleStroke = { type: tool, ...ink, points: SAMPLE_POINTS };
  return (
    <Sheet title={`${TOOLS[tool].label} options`} onClose={onClose}>
      <View aria-hidden style={styles.sample}>
        <Svg width="100%" height={SAMPLE_HEIGHT} viewBox={`0 0 ${SAMPLE_WIDTH} ${SAMPLE_HEIGHT}`}>
          <Stroke stroke={sampleStroke} pageWidth={SAMPLE_WIDTH} pageHeight={SAMPLE_HEIGHT} />
        </Svg>
      </View>
      <AppText variant="section">Colour</AppText>
      <View role="radiogroup" aria-label="Colour" style={layout.chipRow}>
        {Object.entries(options.colors).map(([label, color]) => (
          <ColorSwatch
            key={label}
            label={label}
            color={color}
            isSelected={color === ink.color}
            onPress={() => onChange({ ...ink, color })}
          />
        ))}
      </View>
      <AppText variant="section">Thickness</AppText>
      <View role="radiogroup" aria-label="Thickness" style={layout.chipRow}>
        {Object.entries(options.widths).map(([label, width]) => (
          <ChoiceChip
            key={label}
            role="radio"
            label={label}
            isSelected={width === ink.width}
            onPress={() => onChange({ ...ink, width })}
          />
        ))}
      </View>
      <Button label="Done" onPress={onClose} style={styles.done} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sample: { borderRadius: radii.field, backgroundColor: colors.paper },
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedSwatch: { borderColor: colors.accentBright },
  swatchFill: { flex: 1, borderRadius: radii.round, borderWidth: 1, borderColor: colors.textSubdued },
  done: { marginTop: spacing.xs },
});
