import { fitLine, getDistanceToLine, getPointOnLine, getSineBetween, projectOntoLine } from './geometry.js';

const MIN_SEED_LENGTH = 12;
const MAX_SEED_COUNT = 80;
const MAX_LINE_COUNT = 28;
const MAX_SEGMENT_OFFSET = 2.5;
const MAX_SEGMENT_SINE = 0.2;
const STEP_OFFSETS = [3, 5];

function measureStep({ line, length }, { planes, width, height }) {
  const sampleCount = Math.ceil(length / 6);
  const steps = STEP_OFFSETS.map((offset) => {
    const sums = [0, 0, 0];
    const offsetX = Math.round(-line.directionY * offset);
    const offsetY = Math.round(line.directionX * offset);
    for (let index = 0; index < sampleCount; index++) {
      const { x, y } = getPointOnLine(line, ((index + 0.5) / sampleCount - 0.5) * length);
      const centre = Math.round(y) * width + Math.round(x);
      const shift = offsetY * width + offsetX;
      if (centre - Math.abs(shift) >= 0 && centre + Math.abs(shift) < width * height) {
        for (let channel = 0; channel < 3; channel++) {
          sums[channel] += planes[channel][centre + shift] - planes[channel][centre - shift];
        }
      }
    }
    return Math.max(...sums.map(Math.abs)) / sampleCount;
  });
  return Math.min(...steps);
}

function isCollinear(line, segment) {
  return (
    getDistanceToLine(line, segment.start) < MAX_SEGMENT_OFFSET &&
    getDistanceToLine(line, segment.end) < MAX_SEGMENT_OFFSET
  );
}

function growLine(seed, segments, width) {
  let { line, pixelIndexes } = seed;
  const members = [seed];
  for (const segment of segments) {
    if (
      segment !== seed &&
      isCollinear(line, segment) &&
      Math.abs(getSineBetween(line, segment.line)) < MAX_SEGMENT_SINE
    ) {
      members.push(segment);
      pixelIndexes = pixelIndexes.concat(segment.pixelIndexes);
      line = fitLine(pixelIndexes, width);
    }
  }
  return { line, members };
}

export function findLines(segments, edges) {
  const sortedSegments = [...segments].sort((first, second) => second.length - first.length);
  const usedSegments = new Set();
  const lines = [];
  for (const seed of sortedSegments) {
    if (seed.length < MIN_SEED_LENGTH || lines.length === MAX_SEED_COUNT) {
      break;
    }
    if (!usedSegments.has(seed)) {
      const { line, members } = growLine(seed, sortedSegments, edges.width);
      members.forEach((member) => usedSegments.add(member));
      const spans = members.map((member) => {
        const middle = projectOntoLine(line, member.line);
        const weight = 0.5 + 0.5 * Math.min(1, measureStep(member, edges) / 20);
        return { start: middle - member.length / 2, end: middle + member.length / 2, weight };
      });
      const strength = spans.reduce((sum, span) => sum + (span.end - span.start - 4) * span.weight, 0);
      lines.push({ ...line, spans, strength });
    }
  }
  return lines.sort((first, second) => second.strength - first.strength).slice(0, MAX_LINE_COUNT);
}
