import { canChangePassengers } from '@aurelane/domain/flight';
import { formatCount } from '@aurelane/domain/text';
import { useNavigation } from '@react-navigation/native';

import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionTitle from '../../components/SectionTitle';
import ReadinessList from '../passengers/ReadinessList';
import { usePassengerNames } from '../passengers/usePassengers';

export default function FlightPassengers({ flight, currentTime }) {
  const navigation = useNavigation();
  const names = usePassengerNames(flight.passengerIds);
  const title = formatCount(flight.paxCount, 'passenger');
  const remainingLegs = flight.status === 'confirmed' ? flight.legs.filter((leg) => leg.departAt > currentTime) : [];
  const openEditor =
    canChangePassengers(flight, currentTime) &&
    (() => navigation.navigate('Manifest', { recordType: 'flight', recordId: flight.id }));

  if (!openEditor && (remainingLegs.length === 0 || names.length === 0)) {
    return (
      <RowGroup>
        <ListRow icon="people-outline" title={title} subtitle={names.join(', ')} />
      </RowGroup>
    );
  }
  return (
    <>
      <SectionTitle title={title} actionLabel="Edit" onAction={openEditor} />
      <ReadinessList manifest={flight} legs={remainingLegs} onAddNames={openEditor} />
    </>
  );
}
