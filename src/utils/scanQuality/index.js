// Imports in this directory name their extension, so that the benchmark runs in Node without a bundler.
import { findDocument } from './findDocument.js';
import { getFrameCorners } from './geometry.js';
import { measureExposure, measureSharpness } from './measureRegion.js';

export const EVALUATION_LONG_SIDE = 640;

const MIN_SHARPNESS = 0.3;
const MAX_SATURATED_FRACTION = 0.05;
const MIN_MEAN_LUMA = 40;

export function evaluateScanQuality(image) {
  const outline = findDocument(image);
  const isFramed = outline !== null && !outline.isCutOff;
  const { meanLuma, saturatedFraction } = measureExposure(image, outline?.corners ?? getFrameCorners(image));
  const hasDefect = {
    blur: outline !== null && measureSharpness(image, outline.corners) < MIN_SHARPNESS,
    glare: outline !== null && saturatedFraction > MAX_SATURATED_FRACTION,
    lighting: meanLuma < MIN_MEAN_LUMA,
    framing: !isFramed,
  };
  return {
    defects: Object.keys(hasDefect).filter((defect) => hasDefect[defect]),
    corners: isFramed ? outline.corners : null,
  };
}
