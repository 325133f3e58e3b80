// Predicates on the candidates of listQuadrilaterals. Lengths are in pixels of the edge map, `frame`.
import { getSignedArea } from './geometry.js';

const CORNER_TOLERANCE = 4;
const BORDER_MARGIN = 6;
const MIN_DISTINCT_SUPPORT = 0.7;

const MIN_AREA_FRACTION = 0.085;
const MIN_MEAN_SUPPORT = 0.45;
const MIN_INTERIOR_CONTINUATION = 0.6;
const MIN_FRAMED_SCORE = 25;
const MAX_ASPECT_RATIO = 2.8;
const MAX_OPPOSITE_SIDE_RATIO = 1.5;

// Letter paper is 1.29, a passport page and A4 are 1.42, and a card is 1.59.
const STANDARD_ASPECT_RATIO = 1.44;
const MAX_PAGE_ASPECT_DEVIATION = 0.12;
const MIN_PAGE_AREA_FRACTION = 0.15;
const MIN_BOOKLET_SIDE_SUPPORT = 0.45;
const MIN_FOLD_END_SUPPORT = 0.3;

const getAreaFraction = ({ corners }, { width, height }) => Math.abs(getSignedArea(corners)) / (width * height);

const isDistinct = (side) => side.support >= MIN_DISTINCT_SUPPORT;

/** A side is a printed line or a fold when the edges of both adjacent sides continue beyond it. */
export const isInterior = (side) => side.continuation >= MIN_INTERIOR_CONTINUATION;

/** Returns the mean length of side `index` and its opposite, relative to that of the other two sides. */
function getAspectRatio({ sides }, index) {
  const ratio = (sides[0].length + sides[2].length) / (sides[1].length + sides[3].length);
  return index % 2 === 0 ? ratio : 1 / ratio;
}

/** Returns the absolute logarithm of the candidate's aspect ratio over STANDARD_ASPECT_RATIO. */
export function getAspectDeviation(candidate) {
  const aspectRatio = Math.max(getAspectRatio(candidate, 0), getAspectRatio(candidate, 1));
  return Math.abs(Math.log(aspectRatio / STANDARD_ASPECT_RATIO));
}

export function isCutOff({ sides, corners }, { width, height }) {
  const margins = corners.map(({ x, y }) => Math.min(x, y, width - 1 - x, height - 1 - y));
  // Along the border, too little background is visible to tell a faint side from a row of text.
  const isUnconfirmed = (side, index) =>
    !isDistinct(side) && (margins[index] + margins[(index + 1) % 4]) / 2 < BORDER_MARGIN;
  return Math.min(...margins) < -CORNER_TOLERANCE || sides.some(isUnconfirmed);
}

function hasDocumentProportions(candidate) {
  return candidate.sides.every(
    (side, index, sides) =>
      getAspectRatio(candidate, index) <= MAX_ASPECT_RATIO &&
      side.length <= MAX_OPPOSITE_SIDE_RATIO * sides[(index + 2) % 4].length,
  );
}

/** Matches the outline of a whole or a cut-off document. */
export function isPlausibleOutline(candidate, frame) {
  const visibleSides = candidate.sides.filter((side) => !side.isFrameBorder);
  return (
    (visibleSides.length >= 3 || visibleSides.filter(isDistinct).length === 2) &&
    !visibleSides.some(isInterior) &&
    visibleSides.reduce((sum, side) => sum + side.support, 0) >= MIN_MEAN_SUPPORT * visibleSides.length &&
    getAreaFraction(candidate, frame) >= MIN_AREA_FRACTION &&
    (isCutOff(candidate, frame) || (candidate.score >= MIN_FRAMED_SCORE && hasDocumentProportions(candidate)))
  );
}

/** Matches a shape of standard proportions that is too large to be a portrait on a cut-off document. */
export function isStandardPage(candidate, frame) {
  return (
    getAspectDeviation(candidate) <= MAX_PAGE_ASPECT_DEVIATION &&
    getAreaFraction(candidate, frame) >= MIN_PAGE_AREA_FRACTION
  );
}

/** Matches one whole page of an open booklet. Its fold is a long side and, unlike print, reaches both corners. */
export function isBookletPage(candidate, frame) {
  const folds = candidate.sides.filter(isInterior);
  return (
    folds.length === 1 &&
    folds[0].endSupport >= MIN_FOLD_END_SUPPORT &&
    getAspectRatio(candidate, candidate.sides.indexOf(folds[0])) > 1 &&
    candidate.sides.every((side) => side.support >= MIN_BOOKLET_SIDE_SUPPORT) &&
    isStandardPage(candidate, frame) &&
    !isCutOff(candidate, frame)
  );
}
