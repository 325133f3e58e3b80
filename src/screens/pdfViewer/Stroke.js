import { memo } from 'react';
import { Path } from 'react-native-svg';

import { INK_OPTIONS } from './markupTools';
import { createStrokePath } from '../../utils/markupGeometry';

export default memo(function Stroke({ stroke, pageWidth, pageHeight }) {
  return (
    <Path
      testID={`${stroke.type}-stroke`}
      d={createStrokePath(stroke.points, { width: pageWidth, height: pageHeight })}
      fill="none"
      stroke={stroke.color}
      strokeOpacity={INK_OPTIONS[stroke.type].opacity}
      strokeWidth={stroke.width * pageWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});
