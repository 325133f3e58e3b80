// A draft holds the values of the request form. These functions return new drafts or legs, and change none.

export const DEFAULT_TIME_OF_DAY = '09:00';

const EMPTY_LEG = { fromIdent: '', toIdent: '', departLocalTime: '' };

function pickLegInput({ fromIdent = '', toIdent = '', departLocalTime = '' }) {
  return { fromIdent, toIdent, departLocalTime };
}

function reverseLeg({ fromIdent, toIdent }, departLocalTime = '') {
  return { fromIdent: toIdent, toIdent: fromIdent, departLocalTime };
}

export function buildFormValues(draft, requestId) {
  const {
    legs = [EMPTY_LEG],
    paxCount = 1,
    passengerIds = [],
    notes = '',
    emptyLegId = null,
    aircraftId = null,
  } = draft;
  return { requestId, legs: legs.map(pickLegInput), paxCount, passengerIds, notes, emptyLegId, aircraftId };
}

/** Returns the route and passengers of a request or flight, with the dates left to choose. */
export function buildRepeatDraft({ legs, paxCount, passengerIds, notes, aircraftId }) {
  return {
    legs: legs.map(({ fromIdent, toIdent }) => ({ fromIdent, toIdent })),
    paxCount,
    passengerIds,
    notes,
    aircraftId,
  };
}

export function buildReturnDraft(trip) {
  return {
    ...buildRepeatDraft(trip),
    legs: [{ fromIdent: trip.legs.at(-1).toIdent, toIdent: trip.legs[0].fromIdent }],
  };
}

export function appendLeg(legs) {
  return [...legs, { ...EMPTY_LEG, fromIdent: legs.at(-1).toIdent }];
}

/** Fits `legs` to `tripType`. A round trip's second leg always mirrors the first. */
export function conformLegs(legs, tripType) {
  if (tripType === 'oneWay') {
    return legs.slice(0, 1);
  }
  if (tripType === 'roundTrip') {
    return [legs[0], reverseLeg(legs[0], legs[1]?.departLocalTime)];
  }
  return legs.length > 1 ? legs : appendLeg(legs);
}

/** Applies `changes` to one leg. The next leg's origin follows a new destination while the two are connected. */
export function updateLeg(legs, legIndex, changes) {
  return legs.map((leg, index) => {
    if (index === legIndex) {
      return { ...leg, ...changes };
    }
    const isConnected = index === legIndex + 1 && leg.fromIdent === legs[legIndex].toIdent;
    return isConnected && changes.toIdent ? { ...leg, fromIdent: changes.toIdent } : leg;
  });
}
