import { toByteArray } from 'base64-js';
import { decode as decodeJpeg } from 'jpeg-js';

import { evaluateScanQuality, EVALUATION_LONG_SIDE } from './scanQuality';

const STORED_LONG_SIDE = 2000;

/** The sizes at which a page is captured: one to keep, and one to check and show. */
export const PAGE_LONG_SIDES = [STORED_LONG_SIDE, EVALUATION_LONG_SIDE];

/** Returns `{ defects, corners, width, height }` for a base64 JPEG at the evaluation size. */
export function evaluateJpeg(jpegBase64) {
  const image = decodeJpeg(toByteArray(jpegBase64), { useTArray: true });
  return { ...evaluateScanQuality(image), width: image.width, height: image.height };
}

export function buildScanPage(id, [jpegBase64, previewBase64]) {
  return {
    id,
    jpegBase64,
    previewUri: `data:image/jpeg;base64,${previewBase64}`,
    defects: evaluateJpeg(previewBase64).defects,
  };
}

// expo-print adds a blank page after an element of full height, and cannot load file URLs on iOS.
const SCAN_STYLES = `
  @page { margin: 0 }
  body { margin: 0 }
  section { height: 98vh; overflow: hidden }
  section + section { break-before: page }
  img { display: block; width: 100%; height: 100%; object-fit: contain }`;

/** Returns HTML that prints as one uncropped page for each image. */
export function buildScanHtml(pages) {
  const sections = pages.map(({ jpegBase64 }) => `<section><img src="data:image/jpeg;base64,${jpegBase64}"></section>`);
  return `<!doctype html><html><head><style>${SCAN_STYLES}</style></head><body>${sections.join('')}</body></html>`;
}
