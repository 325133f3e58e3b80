import { buffer } from 'node:stream/consumers';

import { OPERATOR_NAME } from '@aurelane/domain/brand';
import { PDFDocument } from 'pdfkit';

import { drawFullWidthText } from './blocks.js';
import { drawLetterhead, FIRST_PAGE_CONTENT_TOP } from './letterhead.js';
import { CONTENT, FONTS, PAGE, SECTION_GAP, TEXT_STYLES } from './theme.js';

function createDocument(operator, reference) {
  const document = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margins: {
      top: CONTENT.top,
      bottom: PAGE.height - CONTENT.bottom,
      left: CONTENT.left,
      right: PAGE.width - CONTENT.right,
    },
    bufferPages: true,
    pdfVersion: '1.7',
    lang: 'en',
    displayTitle: true,
    info: { Title: reference, Author: operator.legalName, Creator: OPERATOR_NAME },
  });
  for (const [fontName, font] of Object.entries(FONTS)) {
    document.registerFont(fontName, font);
  }
  return document;
}

/**
 * Renders a titled PDF on the letterhead, and resolves with `{ bytes, pageCount }`. `reference` identifies it on every
 * page. `drawBody` receives the pdfkit document, positioned below the title.
 */
export async function renderDocument({ operator, title, subtitle, reference }, drawBody) {
  const document = createDocument(operator, reference);

  document.y = FIRST_PAGE_CONTENT_TOP;
  drawFullWidthText(document, title, TEXT_STYLES.title);
  drawFullWidthText(document, subtitle, TEXT_STYLES.subtitle);
  document.y += SECTION_GAP;
  drawBody(document);

  const pageCount = document.bufferedPageRange().count;
  drawLetterhead(document, { operator, reference, pageCount });
  document.end();
  return { bytes: await buffer(document), pageCount };
}
