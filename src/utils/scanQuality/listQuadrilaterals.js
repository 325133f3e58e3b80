import { getSineBetween, intersectLines, projectOntoLine } from './geometry.js';
import { createEdgeProfile, measureCrossing, measureSide } from './measureSide.js';

const MIN_CORNER_SINE = Math.sin((64 * Math.PI) / 180);
const MAX_CANDIDATE_COUNT = 400;

function listCrossings(line, profile, lines) {
  const crossings = [];
  lines.forEach((other, lineIndex) => {
    if (Math.abs(getSineBetween(line, other)) >= MIN_CORNER_SINE) {
      const point = intersectLines(line, other);
      crossings.push({ lineIndex, point, ...measureCrossing(profile, projectOntoLine(line, point)) });
    }
  });
  return crossings.sort((first, second) => first.position - second.position);
}

/** Returns a table in which `table[a][b]`, for a < b, maps a line's index to its side between lines a and b. */
function createSideTable(lines, frame) {
  const table = lines.map(() => []);
  lines.forEach((line, lineIndex) => {
    const profile = createEdgeProfile(line, frame);
    const crossings = listCrossings(line, profile, lines);
    for (let start = 0; start < crossings.length; start++) {
      for (let end = start + 1; end < crossings.length; end++) {
        const side = measureSide(profile, crossings[start], crossings[end]);
        if (side) {
          const lowIndex = Math.min(crossings[start].lineIndex, crossings[end].lineIndex);
          const highIndex = Math.max(crossings[start].lineIndex, crossings[end].lineIndex);
          table[lowIndex][highIndex] ??= new Map();
          table[lowIndex][highIndex].set(lineIndex, side);
        }
      }
    }
  });
  return table;
}

function getCorner({ startCrossing, endCrossing }, lineIndex) {
  return startCrossing.lineIndex === lineIndex ? startCrossing.point : endCrossing.point;
}

/** Returns the relative weight with which the weaker of `adjacentSides` visibly continues beyond line `lineIndex`. */
function getContinuation(adjacentSides, lineIndex) {
  const ratios = adjacentSides.flatMap(({ startCrossing, endCrossing, support }) => {
    const weight = startCrossing.lineIndex === lineIndex ? startCrossing.weightBefore : endCrossing.weightAfter;
    return weight === null ? [] : [weight / support];
  });
  return ratios.length > 0 ? Math.min(...ratios) : 0;
}

function createQuadrilateral({ sides, lineIndexes, score }) {
  return {
    score,
    lineIndexes,
    corners: lineIndexes.map((lineIndex, index) => getCorner(sides[(index + 3) % 4], lineIndex)),
    sides: sides.map((side, index) => ({
      ...side,
      continuation: getContinuation([sides[(index + 3) % 4], sides[(index + 1) % 4]], lineIndexes[index]),
    })),
  };
}

/** Lists the closed sequences of four sides in which lines `topIndex` and `bottomIndex` are opposite. */
function listCycles(table, topIndex, bottomIndex) {
  const connectingSides = table[topIndex][bottomIndex];
  // Each cycle is listed once, starting from its lowest line index.
  const lineIndexes = [...connectingSides.keys()].filter((lineIndex) => lineIndex > topIndex);
  const cycles = [];
  for (let first = 0; first < lineIndexes.length; first++) {
    for (let second = first + 1; second < lineIndexes.length; second++) {
      const leftIndex = lineIndexes[first];
      const rightIndex = lineIndexes[second];
      const top = table[leftIndex][rightIndex]?.get(topIndex);
      const bottom = top && table[leftIndex][rightIndex].get(bottomIndex);
      if (bottom) {
        const left = connectingSides.get(leftIndex);
        const right = connectingSides.get(rightIndex);
        const score = top.score + right.score + bottom.score + left.score;
        if (score > 0) {
          cycles.push({
            sides: [top, right, bottom, left],
            lineIndexes: [topIndex, rightIndex, bottomIndex, leftIndex],
            score,
          });
        }
      }
    }
  }
  return cycles;
}

/** Lists the quadrilaterals that `lines` enclose, best score first. Side n runs from corner n to corner n + 1. */
export function listQuadrilaterals(lines, frame) {
  const table = createSideTable(lines, frame);
  const cycles = table.flatMap((row, topIndex) =>
    row.flatMap((_, bottomIndex) => listCycles(table, topIndex, bottomIndex)),
  );
  return cycles
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(createQuadrilateral);
}
