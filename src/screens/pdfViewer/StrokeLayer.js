import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { useStore } from 'zustand';

import Stroke from './Stroke';

/** Fills its parent with the strokes in `region` of a page, and with the unfinished stroke if `hasDraft` is set. */
export default function StrokeLayer({ strokes, region, pageSize, draftStore, hasDraft }) {
  const draftStroke = useStore(draftStore, ({ stroke }) => (hasDraft ? stroke : null));
  const erasedIds = useStore(draftStore, (draft) => draft.erasedIds);
  const { width, height } = pageSize;
  const viewBox = [region.x * width, region.y * height, region.width * width, region.height * height].join(' ');

  // Android allocates a bitmap for each SVG view, even an empty one.
  if (strokes.length === 0 && !draftStroke) {
    return null;
  }
  return (
    <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio="none" style={StyleSheet.absoluteFill}>
      {strokes
        .filter(({ id }) => !erasedIds.includes(id))
        .map((stroke) => (
          <Stroke key={stroke.id} stroke={stroke} pageWidth={width} pageHeight={height} />
        ))}
      {draftStroke && <Stroke stroke={draftStroke} pageWidth={width} pageHeight={height} />}
    </Svg>
  );
}
