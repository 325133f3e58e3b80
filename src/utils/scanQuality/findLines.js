import { fitLine, getDistanceToLine, getSineBetween, projectOntoLine } from './geometry.js';
import { weighSegment } from './weighSegment.js';

const { abs } = Math;

// Lengths are in pixels of the edge map.
const MIN_SEED_LENGTH = 10;
const MAX_SEED_COUNT = 100;
const MAX_LINE_COUNT = 44;
const MAX_PARALLEL_LINE_COUNT = 18;
const PARALLEL_SINE = 0.4;

const SEARCH_BAND_WIDTH = 10;
const MAX_SEGMENT_OFFSET = 2.2;
const MAX_SEGMENT_SINE = 0.2;
const MAX_GAP_PER_LENGTH = 5;
const MAX_SEGMENT_OVERLAP = 4;

const TILT_PENALTY = 1.5;
const REVERSED_POLARITY_WEIGHT = 0.6;

/** Joins `seed` with the segments that continue it, across gaps such as a finger, and refits the line to them. */
function growLine(seed, segments, width) {
  let { line, pixelIndexes } = seed;
  const members = [seed];
  const nearbySegments = segments
    .filter(
      (segment) =>
        getDistanceToLine(line, segment.line) < SEARCH_BAND_WIDTH &&
        abs(getSineBetween(line, segment.line)) < MAX_SEGMENT_SINE &&
        segment !== seed,
    )
    .sort((first, second) => abs(projectOntoLine(line, first.line)) - abs(projectOntoLine(line, second.line)));
  for (const segment of nearbySegments) {
    if (isCollinear(line, segment) && members.some((member) => isAdjacent(member, segment))) {
      members.push(segment);
      pixelIndexes = pixelIndexes.concat(segment.pixelIndexes);
      line = fitLine(pixelIndexes, width);
    }
  }
  return { line, members };
}

function isCollinear(line, { start, end }) {
  return getDistanceToLine(line, start) + getDistanceToLine(line, end) < 2 * MAX_SEGMENT_OFFSET;
}

function isAdjacent(member, segment) {
  const gap = abs(projectOntoLine(member.line, segment.line)) - (member.length + segment.length) / 2;
  return gap > -MAX_SEGMENT_OVERLAP && gap < MAX_GAP_PER_LENGTH * segment.length;
}

/** Discounts a segment that is tilted against the line or has the opposite polarity to `seed`, as clutter does. */
function createSpan(line, seed, segment, edges) {
  const middle = projectOntoLine(line, segment.line);
  const alignment = 1 - TILT_PENALTY * abs(getSineBetween(line, segment.line));
  const hasSeedPolarity = segment.normalX * seed.normalX + segment.normalY * seed.normalY > 0;
  return {
    start: middle - segment.length / 2,
    end: middle + segment.length / 2,
    weight: weighSegment(segment, edges) * alignment * (hasSeedPolarity ? 1 : REVERSED_POLARITY_WEIGHT),
  };
}

/** Limits the lines of any one direction, so that rows of text cannot displace a document's shorter sides. */
function selectStrongestLines(lines) {
  const selectedLines = [];
  for (const line of [...lines].sort((first, second) => second.strength - first.strength)) {
    const parallelLines = selectedLines.filter((other) => abs(getSineBetween(line, other)) < PARALLEL_SINE);
    if (selectedLines.length < MAX_LINE_COUNT && parallelLines.length < MAX_PARALLEL_LINE_COUNT) {
      selectedLines.push(line);
    }
  }
  return selectedLines;
}

/** Groups collinear segments into lines. A line's `spans` are the weighted intervals in which it has an edge. */
export function findLines(segments, edges) {
  const seeds = segments
    .filter(({ length }) => length >= MIN_SEED_LENGTH)
    .sort((first, second) => second.length - first.length);
  const usedSegments = new Set();
  const lines = [];
  for (const seed of seeds) {
    if (lines.length < MAX_SEED_COUNT && !usedSegments.has(seed)) {
      const { line, members } = growLine(seed, segments, edges.width);
      members.forEach((member) => usedSegments.add(member));
      const spans = members.map((member) => createSpan(line, seed, member, edges));
      const strength = spans.reduce((sum, { start, end, weight }) => sum + (end - start) * weight ** 2, 0);
      lines.push({ ...line, spans, strength });
    }
  }
  return selectStrongestLines(lines);
}
