export const colors = {
  background: '#0A0A0F',
  surface: '#13131A',
  surfaceRaised: '#1C1C26',
  surfaceControl: '#242432',
  divider: 'rgba(255, 255, 255, 0.07)',
  outline: 'rgba(255, 255, 255, 0.13)',
  accent: '#C9A84C',
  accentBright: '#E8C76B',
  accentOutline: 'rgba(201, 168, 76, 0.5)',
  onAccent: '#0A0A0F',
  text: '#F0EFE8',
  textSubdued: '#9997A0',
  success: '#34C97E',
  info: '#6AA9E9',
  danger: '#F07878',
  charter: '#2B4666',
  sky: '#141A30',
  paper: '#F7F6F1',
  scrim: 'rgba(10, 10, 15, 0.85)',
};

/** A tone names a foreground colour. Text, icons, chips and notices take one. */
export const toneColors = {
  default: colors.text,
  subdued: colors.textSubdued,
  accent: colors.accentBright,
  onAccent: colors.onAccent,
  success: colors.success,
  info: colors.info,
  danger: colors.danger,
};

const TINT_ALPHA_HEX = '26';

/** Returns the colour of `tone` at 15% opacity. */
export function getToneTint(tone) {
  return toneColors[tone] + TINT_ALPHA_HEX;
}

export const gradients = {
  accent: { colors: [colors.accent, colors.accentBright], start: { x: 0, y: 0 }, end: { x: 1, y: 0 } },
  card: { colors: [colors.surfaceRaised, colors.surface] },
  jetCard: { colors: ['#F0D688', colors.accent, '#A88832'], start: { x: 0, y: 0 }, end: { x: 1, y: 1 } },
};

export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24 };

export const radii = { chip: 8, tile: 12, field: 16, card: 20, sheet: 28, round: 999 };

export const sizes = { touchTarget: 44, button: 52, tile: 40, icon: 20 };

export const typography = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '800', letterSpacing: -1 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.7 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.4 },
  label: { fontSize: 16, lineHeight: 21, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  section: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 1.6, textTransform: 'uppercase' },
};

export const layout = {
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  spreadRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  wrappingSpreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  columns: { flexDirection: 'row', gap: spacing.sm },
  stack: { gap: spacing.sm },
  tightStack: { gap: spacing.xxs },
};
