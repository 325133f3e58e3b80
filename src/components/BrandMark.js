import { BRAND_MARK_PATHS } from '@aurelane/domain/brand';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

export default function BrandMark({ size }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        {BRAND_MARK_PATHS.map(({ path, color }) => (
          <Path key={path} d={path} fill={color} />
        ))}
      </Svg>
    </View>
  );
}
