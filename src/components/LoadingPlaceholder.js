import { StyleSheet, View } from 'react-native';

import Card from './Card';
import { colors, layout, radii, spacing } from '../styles/tokens';

const OPACITY_STEP = 0.28;

function Block({ width, height }) {
  return <View style={[styles.block, { width, height }]} />;
}

function BlockPair({ widths, height }) {
  return (
    <View style={layout.spreadRow}>
      <Block width={widths[0]} height={height} />
      <Block width={widths[1]} height={height} />
    </View>
  );
}

const SHAPES = {
  card: (
    <>
      <BlockPair widths={['45%', '22%']} height={16} />
      <BlockPair widths={['20%', '20%']} height={32} />
      <BlockPair widths={['28%', '18%']} height={14} />
    </>
  ),
  row: (
    <View style={layout.row}>
      <Block width={40} height={40} />
      <View style={[layout.fill, { gap: spacing.xs }]}>
        <Block width="60%" height={14} />
        <Block width="35%" height={12} />
      </View>
    </View>
  ),
};

/** Grey blocks in the shape of `count` cards or rows. */
export default function LoadingPlaceholder({ shape = 'card', count = 3 }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={layout.stack}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index * OPACITY_STEP }}>
          {SHAPES[shape]}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.chip, backgroundColor: colors.surfaceControl },
});
