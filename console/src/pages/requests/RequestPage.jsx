import { formatRoute } from '@aurelane/domain/legFormat';
import { canChangeRequestStatus } from '@aurelane/domain/requestStatus';
import { Button } from '@mantine/core';
import { Link, useParams } from 'react-router';

import ConfirmFlightDialog from './ConfirmFlightDialog';
import DeclineRequestDialog from './DeclineRequestDialog';
import IssueQuoteDialog from './IssueQuoteDialog';
import { EmptyLegPanel, OwnAircraftPanel } from './linkedPanels';
import QuotesPanel from './QuotesPanel';
import RequestStatusChip from './RequestStatusChip';
import Columns from '../../components/Columns';
import InstantText from '../../components/InstantText';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import RecordPage from '../../components/RecordPage';
import { queryActiveCard } from '../../data/queries';
import { useFirstRecord } from '../../data/useRecords';
import DialogButton from '../../forms/DialogButton';
import CardPanel from '../cards/CardPanel';
import ClientPanel from '../trips/ClientPanel';
import ItineraryPanel from '../trips/ItineraryPanel';
import ManifestPanel from '../trips/ManifestPanel';

function RequestActions({ request, emptyLeg, aircraft }) {
  return (
    <>
      <DialogButton label="Decline" variant="default" isAvailable={canChangeRequestStatus(request, 'declined')}>
        <DeclineRequestDialog request={request} />
      </DialogButton>
      <DialogButton label="Issue quote" isAvailable={canChangeRequestStatus(request, 'quoted')}>
        <IssueQuoteDialog request={request} emptyLeg={emptyLeg} aircraft={aircraft} />
      </DialogButton>
      <DialogButton label="Confirm flight" isAvailable={canChangeRequestStatus(request, 'confirmed')}>
        <ConfirmFlightDialog request={request} aircraft={aircraft} />
      </DialogButton>
      {request.status === 'confirmed' && (
        <Button component={Link} to={`/flights/${request.userId}/${request.id}`}>
          Open flight
        </Button>
      )}
    </>
  );
}

function RequestDetail({ request, emptyLeg, aircraft }) {
  const { data: card } = useFirstRecord(queryActiveCard(request.userId));
  const aside = (
    <>
      <ClientPanel trip={request} />
      {emptyLeg && <EmptyLegPanel emptyLeg={emptyLeg} />}
      {aircraft && <OwnAircraftPanel aircraft={aircraft} />}
      {card && !aircraft && <CardPanel card={card} />}
    </>
  );
  return (
    <Page
      title={formatRoute(request.legs)}
      subtitle={<InstantText prefix="Requested" instant={request.createdAt} />}
      status={<RequestStatusChip request={request} />}
      parentPath="/requests"
      actions={<RequestActions request={request} emptyLeg={emptyLeg} aircraft={aircraft} />}
    >
      {request.declineReason && <Notice>Reason given: {request.declineReason}</Notice>}
      <Columns aside={aside}>
        <ItineraryPanel legs={request.legs} />
        <QuotesPanel request={request} />
        <ManifestPanel trip={request} />
      </Columns>
    </Page>
  );
}

/** Loads the empty leg or owned aircraft that the request names. It never names both. */
function LinkedRequest({ request }) {
  if (request.emptyLegId) {
    return (
      <RecordPage path={`emptyLegs/${request.emptyLegId}`}>
        {(emptyLeg) => <RequestDetail request={request} emptyLeg={emptyLeg} />}
      </RecordPage>
    );
  }
  if (request.aircraftId) {
    return (
      <RecordPage path={`users/${request.userId}/aircraft/${request.aircraftId}`}>
        {(aircraft) => <RequestDetail request={request} aircraft={aircraft} />}
      </RecordPage>
    );
  }
  return <RequestDetail request={request} />;
}

export default function RequestPage() {
  const { userId, requestId } = useParams();
  return (
    <RecordPage path={`users/${userId}/flightRequests/${requestId}`}>
      {(request) => <LinkedRequest request={request} />}
    </RecordPage>
  );
}
