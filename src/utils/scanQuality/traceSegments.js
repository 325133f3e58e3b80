import { fitLine, getPointOnLine } from './geometry.js';

const { sqrt } = Math;

const MIN_NORMAL_COSINE = Math.cos((22 * Math.PI) / 180);
const MIN_SEGMENT_PIXEL_COUNT = 5;

/** Collects the connected edge pixels whose normals agree with their running mean, and clears them in `isPending`. */
function growRegion({ normalsX, normalsY }, seedIndex, neighbourOffsets, isPending) {
  const pixelIndexes = [seedIndex];
  let sumX = normalsX[seedIndex];
  let sumY = normalsY[seedIndex];
  let minProduct = MIN_NORMAL_COSINE;
  isPending[seedIndex] = 0;
  for (let queueIndex = 0; queueIndex < pixelIndexes.length; queueIndex++) {
    const pixelIndex = pixelIndexes[queueIndex];
    for (let offsetIndex = 0; offsetIndex < 8; offsetIndex++) {
      const index = pixelIndex + neighbourOffsets[offsetIndex];
      if (isPending[index] && normalsX[index] * sumX + normalsY[index] * sumY > minProduct) {
        isPending[index] = 0;
        pixelIndexes.push(index);
        sumX += normalsX[index];
        sumY += normalsY[index];
        minProduct = MIN_NORMAL_COSINE * sqrt(sumX * sumX + sumY * sumY);
      }
    }
  }
  return { pixelIndexes, normalX: sumX, normalY: sumY };
}

function createSegment({ pixelIndexes, normalX, normalY }, width) {
  const line = fitLine(pixelIndexes, width);
  // A thinned edge has one pixel for each step along its major axis.
  const length = pixelIndexes.length / Math.max(Math.abs(line.directionX), Math.abs(line.directionY));
  return {
    line,
    length,
    pixelIndexes,
    normalX,
    normalY,
    start: getPointOnLine(line, -length / 2),
    end: getPointOnLine(line, length / 2),
  };
}

/** Links edge pixels into straight segments. Noise and most characters are too short to form one. */
export function traceSegments(edges) {
  const { width } = edges;
  const neighbourOffsets = [-1, 1, -width, width, -width - 1, -width + 1, width - 1, width + 1];
  const isPending = edges.mask.slice();
  const segments = [];
  for (const seedIndex of edges.pixelIndexes) {
    if (isPending[seedIndex]) {
      const region = growRegion(edges, seedIndex, neighbourOffsets, isPending);
      if (region.pixelIndexes.length >= MIN_SEGMENT_PIXEL_COUNT) {
        segments.push(createSegment(region, width));
      }
    }
  }
  return segments;
}
