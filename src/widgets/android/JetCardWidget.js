import { FlexWidget } from 'react-native-android-widget';

import ActionLinks from './ActionLinks';
import CardSummary from './CardSummary';
import FittedText from './FittedText';
import Mark from './Mark';
import { colors, radii, spacing } from '../../styles/tokens';

const MAX_ACTION_COLUMN_WIDTH = 124;

function SignedOutBody({ content, size }) {
  return (
    <FlexWidget style={styles.signedOut}>
      <Mark size={size === 'large' ? 64 : 36} />
      <FittedText text={content.title} variant="heading" textAlign="center" />
      <FittedText
        text={content.caption}
        variant="caption"
        tone="subdued"
        textAlign="center"
        lineCount={size === 'small' ? 2 : 1}
      />
    </FlexWidget>
  );
}

function MediumBody({ content, width }) {
  const actionColumnWidth = Math.min(MAX_ACTION_COLUMN_WIDTH, (width - spacing.lg) / 2);
  return (
    <FlexWidget style={styles.medium}>
      <CardSummary content={content} width={width - spacing.lg - actionColumnWidth} />
      <ActionLinks direction="column" width={actionColumnWidth} />
    </FlexWidget>
  );
}

function LargeBody({ content, width }) {
  return (
    <FlexWidget style={styles.large}>
      <FlexWidget style={styles.largeSummary}>
        <CardSummary content={content} width={width} />
      </FlexWidget>
      <FlexWidget style={styles.nextFlight}>
        <FittedText text="NEXT FLIGHT" variant="section" tone="subdued" />
        <FittedText text={content.flightLabel} variant="heading" />
      </FlexWidget>
      <ActionLinks direction="row" width={width} />
    </FlexWidget>
  );
}

const BODIES_BY_SIZE = { small: CardSummary, medium: MediumBody, large: LargeBody };

/** `width` is in dp. The launcher shows a bitmap, so TalkBack reads only `accessibilityLabel` values, never the text. */
export default function JetCardWidget({ content, size, width }) {
  const Body = content.status === 'signedOut' ? SignedOutBody : BODIES_BY_SIZE[size];
  return (
    <FlexWidget
      accessibilityLabel={
        Body === LargeBody ? `${content.spokenLabel} ${content.spokenFlightLabel}` : content.spokenLabel
      }
      clickAction="OPEN_URI"
      clickActionData={{ uri: 'aurelane://jet-card' }}
      style={styles.surface}
    >
      <Body content={content} size={size} width={width - 2 * spacing.md} />
    </FlexWidget>
  );
}

const fillParent = { width: 'match_parent', height: 'match_parent' };

const styles = {
  surface: {
    ...fillParent,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundGradient: { from: colors.surfaceRaised, to: colors.background, orientation: 'TOP_BOTTOM' },
  },
  signedOut: { ...fillParent, alignItems: 'center', justifyContent: 'center', flexGap: spacing.xxs },
  medium: { ...fillParent, flexDirection: 'row', alignItems: 'center', flexGap: spacing.lg },
  large: fillParent,
  largeSummary: { height: 0, flex: 4 },
  nextFlight: { width: 'match_parent', height: 0, flex: 3, justifyContent: 'center', flexGap: spacing.xxs },
};
