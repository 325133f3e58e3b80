import { formatCrewMember } from '@aurelane/domain/flight';
import { formatArrivalTime, formatTerminalTime } from '@aurelane/domain/legFormat';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import PreviousValue from '../../components/PreviousValue';
import RowGroup from '../../components/RowGroup';
import SectionTitle from '../../components/SectionTitle';
import { useServices } from '../../context/ServicesContext';
import { useToastAction } from '../common/useAction';

const FBO_FIELD_NAMES = ['name', 'address', 'phone'];

function FboRow({ icon, title, fbo, previousFbo }) {
  const { linking } = useServices();
  const openDirections = useToastAction(() => linking.openDirections(`${fbo.name}, ${fbo.address}`));
  const callFbo = useToastAction(() => linking.callPhone(fbo.phone));
  if (!fbo) {
    return <ListRow icon={icon} title={title} subtitle="Terminal to be confirmed" />;
  }

  const replacedValues = FBO_FIELD_NAMES.filter((name) => previousFbo && previousFbo[name] !== fbo[name]).map(
    (name) => previousFbo[name],
  );
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={FBO_FIELD_NAMES.map((name) => fbo[name]).join('\n')}
      footer={<PreviousValue text={replacedValues.join(', ')} />}
      trailing={
        <View style={styles.actions}>
          <IconButton
            icon="navigate-outline"
            label={`Directions to ${fbo.name}`}
            variant="plain"
            tone="accent"
            onPress={openDirections.runAction}
          />
          <IconButton
            icon="call-outline"
            label={`Call ${fbo.name}`}
            variant="plain"
            tone="accent"
            onPress={callFbo.runAction}
          />
        </View>
      }
    />
  );
}

export default function TravelDay({ flight, leg }) {
  const [firstCrewMember, ...otherCrew] = flight.crew.map(formatCrewMember);
  const replacedCrew = (flight.previous.crew ?? []).filter(
    ({ name }) => !flight.crew.some((member) => member.name === name),
  );
  return (
    <>
      <SectionTitle title="Day of travel" />
      <RowGroup>
        <FboRow
          icon="location-outline"
          title={`Arrive by ${formatTerminalTime(leg)}`}
          fbo={leg.departureFbo}
          previousFbo={leg.previous.departureFbo}
        />
        <ListRow
          icon="ribbon-outline"
          title={firstCrewMember ?? 'Crew to be assigned'}
          subtitle={otherCrew.join('\n')}
          footer={<PreviousValue text={replacedCrew.map(formatCrewMember).join(', ')} />}
        />
        <FboRow
          icon="flag-outline"
          title={`Land at ${formatArrivalTime(leg)}`}
          fbo={leg.arrivalFbo}
          previousFbo={leg.previous.arrivalFbo}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { marginRight: -10, marginVertical: -6 },
});
