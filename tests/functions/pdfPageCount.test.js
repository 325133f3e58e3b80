import { buffer } from 'node:stream/consumers';

import { requireNative } from '../support/requireNative';

const { countPdfPages } = requireNative('./functions/src/pdf/countPdfPages.js');
const PDFDocument = requireNative('pdfkit');

function createThreePagePdf(options) {
  const document = new PDFDocument(options);
  document.addPage().addPage().end();
  return buffer(document);
}

describe('countPdfPages', () => {
  it('counts the pages of a PDF', async () => {
    expect(await countPdfPages(await createThreePagePdf())).toBe(3);
  });

  it('counts the pages of a password-protected PDF', async () => {
    const bytes = await createThreePagePdf({ userPassword: 'secret', pdfVersion: '1.7' });

    expect(await countPdfPages(bytes)).toBe(3);
  });

  it.each([
    ['an empty file', ''],
    ['a text file', 'Passenger list'],
    ['a PDF header with no pages', '%PDF-1.7\n%%EOF'],
  ])('resolves with null for %s', async (_name, content) => {
    expect(await countPdfPages(Buffer.from(content))).toBeNull();
  });
});
