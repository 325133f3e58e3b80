import { formatTripDate } from '@aurelane/domain/dateFormat';
import { formatDepartureTime } from '@aurelane/domain/legFormat';
import { joinDetails } from '@aurelane/domain/text';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import AppText from './AppText';
import Card from './Card';
import RouteSummary from './RouteSummary';
import { layout } from '../styles/tokens';

/** A list card for one scheduled leg. `children` form its bottom row. */
export default function LegCard({ leg, currentTime, chip, onPress, children }) {
  return (
    <Card onPress={onPress}>
      <View style={layout.wrappingSpreadRow}>
        <AppText variant="captionStrong">
          {joinDetails(formatTripDate(leg.departLocalTime, currentTime), formatDepartureTime(leg))}
        </AppText>
        {chip}
      </View>
      <RouteSummary leg={leg} isCompact />
      <Divider bold />
      <View style={layout.wrappingSpreadRow}>{children}</View>
    </Card>
  );
}
