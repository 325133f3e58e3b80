import { TextWidget } from 'react-native-android-widget';

import { toneColors, typography } from '../../styles/tokens';

/** Text that shrinks to fit. Android's automatic text size needs a box whose size does not depend on the text. */
export default function FittedText({ text, variant, tone = 'default', textAlign = 'left', lineCount = 1 }) {
  const { fontSize, fontWeight, letterSpacing, lineHeight } = typography[variant];
  const style = {
    width: 'match_parent',
    height: lineHeight * lineCount,
    adjustsFontSizeToFit: true,
    color: toneColors[tone],
    fontSize,
    fontWeight,
    letterSpacing,
    textAlign,
  };
  return <TextWidget text={text} maxLines={lineCount} style={style} />;
}
