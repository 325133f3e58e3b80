import { renderBox } from './html.mjs';

const GRADIENT_DIRECTIONS = { TOP_BOTTOM: 'to bottom', LEFT_RIGHT: 'to right' };
// Values of android.view.Gravity.
const GRAVITY = { horizontalMask: 7, centerHorizontal: 1, verticalMask: 112, centerVertical: 16 };

const convertLength = (length) => (length === 'match_parent' ? '100%' : length);
const convertEdges = (edges) => edges && `${edges.top}px ${edges.right}px ${edges.bottom}px ${edges.left}px`;

function getCommonStyle(props) {
  const gradient = props.backgroundGradient;
  return {
    width: convertLength(props.width),
    height: convertLength(props.height),
    margin: convertEdges(props.margin),
    padding: convertEdges(props.padding),
    background: gradient
      ? `linear-gradient(${GRADIENT_DIRECTIONS[gradient.orientation]}, ${gradient.from}, ${gradient.to})`
      : props.backgroundColor,
    overflow: 'hidden',
    'border-radius': props.borderRadius?.topLeft,
    'flex-grow': props.weight,
    'flex-shrink': 0,
  };
}

function getLayoutStyle({ orientation, gravity, separator }) {
  const isRow = orientation === 'HORIZONTAL';
  const isCenteredX = (gravity & GRAVITY.horizontalMask) === GRAVITY.centerHorizontal;
  const isCenteredY = (gravity & GRAVITY.verticalMask) === GRAVITY.centerVertical;
  const [isMainAxisCentered, isCrossAxisCentered] = isRow ? [isCenteredX, isCenteredY] : [isCenteredY, isCenteredX];
  return {
    display: 'flex',
    gap: separator?.size,
    'flex-direction': isRow ? 'row' : 'column',
    'justify-content': isMainAxisCentered ? 'center' : 'start',
    'align-items': isCrossAxisCentered ? 'center' : 'baseline',
  };
}

function getTextStyle(props) {
  return {
    color: props.color,
    'font-size': props.fontSize,
    'font-weight': props.fontWeight,
    'letter-spacing': props.letterSpacing,
    'text-align': props.textAlign,
    'white-space': props.maxLines === 1 ? 'nowrap' : 'normal',
  };
}

/** Approximates a react-native-android-widget view tree in HTML. */
export function renderAndroidHtml({ type, props, children }) {
  const style = getCommonStyle(props);
  switch (type) {
    case 'LinearLayoutWidget':
      return renderBox({ ...style, ...getLayoutStyle(props) }, children.map(renderAndroidHtml).join(''));
    case 'TextWidget':
      return renderBox({ ...style, ...getTextStyle(props) }, props.text, props.adjustsFontSizeToFit ? 'data-fit' : '');
    case 'SvgWidget':
      return renderBox({ ...style, display: 'grid' }, props.svgString);
    default:
      throw new Error(`No HTML equivalent for view type ${type}`);
  }
}
