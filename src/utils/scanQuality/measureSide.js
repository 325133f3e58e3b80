const { max, min, round } = Math;

const MIN_SIDE_LENGTH = 30;
const MIN_SIDE_SUPPORT = 0.2;
const BREAK_EVEN_WEIGHT = 0.4;
const HIDDEN_LENGTH_PENALTY = 0.1;
const OVERSHOOT_START = 3;
const OVERSHOOT_END = 20;
const OVERSHOOT_PENALTY = 8;

/** Returns the interval of positions on `line` that lie inside the frame. */
function clipToFrame({ x, y, directionX, directionY }, { width, height }) {
  const columnLimits = [(2 - x) / directionX, (width - 3 - x) / directionX];
  const rowLimits = [(2 - y) / directionY, (height - 3 - y) / directionY];
  return [max(min(...columnLimits), min(...rowLimits)), min(max(...columnLimits), max(...rowLimits))].map(
    (position) => round(position) || 0,
  );
}

/** Tabulates the cumulative edge weight along `line`, so that any interval is summed in constant time. */
export function createEdgeProfile(line, frame) {
  const [start, end] = line.isFrameBorder ? [0, 0] : clipToFrame(line, frame);
  const sums = new Float32Array(end - start + 1);
  for (const span of line.spans) {
    const lastIndex = min(end, round(span.end)) - start;
    for (let index = max(1, round(span.start) - start); index <= lastIndex; index++) {
      sums[index] = max(sums[index], span.weight);
    }
  }
  for (let index = 1; index < sums.length; index++) {
    sums[index] += sums[index - 1];
  }
  return { start, end, sums };
}

function getMeanWeight(sums, startIndex, endIndex) {
  return endIndex > startIndex ? (sums[endIndex] - sums[startIndex]) / (endIndex - startIndex) : 0;
}

/** Describes a possible corner at `position` on a line, with the mean edge weight just before and just after it. */
export function measureCrossing({ start, end, sums }, position) {
  const getIndex = (offset) => min(end, max(start, round(position + offset))) - start;
  return {
    position,
    profileIndex: getIndex(0),
    weightBefore: getMeanWeight(sums, getIndex(-OVERSHOOT_END), getIndex(-OVERSHOOT_START)),
    weightAfter: getMeanWeight(sums, getIndex(OVERSHOOT_START), getIndex(OVERSHOOT_END)),
  };
}

export function measureSide({ sums }, startCrossing, endCrossing) {
  const length = endCrossing.position - startCrossing.position;
  const visibleLength = endCrossing.profileIndex - startCrossing.profileIndex;
  const support = getMeanWeight(sums, startCrossing.profileIndex, endCrossing.profileIndex);
  const isFrameBorder = sums.length === 1;
  if (length < MIN_SIDE_LENGTH || (!isFrameBorder && support < MIN_SIDE_SUPPORT)) {
    return null;
  }
  const score =
    visibleLength * (support - BREAK_EVEN_WEIGHT) -
    HIDDEN_LENGTH_PENALTY * (length - visibleLength) -
    OVERSHOOT_PENALTY * (startCrossing.weightBefore + endCrossing.weightAfter);
  return { length, support, score, isFrameBorder, startCrossing, endCrossing };
}
