import jpeg from 'jpeg-js';

import { createSampleScanImage } from '../../dev/sampleScanImages';
import { evaluateScanQuality } from '../../src/utils/scanQuality';

const SAMPLES = [
  [null, []],
  ['blur', ['blur']],
  ['glare', ['glare']],
  ['lighting', ['lighting']],
  ['framing', ['framing']],
];

function createUniformImage({ level, width = 480, height = 640 }) {
  return { data: new Uint8Array(width * height * 4).fill(level), width, height };
}

describe.each(SAMPLES)('evaluateScanQuality on a sample with defect %s', (defect, expectedDefects) => {
  it.each([
    { seed: 1, width: 480, height: 640 },
    { seed: 2, width: 360, height: 640 },
    { seed: 3, width: 640, height: 480 },
  ])(`reports [${expectedDefects}] at $width × $height`, (options) => {
    const image = createSampleScanImage({ defect, ...options });

    expect(evaluateScanQuality(image).defects).toEqual(expectedDefects);
  });

  it(`reports [${expectedDefects}] after a JPEG round trip`, () => {
    const image = jpeg.decode(jpeg.encode(createSampleScanImage({ defect }), 60).data);

    expect(evaluateScanQuality(image).defects).toEqual(expectedDefects);
  });
});

describe('evaluateScanQuality without a document', () => {
  it('reports only framing for a white frame', () => {
    expect(evaluateScanQuality(createUniformImage({ level: 255 }))).toEqual({ defects: ['framing'], corners: null });
  });

  it('reports lighting and framing for a black frame', () => {
    expect(evaluateScanQuality(createUniformImage({ level: 0 })).defects).toEqual(['lighting', 'framing']);
  });

  it('reports framing for a single pixel', () => {
    expect(evaluateScanQuality(createUniformImage({ level: 128, width: 1, height: 1 })).defects).toEqual(['framing']);
  });

  it('throws when data is not RGBA', () => {
    expect(() => evaluateScanQuality({ data: new Uint8Array(12), width: 2, height: 2 })).toThrow(
      'data must hold 2 × 2 RGBA pixels, received 12 bytes',
    );
  });
});
