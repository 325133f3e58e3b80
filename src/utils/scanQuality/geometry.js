// A line is a point `{ x, y }` with a unit vector `{ directionX, directionY }`. The y axis points down.

export function getFrameCorners({ width, height }) {
  return [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ];
}

export function getCentre(corners) {
  return {
    x: corners.reduce((sum, { x }) => sum + x, 0) / corners.length,
    y: corners.reduce((sum, { y }) => sum + y, 0) / corners.length,
  };
}

/** Returns the polygon's area, positive when `corners` run clockwise. */
export function getSignedArea(corners) {
  return corners.reduce((area, corner, index) => {
    const next = corners[(index + 1) % corners.length];
    return area + (corner.x * next.y - next.x * corner.y) / 2;
  }, 0);
}

export function isInsideConvexPolygon(point, corners) {
  const areas = corners.map((corner, index) => getSignedArea([corner, corners[(index + 1) % corners.length], point]));
  return areas.every((area) => area >= 0) || areas.every((area) => area <= 0);
}

/** Returns the signed distance along `line` from its origin to the projection of `point`. */
export function projectOntoLine(line, point) {
  return (point.x - line.x) * line.directionX + (point.y - line.y) * line.directionY;
}

export function getDistanceToLine(line, point) {
  return Math.abs((point.y - line.y) * line.directionX - (point.x - line.x) * line.directionY);
}

export function getPointOnLine(line, position) {
  return { x: line.x + position * line.directionX, y: line.y + position * line.directionY };
}

export function getSineBetween(first, second) {
  return first.directionX * second.directionY - first.directionY * second.directionX;
}

export function intersectLines(first, second) {
  const offset = (second.x - first.x) * second.directionY - (second.y - first.y) * second.directionX;
  return getPointOnLine(first, offset / getSineBetween(first, second));
}

/** Fits a line to pixels by total least squares. */
export function fitLine(pixelIndexes, width) {
  const count = pixelIndexes.length;
  let [sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0];
  for (let index = 0; index < count; index++) {
    const x = pixelIndexes[index] % width;
    const y = (pixelIndexes[index] - x) / width;
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumXY += x * y;
    sumYY += y * y;
  }
  const covariance = sumXY - (sumX * sumY) / count;
  const varianceDifference = sumXX - sumYY - (sumX * sumX - sumY * sumY) / count;
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  return { x: sumX / count, y: sumY / count, directionX: Math.cos(angle), directionY: Math.sin(angle) };
}

/** Orders a convex polygon's corners clockwise from the top left. */
export function orderCorners(corners) {
  const clockwise = getSignedArea(corners) > 0 ? corners : [...corners].reverse();
  const sums = clockwise.map(({ x, y }) => x + y);
  const startIndex = sums.indexOf(Math.min(...sums));
  return [...clockwise.slice(startIndex), ...clockwise.slice(0, startIndex)];
}
