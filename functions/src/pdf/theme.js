import { createRequire } from 'node:module';

import { openSync } from 'fontkit';

const require = createRequire(import.meta.url);

// pdfkit's built-in fonts drop letters outside Western European alphabets. Documents share the opened fonts, because
// decoding their tables takes several times as long as rendering a page.
export const FONTS = {
  regular: openSync(require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf')),
  semibold: openSync(require.resolve('@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf')),
};

export const COLORS = {
  text: '#13131A',
  textSubdued: '#63616B',
  textInverse: '#F0EFE8',
  accent: '#C9A84C',
  accentBright: '#E8C76B',
  // `accent` has a contrast of only 2.3 on white.
  accentText: '#836718',
  banner: '#0A0A0F',
  tint: '#F7F4EA',
  divider: '#E2DFD5',
};

/** US Letter, in points. */
export const PAGE = { width: 612, height: 792 };

/** The area between the letterhead's header and footer. */
export const CONTENT = { left: 54, right: 558, width: 504, top: 84, bottom: 724 };

export const SECTION_GAP = 24;

export const TEXT_STYLES = {
  title: { font: 'regular', size: 26, color: COLORS.text },
  subtitle: { font: 'regular', size: 11, color: COLORS.textSubdued },
  heading: { font: 'semibold', size: 12, color: COLORS.text },
  figure: { font: 'semibold', size: 18, color: COLORS.text },
  label: { font: 'semibold', size: 7.5, color: COLORS.accentText, characterSpacing: 1 },
  body: { font: 'regular', size: 10, color: COLORS.text },
  bodyStrong: { font: 'semibold', size: 10, color: COLORS.text },
  paragraph: { font: 'regular', size: 10, color: COLORS.text, lineGap: 2.5, shouldKeepLineBreaks: true },
  small: { font: 'regular', size: 9, color: COLORS.text },
  ledger: { font: 'regular', size: 9, color: COLORS.text, shouldSplitNumbers: true },
  detail: { font: 'regular', size: 9, color: COLORS.textSubdued, shouldKeepLineBreaks: true },
  footnote: { font: 'regular', size: 7.5, color: COLORS.textSubdued },
};
