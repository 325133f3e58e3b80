import { OPERATOR_NAME } from '@aurelane/domain/brand';
import { useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import AppText from './AppText';
import BrandMark from './BrandMark';
import { useIsShortWindow } from './useIsShortWindow';
import { colors, layout, spacing } from '../styles/tokens';

const HORIZON_HEIGHT = 36;
const GLOW_HEIGHT = 44;

/** The mark and name above a sunrise horizon, for the sign-in and lock screens. */
export default function BrandHero() {
  const gradientId = useId();
  const { width, height: windowHeight } = useWindowDimensions();
  const isShort = useIsShortWindow();
  const height = windowHeight * (isShort ? 0.38 : 0.48);
  const earthRadius = width * 1.55;
  const center = { cx: width / 2, cy: height - HORIZON_HEIGHT + earthRadius };
  const skyRadius = earthRadius + height * 0.65;

  return (
    <View style={[styles.hero, { height }]}>
      <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={gradientId} {...center} r={skyRadius} gradientUnits="userSpaceOnUse">
            <Stop offset={earthRadius / skyRadius} stopColor="#54492C" />
            <Stop offset={(earthRadius + GLOW_HEIGHT) / skyRadius} stopColor={colors.sky} />
            <Stop offset={1} stopColor={colors.background} />
          </RadialGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
        <Circle {...center} r={earthRadius} fill={colors.background} stroke={colors.accentBright} />
      </Svg>
      <BrandMark size={isShort ? 52 : 76} />
      <AppText role="heading" variant="title" allowFontScaling={false} style={styles.name}>
        {OPERATOR_NAME}
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={1.3}>
        Charter · Jet Card · Management
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { ...layout.centered, gap: spacing.xs },
  name: {
    marginTop: spacing.xxs,
    paddingLeft: 9,
    fontSize: 24,
    fontWeight: '600',
    letterSpacing: 9,
    textTransform: 'uppercase',
  },
});
