import { formatDaysAhead } from '@aurelane/domain/dateFormat';
import { formatCountdown, formatMinutes } from '@aurelane/domain/duration';
import { formatHours } from '@aurelane/domain/hours';
import { formatTerminalTime } from '@aurelane/domain/legFormat';
import { countDaysToDeparture, getLegPhase } from '@aurelane/domain/tripPhase';
import { View } from 'react-native';

import AppText from '../../components/AppText';
import FlightStatusChip from '../../components/FlightStatusChip';
import Icon from '../../components/Icon';
import StatusChip from '../../components/StatusChip';
import { layout } from '../../styles/tokens';

const PHASE_CHIPS = { inAir: { label: 'In the air', tone: 'info' }, landed: { label: 'Due to have landed' } };

export function PhaseChip({ flight, leg, currentTime }) {
  if (flight.status !== 'confirmed') {
    return <FlightStatusChip status={flight.status} />;
  }
  const chipProps = PHASE_CHIPS[getLegPhase(leg, currentTime)] ?? {
    label: formatDaysAhead(countDaysToDeparture(leg, currentTime)),
    tone: 'success',
  };
  return <StatusChip {...chipProps} />;
}

function describeCompletion({ cardHours, legs }) {
  const flownMinutes = legs.reduce((sum, leg) => sum + leg.actualMinutes, 0);
  return {
    icon: 'checkmark-circle-outline',
    text: cardHours === null ? `${formatMinutes(flownMinutes)} flown` : `${formatHours(cardHours)} used from your card`,
  };
}

function describePhase(flight, leg, currentTime) {
  if (flight.status !== 'confirmed') {
    return flight.status === 'completed' && leg === flight.legs.at(-1) ? describeCompletion(flight) : null;
  }
  switch (getLegPhase(leg, currentTime)) {
    case 'today':
      return { icon: 'location-outline', text: `Be at the terminal by ${formatTerminalTime(leg)}` };
    case 'inAir':
      return {
        icon: 'time-outline',
        text: `Lands in ${formatCountdown(leg.arriveAt - currentTime)}, estimated from the schedule`,
      };
    default:
      return null;
  }
}

export function PhaseLine({ flight, leg, currentTime }) {
  const phase = describePhase(flight, leg, currentTime);
  return (
    phase && (
      <View style={layout.row}>
        <Icon name={phase.icon} size={18} />
        <AppText variant="captionStrong" tone="accent" style={layout.fill}>
          {phase.text}
        </AppText>
      </View>
    )
  );
}
