import { clampValue } from './pdfGeometry';

const scalePoint = ([x, y], pageSize) => ({ x: x * pageSize.width, y: y * pageSize.height });
const getDistance = (start, end) => Math.hypot(end.x - start.x, end.y - start.y);
const formatPosition = ({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`;

function interpolatePosition(start, end, fraction) {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

function getDistanceToSegment(position, start, end) {
  const squaredLength = getDistance(start, end) ** 2;
  const dotProduct = (position.x - start.x) * (end.x - start.x) + (position.y - start.y) * (end.y - start.y);
  const fraction = squaredLength === 0 ? 0 : clampValue(dotProduct / squaredLength, 0, 1);
  return getDistance(position, interpolatePosition(start, end, fraction));
}

/** Returns SVG path data for `points`, smoothed with quadratic curves between the midpoints of its segments. */
export function createStrokePath(points, pageSize) {
  const positions = points.map((point) => scalePoint(point, pageSize));
  const curves = positions.map((position, index) => {
    const midpoint = interpolatePosition(position, positions[index + 1] ?? position, 0.5);
    return `Q${formatPosition(position)} ${formatPosition(midpoint)}`;
  });
  // The last segment gives a single point a length, so that it is drawn as a dot.
  return `M${formatPosition(positions[0])}${curves.join('')}h0.01`;
}

/** Returns the `strokes` touched by an eraser that moves between two page points. `radius` has the unit of `pageSize`. */
export function findTouchedStrokes(strokes, { startPoint, endPoint, radius, pageSize }) {
  const start = scalePoint(startPoint, pageSize);
  const end = scalePoint(endPoint, pageSize);
  const stepCount = Math.max(1, Math.ceil(getDistance(start, end) / radius));
  const samples = Array.from({ length: stepCount + 1 }, (_, index) =>
    interpolatePosition(start, end, index / stepCount),
  );

  return strokes.filter(({ points, width }) => {
    const maxDistance = radius + (width * pageSize.width) / 2;
    const positions = points.map((point) => scalePoint(point, pageSize));
    return positions.some((position, index) =>
      samples.some((sample) => getDistanceToSegment(sample, position, positions[index + 1] ?? position) <= maxDistance),
    );
  });
}
