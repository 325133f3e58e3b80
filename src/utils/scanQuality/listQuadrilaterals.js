import { getSineBetween, intersectLines, projectOntoLine } from './geometry.js';

const MIN_CORNER_SINE = Math.sin((55 * Math.PI) / 180);
const MIN_SIDE_LENGTH = 30;
const MIN_SIDE_COVERAGE = 0.3;
const OVERSHOOT_RANGE = 20;

function measureSupport(line, start, end, isWeighted) {
  let support = 0;
  for (const span of line.spans) {
    if (span.end > start && span.start < end) {
      support += (Math.min(end, span.end) - Math.max(start, span.start)) * (isWeighted ? span.weight : 1);
    }
  }
  return Math.min(support, end - start);
}

function createSide(line, firstCrossing, secondCrossing) {
  const start = Math.min(firstCrossing.position, secondCrossing.position);
  const end = Math.max(firstCrossing.position, secondCrossing.position);
  const length = end - start;
  if (length < MIN_SIDE_LENGTH) {
    return null;
  }
  const support = measureSupport(line, start, end);
  if (!line.isFrameBorder && support < MIN_SIDE_COVERAGE * length) {
    return null;
  }
  const overshoot =
    measureSupport(line, start - OVERSHOOT_RANGE, start - 2) + measureSupport(line, end + 2, end + OVERSHOOT_RANGE);
  const score = line.isFrameBorder
    ? -0.2 * length
    : measureSupport(line, start, end, true) - 0.7 * (length - support) - overshoot;
  return {
    line,
    length,
    support,
    overshoot,
    score,
    firstCorner: firstCrossing.point,
    secondCorner: secondCrossing.point,
  };
}

function listCrossings(line, lines) {
  return lines.flatMap((other, lineIndex) => {
    if (Math.abs(getSineBetween(line, other)) < MIN_CORNER_SINE) {
      return [];
    }
    const point = intersectLines(line, other);
    return { lineIndex, point, position: projectOntoLine(line, point) };
  });
}

export function listQuadrilaterals(lines) {
  const count = lines.length;
  const sides = new Map();
  const connectors = Array.from({ length: count * count }, () => []);
  lines.forEach((line, lineIndex) => {
    const crossings = listCrossings(line, lines);
    for (let first = 0; first < crossings.length; first++) {
      for (let second = first + 1; second < crossings.length; second++) {
        const side = createSide(line, crossings[first], crossings[second]);
        if (side) {
          const pairIndex = crossings[first].lineIndex * count + crossings[second].lineIndex;
          sides.set(pairIndex * count + lineIndex, side);
          connectors[pairIndex].push(lineIndex);
        }
      }
    }
  });
  const quadrilaterals = [];
  connectors.forEach((lineIndexes, pairIndex) => {
    const topIndex = Math.floor(pairIndex / count);
    for (let first = 0; first < lineIndexes.length; first++) {
      for (let second = first + 1; lineIndexes[first] > topIndex && second < lineIndexes.length; second++) {
        const offset = (lineIndexes[first] * count + lineIndexes[second]) * count;
        const top = sides.get(offset + topIndex);
        const bottom = top && sides.get(offset + (pairIndex % count));
        if (bottom) {
          const left = sides.get(pairIndex * count + lineIndexes[first]);
          const right = sides.get(pairIndex * count + lineIndexes[second]);
          quadrilaterals.push({
            sides: [top, right, bottom, left],
            corners: [top.firstCorner, top.secondCorner, bottom.secondCorner, bottom.firstCorner],
            score: top.score + right.score + bottom.score + left.score,
          });
        }
      }
    }
  });
  return quadrilaterals.filter(({ score }) => score > 0).sort((first, second) => second.score - first.score);
}
