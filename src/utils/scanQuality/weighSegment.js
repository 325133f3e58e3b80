const { abs, ceil, max, min, round } = Math;

const SAMPLE_SPACING = 5;
const NEAR_OFFSET = 2;
const FAR_OFFSET = 6;
const FULL_WEIGHT_STEP = 12;
const FULL_WEIGHT_LENGTH = 30;
const STEP_WEIGHT = 0.5;

/** Returns the mean colour difference, in 8-bit levels, between points `offset` pixels to either side of a segment. */
function measureStep({ line, length }, plane, width, offset) {
  const sampleCount = ceil(length / SAMPLE_SPACING);
  const shift = round(line.directionX * offset) * width - round(line.directionY * offset);
  let sum = 0;
  for (let index = 0; index < sampleCount; index++) {
    const position = ((index + 0.5) / sampleCount - 0.5) * length;
    const centre = round(line.y + position * line.directionY) * width + round(line.x + position * line.directionX);
    sum += (plane[centre + shift] ?? plane[centre]) - (plane[centre - shift] ?? plane[centre]);
  }
  // A plane's value is the sum of 4 pixels.
  return sum / sampleCount / 4;
}

/**
 * Rates from 0 to 1 how likely a segment lies on an outline. An outline is long, or separates two different colours.
 * A row of text is broken into words and has the same paper on both sides.
 */
export function weighSegment(segment, { planes, width }) {
  let step = 0;
  for (const plane of planes) {
    const nearStep = measureStep(segment, plane, width, NEAR_OFFSET);
    const farStep = measureStep(segment, plane, width, FAR_OFFSET);
    if (nearStep * farStep > 0) {
      step = max(step, min(abs(nearStep), abs(farStep)));
    }
  }
  return (
    STEP_WEIGHT * min(1, step / FULL_WEIGHT_STEP) + (1 - STEP_WEIGHT) * min(1, segment.length / FULL_WEIGHT_LENGTH)
  );
}
