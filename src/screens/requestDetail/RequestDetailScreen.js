import { formatDestinations } from '@aurelane/domain/legFormat';
import { getRequestStage, isRequestOpen } from '@aurelane/domain/requestStatus';

import ClosedRequestActions from './ClosedRequestActions';
import QuoteList from './QuoteList';
import RequestMenu from './RequestMenu';
import RequestPassengers from './RequestPassengers';
import RequestStageNotice from './RequestStageNotice';
import RequestSummary from './RequestSummary';
import { useQueuedRequests } from './useQueuedRequests';
import ProgressSteps from '../../components/ProgressSteps';
import { useRecord } from '../../context/queryHooks';
import FallbackScreen from '../common/FallbackScreen';
import Screen from '../common/Screen';
import { useCurrentTime } from '../common/useCurrentTime';
import PermissionNotice from '../notifications/PermissionNotice';
import MutationCard from '../unsentChanges/MutationCard';

const COUNTDOWN_INTERVAL_MS = 1000;
const STEP_LABELS = ['Submitted', 'Quoted', 'Accepted', 'Confirmed'];
const STEP_INDEXES = { submitted: 0, quoted: 1, quotesExpired: 1, quotesClosed: 1, accepted: 2, confirmed: 3 };

export default function RequestDetailScreen({ navigation, route }) {
  const { requestId } = route.params;
  const currentTime = useCurrentTime(COUNTDOWN_INTERVAL_MS);
  const result = useRecord('flightRequests', requestId);
  const queuedRequest = useQueuedRequests().find(({ id }) => id === requestId);
  const request = result.record ?? queuedRequest;

  if (!request) {
    return <FallbackScreen title="Request" result={result} />;
  }
  if (request.unsentMutation) {
    return (
      <Screen title={formatDestinations(request.legs)}>
        <RequestSummary request={request} currentTime={currentTime} />
        <MutationCard mutation={request.unsentMutation} onDiscarded={navigation.goBack} />
      </Screen>
    );
  }

  const stage = getRequestStage(request, currentTime);

  return (
    <Screen
      title={formatDestinations(request.legs)}
      trailing={<RequestMenu request={request} />}
      subheader={stage in STEP_INDEXES && <ProgressSteps labels={STEP_LABELS} currentIndex={STEP_INDEXES[stage]} />}
      footer={!isRequestOpen(request) && <ClosedRequestActions request={request} />}
      updatedAt={result.updatedAt}
    >
      <RequestSummary request={request} currentTime={currentTime} />
      <RequestStageNotice stage={stage} declineReason={request.declineReason} />
      {stage === 'submitted' && (
        <PermissionNotice message="Quotes expire within hours. We can tell you the moment one arrives." />
      )}
      <QuoteList request={request} currentTime={currentTime} />
      {isRequestOpen(request) && <RequestPassengers request={request} />}
    </Screen>
  );
}
