import { getAirport } from '@aurelane/domain/airports';
import { calculateDistanceNm, estimateFlightMinutes } from '@aurelane/domain/distance';
import { formatMinutes } from '@aurelane/domain/duration';
import { formatNumber } from '@aurelane/domain/text';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import { layout, spacing } from '../../styles/tokens';

const DISTANCE_SUFFIXES = { oneWay: '', roundTrip: ' each way', multiCity: ' in all' };

export default function TripEstimate({ legs, tripType }) {
  const distances = (tripType === 'roundTrip' ? legs.slice(0, 1) : legs)
    .map((leg) => [getAirport(leg.fromIdent), getAirport(leg.toIdent)])
    .filter(([origin, destination]) => origin && destination && origin.ident !== destination.ident)
    .map(([origin, destination]) => calculateDistanceNm(origin, destination));
  if (distances.length === 0) {
    return null;
  }
  const totalDistanceNm = distances.reduce((sum, distanceNm) => sum + distanceNm, 0);
  const totalMinutes = distances.reduce((sum, distanceNm) => sum + estimateFlightMinutes(distanceNm), 0);
  return (
    <View style={styles.estimate}>
      <AppText variant="caption">{`${formatNumber(totalDistanceNm)} nm${DISTANCE_SUFFIXES[tripType]}`}</AppText>
      <AppText variant="caption">{`About ${formatMinutes(totalMinutes)} in the air`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  estimate: { ...layout.wrappingSpreadRow, paddingHorizontal: spacing.xxs },
});
