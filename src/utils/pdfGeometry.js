// A `frame` is `{ viewport, pageSize }`: two sizes in points, with the unzoomed page centred in the viewport.
// A `transform` is `{ scale, x, y }`: the page is scaled about its centre, which is then moved by x and y.
// A page point is `[x, y]`, in fractions of the page's width and height from its top left corner.

export function clampValue(value, min, max) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function fitSize(aspectRatio, bounds) {
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Returns how far the page may move from the centre on each axis before an edge enters the viewport. */
export function getPanLimits({ viewport, pageSize }, scale) {
  'worklet';
  return {
    x: Math.max(0, (pageSize.width * scale - viewport.width) / 2),
    y: Math.max(0, (pageSize.height * scale - viewport.height) / 2),
  };
}

export function clampTransform(frame, { scale, x, y }) {
  'worklet';
  const limits = getPanLimits(frame, scale);
  return { scale, x: clampValue(x, -limits.x, limits.x), y: clampValue(y, -limits.y, limits.y) };
}

/** Converts a viewport `position` to a page point, which is outside 0 to 1 if `position` is off the page. */
export function convertToPagePoint({ viewport, pageSize }, transform, position) {
  'worklet';
  return [
    0.5 + (position.x - viewport.width / 2 - transform.x) / (pageSize.width * transform.scale),
    0.5 + (position.y - viewport.height / 2 - transform.y) / (pageSize.height * transform.scale),
  ];
}

export function convertToViewportPosition({ viewport, pageSize }, transform, point) {
  'worklet';
  return {
    x: viewport.width / 2 + transform.x + (point[0] - 0.5) * pageSize.width * transform.scale,
    y: viewport.height / 2 + transform.y + (point[1] - 0.5) * pageSize.height * transform.scale,
  };
}

/** Returns the transform at `scale` that puts the page `point` as near to the viewport `position` as limits allow. */
export function getAnchoredTransform(frame, scale, point, position) {
  'worklet';
  const centredPosition = convertToViewportPosition(frame, { scale, x: 0, y: 0 }, point);
  return clampTransform(frame, { scale, x: position.x - centredPosition.x, y: position.y - centredPosition.y });
}

export function isOnPage(point) {
  return point.every((fraction) => fraction >= 0 && fraction <= 1);
}

/** Returns the part of the page that is inside the viewport, in fractions of the page. */
export function getVisibleRegion(frame, transform) {
  const getNearestPoint = (position) =>
    convertToPagePoint(frame, transform, position).map((fraction) => clampValue(fraction, 0, 1));
  const [left, top] = getNearestPoint({ x: 0, y: 0 });
  const [right, bottom] = getNearestPoint({ x: frame.viewport.width, y: frame.viewport.height });
  return { x: left, y: top, width: right - left, height: bottom - top };
}
