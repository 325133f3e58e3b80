import {
  clampTransform,
  convertToPagePoint,
  getAnchoredTransform,
  getVisibleRegion,
} from '../../src/utils/pdfGeometry';

const FRAME = { viewport: { width: 400, height: 600 }, pageSize: { width: 400, height: 500 } };

describe('page geometry', () => {
  it('keeps the anchored page point under the focal point', () => {
    const position = { x: 100, y: 425 };

    const transform = getAnchoredTransform(FRAME, 4, [0.25, 0.75], position);

    expect(convertToPagePoint(FRAME, transform, position)).toEqual([0.25, 0.75]);
  });

  it('stops a pan at the edges of the page', () => {
    const transform = clampTransform(FRAME, { scale: 2, x: -900, y: 900 });

    expect(getVisibleRegion(FRAME, transform)).toEqual({ x: 0.5, y: 0, width: 0.5, height: 0.6 });
  });

  it('centres an axis on which the page is smaller than the viewport', () => {
    expect(clampTransform(FRAME, { scale: 1.1, x: 10, y: 50 })).toEqual({ scale: 1.1, x: 10, y: 0 });
  });
});
