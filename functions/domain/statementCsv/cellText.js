const MAX_QUOTED_LENGTH = 40;
const ZERO_WIDTH_PATTERN = /[\u00AD\u200B\u200E\u200F\uFEFF]/g;
const ANSI_COLOR_PATTERN = /\p{Cc}\[[\d;]+m/gu;

/** Composes accents, and removes the invisible characters and extra spaces that exports and pasting leave. */
export function cleanCellText(text) {
  return text
    .normalize('NFC')
    .replace(ZERO_WIDTH_PATTERN, '')
    .replace(ANSI_COLOR_PATTERN, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Returns a key that is equal for spellings that differ only in letter case, width or punctuation. */
export function createComparisonKey(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

/** Quotes a cell's text for an error message. */
export function quoteCellText(text) {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}
