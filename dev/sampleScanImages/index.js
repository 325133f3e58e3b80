import { addHighlight, addSensorNoise, applyDefocus, scaleExposure } from './cameraEffects.js';
import { createPainter } from './createPainter.js';
import { drawPassportPage, PAGE_HEIGHT, PAGE_WIDTH } from './drawPassportPage.js';

const { cos, sin } = Math;

const DEFECTS = ['blur', 'glare', 'lighting', 'framing'];

/** Returns a linear congruential generator of numbers in [0, 1). */
function createRandomGenerator(seed) {
  let state = Math.imul(seed, 0x9e3779b1) >>> 0;
  return () => {
    state = (state * 1664525 + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

function createDeskImage(width, height) {
  const data = new Uint8ClampedArray(width * height * 4);
  for (let row = 0, offset = 0; row < height; row++) {
    for (let column = 0; column < width; column++, offset += 4) {
      const x = column / width - 0.5;
      const y = row / height - 0.5;
      const grain = 0.025 * sin(150 * y + 3 * sin(5 * x + 11 * y)) + 0.02 * sin(47 * y + 2 * x);
      const brightness = 1 - 0.95 * (x * x + y * y) + grain;
      data[offset] = 66 * brightness;
      data[offset + 1] = 50 * brightness;
      data[offset + 2] = 37 * brightness;
      data[offset + 3] = 255;
    }
  }
  return { data, width, height };
}

/** Draws a specimen passport page on a desk as RGBA pixels. `seed` varies the rotation, the number and the noise. */
export function createSampleScanImage({ defect = null, width = 480, height = 640, seed = 1 } = {}) {
  if (defect !== null && !DEFECTS.includes(defect)) {
    throw new RangeError(`defect must be null or one of ${DEFECTS.join(', ')}, received ${defect}`);
  }
  const getRandom = createRandomGenerator(seed);
  const scale = Math.min((0.82 * width) / PAGE_WIDTH, (0.74 * height) / PAGE_HEIGHT);
  const angle = (seed % 2 === 0 ? 1 : -1) * (0.025 + 0.04 * getRandom());
  const centreX = defect === 'framing' ? width - 0.2 * PAGE_WIDTH * scale : width / 2;
  const centreY = height / 2;
  const originX = centreX - (scale * (PAGE_WIDTH * cos(angle) - PAGE_HEIGHT * sin(angle))) / 2;
  const originY = centreY - (scale * (PAGE_WIDTH * sin(angle) + PAGE_HEIGHT * cos(angle))) / 2;
  const passportNumber = `L${10_000_000 + Math.floor(getRandom() * 90_000_000)}`;

  const image = createDeskImage(width, height);
  drawPassportPage(createPainter(image, { originX, originY, angle, scale }), passportNumber);
  if (defect === 'blur') {
    applyDefocus(image, Math.ceil(Math.max(width, height) / 240));
  } else if (defect === 'glare') {
    addHighlight(image, {
      centreX: centreX + 24 * scale,
      centreY: centreY - 9 * scale,
      radiusX: 16 * scale,
      radiusY: 12 * scale,
    });
  } else if (defect === 'lighting') {
    scaleExposure(image, 0.15);
  }
  addSensorNoise(image, getRandom);
  return image;
}
