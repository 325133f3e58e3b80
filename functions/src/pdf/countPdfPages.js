import { PDFDocument } from 'pdf-lib';

/** Resolves with the page count of the PDF in `bytes`, or null if it is unreadable. */
export async function countPdfPages(bytes) {
  try {
    const document = await PDFDocument.load(bytes, { ignoreEncryption: true, updateMetadata: false });
    return document.getPageCount() || null;
  } catch {
    return null;
  }
}
