// Each block is drawn at `document.y`, and leaves `document.y` where the next block starts.
import { drawParagraphs, drawSingleLine, measureParagraphs } from './text.js';
import { COLORS, CONTENT, SECTION_GAP, TEXT_STYLES } from './theme.js';

const FIELD_GAP = 18;
const FIELD_WIDTH = (CONTENT.width - 2 * FIELD_GAP) / 3;
const HEADING_GAP = 6;
const MIN_HEIGHT_BELOW_HEADING = 60;
const TOTAL_PADDING = 16;

export const TOTAL_HEIGHT = 50;

export function hasRemainingHeight(document, height) {
  return document.y + height <= CONTENT.bottom;
}

/** Starts a new page unless `height` fits on the current one. */
export function ensureRemainingHeight(document, height) {
  if (!hasRemainingHeight(document, height)) {
    document.addPage();
  }
}

export function drawRule(document, y, { color = COLORS.divider, width = CONTENT.width } = {}) {
  document.rect(CONTENT.left, y, width, 0.5).fill(color);
}

/** Text that reaches the bottom margin continues on the next page. */
export function drawFullWidthText(document, text, style) {
  drawParagraphs(document, [{ text, style }], { x: CONTENT.left, y: document.y, width: CONTENT.width });
}

/** Draws a heading on the same page as the next `followingHeight` points of content. */
export function drawHeading(document, text, followingHeight = MIN_HEIGHT_BELOW_HEADING) {
  const height = measureParagraphs(document, [{ text, style: TEXT_STYLES.heading }], CONTENT.width);
  ensureRemainingHeight(document, height + HEADING_GAP + followingHeight);
  drawFullWidthText(document, text, TEXT_STYLES.heading);
  document.y += HEADING_GAP;
}

/** Draws up to three `{ label, value, detail }` fields side by side. */
export function drawFields(document, fields) {
  const columns = fields.map(({ label, value, detail }) => [
    { text: label.toUpperCase(), style: { ...TEXT_STYLES.label, lineGap: 4 } },
    { text: value, style: TEXT_STYLES.bodyStrong },
    { text: detail, style: TEXT_STYLES.detail },
  ]);
  const height = Math.max(0, ...columns.map((paragraphs) => measureParagraphs(document, paragraphs, FIELD_WIDTH)));
  ensureRemainingHeight(document, height);

  const { y } = document;
  columns.forEach((paragraphs, columnIndex) => {
    const x = CONTENT.left + columnIndex * (FIELD_WIDTH + FIELD_GAP);
    drawParagraphs(document, paragraphs, { x, y, width: FIELD_WIDTH });
  });
  document.y = y + height + SECTION_GAP;
}

export function drawTotal(document, label, amountText) {
  ensureRemainingHeight(document, TOTAL_HEIGHT);
  const { y } = document;
  const box = { x: CONTENT.left + TOTAL_PADDING, y: y + TOTAL_HEIGHT / 2, width: CONTENT.width - 2 * TOTAL_PADDING };

  document.rect(CONTENT.left, y, CONTENT.width, TOTAL_HEIGHT).fill(COLORS.tint);
  drawRule(document, y, { color: COLORS.accent });
  drawSingleLine(document, { text: label.toUpperCase(), style: TEXT_STYLES.label }, box);
  drawSingleLine(document, { text: amountText, style: TEXT_STYLES.figure }, { ...box, align: 'right' });
  document.y = y + TOTAL_HEIGHT + SECTION_GAP;
}
