import { getCentre } from './geometry.js';

// The margin that this leaves out holds the document's own outline and whatever background the corners include.
const REGION_SCALE = 0.9;
const SAMPLE_STEP = 2;
const TILE_SIZE = 32;
const DETAILED_TILE_FRACTION = 0.33;
const SATURATED_LUMA = 250;

// Camera shake removes detail only along the direction of motion, which the isotropic Laplacian hides.
const DIRECTIONS = [
  { x: 1, y: 0 },
  { x: 2, y: 1 },
  { x: 1, y: 1 },
  { x: 1, y: 2 },
  { x: 0, y: 1 },
  { x: -1, y: 2 },
  { x: -1, y: 1 },
  { x: -2, y: 1 },
];

function scalePolygon(corners, scale) {
  const centre = getCentre(corners);
  return corners.map(({ x, y }) => ({ x: centre.x + (x - centre.x) * scale, y: centre.y + (y - centre.y) * scale }));
}

function listRowCrossings(corners, y) {
  return corners.flatMap((corner, index) => {
    const next = corners[(index + 1) % corners.length];
    const fraction = (y - corner.y) / (next.y - corner.y);
    return fraction >= 0 && fraction <= 1 ? [corner.x + fraction * (next.x - corner.x)] : [];
  });
}

/** Samples the inside of a convex polygon. Returns an array of pixel byte offsets for each square tile. */
function sampleTiles({ width, height }, corners) {
  const columnCount = Math.ceil(width / TILE_SIZE);
  const tiles = Array.from({ length: columnCount * Math.ceil(height / TILE_SIZE) }, () => []);
  for (let y = 2; y < height - 2; y += SAMPLE_STEP) {
    const crossings = listRowCrossings(corners, y);
    const firstTileIndex = Math.floor(y / TILE_SIZE) * columnCount;
    const endX = Math.min(width - 2, Math.max(...crossings));
    for (let x = Math.max(2, Math.ceil(Math.min(...crossings))); x < endX; x += SAMPLE_STEP) {
      tiles[firstTileIndex + ((x / TILE_SIZE) | 0)].push((y * width + x) * 4);
    }
  }
  return tiles.filter((offsets) => offsets.length > 0);
}

function measureTile(data, offsets) {
  let lumaSum = 0;
  let squareSum = 0;
  let saturatedCount = 0;
  for (let index = 0; index < offsets.length; index++) {
    const offset = offsets[index];
    const luma = (77 * data[offset] + 150 * data[offset + 1] + 29 * data[offset + 2]) >> 8;
    lumaSum += luma;
    squareSum += luma * luma;
    saturatedCount += luma >= SATURATED_LUMA ? 1 : 0;
  }
  return { offsets, lumaSum, saturatedCount, detail: squareSum - lumaSum ** 2 / offsets.length };
}

/** Returns the variance of the green channel's second difference along a direction. */
function measureDirectionalVariance({ data, width }, offsets, { x, y }) {
  const stride = (y * width + x) * 4;
  let squareSum = 0;
  for (let index = 0; index < offsets.length; index++) {
    const offset = offsets[index] + 1;
    const difference = data[offset - stride] + data[offset + stride] - 2 * data[offset];
    squareSum += difference * difference;
  }
  return squareSum / offsets.length / (x * x + y * y);
}

/** Uses only the tiles with the most contrast, so that blank paper does not count as blur. */
function measureBlurVariance(image, tiles) {
  const offsets = [].concat(
    ...[...tiles]
      .sort((first, second) => second.detail - first.detail)
      .slice(0, Math.ceil(DETAILED_TILE_FRACTION * tiles.length))
      .map((tile) => tile.offsets),
  );
  return Math.min(...DIRECTIONS.map((direction) => measureDirectionalVariance(image, offsets, direction)));
}

/** Measures exposure and sharpness inside `corners`. */
export function measureRegion(image, corners) {
  const tiles = sampleTiles(image, scalePolygon(corners, REGION_SCALE)).map((offsets) =>
    measureTile(image.data, offsets),
  );
  const sampleCount = tiles.reduce((sum, tile) => sum + tile.offsets.length, 0);
  return {
    meanLuma: tiles.reduce((sum, tile) => sum + tile.lumaSum, 0) / sampleCount,
    saturatedFraction: tiles.reduce((sum, tile) => sum + tile.saturatedCount, 0) / sampleCount,
    blurVariance: measureBlurVariance(image, tiles),
  };
}
