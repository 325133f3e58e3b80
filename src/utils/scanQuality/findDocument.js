import { detectEdges } from './detectEdges.js';
import { findLines } from './findLines.js';
import { orderCorners } from './geometry.js';
import { listQuadrilaterals } from './listQuadrilaterals.js';
import { isCutOff } from './outlineRules.js';
import { selectOutline } from './selectOutline.js';
import { traceSegments } from './traceSegments.js';

/** The frame's borders close the outline of a cut-off document, so that it outscores the shapes printed on it. */
function createFrameBorders({ width, height }) {
  return [
    { x: 0, y: 0, directionX: 1, directionY: 0 },
    { x: 0, y: 0, directionX: 0, directionY: 1 },
    { x: 0, y: height - 1, directionX: 1, directionY: 0 },
    { x: width - 1, y: 0, directionX: 0, directionY: 1 },
  ].map((line) => ({ ...line, spans: [], isFrameBorder: true }));
}

/** Returns the document's `{ corners, isCutOff }` in the image's coordinates, or null if the image shows none. */
export function findDocument(image) {
  const edges = detectEdges(image);
  const segments = traceSegments(edges);
  const lines = [...findLines(segments, edges), ...createFrameBorders(edges)];
  const outline = selectOutline(listQuadrilaterals(lines, edges), edges);
  if (!outline) {
    return null;
  }
  // An edge pixel is the centre of 2 × 2 image pixels.
  const corners = outline.corners.map(({ x, y }) => ({ x: 2 * x + 1, y: 2 * y + 1 }));
  return { corners: orderCorners(corners), isCutOff: isCutOff(outline, edges) };
}
