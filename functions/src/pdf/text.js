// A paragraph is `{ text, style }`, with a style from TEXT_STYLES. A box is `{ x, y, width, align }`.
// Text that fits on one line bypasses pdfkit's line wrapper, which is slow over a statement's 8,000 cells.

import transliterate from 'any-ascii';

const UNSUPPORTED_SCRIPT_PATTERN =
  /[^\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\n -\u036f\u2000-\u214f\u2212]+/gu;

function applyStyle(document, { font, size, characterSpacing, lineGap = 0 }) {
  document.font(font, size);
  return { characterSpacing, lineGap };
}

/** Noto Sans would print a box for a control character, a route's arrow, or a script such as Chinese or Arabic. */
function replaceUnprintableCharacters(text, { shouldKeepLineBreaks }) {
  const controlCharacterPattern = shouldKeepLineBreaks ? /(?!\n)\p{Cc}/gu : /\p{Cc}/gu;
  return text
    .replace(controlCharacterPattern, ' ')
    .replace(/[→⇄↔]/g, '–')
    .replace(UNSUPPORTED_SCRIPT_PATTERN, (run) => transliterate(run));
}

// pdfkit shapes each distinct word once, at over ten times the cost of drawing it, and most numbers in a ledger are
// distinct. Pairs of digits repeat, and digits have no kerning, so the runs print the same as the whole text.
function splitIntoRuns(text, { shouldSplitNumbers }) {
  return shouldSplitNumbers && text !== '' ? text.match(/\D*\d{1,2}|\D+/g) : [text];
}

function layOutParagraph(document, paragraph, width) {
  const { style } = paragraph;
  const text = replaceUnprintableCharacters(paragraph.text, style);
  const options = applyStyle(document, style);
  const runs = splitIntoRuns(text, style);
  const textWidth = runs.reduce((sum, run) => sum + document.widthOfString(run, options), 0);
  const isWrapped = textWidth > width || text.includes('\n');
  const height = isWrapped
    ? document.heightOfString(text, { ...options, width })
    : document.currentLineHeight(true) + options.lineGap;
  return { text, runs, style, textWidth, isWrapped, height };
}

/** Stacks the non-empty `paragraphs` within `width`, and returns the layout, with its `height`, for `drawText`. */
export function layOutText(document, paragraphs, { width, align }) {
  const items = paragraphs.filter(({ text }) => text).map((paragraph) => layOutParagraph(document, paragraph, width));
  return { items, width, align, height: items.reduce((sum, { height }) => sum + height, 0) };
}

/** Leaves `document.y` below the text. A wrapped paragraph that reaches the bottom margin continues on a new page. */
export function drawText(document, { items, width, align }, x, y) {
  document.y = y;
  for (const { text, runs, style, textWidth, isWrapped, height } of items) {
    const { characterSpacing, lineGap } = applyStyle(document, style);
    document.fillColor(style.color);
    if (isWrapped) {
      document.text(text, x, document.y, { characterSpacing, lineGap, width, align });
    } else {
      document.x = align === 'right' ? x + width - textWidth : x;
      runs.forEach((run) => document.text(run, { characterSpacing, lineBreak: false }));
      document.y += height;
    }
  }
}

/** Draws one line, vertically centred on the box's `y` and truncated to its `width`. It never starts a page. */
export function drawSingleLine(document, { text, style }, { x, y, width, align }) {
  const line = replaceUnprintableCharacters(text.replace(/\r?\n/g, ', '), style);
  const options = { width, align, height: Infinity, lineBreak: false, ellipsis: true, baseline: 'middle' };
  document.fillColor(style.color).text(line, x, y, { ...applyStyle(document, style), ...options });
}
