const { sqrt } = Math;

// Gradients sum 4 pixels and Sobel weights of 4, so a step of one 8-bit level measures 16.
const GRADIENT_PER_LEVEL = 16;
const MIN_EDGE_CONTRAST = 2;

// Red and blue. An edge that shows only in green is rare, and each plane costs a pass over the image.
const CHANNEL_OFFSETS = [0, 2];

/** Splits the image into colour planes of half its size. Each value is the sum of 2 × 2 pixels. */
function downsampleChannels({ data, width: sourceWidth, height: sourceHeight }) {
  const width = sourceWidth >> 1;
  const height = sourceHeight >> 1;
  const stride = sourceWidth * 4;
  const planes = CHANNEL_OFFSETS.map((channel) => {
    const plane = new Int16Array(width * height);
    for (let y = 0, index = 0; y < height; y++) {
      let top = 2 * y * stride + channel;
      for (let x = 0, bottom = top + stride; x < width; x++, top += 8, bottom += 8) {
        plane[index++] = data[top] + data[top + 4] + data[bottom] + data[bottom + 4];
      }
    }
    return plane;
  });
  return { planes, width, height };
}

/** Keeps each pixel's strongest Sobel gradient among the planes, because a card may differ from a desk only in hue. */
function computeGradients({ planes, width, height }) {
  const gradientsX = new Int16Array(width * height);
  const gradientsY = new Int16Array(width * height);
  const energies = new Int32Array(width * height);
  const endIndex = width * (height - 1) - 1;
  for (const plane of planes) {
    // The kernel is separable, so each column's sum and difference are computed once and shifted left.
    let [leftSum, middleSum, leftDifference, middleDifference] = [0, 0, 0, 0];
    for (let index = width - 1; index < endIndex; index++) {
      const above = plane[index + 1 - width];
      const below = plane[index + 1 + width];
      const rightSum = above + 2 * plane[index + 1] + below;
      const rightDifference = below - above;
      const gradientX = rightSum - leftSum;
      const gradientY = leftDifference + 2 * middleDifference + rightDifference;
      const energy = gradientX * gradientX + gradientY * gradientY;
      if (energy > energies[index]) {
        energies[index] = energy;
        gradientsX[index] = gradientX;
        gradientsY[index] = gradientY;
      }
      leftSum = middleSum;
      middleSum = rightSum;
      leftDifference = middleDifference;
      middleDifference = rightDifference;
    }
  }
  return { gradientsX, gradientsY, energies, width, height };
}

/** Thins edges to one pixel. Skips a two-pixel border, where the kernel wraps around the row. */
function suppressNonMaxima({ gradientsX, gradientsY, energies, width, height }) {
  const minEnergy = (MIN_EDGE_CONTRAST * GRADIENT_PER_LEVEL) ** 2;
  const mask = new Uint8Array(width * height);
  const normalsX = new Float32Array(width * height);
  const normalsY = new Float32Array(width * height);
  const pixelIndexes = [];
  for (let y = 2; y < height - 2; y++) {
    for (let index = y * width + 2, endIndex = index + width - 4; index < endIndex; index++) {
      const energy = energies[index];
      if (energy < minEnergy) {
        continue;
      }
      const gradientX = gradientsX[index];
      const gradientY = gradientsY[index];
      const step = gradientX * gradientX > gradientY * gradientY ? 1 : width;
      if (energy > energies[index - step] && energy >= energies[index + step]) {
        const magnitude = sqrt(energy);
        mask[index] = 1;
        normalsX[index] = gradientX / magnitude;
        normalsY[index] = gradientY / magnitude;
        pixelIndexes.push(index);
      }
    }
  }
  return { mask, normalsX, normalsY, pixelIndexes, width, height };
}

/** Returns a half-size edge map: the edge pixels as a mask and a list, their unit normals, and the colour planes. */
export function detectEdges(image) {
  const channels = downsampleChannels(image);
  return { ...suppressNonMaxima(computeGradients(channels)), planes: channels.planes };
}
