import { formatHours } from '@aurelane/domain/hours';
import { View } from 'react-native';

import AppText from './AppText';
import { layout } from '../styles/tokens';

/** The arithmetic behind a trip's card hours. */
export default function CardHourRows({ rows }) {
  return rows.map(({ label, hours }, rowIndex) => (
    <View key={rowIndex} accessible style={layout.spreadRow}>
      <AppText variant="caption" style={layout.fill}>
        {label}
      </AppText>
      <AppText variant="caption" isTabular>
        {formatHours(hours)}
      </AppText>
    </View>
  ));
}
