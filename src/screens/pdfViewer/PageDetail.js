import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { fitSize } from '../../utils/pdfGeometry';

/**
 * Covers a region of a zoomed page with its sharp image and `children`. Native images and SVG are rasterized at their
 * layout size, so the layer is laid out at its size on screen and then scaled down into the page.
 */
export default function PageDetail({ detail, pageSize, viewport, children }) {
  const [isLoaded, setIsLoaded] = useState(false);
  const { uri, region, aspectRatio } = detail;
  const size = fitSize((aspectRatio * region.width) / region.height, viewport);
  const transform = [
    { translateX: (region.x + region.width / 2) * pageSize.width - size.width / 2 },
    { translateY: (region.y + region.height / 2) * pageSize.height - size.height / 2 },
    { scale: (region.width * pageSize.width) / size.width },
  ];

  return (
    <View style={[styles.detail, size, { transform, opacity: isLoaded ? 1 : 0 }]}>
      <Image
        testID="pdf-detail-image"
        source={{ uri }}
        resizeMode="stretch"
        fadeDuration={0}
        onLoad={() => setIsLoaded(true)}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { position: 'absolute', top: 0, left: 0 },
});
