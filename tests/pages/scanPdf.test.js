import { encode as encodeJpeg } from 'jpeg-js';

import { createSampleScanImage } from '../../dev/sampleScanImages';
import { buildScanHtml } from '../../src/utils/scanPages';
import { requireNative } from '../support/requireNative';

const { launchChromium } = requireNative('./scripts/launchChromium.mjs');
const { countPdfPages } = requireNative('./functions/src/pdf/countPdfPages.js');

const IMAGE_SIZES = [
  { width: 1500, height: 2000 },
  { width: 2000, height: 1500 },
];
let browser;
let samplePages;

beforeAll(async () => {
  browser = await launchChromium();
  const { data: tile } = createSampleScanImage({});
  samplePages = IMAGE_SIZES.map((size) => ({
    jpegBase64: encodeJpeg(
      { ...size, data: Buffer.alloc(size.width * size.height * 4, Buffer.from(tile)) },
      30,
    ).data.toString('base64'),
  }));
});

afterAll(() => browser.close());

describe('buildScanHtml', () => {
  it.each([
    [1, 'Letter'],
    [3, 'A4'],
    [10, 'Letter'],
  ])('prints %i images as exactly that many %s pages', async (pageCount, format) => {
    const page = await browser.newPage();
    await page.setContent(
      buildScanHtml(Array.from({ length: pageCount }, (_, index) => samplePages[index % samplePages.length])),
    );

    expect(await countPdfPages(await page.pdf({ format }))).toBe(pageCount);
  });
});
