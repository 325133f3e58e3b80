import { formatTripDate } from '@aurelane/domain/dateFormat';
import { formatDepartureTime, formatRoute } from '@aurelane/domain/legFormat';
import { formatCount, joinDetails } from '@aurelane/domain/text';

import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';

export default function RequestSummary({ request, currentTime }) {
  return (
    <RowGroup>
      {request.legs.map((leg, legIndex) => (
        <ListRow
          key={leg.departAt}
          icon="airplane"
          title={formatRoute([leg])}
          subtitle={joinDetails(
            formatTripDate(leg.departLocalTime, currentTime),
            formatDepartureTime(leg),
            legIndex === 0 && formatCount(request.paxCount, 'passenger'),
          )}
        />
      ))}
      {Boolean(request.notes) && <ListRow icon="create-outline" title="Your notes" subtitle={request.notes} />}
    </RowGroup>
  );
}
