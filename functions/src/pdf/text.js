// A paragraph is `{ text, style }`, with a style from TEXT_STYLES. A box is `{ x, y, width, align }`.

function applyStyle(document, { font, size, characterSpacing, lineGap }) {
  document.font(font, size);
  return { characterSpacing, lineGap };
}

/** Noto Sans has no glyph for control characters or for a route's arrow, which would print as boxes. */
function replaceUnprintableCharacters(text) {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .replace(/[→⇄↔]/g, '–');
}

/** Returns the height of `paragraphs`, stacked and wrapped to `width`. */
export function measureParagraphs(document, paragraphs, width) {
  return paragraphs.reduce((height, { text, style }) => {
    const options = { ...applyStyle(document, style), width };
    return height + (text ? document.heightOfString(replaceUnprintableCharacters(text), options) : 0);
  }, 0);
}

/** Draws `paragraphs` from the top of the box, skips empty ones, and leaves `document.y` below the last. */
export function drawParagraphs(document, paragraphs, { x, y, ...boxOptions }) {
  document.y = y;
  for (const { text, style } of paragraphs.filter((paragraph) => paragraph.text)) {
    const options = { ...applyStyle(document, style), ...boxOptions };
    document.fillColor(style.color).text(replaceUnprintableCharacters(text), x, document.y, options);
  }
}

/** Draws one line, vertically centred on the box's `y` and truncated to its `width`. It never starts a page. */
export function drawSingleLine(document, { text, style }, box) {
  const lineOptions = { lineBreak: false, ellipsis: true, baseline: 'middle', height: Infinity };
  drawParagraphs(document, [{ text: text.replace(/\s*\n\s*/g, ', '), style }], { ...box, ...lineOptions });
}
