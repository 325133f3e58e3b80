import { useEffect, useMemo, useRef } from 'react';
import { FlatList, Image, PixelRatio, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useBackgroundRequest } from './useBackgroundRequest';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../styles/tokens';

const ITEM_WIDTH = 61;
const ITEM_HEIGHT = 78;
const STRIP_PADDING = spacing.sm;
const RENDER_OPTIONS = {
  maxWidth: PixelRatio.getPixelSizeForLayoutSize(ITEM_WIDTH),
  maxHeight: PixelRatio.getPixelSizeForLayoutSize(ITEM_HEIGHT),
};

const getItemLayout = (_data, index) => ({ index, length: ITEM_WIDTH, offset: STRIP_PADDING + index * ITEM_WIDTH });

function Thumbnail({ client, pageNumber, isSelected, onPress }) {
  const image = useBackgroundRequest(client, 'renderPage', pageNumber, RENDER_OPTIONS);
  return (
    <Touchable
      aria-label={`Go to page ${pageNumber}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.item, isSelected && styles.selectedItem]}
    >
      <View style={styles.page}>
        {image && (
          <Image
            source={{ uri: image.uri }}
            resizeMode="contain"
            style={[StyleSheet.absoluteFill, !isSelected && styles.dimmed]}
          />
        )}
        <AppText variant="chip" isTabular maxFontSizeMultiplier={1.3} style={styles.number}>
          {pageNumber}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A virtualized row of pages that keeps `pageNumber` in view. A thumbnail is rendered only while it is mounted. */
export default function ThumbnailStrip({ client, pageNumber, pageCount, onSelectPage }) {
  const listRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const pageNumbers = useMemo(() => Array.from({ length: pageCount }, (_, index) => index + 1), [pageCount]);

  useEffect(() => {
    listRef.current?.scrollToIndex({ index: pageNumber - 1, viewPosition: 0.5, animated: !isMotionReduced });
  }, [pageNumber, isMotionReduced]);

  return (
    <View style={styles.strip}>
      {pageCount > 0 && (
        <FlatList
          ref={listRef}
          horizontal
          data={pageNumbers}
          extraData={pageNumber}
          keyExtractor={String}
          getItemLayout={getItemLayout}
          initialNumToRender={7}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.content}
          renderItem={({ item }) => (
            <Thumbnail
              client={client}
              pageNumber={item}
              isSelected={item === pageNumber}
              onPress={() => onSelectPage(item)}
            />
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: ITEM_HEIGHT, marginVertical: spacing.xs },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: STRIP_PADDING },
  item: {
    width: ITEM_WIDTH,
    height: ITEM_HEIGHT,
    padding: 2,
    borderRadius: radii.chip,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedItem: { borderColor: colors.accentBright },
  page: { flex: 1, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.surfaceControl },
  dimmed: { opacity: 0.55 },
  number: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.xxs,
    borderTopLeftRadius: 4,
    backgroundColor: colors.scrim,
  },
});
