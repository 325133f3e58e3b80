import { detectEdges } from './detectEdges.js';
import { findLines } from './findLines.js';
import { getSignedArea, orderCorners } from './geometry.js';
import { listQuadrilaterals } from './listQuadrilaterals.js';
import { traceSegments } from './traceSegments.js';

const MIN_AREA_FRACTION = 0.06;
const MAX_ASPECT_RATIO = 2.8;
const CORNER_TOLERANCE = 4;

function createFrameBorders({ width, height }) {
  return [
    { x: 0, y: 0, directionX: 1, directionY: 0 },
    { x: 0, y: 0, directionX: 0, directionY: 1 },
    { x: 0, y: height - 1, directionX: 1, directionY: 0 },
    { x: width - 1, y: 0, directionX: 0, directionY: 1 },
  ].map((line) => ({ ...line, spans: [], isFrameBorder: true }));
}

function isDocumentShaped({ sides, corners }, { width, height }) {
  const aspectRatio = (sides[0].length + sides[2].length) / (sides[1].length + sides[3].length);
  return (
    sides.filter((side) => side.line.isFrameBorder).length <= 1 &&
    Math.max(aspectRatio, 1 / aspectRatio) <= MAX_ASPECT_RATIO &&
    Math.abs(getSignedArea(corners)) >= MIN_AREA_FRACTION * width * height
  );
}

function isCutOff({ sides, corners }, { width, height }) {
  return (
    sides.some((side) => side.line.isFrameBorder) ||
    corners.some(({ x, y }) => Math.min(x, y, width - x, height - y) < -CORNER_TOLERANCE)
  );
}

export function findDocument(image) {
  const edges = detectEdges(image);
  const lines = findLines(traceSegments(edges), edges);
  const outline = listQuadrilaterals([...lines, ...createFrameBorders(edges)]).find((candidate) =>
    isDocumentShaped(candidate, edges),
  );
  if (!outline) {
    return null;
  }
  return {
    corners: orderCorners(outline.corners.map(({ x, y }) => ({ x: 2 * x + 1, y: 2 * y + 1 }))),
    isCutOff: isCutOff(outline, edges),
  };
}
