import { getCentre, isInsideConvexPolygon } from './geometry.js';
import {
  getAspectDeviation,
  isBookletPage,
  isCutOff,
  isInterior,
  isPlausibleOutline,
  isStandardPage,
} from './outlineRules.js';

const MIN_SEPARATE_SCORE_RATIO = 0.4;

/** Returns the outline with the best score after a penalty for unusual proportions. */
function selectBestProportioned(outlines) {
  const scores = outlines.map((outline) => outline.score / (1 + getAspectDeviation(outline)));
  return outlines[scores.indexOf(Math.max(...scores))];
}

function countSharedLines(first, second) {
  return first.lineIndexes.filter((lineIndex) => second.lineIndexes.includes(lineIndex)).length;
}

/** A line that is interior to the best candidate is print or a fold, so it cannot be a side of a weaker one. */
function sharesInteriorLine(candidate, { sides, lineIndexes }) {
  return sides.some((side, index) => isInterior(side) && candidate.lineIndexes.includes(lineIndexes[index]));
}

/** Tells a document that lies beside or on top of the cut-off shape from a part of that shape. */
function isSeparateDocument(outline, cutOffOutline, frame) {
  return (
    countSharedLines(outline, cutOffOutline) <= 1 &&
    outline.score >= MIN_SEPARATE_SCORE_RATIO * cutOffOutline.score &&
    (isStandardPage(outline, frame) || !isInsideConvexPolygon(getCentre(outline.corners), cutOffOutline.corners))
  );
}

/** Selects the document's outline from `candidates`, which are sorted by score. Returns undefined if none qualifies. */
export function selectOutline(candidates, frame) {
  const outlines = candidates.filter(
    (candidate) => isPlausibleOutline(candidate, frame) && !sharesInteriorLine(candidate, candidates[0]),
  );
  const framedOutline = selectBestProportioned(outlines.filter((outline) => !isCutOff(outline, frame)));
  const [strongestOutline] = outlines;
  if (!strongestOutline || !isCutOff(strongestOutline, frame)) {
    return framedOutline;
  }
  // The shape that leaves the frame may be the desk, a sheet under the document, or a booklet with its facing page.
  if (framedOutline && isSeparateDocument(framedOutline, strongestOutline, frame)) {
    return framedOutline;
  }
  const sections = candidates.filter((candidate) => countSharedLines(candidate, strongestOutline) === 3);
  return sections.find((section) => isBookletPage(section, frame)) ?? strongestOutline;
}
