// Imports in this directory name their extension, so that the benchmark runs in Node without a bundler.
import { findDocument } from './findDocument.js';
import { getFrameCorners } from './geometry.js';
import { measureRegion } from './measureRegion.js';

/** The long side, in pixels, for which the thresholds hold. */
export const EVALUATION_LONG_SIDE = 640;

const MIN_BLUR_VARIANCE = 70;
const WELL_LIT_LUMA = 150;
const MAX_SATURATED_FRACTION = 0.05;
const MIN_MEAN_LUMA = 40;

function assertRgbaImage({ data, width, height }) {
  if (data.length !== width * height * 4) {
    throw new RangeError(`data must hold ${width} × ${height} RGBA pixels, received ${data.length} bytes`);
  }
}

function isBlurred({ blurVariance, meanLuma }) {
  // Dim light lowers the variance of a sharp page too.
  return blurVariance < MIN_BLUR_VARIANCE * Math.min(1, meanLuma / WELL_LIT_LUMA);
}

/**
 * Evaluates an RGBA image. `defects` is a subset of 'blur', 'glare', 'lighting' and 'framing'. `corners` run clockwise
 * from the top left in the image's coordinates, and are null exactly when `defects` includes 'framing'.
 */
export function evaluateScanQuality(image) {
  assertRgbaImage(image);
  const outline = findDocument(image);
  const region = measureRegion(image, outline?.corners ?? getFrameCorners(image));
  const isFramed = outline !== null && !outline.isCutOff;
  const isDark = region.meanLuma < MIN_MEAN_LUMA;
  const hasDefect = {
    blur: outline !== null && !isDark && isBlurred(region),
    glare: outline !== null && region.saturatedFraction > MAX_SATURATED_FRACTION,
    lighting: isDark,
    framing: !isFramed,
  };
  return {
    defects: Object.keys(hasDefect).filter((defect) => hasDefect[defect]),
    corners: isFramed ? outline.corners : null,
  };
}
