const SATURATED_LUMA = 250;
const EXPOSURE_SAMPLE_STEP = 3;
const SHARPNESS_SAMPLE_STEP = 2;
// The document's own outline is a strong edge that says nothing about its print.
const SHARPNESS_REGION_SCALE = 0.88;

function scalePolygon(corners, scale) {
  const centreX = corners.reduce((sum, { x }) => sum + x, 0) / corners.length;
  const centreY = corners.reduce((sum, { y }) => sum + y, 0) / corners.length;
  return corners.map(({ x, y }) => ({ x: centreX + (x - centreX) * scale, y: centreY + (y - centreY) * scale }));
}

/** Lists the byte offsets of every `step`th pixel of every `step`th row inside a convex polygon. */
function listSampleOffsets({ width, height }, corners, step) {
  const offsets = [];
  for (let y = 2; y < height - 2; y += step) {
    const crossings = [];
    corners.forEach((corner, index) => {
      const next = corners[(index + 1) % corners.length];
      if (corner.y <= y !== next.y <= y) {
        crossings.push(corner.x + ((y - corner.y) * (next.x - corner.x)) / (next.y - corner.y));
      }
    });
    const endX = Math.min(width - 2, Math.max(...crossings));
    for (let x = Math.max(2, Math.ceil(Math.min(...crossings))); x < endX; x += step) {
      offsets.push((y * width + x) * 4);
    }
  }
  return offsets;
}

export function measureExposure(image, corners) {
  const { data } = image;
  const offsets = listSampleOffsets(image, corners, EXPOSURE_SAMPLE_STEP);
  let lumaSum = 0;
  let saturatedCount = 0;
  for (const offset of offsets) {
    const luma = (77 * data[offset] + 150 * data[offset + 1] + 29 * data[offset + 2]) >> 8;
    lumaSum += luma;
    saturatedCount += luma >= SATURATED_LUMA ? 1 : 0;
  }
  return { meanLuma: lumaSum / offsets.length, saturatedFraction: saturatedCount / offsets.length };
}

function measureDirectionalSharpness(data, offsets, stride) {
  let secondSum = 0;
  let firstSum = 0;
  for (let index = 0; index < offsets.length; index++) {
    const offset = offsets[index] + 1;
    const before = data[offset - stride];
    const after = data[offset + stride];
    const second = before + after - 2 * data[offset];
    secondSum += second * second;
    firstSum += (after - before) * (after - before);
  }
  return firstSum === 0 ? 0 : secondSum / firstSum;
}

export function measureSharpness(image, corners) {
  const offsets = listSampleOffsets(image, scalePolygon(corners, SHARPNESS_REGION_SCALE), SHARPNESS_SAMPLE_STEP);
  const strides = [1, image.width, image.width - 1, image.width + 1];
  return Math.min(...strides.map((stride) => measureDirectionalSharpness(image.data, offsets, stride * 4)));
}
