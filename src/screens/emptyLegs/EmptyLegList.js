import { isEmptyLegAvailable } from '@aurelane/domain/emptyLeg';
import { getLocalDate } from '@aurelane/domain/localTime';
import { countDaysToDeparture } from '@aurelane/domain/tripPhase';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import EmptyLegCard from './EmptyLegCard';
import EmptyLegFilters from './EmptyLegFilters';
import EmptyState from '../../components/EmptyState';
import { useQuery } from '../../context/queryHooks';
import { createEmptyLegsQuery } from '../../stores/queries';
import RecordList from '../common/RecordList';
import { useCurrentTime } from '../common/useCurrentTime';
import { useRemainingPages } from '../common/useRemainingPages';
import PermissionNotice from '../notifications/PermissionNotice';

const EXPIRY_CHECK_INTERVAL_MS = 5000;
const NO_FILTERS = { maxDayCount: null, date: null, region: null };

function matchesFilters(emptyLeg, { maxDayCount, date, region }, currentTime) {
  return (
    (!maxDayCount || countDaysToDeparture(emptyLeg, currentTime) <= maxDayCount) &&
    (!date || getLocalDate(emptyLeg.departLocalTime) === date) &&
    (!region || emptyLeg.regions.includes(region))
  );
}

export default function EmptyLegList() {
  const navigation = useNavigation();
  const currentTime = useCurrentTime(EXPIRY_CHECK_INTERVAL_MS);
  const result = useQuery(createEmptyLegsQuery(currentTime));
  const [filters, setFilters] = useState(NO_FILTERS);
  const hasFilters = Object.values(filters).some(Boolean);
  const emptyLegs = result.records.filter((emptyLeg) => isEmptyLegAvailable(emptyLeg, currentTime));
  useRemainingPages(result, hasFilters || emptyLegs.length === 0);

  return (
    <RecordList
      result={result}
      items={emptyLegs.filter((emptyLeg) => matchesFilters(emptyLeg, filters, currentTime))}
      pinnedHeader={
        (hasFilters || emptyLegs.length > 0) && (
          <EmptyLegFilters
            emptyLegs={emptyLegs}
            filters={filters}
            onChange={(changes) => setFilters({ ...filters, ...changes })}
          />
        )
      }
      renderItem={(emptyLeg) => (
        <EmptyLegCard
          emptyLeg={emptyLeg}
          currentTime={currentTime}
          onPress={() => navigation.navigate('EmptyLeg', { emptyLegId: emptyLeg.id })}
        />
      )}
      footer={
        <PermissionNotice message="Empty legs go to the first member who accepts. We can tell you as each one opens." />
      }
      empty={
        hasFilters ? (
          <EmptyState
            title="No empty legs match"
            message="Try another date or region."
            actionLabel="Show all empty legs"
            onAction={() => setFilters(NO_FILTERS)}
          />
        ) : (
          <EmptyState
            message="When one of our aircraft repositions, members can fly it for less."
            actionLabel="Request a flight"
            onAction={() => navigation.navigate('RequestFlight')}
          />
        )
      }
    />
  );
}
