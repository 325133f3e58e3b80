import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import AppText from './AppText';
import Icon from './Icon';
import { colors } from '../styles/tokens';

const ARC_HEIGHT = 36;
const ENDPOINT_SIZE = 7;

/** A dotted flight path that fills its width, with an optional caption under the aircraft. */
export default function RouteArc({ caption, style }) {
  return (
    <View style={[styles.container, style]}>
      <View aria-hidden style={styles.arc}>
        <Svg width="100%" height={ARC_HEIGHT} viewBox={`0 0 100 ${ARC_HEIGHT}`} preserveAspectRatio="none">
          <Path
            d="M3 28Q50 -8 97 28"
            fill="none"
            stroke={colors.accentOutline}
            strokeWidth={1.5}
            strokeDasharray="2 5"
            strokeLinecap="round"
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
        <View style={[styles.endpoint, styles.origin]} />
        <View style={[styles.endpoint, styles.destination]} />
      </View>
      <Icon name="airplane" />
      {Boolean(caption) && (
        <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.caption}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', minHeight: 40 },
  arc: { position: 'absolute', top: 0, left: 0, right: 0 },
  endpoint: {
    position: 'absolute',
    top: 26,
    width: ENDPOINT_SIZE,
    height: ENDPOINT_SIZE,
    borderRadius: ENDPOINT_SIZE,
    borderWidth: 1.5,
    borderColor: colors.accentBright,
  },
  origin: { left: 0, backgroundColor: colors.accentBright },
  destination: { right: 0, backgroundColor: colors.surface },
  caption: { marginTop: 2, fontSize: 12 },
});
