import { randomUUID } from 'node:crypto';

import { renderBox } from './html.mjs';

const FONT_SIZES = { caption2: 11, footnote: 13, subheadline: 15, title3: 20 };
const FONT_WEIGHTS = { bold: 700, heavy: 800 };
// Rough outlines of the SF Symbols, in a 16 × 16 view box.
const SYMBOL_PATHS = {
  'phone.fill': 'M3.5 0 6.5 4.5 4.5 6.5Q6 10 9.5 11.5L11.5 9.5 16 12.5Q14.5 17 10 15Q3.5 12.5 1 6Q-1 1.5 3.5 0Z',
  'message.fill': 'M2.5 12A8 6.5 0 1 1 6 13.6L1.5 15.5Z',
};

function convertFill({ color, colors, startPoint, endPoint }) {
  return color ?? `linear-gradient(${endPoint.x > startPoint.x ? 'to right' : 'to bottom'}, ${colors.join()})`;
}

const STYLE_CONVERTERS = {
  background: ({ style }) => ({ background: convertFill(style) }),
  clipShape: () => ({ 'border-radius': 999, overflow: 'hidden' }),
  // The padding is WidgetKit's content margin.
  containerBackground: ({ style }) => ({ background: convertFill(style), padding: 16, 'border-radius': 22 }),
  font: ({ size, textStyle, weight }) => ({
    'font-size': size ?? FONT_SIZES[textStyle],
    'font-weight': FONT_WEIGHTS[weight],
  }),
  foregroundStyle: ({ style }) => ({ color: style.color }),
  frame: ({ width, height, minHeight }) => ({
    width,
    height,
    'min-height': minHeight,
    ...((width || height) && { flex: 'none' }),
  }),
  kerning: ({ value }) => ({ 'letter-spacing': value }),
  lineLimit: ({ limit }) => (limit === 1 ? { 'white-space': 'nowrap' } : { 'max-height': `${limit}lh` }),
  multilineTextAlignment: ({ alignment }) => ({ 'text-align': alignment }),
  padding: ({ top }) => ({ 'margin-top': top }),
};

const findModifier = (node, type) => node.props.modifiers?.find(({ $type }) => $type === type);

/** Whether SwiftUI gives `node` all of the offered space along the axis of `stackType`. */
function isFlexible(node, stackType) {
  const { maxWidth, maxHeight } = findModifier(node, 'frame') ?? {};
  const isHorizontal = stackType === 'HStackView';
  return (
    (isHorizontal ? maxWidth : maxHeight) === Infinity ||
    (isHorizontal && node.type === 'RectangleView') ||
    node.children.some((child) =>
      child.type === 'SpacerView' ? node.type === stackType : isFlexible(child, stackType),
    )
  );
}

function getNodeStyle(node, parentType) {
  const [mainAxis, crossAxis] =
    parentType === 'HStackView' ? ['HStackView', 'VStackView'] : ['VStackView', 'HStackView'];
  const layoutStyle = {
    flex: node.type === 'SpacerView' || isFlexible(node, mainAxis) ? '1 1 0' : undefined,
    'align-self': isFlexible(node, crossAxis) ? 'stretch' : undefined,
    'min-width': 0,
    'max-width': '100%',
  };
  const modifierStyles = (node.props.modifiers ?? []).map((modifier) => STYLE_CONVERTERS[modifier.$type]?.(modifier));
  return Object.assign(layoutStyle, ...modifierStyles);
}

function renderRectangle({ color: solidColor, colors, startPoint, endPoint }) {
  if (solidColor) {
    return renderBox({ position: 'absolute', inset: 0, background: solidColor });
  }
  const id = randomUUID();
  const stops = colors.map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`);
  return `<svg style="position:absolute" width="100%" height="100%">
    <linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="${startPoint.x * 100}%" y1="${startPoint.y * 100}%"
      x2="${endPoint.x * 100}%" y2="${endPoint.y * 100}%">${stops.join('')}</linearGradient>
    <rect width="100%" height="100%" fill="url(#${id})"/></svg>`;
}

function renderImage({ uiImage, systemName }) {
  return uiImage
    ? `<img src="${uiImage}" width="100%">`
    : `<svg width="1.1em" viewBox="0 0 16 16"><path d="${SYMBOL_PATHS[systemName]}" fill="currentColor"/></svg>`;
}

/** Approximates an expo-widgets view tree in HTML. */
export function renderIosHtml(node, parentType) {
  const { type, props } = node;
  const style = getNodeStyle(node, parentType);
  const innerHtml = node.children.map((child) => renderIosHtml(child, type)).join('');
  const stackStyle = {
    display: 'flex',
    gap: props.spacing,
    'justify-content': 'center',
    'align-items': { leading: 'start', firstTextBaseline: 'baseline' }[props.alignment] ?? 'center',
  };
  switch (type) {
    case 'HStackView':
      return renderBox({ ...style, ...stackStyle }, innerHtml);
    case 'VStackView':
    case 'LinkView':
      return renderBox({ ...style, ...stackStyle, 'flex-direction': 'column' }, innerHtml);
    case 'ZStackView':
    case 'SpacerView':
      return renderBox({ ...style, position: 'relative' }, innerHtml);
    case 'RectangleView':
      return renderRectangle(findModifier(node, 'foregroundStyle').style);
    case 'TextView':
      return renderBox(style, props.text, findModifier(node, 'minimumScaleFactor') ? 'data-fit' : '');
    case 'ImageView':
      return renderBox({ ...style, display: 'grid' }, renderImage(props));
    default:
      throw new Error(`No HTML equivalent for view type ${type}`);
  }
}
