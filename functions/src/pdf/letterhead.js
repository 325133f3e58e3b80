import { BRAND_MARK_PATHS, OPERATOR_NAME } from '@aurelane/domain/brand';
import { joinDetails } from '@aurelane/domain/text';

import { drawRule } from './blocks.js';
import { drawSingleLine } from './text.js';
import { COLORS, CONTENT, PAGE, TEXT_STYLES } from './theme.js';

const MARK_VIEW_BOX_SIZE = 64;
const FIRST_BANNER = { height: 92, markSize: 38, nameSize: 16 };
const CONTINUATION_BANNER = { height: 52, markSize: 22, nameSize: 10 };
const FOOTER_TOP = CONTENT.bottom + 18;
const PAGE_NUMBER_WIDTH = 70;

export const FIRST_PAGE_CONTENT_TOP = FIRST_BANNER.height + 34;

function drawBrandMark(document, { x, y, size }) {
  document.save();
  document.translate(x, y).scale(size / MARK_VIEW_BOX_SIZE);
  for (const { path, color } of BRAND_MARK_PATHS) {
    document.path(path).fill(color);
  }
  document.restore();
}

function drawBanner(document, reference, { height, markSize, nameSize }) {
  const y = height / 2;
  const width = CONTENT.width / 2;
  const nameStyle = { font: 'semibold', size: nameSize, color: COLORS.textInverse, characterSpacing: nameSize / 4 };

  document.rect(0, 0, PAGE.width, height).fill(COLORS.banner);
  document.rect(0, height, PAGE.width, 1.5).fill(COLORS.accent);
  drawBrandMark(document, { x: CONTENT.left, y: y - markSize / 2, size: markSize });
  drawSingleLine(
    document,
    { text: OPERATOR_NAME.toUpperCase(), style: nameStyle },
    { x: CONTENT.left + markSize + nameSize, y, width },
  );
  drawSingleLine(
    document,
    { text: reference, style: { ...TEXT_STYLES.small, color: COLORS.accentBright } },
    { x: CONTENT.right - width, y, width, align: 'right' },
  );
}

function drawFooter(document, operator, pageLabel) {
  const y = FOOTER_TOP + 13;
  const style = TEXT_STYLES.footnote;

  drawRule(document, FOOTER_TOP);
  drawSingleLine(
    document,
    { text: joinDetails(operator.legalName, operator.address), style },
    { x: CONTENT.left, y, width: CONTENT.width - PAGE_NUMBER_WIDTH },
  );
  drawSingleLine(document, { text: pageLabel, style }, { x: CONTENT.left, y, width: CONTENT.width, align: 'right' });
}

/** Draws the banner and footer on every buffered page. Call it last, when the page count is known. */
export function drawLetterhead(document, { operator, reference, pageCount }) {
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    document.switchToPage(pageIndex);
    drawBanner(document, reference, pageIndex === 0 ? FIRST_BANNER : CONTINUATION_BANNER);
    drawFooter(document, operator, `Page ${pageIndex + 1} of ${pageCount}`);
  }
}
