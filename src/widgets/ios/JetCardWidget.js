import { HStack, Image, Link, Rectangle, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  clipShape,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  kerning,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
  resizable,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';

/**
 * The 'widget' directive compiles this function to a string, which the extension evaluates with only the @expo/ui
 * exports in scope. It therefore declares its own colours and components, and cannot use syntax that needs a Babel
 * helper (spread, rest, array destructuring). `props` is `{}` until the app publishes a timeline.
 */
export default function JetCardWidget(props, environment) {
  'widget';

  const colors = {
    background: '#0A0A0F',
    surfaceRaised: '#1C1C26',
    surfaceControl: '#242432',
    accent: '#C9A84C',
    accentBright: '#E8C76B',
    text: '#F0EFE8',
    textSubdued: '#9997A0',
  };
  const content = props.content || {
    status: 'signedOut',
    title: 'Aurelane',
    caption: 'Sign in to see your Jet Card hours',
    spokenLabel: 'Sign in to Aurelane to see your Jet Card hours.',
  };
  const isLarge = environment.widgetFamily === 'systemLarge';
  // A tinted Home Screen keeps only each colour's opacity, so an opaque fill would hide whatever is drawn over it.
  const isFullColor = environment.widgetRenderingMode === 'fullColor';
  const controlFill = isFullColor ? colors.surfaceControl : `${colors.text}26`;

  const createGradient = (stops, startPoint, endPoint) => ({
    type: 'linearGradient',
    colors: stops,
    startPoint,
    endPoint,
  });
  const labelElement = (label) => [accessibilityElement('ignore'), accessibilityLabel(label)];
  const styleText = (fontOptions, color, lineCount) => [
    font(fontOptions),
    foregroundStyle(color),
    lineLimit(lineCount),
    minimumScaleFactor(0.5),
  ];
  const sectionStyle = styleText({ textStyle: 'caption2', weight: 'bold' }, colors.textSubdued, 1).concat(kerning(1.6));
  const headingStyle = styleText({ textStyle: 'title3', weight: 'bold' }, colors.text, 1);
  const captionStyle = styleText({ textStyle: 'footnote' }, colors.textSubdued, content.status === 'active' ? 1 : 2);

  function Mark({ size }) {
    return props.markUri ? (
      <Image uiImage={props.markUri} modifiers={[resizable(), frame({ width: size, height: size })]} />
    ) : null;
  }

  // A widget cannot measure its width, so a fill is a full-width gradient that turns transparent at `fraction`.
  function BarFill({ color, fraction }) {
    const fill = createGradient([color, '#00000000'], { x: fraction, y: 0 }, { x: fraction + 0.001, y: 0 });
    return fraction > 0 ? <Rectangle modifiers={[foregroundStyle(fill)]} /> : null;
  }

  // Stripes in the track's colour, visible only over the reserved fill. The estimated width sets their slope and pitch.
  function BarHatch({ height }) {
    const estimatedWidth = content.reservedFraction * (isLarge ? 310 : 145);
    const stripe = [controlFill, controlFill, `${controlFill}00`, `${controlFill}00`];
    const stops = Array.from({ length: Math.ceil(estimatedWidth / 3) }, () => stripe).flat();
    const endPoint = { x: content.availableFraction + content.reservedFraction, y: estimatedWidth / height };
    return (
      <Rectangle
        modifiers={[foregroundStyle(createGradient(stops, { x: content.availableFraction, y: 0 }, endPoint))]}
      />
    );
  }

  function HoursBar({ height }) {
    return (
      <ZStack modifiers={[frame({ height }), clipShape('capsule'), padding({ top: 8 })]}>
        <Rectangle modifiers={[foregroundStyle(controlFill)]} />
        <BarFill
          color={`${colors.accent}${isFullColor ? 'FF' : '66'}`}
          fraction={content.availableFraction + content.reservedFraction}
        />
        {isFullColor && content.reservedFraction > 0 && <BarHatch height={height} />}
        <BarFill color={colors.accentBright} fraction={content.availableFraction} />
      </ZStack>
    );
  }

  function CardSummary() {
    const isActive = content.status === 'active';
    return (
      <VStack alignment="leading" spacing={0} modifiers={labelElement(content.spokenLabel)}>
        <HStack>
          <Text modifiers={sectionStyle}>JET CARD</Text>
          <Spacer />
          <Mark size={18} />
        </HStack>
        <Spacer minLength={4} />
        <HStack alignment="firstTextBaseline" spacing={3}>
          <Text modifiers={isActive ? styleText({ size: 36, weight: 'heavy' }, colors.text, 1) : headingStyle}>
            {content.title}
          </Text>
          {isActive && <Text modifiers={styleText({ size: 20, weight: 'bold' }, colors.accentBright, 1)}>h</Text>}
        </HStack>
        <Text modifiers={captionStyle}>{content.caption}</Text>
        {isActive && <HoursBar height={8} />}
      </VStack>
    );
  }

  function NextFlight() {
    return (
      <VStack alignment="leading" spacing={4} modifiers={labelElement(content.spokenFlightLabel)}>
        <Text modifiers={sectionStyle}>NEXT FLIGHT</Text>
        <Text modifiers={headingStyle}>{content.flightLabel}</Text>
      </VStack>
    );
  }

  function ActionLink({ label, symbol, url, isPrimary }) {
    const isGold = isPrimary && isFullColor;
    const color = isGold ? colors.background : colors.text;
    const goldFill = createGradient([colors.accent, colors.accentBright], { x: 0, y: 0 }, { x: 1, y: 0 });
    const size = frame({ maxWidth: Infinity, minHeight: 44 });
    return (
      <Link destination={url} modifiers={[accessibilityLabel(`${label} your concierge`)]}>
        <HStack spacing={6} modifiers={[size, background(isGold ? goldFill : controlFill), clipShape('capsule')]}>
          <Image systemName={symbol} size={14} color={color} />
          <Text modifiers={styleText({ textStyle: 'subheadline', weight: 'bold' }, color, 1)}>{label}</Text>
        </HStack>
      </Link>
    );
  }

  function SignedOutBody() {
    return (
      <VStack spacing={4} modifiers={labelElement(content.spokenLabel).concat(multilineTextAlignment('center'))}>
        <Mark size={isLarge ? 64 : 36} />
        <Text modifiers={headingStyle}>{content.title}</Text>
        <Text modifiers={captionStyle}>{content.caption}</Text>
      </VStack>
    );
  }

  function SignedInBody() {
    const actionLinks = [
      <ActionLink key="call" label="Call" symbol="phone.fill" url="aurelane://call" isPrimary />,
      <ActionLink key="message" label="Message" symbol="message.fill" url="aurelane://messages" />,
    ];
    if (isLarge) {
      return (
        <VStack alignment="leading" spacing={38}>
          <CardSummary />
          <NextFlight />
          <HStack spacing={12}>{actionLinks}</HStack>
        </VStack>
      );
    }
    return (
      <HStack spacing={20}>
        <CardSummary />
        {environment.widgetFamily === 'systemMedium' && (
          <VStack spacing={10} modifiers={[frame({ width: 124 })]}>
            {actionLinks}
          </VStack>
        )}
      </HStack>
    );
  }

  const surfaceFill = createGradient([colors.surfaceRaised, colors.background], { x: 0, y: 0 }, { x: 0, y: 1 });
  // iOS 16 has neither content margins nor container backgrounds.
  const surfaceStyle = environment.widgetContentMargins
    ? [containerBackground(surfaceFill, 'widget')]
    : [padding({ all: 16 }), background(surfaceFill)];
  const rootStyle = [frame({ maxWidth: Infinity, maxHeight: Infinity }), dynamicTypeSize({ max: 'xxLarge' })];
  return (
    <VStack modifiers={rootStyle.concat(surfaceStyle, widgetURL('aurelane://jet-card'))}>
      {content.status === 'signedOut' ? <SignedOutBody /> : <SignedInBody />}
    </VStack>
  );
}
