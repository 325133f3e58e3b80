import { requireNative } from '../support/requireNative';

const jpeg = requireNative('jpeg-js');
const { createChromiumRenderer } = requireNative('./benchmarks/viewer/chromiumRenderer.mjs');
const { createPdf, drawScannedPage } = requireNative('./benchmarks/viewer/samplePdfs.mjs');
const { launchChromium } = requireNative('./scripts/launchChromium.mjs');

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});
afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
afterAll(() => browser.close());

async function openPdf(bytes, options) {
  const renderer = await createChromiumRenderer(browser, options);
  return { ...renderer, ...(await renderer.openDocument(bytes)) };
}

/** Renders page 1, and returns the image's size and the fraction of its pixels that are dark. */
async function renderImage(client, parameters) {
  const { uri } = await client.sendRequest('renderPage', {
    pageNumber: 1,
    maxWidth: 1224,
    maxHeight: 2000,
    ...parameters,
  });
  const { width, height, data } = jpeg.decode(Buffer.from(uri.split(',')[1], 'base64'), { formatAsRGBA: false });
  return { width, height, darkFraction: data.filter((value) => value < 128).length / data.length };
}

describe('the pdf.js page in Chromium', () => {
  it.each(['window', 'document'])('opens a document from messages on %s', async (messageTarget) => {
    const { pageCount } = await openPdf(await createPdf({ pageCount: 3 }), { messageTarget });

    expect(pageCount).toBe(3);
  });

  it('renders text with no network request', async () => {
    const { client, requestedUrls } = await openPdf(await createPdf());

    const { darkFraction } = await renderImage(client);

    expect(darkFraction).toBeGreaterThan(0.01);
    expect(requestedUrls).toHaveLength(0);
  });

  it('fits a page within maxWidth and maxHeight', async () => {
    const { client } = await openPdf(await createPdf());

    expect(await renderImage(client, { maxWidth: 306, maxHeight: 500 })).toMatchObject({ width: 306, height: 396 });
  });

  it('blocks a request from inside the page before it is sent', async () => {
    const { page, requestedUrls } = await openPdf(await createPdf());

    await expect(page.evaluate('fetch("/resource")')).rejects.toMatchObject({
      message: expect.stringContaining('Failed to fetch'),
    });
    expect(requestedUrls).toHaveLength(0);
  });

  it.each(['Helvetica', 'Times-Roman', 'Courier', 'ZapfDingbats'])('loads a bundled font for %s', async (fontName) => {
    const { client, page } = await openPdf(
      await createPdf({ drawPage: (document) => document.font(fontName).text('abc') }),
    );

    await renderImage(client);

    expect(await page.evaluate('[...document.fonts].map((font) => `${font.family} ${font.status}`).join()')).toMatch(
      /^g_d\d+_f\d+ loaded$/,
    );
  });

  it('renders only the requested region, at the full pixel size', async () => {
    const drawPage = (document) => document.rect(200, 100, 100, 100).fill('black');
    const { client } = await openPdf(await createPdf({ size: [400, 400], drawPage }));

    const image = await renderImage(client, { region: { x: 0.5, y: 0.25, width: 0.25, height: 0.25 } });

    expect(image).toEqual({ width: 1224, height: 1224, darkFraction: 1 });
  });

  it('reads less than half of a four-page scan to render its first page', async () => {
    const bytes = await createPdf({ pageCount: 4, drawPage: drawScannedPage });
    const { client, messages } = await openPdf(bytes);

    const image = await renderImage(client);

    const reads = messages.filter(({ type }) => type === 'read');
    expect(image.darkFraction).toBeGreaterThan(0.3);
    expect(reads.reduce((total, { begin, end }) => total + end - begin, 0)).toBeLessThan(bytes.length / 2);
  });

  it('extracts the text of a page', async () => {
    const { client } = await openPdf(await createPdf({ pageCount: 2 }));

    expect(await client.sendRequest('extractText', { pageNumber: 2 })).toMatch(/^2\. Flight time and minimums\n/);
  });

  it('rejects a request for a page that does not exist', async () => {
    const { client } = await openPdf(await createPdf());

    await expect(renderImage(client, { pageNumber: 2 })).rejects.toMatchObject({
      message: 'renderPage failed with Error',
    });
  });

  it.each([
    ['a password', 'password-protected', () => createPdf({ userPassword: 'secret' })],
    ['its end cut off', 'damaged', async () => (await createPdf()).subarray(0, 300)],
    ['no bytes', 'damaged', () => Buffer.alloc(0)],
  ])('reports a file with %s as %s', async (_description, expectedReason, createBytes) => {
    const { failureReason } = await openPdf(await createBytes());

    expect(failureReason).toBe(expectedReason);
  });
});
