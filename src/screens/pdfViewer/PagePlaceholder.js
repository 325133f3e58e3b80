import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../styles/tokens';

const LINE_WIDTHS = ['92%', '100%', '96%', '70%', '100%', '94%', '98%', '55%'];

export default function PagePlaceholder() {
  return (
    <View accessible role="progressbar" aria-label="Loading page" style={styles.page}>
      <View style={[styles.line, styles.heading]} />
      {LINE_WIDTHS.map((width, index) => (
        <View key={index} style={[styles.line, { width }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: spacing.sm, padding: spacing.xl, backgroundColor: colors.surfaceRaised },
  line: { height: 8, borderRadius: radii.chip, backgroundColor: colors.divider },
  heading: { width: '55%', height: 16, marginVertical: spacing.xs },
});
