import { requireNative } from '../support/requireNative';

const { launchChromium } = requireNative('./scripts/launchChromium.mjs');

let browser;

beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

describe('console.css', () => {
  it('keeps the width of a sidebar that holds a long email address', async () => {
    const page = await browser.newPage();
    await page.setContent(`<div style="display: flex"><div class="sidebar">${'x'.repeat(60)}@example.com</div></div>`);
    await page.addStyleTag({ path: 'console/src/styles/console.css' });

    expect(await page.evaluate('getComputedStyle(document.querySelector(".sidebar")).width')).toBe('220px');
  });
});
