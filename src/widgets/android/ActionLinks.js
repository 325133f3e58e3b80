import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { colors, sizes, spacing, typography } from '../../styles/tokens';

// In a 16 × 16 view box.
const PHONE_ICON_PATH =
  'M3 1Q4 .6 4.6 1.6L6 4.2Q6.3 5 5.7 5.6L4.9 6.4Q6.4 9.6 9.6 11.1L10.4 10.3Q11 9.7 11.8 10L14.4 11.4Q15.4 12 15 13Q14 15.4 11.5 14.8Q3.4 12.6 1.2 4.5Q.6 2 3 1Z';
const MESSAGE_ICON_PATH = 'M2 11.2A7 6.8 0 1 1 4.8 13.8L1 15Z';

function ActionLink({ label, iconPath, uri, color, style }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 16 16"><path d="${iconPath}" fill="${color}"/></svg>`;
  return (
    <FlexWidget
      accessibilityLabel={`${label} your concierge`}
      clickAction="OPEN_URI"
      clickActionData={{ uri }}
      style={{ ...styles.link, ...style }}
    >
      <SvgWidget svg={svg} style={styles.icon} />
      <TextWidget text={label} maxLines={1} allowFontScaling={false} style={{ ...styles.label, color }} />
    </FlexWidget>
  );
}

export default function ActionLinks({ direction, width }) {
  const linkSize = direction === 'row' ? { width: 0, flex: 1 } : { width };
  return (
    <FlexWidget style={{ width, flexDirection: direction, flexGap: spacing.sm }}>
      <ActionLink
        label="Call"
        iconPath={PHONE_ICON_PATH}
        uri="aurelane://call"
        color={colors.onAccent}
        style={{ ...linkSize, ...styles.primary }}
      />
      <ActionLink
        label="Message"
        iconPath={MESSAGE_ICON_PATH}
        uri="aurelane://messages"
        color={colors.text}
        style={{ ...linkSize, ...styles.secondary }}
      />
    </FlexWidget>
  );
}

const styles = {
  link: {
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexGap: spacing.xs,
  },
  primary: { backgroundGradient: { from: colors.accent, to: colors.accentBright, orientation: 'LEFT_RIGHT' } },
  secondary: { backgroundColor: colors.surfaceControl },
  icon: { width: 16, height: 16 },
  label: { fontSize: typography.body.fontSize, fontWeight: '700' },
};
