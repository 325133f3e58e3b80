import { getGlyphStrokes, GLYPH_ADVANCE, GLYPH_HEIGHT } from './strokeFont.js';

// Jest resolves globals slowly, which dominates a loop over pixels.
const { abs, ceil, floor, max, min, sqrt } = Math;

const getLength = (x, y) => sqrt(x * x + y * y);

/** Draws antialiased shapes on `image` in a coordinate system that is translated, rotated by `angle` and scaled. */
export function createPainter({ data, width, height }, { originX, originY, angle, scale }) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);

  // `getDistance` is the shape's signed distance function. `color` is `[red, green, blue, opacity]` or returns that.
  function fillShape([left, top, right, bottom], getDistance, color, feather = 0) {
    const corners = [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
    ];
    const columns = corners.map(([x, y]) => originX + (x * cosine - y * sine) * scale);
    const rows = corners.map(([x, y]) => originY + (x * sine + y * cosine) * scale);
    const rampWidth = 1 + feather * scale;
    const startColumn = max(0, floor(min(...columns) - rampWidth));
    const endColumn = min(width, ceil(max(...columns) + rampWidth));
    const endRow = min(height, ceil(max(...rows) + rampWidth));
    for (let row = max(0, floor(min(...rows) - rampWidth)); row < endRow; row++) {
      for (let column = startColumn; column < endColumn; column++) {
        const offsetX = (column + 0.5 - originX) / scale;
        const offsetY = (row + 0.5 - originY) / scale;
        const x = offsetX * cosine + offsetY * sine;
        const y = offsetY * cosine - offsetX * sine;
        const coverage = min(1, 0.5 - (getDistance(x, y) * scale) / rampWidth);
        if (coverage > 0) {
          blendPixel((row * width + column) * 4, typeof color === 'function' ? color(x, y) : color, coverage);
        }
      }
    }
  }

  function blendPixel(offset, color, coverage) {
    const opacity = coverage * (color[3] ?? 1);
    for (let channel = 0; channel < 3; channel++) {
      data[offset + channel] += (color[channel] - data[offset + channel]) * opacity;
    }
  }

  function fillRectangle(bounds, { color, radius = 0, feather }) {
    const [left, top, right, bottom] = bounds;
    const getDistance = (x, y) => {
      const outsideX = abs(x - (left + right) / 2) - (right - left) / 2 + radius;
      const outsideY = abs(y - (top + bottom) / 2) - (bottom - top) / 2 + radius;
      return getLength(max(outsideX, 0), max(outsideY, 0)) + min(max(outsideX, outsideY), 0) - radius;
    };
    fillShape(bounds, getDistance, color, feather);
  }

  function fillEllipse([centreX, centreY, radiusX, radiusY], { color, clipBottom = centreY + radiusY }) {
    const getDistance = (x, y) =>
      max((getLength((x - centreX) / radiusX, (y - centreY) / radiusY) - 1) * min(radiusX, radiusY), y - clipBottom);
    fillShape([centreX - radiusX, centreY - radiusY, centreX + radiusX, clipBottom], getDistance, color);
  }

  function drawLine([startX, startY, endX, endY], { color, thickness }) {
    const [spanX, spanY, radius] = [endX - startX, endY - startY, thickness / 2];
    const getDistance = (x, y) => {
      const fraction = max(0, min(1, ((x - startX) * spanX + (y - startY) * spanY) / (spanX * spanX + spanY * spanY)));
      return getLength(x - startX - fraction * spanX, y - startY - fraction * spanY) - radius;
    };
    const bounds = [
      min(startX, endX) - radius,
      min(startY, endY) - radius,
      max(startX, endX) + radius,
      max(startY, endY) + radius,
    ];
    fillShape(bounds, getDistance, color);
  }

  function drawText(text, [left, top], { color, size, thickness = size / 7 }) {
    const unit = size / GLYPH_HEIGHT;
    [...text].forEach((character, index) => {
      const glyphLeft = left + index * GLYPH_ADVANCE * unit;
      for (const [startX, startY, endX, endY] of getGlyphStrokes(character)) {
        const stroke = [glyphLeft + startX * unit, top + startY * unit, glyphLeft + endX * unit, top + endY * unit];
        drawLine(stroke, { color, thickness });
      }
    });
  }

  return { fillRectangle, fillEllipse, drawLine, drawText };
}
