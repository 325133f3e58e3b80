import { findTouchedStrokes } from '../../src/utils/markupGeometry';

const ERASER = { radius: 10, pageSize: { width: 400, height: 500 } };
const createLine = (width) => ({
  width,
  points: [
    [0.1, 0.5],
    [0.9, 0.5],
  ],
});

describe('findTouchedStrokes', () => {
  it('finds a stroke that the eraser crosses between two distant points', () => {
    const line = createLine(0.005);

    expect(findTouchedStrokes([line], { ...ERASER, startPoint: [0.5, 0.1], endPoint: [0.5, 0.9] })).toEqual([line]);
  });

  it('counts the width of a stroke', () => {
    const [thinLine, wideLine] = [createLine(0.005), createLine(0.06)];
    const point = [0.5, 0.54];

    expect(findTouchedStrokes([thinLine, wideLine], { ...ERASER, startPoint: point, endPoint: point })).toEqual([
      wideLine,
    ]);
  });
});
