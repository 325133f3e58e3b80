import { formatTripDate } from '@aurelane/domain/dateFormat';
import { formatDepartureTime, formatDestinations, formatRoute } from '@aurelane/domain/legFormat';
import { getRequestStage } from '@aurelane/domain/requestStatus';
import { formatCount, joinDetails } from '@aurelane/domain/text';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import StatusChip from '../../components/StatusChip';
import { useQuery } from '../../context/queryHooks';
import { REQUESTS_QUERY } from '../../stores/queries';
import { layout } from '../../styles/tokens';
import MutationChip from '../common/MutationChip';
import RecordList from '../common/RecordList';
import { useCurrentTime } from '../common/useCurrentTime';
import { useQueuedRequests } from '../requestDetail/useQueuedRequests';

const STAGE_CHIPS = {
  submitted: { label: 'Awaiting quotes', tone: 'info' },
  quoted: { label: 'Quotes ready', tone: 'accent' },
  quotesExpired: { label: 'Quotes expired', tone: 'subdued' },
  quotesClosed: { label: 'No open quotes', tone: 'subdued' },
  accepted: { label: 'Awaiting confirmation', tone: 'info' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'subdued' },
  declined: { label: 'Unavailable', tone: 'danger' },
};

function RequestCard({ request, currentTime, onPress }) {
  const stage = getRequestStage(request, currentTime);
  const [firstLeg] = request.legs;
  return (
    <Card isHighlighted={stage === 'quoted'} onPress={onPress} style={layout.tightStack}>
      <View style={layout.wrappingSpreadRow}>
        <AppText variant="heading">{formatRoute(request.legs)}</AppText>
        {request.unsentMutation ? (
          <MutationChip status={request.unsentMutation.status} />
        ) : (
          <StatusChip {...STAGE_CHIPS[stage]} />
        )}
      </View>
      <AppText numberOfLines={2}>{`${firstLeg.from.city} to ${formatDestinations(request.legs)}`}</AppText>
      <AppText variant="caption">
        {joinDetails(
          formatTripDate(firstLeg.departLocalTime, currentTime),
          formatDepartureTime(firstLeg),
          formatCount(request.paxCount, 'passenger'),
        )}
      </AppText>
    </Card>
  );
}

export default function RequestList() {
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const result = useQuery(REQUESTS_QUERY);
  const queuedRequests = useQueuedRequests().filter(({ id }) => !result.records.some((record) => record.id === id));

  return (
    <RecordList
      result={result}
      items={[...queuedRequests, ...result.records]}
      renderItem={(request) => (
        <RequestCard
          request={request}
          currentTime={currentTime}
          onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
        />
      )}
      empty={
        <EmptyState
          message="Tell us where and when, and quotes arrive here within hours."
          actionLabel="Request a flight"
          onAction={() => navigation.navigate('RequestFlight')}
        />
      }
    />
  );
}
