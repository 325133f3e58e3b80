import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import BytesImage from '../../components/BytesImage';
import { layout } from '../../styles/tokens';
import { getPageFrame } from '../pdfViewer/pageFrame';
import { usePagePan } from '../pdfViewer/usePagePan';
import { useZoom } from '../pdfViewer/useZoom';

const SINGLE_PAGE = { pageNumber: 1, pageCount: 1, onSelectPage: () => {} };

function ZoomableImage({ viewport, label, ...imageProps }) {
  const frame = useMemo(() => getPageFrame(viewport, { aspectRatio: viewport.width / viewport.height }), [viewport]);
  const { zoom, pinchGesture, doubleTapGesture } = useZoom(frame, SINGLE_PAGE.pageNumber);
  const { panGesture } = usePagePan({ frame, zoom, ...SINGLE_PAGE });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: zoom.x.get() }, { translateY: zoom.y.get() }, { scale: zoom.scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, Gesture.Race(panGesture, doubleTapGesture))}>
      <View accessible role="img" aria-label={label} collapsable={false} style={layout.fill}>
        <Animated.View style={[layout.fill, zoomStyle]}>
          <BytesImage {...imageProps} resizeMode="contain" style={layout.fill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** Shows a photo with the same gestures as one page of a PDF. */
export default function ImageViewer(imageProps) {
  const [viewport, setViewport] = useState(null);
  return (
    <View
      onLayout={({ nativeEvent }) =>
        setViewport({ width: nativeEvent.layout.width, height: nativeEvent.layout.height })
      }
      style={styles.viewport}
    >
      {viewport && <ZoomableImage viewport={viewport} {...imageProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
