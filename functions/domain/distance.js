const EARTH_RADIUS_NM = 3440.065;
const CRUISE_SPEED_KNOTS = 420;
const CLIMB_AND_APPROACH_MINUTES = 25;
const ESTIMATE_STEP_MINUTES = 5;

function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance between two `{ lat, lon }` points, in whole nautical miles. */
export function calculateDistanceNm(origin, destination) {
  const haversine =
    Math.sin(convertToRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(convertToRadians(origin.lat)) *
      Math.cos(convertToRadians(destination.lat)) *
      Math.sin(convertToRadians(destination.lon - origin.lon) / 2) ** 2;
  return Math.round(2 * EARTH_RADIUS_NM * Math.asin(Math.sqrt(haversine)));
}

/** Estimates a midsize jet's time in still air. A quote carries the operator's own figure. */
export function estimateFlightMinutes(distanceNm) {
  const minutes = CLIMB_AND_APPROACH_MINUTES + (distanceNm / CRUISE_SPEED_KNOTS) * 60;
  return Math.round(minutes / ESTIMATE_STEP_MINUTES) * ESTIMATE_STEP_MINUTES;
}
