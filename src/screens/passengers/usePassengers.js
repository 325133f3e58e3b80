import { useMemo } from 'react';

import { useMutations } from '../../context/mutationHooks';
import { useQuery } from '../../context/queryHooks';
import { overlayPassengers, PASSENGER_MUTATION_TYPES } from '../../stores/passengerOverlay';
import { PASSENGERS_QUERY } from '../../stores/queries';

/** The passengers query, with queued changes applied to its records. */
export function usePassengers() {
  const result = useQuery(PASSENGERS_QUERY);
  const mutations = useMutations(...PASSENGER_MUTATION_TYPES);
  const records = useMemo(() => overlayPassengers(result.records, mutations), [result.records, mutations]);
  return { ...result, records, hasMore: false };
}

export function useSortedPassengers() {
  const result = usePassengers();
  const records = useMemo(() => {
    const collator = new Intl.Collator();
    return [...result.records].sort((first, second) => collator.compare(first.fullName, second.fullName));
  }, [result.records]);
  return { ...result, records };
}

/** Has the shape of `useRecord`'s result. */
export function usePassenger(passengerId) {
  const result = usePassengers();
  const record = result.records.find(({ id }) => id === passengerId) ?? null;
  return { ...result, record, status: result.status === 'ready' && !record ? 'missing' : result.status };
}

export function usePassengerNames(passengerIds) {
  return usePassengers()
    .records.filter(({ id }) => passengerIds.includes(id))
    .map(({ fullName }) => fullName);
}
