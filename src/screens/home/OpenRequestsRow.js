import { formatRoute } from '@aurelane/domain/legFormat';
import { formatCount, joinDetails } from '@aurelane/domain/text';

import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { useQuery } from '../../context/queryHooks';
import { OPEN_REQUESTS_QUERY } from '../../stores/queries';
import { useOpenTab } from '../common/useOpenTab';

const MAX_ROUTE_COUNT = 3;

export default function OpenRequestsRow({ currentTime }) {
  const openTab = useOpenTab();
  const { records, hasMore } = useQuery(OPEN_REQUESTS_QUERY);
  const requests = records.filter((request) => request.departAt > currentTime);
  if (requests.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon="paper-plane-outline"
        title={hasMore ? 'Open requests' : formatCount(requests.length, 'open request')}
        subtitle={joinDetails(...requests.slice(0, MAX_ROUTE_COUNT).map((request) => formatRoute(request.legs)))}
        onPress={() => openTab('Trips', { segment: 'requests' })}
      />
    </RowGroup>
  );
}
