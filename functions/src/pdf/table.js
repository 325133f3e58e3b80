// pdfkit's own tables do not repeat their headings on a new page.
import { drawRule, hasRemainingHeight } from './blocks.js';
import { drawText, layOutText } from './text.js';
import { COLORS, CONTENT, TEXT_STYLES } from './theme.js';

const COLUMN_GAP = 12;
const HEADER_PADDING = 5;

/** Gives each column its `x`, and the remaining width to the one column that has no `width`. */
function layOutColumns(columns) {
  const fixedWidth = columns.reduce((sum, { width = 0 }) => sum + width, COLUMN_GAP * (columns.length - 1));
  let nextX = CONTENT.left;
  return columns.map(({ width = CONTENT.width - fixedWidth, align }) => {
    const box = { x: nextX, width, align };
    nextX += width + COLUMN_GAP;
    return box;
  });
}

function layOutRow(document, cells, { boxes, padding, ruleColor }) {
  const layouts = cells.map((paragraphs, index) => layOutText(document, paragraphs, boxes[index]));
  const height = Math.max(...layouts.map((layout) => layout.height)) + 2 * padding;
  return { layouts, boxes, padding, ruleColor, height };
}

function layOutHeaderRows(document, title, columns) {
  const headerRows = [];
  if (title) {
    const cells = [[{ text: title, style: TEXT_STYLES.heading }]];
    headerRows.push(layOutRow(document, cells, { boxes: [{ x: CONTENT.left, width: CONTENT.width }], padding: 0 }));
  }
  const cells = columns.map(({ heading }) => [{ text: heading?.toUpperCase(), style: TEXT_STYLES.label }]);
  const boxes = layOutColumns(columns);
  headerRows.push(layOutRow(document, cells, { boxes, padding: HEADER_PADDING, ruleColor: COLORS.accent }));
  return headerRows;
}

function drawRows(document, rows) {
  for (const { layouts, boxes, padding, ruleColor, height } of rows) {
    const { y } = document;
    layouts.forEach((layout, index) => drawText(document, layout, boxes[index].x, y + padding));
    if (ruleColor) {
      drawRule(document, y + height, { color: ruleColor });
    }
    document.y = y + height;
  }
}

/**
 * Draws a table whose `title` and column headings repeat on each page. A column is `{ heading, width, align }`, a row
 * is an array of cells, and a cell is an array of paragraphs. The last row stays on the same page as the next
 * `followingHeight` points of content, so that a total is never alone.
 */
export function drawTable(document, { title, columns, rows, padding, followingHeight = 0 }) {
  const boxes = layOutColumns(columns);

  rows.forEach((cells, rowIndex) => {
    const row = layOutRow(document, cells, { boxes, padding, ruleColor: COLORS.divider });
    const headerRows = rowIndex === 0 ? layOutHeaderRows(document, title, columns) : [];
    const headerHeight = headerRows.reduce((sum, { height }) => sum + height, 0);
    const reservedHeight = rowIndex === rows.length - 1 ? followingHeight : 0;

    if (!hasRemainingHeight(document, headerHeight + row.height + reservedHeight)) {
      document.addPage();
      if (rowIndex > 0) {
        drawRows(document, layOutHeaderRows(document, title && `${title} (continued)`, columns));
      }
    }
    drawRows(document, [...headerRows, row]);
  });
}
