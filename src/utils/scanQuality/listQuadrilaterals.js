import { getSineBetween, intersectLines, projectOntoLine } from './geometry.js';
import { createEdgeProfile, measureCrossing, measureSide } from './measureSide.js';

const MIN_CORNER_SINE = 0.85;
const MAX_CANDIDATE_COUNT = 600;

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

/** Returns the end of `side` that lies on line `lineIndex`, and how strongly the side's edge continues beyond it. */
function getSideEnd({ startCrossing, endCrossing, support }, lineIndex) {
  const isStart = startCrossing.lineIndex === lineIndex;
  const overshoot = isStart ? startCrossing.weightBefore : endCrossing.weightAfter;
  return { point: (isStart ? startCrossing : endCrossing).point, continuation: support > 0 ? overshoot / support : 0 };
}

function createQuadrilateral({ sides, lineIndexes, score }) {
  const ends = lineIndexes.map((lineIndex, index) => [
    getSideEnd(sides[(index + 3) % 4], lineIndex),
    getSideEnd(sides[(index + 1) % 4], lineIndex),
  ]);
  return {
    score,
    corners: ends.map(([previous]) => previous.point),
    sides: sides.map(({ length, support, isFrameBorder }, index) => ({
      length,
      support,
      isFrameBorder,
      continuation: Math.min(ends[index][0].continuation, ends[index][1].continuation),
    })),
  };
}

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
