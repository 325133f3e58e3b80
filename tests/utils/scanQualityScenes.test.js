import { addHighlight, applyDefocus, scaleExposure } from '../../dev/sampleScanImages/cameraEffects';
import { createPainter } from '../../dev/sampleScanImages/createPainter';
import { drawPassportPage, PAGE_HEIGHT, PAGE_WIDTH } from '../../dev/sampleScanImages/drawPassportPage';
import { evaluateScanQuality } from '../../src/utils/scanQuality';

const WIDTH = 480;
const HEIGHT = 640;

function createDesk(color = [60, 45, 35]) {
  const data = new Uint8ClampedArray(WIDTH * HEIGHT * 4).map((_, offset) => color[offset % 4] ?? 255);
  return { data, width: WIDTH, height: HEIGHT };
}

/** By default, a page measures 375 × 264 pixels and its top left corner is at (50, 200). */
function createPagePainter(image, overrides) {
  return createPainter(image, { originX: 50, originY: 200, angle: 0, scale: 3, ...overrides });
}

function createScene({ image = createDesk(), ...transform } = {}) {
  drawPassportPage(createPagePainter(image, transform), 'L12345678');
  return image;
}

function createBookletScene(transform) {
  const image = createScene(transform);
  const painter = createPagePainter(image, transform);
  painter.fillRectangle([0, -PAGE_HEIGHT, PAGE_WIDTH, 4], { color: [210, 217, 203] });
  painter.drawLine([0, 0, PAGE_WIDTH, 0], { color: [150, 155, 145], thickness: 1 });
  return image;
}

function applyHorizontalShake(image, length) {
  const data = image.data.map((value, offset) => {
    let sum = 0;
    for (let shift = 0; shift < length; shift++) {
      sum += image.data[offset + shift * 4] ?? value;
    }
    return sum / length;
  });
  return { ...image, data };
}

function expectCornersNear(corners, expectedPoints) {
  const errors = expectedPoints.map(([x, y], index) => Math.hypot(corners[index].x - x, corners[index].y - y));
  expect(Math.max(...errors)).toBeLessThan(4);
}

describe('evaluateScanQuality corners', () => {
  it('lists them clockwise from the top left', () => {
    const { corners } = evaluateScanQuality(createScene());

    expectCornersNear(corners, [
      [50, 200],
      [425, 200],
      [425, 464],
      [50, 464],
    ]);
  });

  it('follows a page that is rotated by 30°', () => {
    const { corners } = evaluateScanQuality(
      createScene({ originX: 160, originY: 150, angle: Math.PI / 6, scale: 2.4 }),
    );

    expectCornersNear(corners, [
      [160, 150],
      [420, 300],
      [314, 483],
      [54, 333],
    ]);
  });
});

describe('evaluateScanQuality framing', () => {
  it.each([
    ['left', { originX: -90 }],
    ['right', { originX: 200 }],
    ['top', { originY: -70 }],
    ['bottom', { originY: 420 }],
    ['bottom right', { originX: 190, originY: 430 }],
  ])('rejects a page that is cut off at the %s', (_, transform) => {
    expect(evaluateScanQuality(createScene(transform))).toEqual({ defects: ['framing'], corners: null });
  });

  it('rejects a page that is too distant to read', () => {
    expect(evaluateScanQuality(createScene({ scale: 1.2 })).defects).toEqual(['framing']);
  });

  it('accepts a page on a desk of almost the same colour', () => {
    expect(evaluateScanQuality(createScene({ image: createDesk([215, 215, 210]) })).defects).toEqual([]);
  });

  it('accepts a page with a thumb over one side', () => {
    const image = createScene();
    createPagePainter(image).fillEllipse([PAGE_WIDTH + 12, 50, 22, 12], { color: [200, 150, 130] });

    expect(evaluateScanQuality(image).defects).toEqual([]);
  });

  it('accepts a page on a mat that leaves the frame', () => {
    const image = createDesk();
    createPagePainter(image).fillRectangle([-10, -20, PAGE_WIDTH + 10, 200], { color: [70, 110, 150] });

    expect(evaluateScanQuality(createScene({ image })).defects).toEqual([]);
  });

  it('accepts an open booklet', () => {
    expect(evaluateScanQuality(createBookletScene({ originY: 320 })).defects).toEqual([]);
  });

  it('accepts a booklet whose facing page leaves the frame', () => {
    expect(evaluateScanQuality(createBookletScene({ originY: 200 })).defects).toEqual([]);
  });
});

describe('evaluateScanQuality blur', () => {
  it('rejects camera shake in one direction', () => {
    expect(evaluateScanQuality(applyHorizontalShake(createScene(), 12)).defects).toEqual(['blur']);
  });

  it('rejects a defocused page on a sharp background', () => {
    const image = createScene();
    applyDefocus(image, 2);
    createPagePainter(image).drawText('SHARP BACKGROUND', [0, -40], { color: [240, 240, 240], size: 9 });

    expect(evaluateScanQuality(image).defects).toEqual(['blur']);
  });

  it('accepts a sharp page that is mostly blank', () => {
    const image = createDesk();
    const painter = createPagePainter(image);
    painter.fillRectangle([0, 0, PAGE_WIDTH, PAGE_HEIGHT], { color: [215, 215, 205] });
    painter.drawText('OFFICIAL OBSERVATIONS', [20, 20], { color: [40, 40, 40], size: 3.5 });

    expect(evaluateScanQuality(image).defects).toEqual([]);
  });
});

describe('evaluateScanQuality exposure', () => {
  it('ignores a highlight on the desk', () => {
    const image = createScene();
    addHighlight(image, { centreX: 240, centreY: 60, radiusX: 260, radiusY: 70 });

    expect(evaluateScanQuality(image).defects).toEqual([]);
  });

  it('accepts a dim but legible page in a frame whose mean luma is below 40', () => {
    const image = createScene({ image: createDesk([10, 10, 10]) });
    scaleExposure(image, 0.4);

    expect(evaluateScanQuality(image).defects).toEqual([]);
  });
});
