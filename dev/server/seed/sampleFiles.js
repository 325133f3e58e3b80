import { randomUUID } from 'node:crypto';

import { buildUploadKey } from '@aurelane/domain/media';
import { PDFDocument } from 'pdf-lib';
import { PNG } from 'pngjs';

import { getDevDependencies } from '../devDependencies.js';
import { invokeAt } from './invokeAt.js';

export async function createSamplePdf(title, lines = []) {
  const document = await PDFDocument.create();
  const page = document.addPage();
  page.drawText(title, { x: 64, y: 760, size: 28 });
  page.drawText(lines.join('\n'), { x: 64, y: 710, size: 16, lineHeight: 28 });
  return Buffer.from(await document.save());
}

/** Returns a base64 PNG of a looping pen stroke. */
export function createSampleSignature() {
  const image = new PNG({ width: 480, height: 160 });
  for (let angle = 0; angle < 44; angle += 0.005) {
    const x = Math.round(40 + angle * 9 + 18 * Math.cos(angle));
    const y = Math.round(80 - (64 - angle) * Math.sin(angle));
    [0, 1, image.width, image.width + 1].forEach((offset) =>
      image.data.writeUInt32BE(0x13131aff, (y * image.width + x + offset) * 4),
    );
  }
  return PNG.sync.write(image).toString('base64');
}

export async function seedScan(account, passengerId, scannedAt = Date.now()) {
  const documentId = randomUUID();
  await getDevDependencies().mediaStore.put(
    buildUploadKey(account.userId, documentId),
    await createSamplePdf('Specimen ID'),
  );
  await invokeAt(scannedAt, 'createScanDocument', account, { documentId, passengerId, pages: 1 });
  return documentId;
}
