import { getAirport } from '@aurelane/domain/airports';

import { useQuery } from '../../context/queryHooks';
import { REQUESTS_QUERY } from '../../stores/queries';
import { useQueuedRequests } from '../requestDetail/useQueuedRequests';

const MAX_RECENT_COUNT = 8;

/** Returns the airports of the account's latest requests, so the list is the same on each of its phones. */
export function useRecentAirports() {
  const requests = [...useQueuedRequests(), ...useQuery(REQUESTS_QUERY).records];
  const idents = requests.flatMap(({ legs }) => legs.flatMap((leg) => [leg.fromIdent, leg.toIdent]));
  return [...new Set(idents)].slice(0, MAX_RECENT_COUNT).map(getAirport).filter(Boolean);
}
