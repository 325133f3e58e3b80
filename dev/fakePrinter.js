// Metro cannot load the tslib version that pdf-lib's default build imports, so this is its self-contained build.
import { PDFDocument } from 'pdf-lib/dist/pdf-lib.min';

const INLINE_JPEG_PATTERN = /data:image\/jpeg;base64,[^"]+/g;

/** A printer that makes one page for each inline JPEG, and lays out no text. `printedHtml` holds what it received. */
export function createFakePrinter() {
  const printedHtml = [];
  return {
    printedHtml,
    async printPdf(html) {
      printedHtml.push(html);
      const document = await PDFDocument.create();
      for (const dataUri of html.match(INLINE_JPEG_PATTERN) ?? []) {
        const image = await document.embedJpg(dataUri);
        document.addPage([image.width, image.height]).drawImage(image);
      }
      return document.save();
    },
  };
}
