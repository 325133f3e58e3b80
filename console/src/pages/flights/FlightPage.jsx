import { formatCrewMember } from '@aurelane/domain/flight';
import { formatHours } from '@aurelane/domain/hours';
import { formatRoute } from '@aurelane/domain/legFormat';
import { formatCount, joinDetails } from '@aurelane/domain/text';
import { useParams } from 'react-router';

import { CancelFlightDialog, CompleteFlightDialog, UpdateFlightDialog } from './flightDialogs';
import FlightStatusChip from './FlightStatusChip';
import Columns from '../../components/Columns';
import DetailList from '../../components/DetailList';
import InstantText from '../../components/InstantText';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Panel from '../../components/Panel';
import RecordPage from '../../components/RecordPage';
import { QueryResult } from '../../components/states';
import { queryAircraftByTail } from '../../data/queries';
import { useFirstRecord } from '../../data/useRecords';
import DialogButton from '../../forms/DialogButton';
import PreferencePanel from '../aircraft/PreferencePanel';
import ClientPanel from '../trips/ClientPanel';
import { formatStaffPrice } from '../trips/formatStaffPrice';
import ItineraryPanel from '../trips/ItineraryPanel';
import ManifestPanel from '../trips/ManifestPanel';

function FlightActions({ flight }) {
  const isOpen = flight.status === 'confirmed';
  return (
    <>
      <DialogButton label="Cancel flight" variant="default" isAvailable={isOpen}>
        <CancelFlightDialog flight={flight} />
      </DialogButton>
      <DialogButton label="Complete" variant="default" isAvailable={isOpen}>
        <CompleteFlightDialog flight={flight} />
      </DialogButton>
      <DialogButton label="Update" isAvailable={isOpen}>
        <UpdateFlightDialog flight={flight} />
      </DialogButton>
    </>
  );
}

function FlightAside({ flight }) {
  const managedAircraft = useFirstRecord(queryAircraftByTail(flight.tailNumber));
  const details = {
    Aircraft: joinDetails(flight.tailNumber, flight.aircraftType, formatCount(flight.seats, 'seat')),
    Crew: flight.crew.map(formatCrewMember).join('\n') || 'Not assigned yet',
    Payment: flight.cardHours ? `${formatHours(flight.cardHours)} from the card` : formatStaffPrice(flight),
  };
  return (
    <>
      <Panel title="Flight">
        <DetailList details={details} />
      </Panel>
      <ClientPanel trip={flight} />
      <QueryResult result={managedAircraft}>{(aircraft) => <PreferencePanel aircraft={aircraft} />}</QueryResult>
    </>
  );
}

function FlightDetail({ flight }) {
  return (
    <Page
      title={formatRoute(flight.legs)}
      subtitle={
        <InstantText
          prefix={flight.changedAt ? 'Updated' : 'Confirmed'}
          instant={flight.changedAt ?? flight.createdAt}
        />
      }
      status={<FlightStatusChip flight={flight} />}
      parentPath={`/flights?view=${flight.status}`}
      actions={<FlightActions flight={flight} />}
    >
      {flight.cancelReason && <Notice>Reason given: {flight.cancelReason}</Notice>}
      {flight.status === 'confirmed' && flight.passengersChangedAt && (
        <Notice>
          <InstantText prefix="The client changed the passengers" instant={flight.passengersChangedAt} />.
        </Notice>
      )}
      <Columns aside={<FlightAside flight={flight} />}>
        <ItineraryPanel legs={flight.legs} />
        <ManifestPanel trip={flight} />
      </Columns>
    </Page>
  );
}

export default function FlightPage() {
  const { userId, flightId } = useParams();
  return (
    <RecordPage path={`users/${userId}/flights/${flightId}`}>{(flight) => <FlightDetail flight={flight} />}</RecordPage>
  );
}
