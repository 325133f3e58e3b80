// Each block is drawn at `document.y`, and leaves `document.y` where the next block starts.
import { drawSingleLine, drawText, layOutText } from './text.js';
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
function ensureRemainingHeight(document, height) {
  if (!hasRemainingHeight(document, height)) {
    document.addPage();
  }
}

export function drawRule(document, y, { color = COLORS.divider, width = CONTENT.width } = {}) {
  document.rect(CONTENT.left, y, width, 0.5).fill(color);
}

export function drawFullWidthText(document, text, style) {
  drawText(document, layOutText(document, [{ text, style }], { width: CONTENT.width }), CONTENT.left, document.y);
}

/** Draws a heading on the same page as the next `followingHeight` points of content. */
export function drawHeading(document, text, followingHeight = MIN_HEIGHT_BELOW_HEADING) {
  const layout = layOutText(document, [{ text, style: TEXT_STYLES.heading }], { width: CONTENT.width });
  ensureRemainingHeight(document, layout.height + HEADING_GAP + followingHeight);
  drawText(document, layout, CONTENT.left, document.y);
  document.y += HEADING_GAP;
}

function layOutField(document, { label, value, detail }) {
  const paragraphs = [
    { text: label.toUpperCase(), style: { ...TEXT_STYLES.label, lineGap: 4 } },
    { text: value, style: TEXT_STYLES.bodyStrong },
    { text: detail, style: TEXT_STYLES.detail },
  ];
  return layOutText(document, paragraphs, { width: FIELD_WIDTH });
}

/** Draws up to three `{ label, value, detail }` fields side by side. */
export function drawFields(document, fields) {
  const layouts = fields.map((field) => layOutField(document, field));
  const height = Math.max(0, ...layouts.map((layout) => layout.height));
  ensureRemainingHeight(document, height);

  const { y } = document;
  layouts.forEach((layout, index) => drawText(document, layout, CONTENT.left + index * (FIELD_WIDTH + FIELD_GAP), y));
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
