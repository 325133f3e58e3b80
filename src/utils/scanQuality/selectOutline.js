import { getCentre, getSignedArea, isInsideConvexPolygon } from './geometry.js';

const MIN_AREA_FRACTION = 0.08;
const MAX_ASPECT_RATIO = 2.8;
const MAX_OPPOSITE_SIDE_RATIO = 1.5;
const MIN_MEAN_SUPPORT = 0.48;
const MIN_INTERIOR_CONTINUATION = 0.7;
const CORNER_TOLERANCE = 4;

// Letter paper is 1.29, a passport page and A4 are 1.42, and a card is 1.59.
const TYPICAL_ASPECT_RATIO = 1.44;
const ASPECT_DEVIATION_PENALTY = 1;

const MAX_PAGE_ASPECT_DEVIATION = 0.12;
const MIN_PAGE_AREA_FRACTION = 0.15;
const MIN_PAGE_SIDE_SUPPORT = 0.45;
const MIN_SEPARATE_SCORE_RATIO = 0.5;

const getAreaFraction = ({ corners }, { width, height }) => Math.abs(getSignedArea(corners)) / (width * height);

/** A side is a printed line or a fold when the edges of both adjacent sides continue beyond it. */
const isInterior = (side) => side.continuation >= MIN_INTERIOR_CONTINUATION;

/** Returns the mean length of side `index` and its opposite, relative to that of the other two sides. */
function getAspectRatio({ sides }, index) {
  const ratio = (sides[0].length + sides[2].length) / (sides[1].length + sides[3].length);
  return index % 2 === 0 ? ratio : 1 / ratio;
}

function getAspectDeviation(candidate) {
  const aspectRatio = Math.max(getAspectRatio(candidate, 0), getAspectRatio(candidate, 1));
  return Math.abs(Math.log(aspectRatio / TYPICAL_ASPECT_RATIO));
}

export function isCutOff({ sides, corners }, { width, height }) {
  return (
    sides.some((side) => side.isFrameBorder) ||
    corners.some(({ x, y }) => Math.min(x, y, width - x, height - y) < -CORNER_TOLERANCE)
  );
}

function hasDocumentProportions(candidate) {
  return candidate.sides.every(
    (side, index, sides) =>
      getAspectRatio(candidate, index) <= MAX_ASPECT_RATIO &&
      side.length <= MAX_OPPOSITE_SIDE_RATIO * sides[(index + 2) % 4].length,
  );
}

function isPlausibleOutline(candidate, frame) {
  const visibleSides = candidate.sides.filter((side) => !side.isFrameBorder);
  return (
    visibleSides.length >= 2 &&
    !visibleSides.some(isInterior) &&
    visibleSides.reduce((sum, side) => sum + side.support, 0) >= MIN_MEAN_SUPPORT * visibleSides.length &&
    getAreaFraction(candidate, frame) >= MIN_AREA_FRACTION &&
    (isCutOff(candidate, frame) || hasDocumentProportions(candidate))
  );
}

/** Matches a distinct page of standard proportions. One long side may be the fold of an open booklet. */
function isCompletePage(candidate, frame) {
  const folds = candidate.sides.filter(isInterior);
  return (
    getAspectDeviation(candidate) <= MAX_PAGE_ASPECT_DEVIATION &&
    folds.length <= 1 &&
    folds.every((fold) => getAspectRatio(candidate, candidate.sides.indexOf(fold)) > 1) &&
    candidate.sides.every((side) => side.support >= MIN_PAGE_SIDE_SUPPORT) &&
    getAreaFraction(candidate, frame) >= MIN_PAGE_AREA_FRACTION &&
    !isCutOff(candidate, frame)
  );
}

function isSeparateDocument(candidate, cutOffOutline) {
  return (
    candidate.score >= MIN_SEPARATE_SCORE_RATIO * cutOffOutline.score &&
    !isInsideConvexPolygon(getCentre(candidate.corners), cutOffOutline.corners)
  );
}

/** Returns the candidate with the best score after a penalty for unusual proportions. */
function selectBestShaped(candidates) {
  const getRank = (candidate) => candidate.score / (1 + ASPECT_DEVIATION_PENALTY * getAspectDeviation(candidate));
  const ranks = candidates.map(getRank);
  return candidates[ranks.indexOf(Math.max(...ranks))];
}

/** Selects the document's outline from `candidates`, which are sorted by score. Returns undefined if none qualifies. */
export function selectOutline(candidates, frame) {
  const outlines = candidates.filter((candidate) => isPlausibleOutline(candidate, frame));
  const framedOutline = selectBestShaped(outlines.filter((outline) => !isCutOff(outline, frame)));
  const [strongestOutline] = outlines;
  if (!strongestOutline || !isCutOff(strongestOutline, frame)) {
    return framedOutline;
  }
  // The shape that leaves the frame may be the desk, a sheet under the document, or a booklet with its facing page.
  if (framedOutline && isSeparateDocument(framedOutline, strongestOutline)) {
    return framedOutline;
  }
  return candidates.find((candidate) => isCompletePage(candidate, frame)) ?? strongestOutline;
}
