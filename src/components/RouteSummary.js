import {
  formatArrivalTime,
  formatDepartureTime,
  formatLegDuration,
  formatReplacedTimes,
} from '@aurelane/domain/legFormat';
import { View } from 'react-native';

import AppText from './AppText';
import PreviousValue from './PreviousValue';
import RouteArc from './RouteArc';
import { layout } from '../styles/tokens';

function Endpoint({ city, time, previousTime, align }) {
  return (
    <View style={layout.fill}>
      <AppText variant="caption" align={align} numberOfLines={1}>
        {city}
      </AppText>
      {time && (
        <AppText variant="label" align={align}>
          {time}
        </AppText>
      )}
      <PreviousValue text={previousTime} align={align} />
    </View>
  );
}

/** A scheduled leg: both airport codes around the arc, with their cities and local times. */
export default function RouteSummary({ leg, isCompact = false }) {
  const codeVariant = isCompact ? 'title' : 'display';
  const replacedTimes = isCompact ? {} : formatReplacedTimes(leg);
  return (
    <View style={layout.tightStack}>
      <View style={layout.row}>
        <AppText variant={codeVariant}>{leg.from.code}</AppText>
        <RouteArc caption={formatLegDuration(leg)} style={layout.fill} />
        <AppText variant={codeVariant}>{leg.to.code}</AppText>
      </View>
      <View style={layout.columns}>
        <Endpoint
          city={leg.from.city}
          time={!isCompact && formatDepartureTime(leg)}
          previousTime={replacedTimes.departure}
        />
        <Endpoint
          city={leg.to.city}
          time={!isCompact && formatArrivalTime(leg)}
          previousTime={replacedTimes.arrival}
          align="right"
        />
      </View>
    </View>
  );
}
