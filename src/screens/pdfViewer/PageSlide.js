import { Image, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import PageDetail from './PageDetail';
import { getPageFrame } from './pageFrame';
import PagePlaceholder from './PagePlaceholder';
import StrokeLayer from './StrokeLayer';
import { getTransform } from './useZoom';
import { colors } from '../../styles/tokens';

/** One page with its strokes, at its offset from `scrollPosition`. Only the current page is zoomed and drawn on. */
export default function PageSlide({
  pageNumber,
  isCurrent,
  page,
  detail,
  strokes,
  draftStore,
  viewport,
  zoom,
  scrollPosition,
}) {
  const { pageSize } = getPageFrame(viewport, page);
  const centredPosition = { left: (viewport.width - pageSize.width) / 2, top: (viewport.height - pageSize.height) / 2 };
  const strokeProps = { strokes, pageSize, draftStore, hasDraft: isCurrent };

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? getTransform(zoom) : { scale: 1, x: 0, y: 0 };
    const scrollOffset = (pageNumber - scrollPosition.get()) * viewport.width;
    return { transform: [{ translateX: x + scrollOffset }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.slide, pageSize, centredPosition, animatedStyle]}>
      {page?.uri ? (
        <>
          <Image testID="pdf-page-image" source={{ uri: page.uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />
          <StrokeLayer {...strokeProps} region={page.region} />
        </>
      ) : (
        <PagePlaceholder />
      )}
      {detail?.pageNumber === pageNumber && (
        <PageDetail key={JSON.stringify(detail.region)} detail={detail} pageSize={pageSize} viewport={viewport}>
          <StrokeLayer {...strokeProps} region={detail.region} />
        </PageDetail>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slide: {
    position: 'absolute',
    borderRadius: 4,
    overflow: 'hidden',
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.outline,
  },
});
