// Each effect changes `image.data` in place.
const { exp, max, min } = Math;

// Three box filters approximate a Gaussian.
const BLUR_PASS_COUNT = 3;

function blurScanline(data, startOffset, stride, pixelCount, radius) {
  const values = [];
  for (let index = -radius; index <= pixelCount + radius; index++) {
    values.push(data[startOffset + max(0, min(pixelCount - 1, index)) * stride]);
  }
  const windowSize = 2 * radius + 1;
  let sum = values.slice(0, windowSize).reduce((total, value) => total + value);
  for (let index = 0; index < pixelCount; index++) {
    data[startOffset + index * stride] = sum / windowSize;
    sum += values[index + windowSize] - values[index];
  }
}

export function applyDefocus({ data, width, height }, radius) {
  for (let pass = 0; pass < BLUR_PASS_COUNT; pass++) {
    for (let channel = 0; channel < 3; channel++) {
      for (let y = 0; y < height; y++) {
        blurScanline(data, y * width * 4 + channel, 4, width, radius);
      }
      for (let x = 0; x < width; x++) {
        blurScanline(data, x * 4 + channel, width * 4, height, radius);
      }
    }
  }
}

function addLight({ data, width, height }, getLevel) {
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0; x < width; x++, offset += 4) {
      const level = getLevel(x, y);
      data[offset] += level;
      data[offset + 1] += level;
      data[offset + 2] += level;
    }
  }
}

/** Adds a lamp's reflection: a Gaussian spot that is bright enough to clip at its centre. */
export function addHighlight(image, { centreX, centreY, radiusX, radiusY }) {
  addLight(image, (x, y) => 300 * exp(-(((x - centreX) / radiusX) ** 2) - ((y - centreY) / radiusY) ** 2));
}

export function addSensorNoise(image, getRandom) {
  addLight(image, () => 3 * (getRandom() - getRandom()));
}

export function scaleExposure({ data }, gain) {
  for (let offset = 0; offset < data.length; offset += 4) {
    data[offset] *= gain;
    data[offset + 1] *= gain;
    data[offset + 2] *= gain;
  }
}
