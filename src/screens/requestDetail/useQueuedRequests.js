import { useMutations } from '../../context/mutationHooks';

/** Returns the requests in the mutation queue, newest first, in the shape of stored requests. */
export function useQueuedRequests() {
  return useMutations('submitFlightRequest')
    .map((mutation) => ({
      ...mutation.input,
      id: mutation.input.requestId,
      status: 'submitted',
      departAt: mutation.input.legs[0].departAt,
      unsentMutation: mutation.status === 'sent' ? null : mutation,
    }))
    .reverse();
}
