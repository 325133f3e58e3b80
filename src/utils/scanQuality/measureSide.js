const { max, min, round } = Math;

const MIN_SIDE_LENGTH = 30;
const MIN_SIDE_SUPPORT = 0.2;
const BREAK_EVEN_WEIGHT = 0.4;
const HIDDEN_LENGTH_PENALTY = 0.1;
const OVERSHOOT_START = 2;
const OVERSHOOT_END = 20;
const MIN_OVERSHOOT_LENGTH = 3;
const OVERSHOOT_PENALTY = 12;
const END_LENGTH = 10;

/** Returns the interval of positions on `line` that lie inside the frame. */
function clipToFrame({ x, y, directionX, directionY }, { width, height }) {
  const columnLimits = [(1 - x) / directionX, (width - 2 - x) / directionX];
  const rowLimits = [(1 - y) / directionY, (height - 2 - y) / directionY];
  const start = max(min(...columnLimits), min(...rowLimits));
  const end = min(max(...columnLimits), max(...rowLimits));
  return [round(start), round(end)];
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
  return { start, end, sums, isFrameBorder: line.isFrameBorder };
}

function getMeanWeight(sums, startIndex, endIndex) {
  return endIndex > startIndex ? (sums[endIndex] - sums[startIndex]) / (endIndex - startIndex) : 0;
}

/**
 * Describes a possible corner at `position` on a line, with the mean edge weight just before and just after it.
 * A weight is null when that part of the line is outside the frame.
 */
export function measureCrossing({ start, end, sums }, position) {
  const getIndex = (offset) => min(end, max(start, round(position + offset))) - start;
  const getWeight = (startIndex, endIndex) =>
    endIndex - startIndex < MIN_OVERSHOOT_LENGTH ? null : getMeanWeight(sums, startIndex, endIndex);
  return {
    position,
    profileIndex: getIndex(0),
    weightBefore: getWeight(getIndex(-OVERSHOOT_END), getIndex(-OVERSHOOT_START)),
    weightAfter: getWeight(getIndex(OVERSHOOT_START), getIndex(OVERSHOOT_END)),
  };
}

/**
 * Scores the part of a line between two crossings, or returns null if it cannot be a side. `support` is its mean edge
 * weight. The score rises with supported length, and falls with gaps and with an edge that continues past a corner.
 */
export function measureSide({ sums, isFrameBorder }, startCrossing, endCrossing) {
  const length = endCrossing.position - startCrossing.position;
  const startIndex = startCrossing.profileIndex;
  const endIndex = endCrossing.profileIndex;
  const visibleLength = endIndex - startIndex;
  const support = getMeanWeight(sums, startIndex, endIndex);
  if (length < MIN_SIDE_LENGTH || (!isFrameBorder && support < MIN_SIDE_SUPPORT)) {
    return null;
  }
  const score =
    visibleLength * (support - BREAK_EVEN_WEIGHT) -
    HIDDEN_LENGTH_PENALTY * (length - visibleLength) -
    OVERSHOOT_PENALTY * ((startCrossing.weightBefore ?? 0) + (endCrossing.weightAfter ?? 0));
  const endSupport = min(
    getMeanWeight(sums, startIndex, min(endIndex, startIndex + END_LENGTH)),
    getMeanWeight(sums, max(startIndex, endIndex - END_LENGTH), endIndex),
  );
  return { length, support, endSupport, score, isFrameBorder, startCrossing, endCrossing };
}
