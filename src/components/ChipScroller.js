import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../styles/tokens';

/** One row of chips that scrolls to the screen's edges, inside content that has the screen margin. */
export default function ChipScroller({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.md },
  content: { gap: spacing.xs, paddingHorizontal: spacing.md },
});
