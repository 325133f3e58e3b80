import { appendScan, maskPassengerFields } from '@aurelane/domain/passenger';

export const PASSENGER_MUTATION_TYPES = ['createPassenger', 'updatePassenger', 'deletePassenger', 'uploadScan'];

function applyMutation(passenger, { type, input, status }) {
  switch (type) {
    case 'createPassenger':
      return passenger ?? { ...maskPassengerFields(input.fields), id: input.passengerId, scans: [] };
    case 'updatePassenger':
      return passenger && { ...passenger, ...maskPassengerFields(input.fields) };
    case 'uploadScan':
      return passenger && status === 'queued'
        ? { ...passenger, scans: appendScan(passenger, input.documentId) }
        : passenger;
    default:
      return status === 'refused' ? passenger : undefined;
  }
}

/** Returns `records` as they will be after `mutations`. A passenger with an unsent change has `unsentStatus`. */
export function overlayPassengers(records, mutations) {
  const passengersById = new Map(records.map((record) => [record.id, record]));
  for (const mutation of mutations) {
    const { passengerId } = mutation.input;
    const passenger = applyMutation(passengersById.get(passengerId), mutation);
    const hasNewStatus = passenger && mutation.status !== 'sent' && passenger.unsentStatus !== 'refused';
    passengersById.set(passengerId, hasNewStatus ? { ...passenger, unsentStatus: mutation.status } : passenger);
  }
  return [...passengersById.values()].filter(Boolean);
}
