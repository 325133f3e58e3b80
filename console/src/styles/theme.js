import { createTheme } from '@mantine/core';

const COLORS = {
  background: '#0A0A0F',
  surface: '#13131A',
  raised: '#1C1C26',
  control: '#242432',
  divider: 'rgba(255, 255, 255, 0.07)',
  accent: '#E8C76B',
  gold: '#C9A84C',
  text: '#F0EFE8',
  subdued: '#9997A0',
  success: '#34C97E',
  info: '#6AA9E9',
  danger: '#F07878',
};

export const theme = createTheme({
  colors: {
    dark: [
      COLORS.text,
      '#C9C7CC',
      COLORS.subdued,
      '#8F8D97',
      '#393946',
      '#2D2D3C',
      COLORS.control,
      COLORS.surface,
      '#0E0E14',
      COLORS.background,
    ],
    gold: [
      '#FCF7E8',
      '#F7ECCB',
      '#F2E0AB',
      '#EDD38A',
      COLORS.accent,
      '#D9B85C',
      COLORS.gold,
      '#A88832',
      '#866C26',
      '#63501B',
    ],
  },
  primaryColor: 'gold',
  primaryShade: 4,
  autoContrast: true,
  black: COLORS.background,
  defaultRadius: 10,
  cursorType: 'pointer',
  respectReducedMotion: true,
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Inter, Roboto, sans-serif',
  fontSizes: { xs: '0.8125rem', sm: '0.875rem', md: '0.875rem', lg: '1rem', xl: '1.25rem' },
  headings: { sizes: { h1: { fontSize: '1.625rem', lineHeight: '1.25' } } },
  components: {
    Button: { defaultProps: { radius: 'xl' } },
    InputWrapper: { defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] } },
    Modal: {
      defaultProps: {
        radius: 20,
        padding: 'lg',
        overlayProps: { backgroundOpacity: 0.6 },
        closeButtonProps: { 'aria-label': 'Close' },
      },
    },
  },
});

/** Exposes each colour as `--color-NAME`, which is also how a tone names its colour. */
export function resolveCssVariables() {
  return {
    variables: Object.fromEntries(Object.entries(COLORS).map(([name, color]) => [`--color-${name}`, color])),
    light: {},
    dark: { '--mantine-color-error': COLORS.danger },
  };
}

export function getToneColor(tone) {
  return `var(--color-${tone})`;
}
