import { View } from 'react-native';

import AppText from './AppText';
import { layout } from '../styles/tokens';

/** A caption above a prominent value. */
export default function Figure({ label, value, tone, align }) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={[layout.shrink, align === 'right' && { flexGrow: 1 }]}>
      <AppText variant="caption" align={align}>
        {label}
      </AppText>
      <AppText variant="heading" tone={tone} align={align}>
        {value}
      </AppText>
    </View>
  );
}
