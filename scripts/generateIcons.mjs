// Usage: node scripts/generateIcons.mjs
// Renders the brand mark to the PNG files in assets/.
import { BRAND_MARK_PATHS } from '@aurelane/domain/brand';

import { launchChromium } from './launchChromium.mjs';

const ICONS = [
  {
    name: 'icon',
    size: 1024,
    markScale: 0.62,
    background: 'radial-gradient(circle at 50% 125%, #1D2547, #0A0A0F 75%)',
  },
  { name: 'adaptive-icon', size: 1024, markScale: 0.44 },
  { name: 'splash-icon', size: 1024, markScale: 0.6 },
  { name: 'notification-icon', size: 96, markScale: 0.9, fill: '#FFFFFF' },
];

function renderIconHtml({ size, markScale, background = 'transparent', fill }) {
  const paths = BRAND_MARK_PATHS.map(({ path, color }) => `<path d="${path}" fill="${fill ?? color}"/>`).join('');
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
    <svg width="${size * markScale}" viewBox="0 0 64 64">${paths}</svg></body>`;
}

const browser = await launchChromium();
for (const icon of ICONS) {
  const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
  await page.setContent(renderIconHtml(icon));
  await page.screenshot({ path: `assets/${icon.name}.png`, omitBackground: !icon.background });
}
await browser.close();
