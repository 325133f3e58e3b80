import { releaseCardHours, reserveCardHours } from '../cards/tripHours.js';
import { releaseEmptyLeg, takeEmptyLeg } from '../emptyLegs/emptyLegAvailability.js';

/** Holds what an accepted quote needs: its card hours and its empty leg. */
export async function reserveTrip(transaction, request, quote, currentTime) {
  await takeEmptyLeg(transaction, request, currentTime);
  await reserveCardHours(transaction, quote, currentTime);
}

/** Undoes `reserveTrip`. `trip` is `{ userId, cardHours, emptyLegId }`. */
export async function releaseTrip(transaction, trip) {
  await releaseEmptyLeg(transaction, trip);
  await releaseCardHours(transaction, trip);
}
