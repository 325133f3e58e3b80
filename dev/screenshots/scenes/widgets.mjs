// Draws the view trees that each platform receives as approximate HTML. SwiftUI and Android do the real layout.
import path from 'node:path';

import { renderAndroidHtml } from '../widgets/androidHtml.mjs';
import { renderBox, showHtml } from '../widgets/html.mjs';
import { renderIosHtml } from '../widgets/iosHtml.mjs';
import { createAndroidRenderer, createIosRenderer } from '../widgets/widgetTrees.mjs';

const ACTIVE_SNAPSHOT = {
  status: 'active',
  balanceLabel: '25',
  totalLabel: '50 h',
  availableFraction: 0.414,
  reservedFraction: 0.086,
  nextFlightLabel: 'Fri, Jan 15 · 9:30 AM EST',
};
const SNAPSHOTS_BY_STATE = {
  active: ACTIVE_SNAPSHOT,
  'long-text': {
    status: 'active',
    balanceLabel: '1,234.25',
    totalLabel: '1,234.25 h',
    availableFraction: 0.3,
    reservedFraction: 0.7,
    nextFlightLabel: 'Wed, Sep 29, 2027 · 12:30 PM GMT+5:30',
  },
  'no-hours': { ...ACTIVE_SNAPSHOT, balanceLabel: '0', availableFraction: 0, reservedFraction: 0, nextFlightLabel: '' },
  'no-card': { status: 'noCard', nextFlightLabel: ACTIVE_SNAPSHOT.nextFlightLabel },
  'signed-out': { status: 'signedOut' },
};

// Widget sizes on screens 390 and 320 points wide.
const REGULAR_FRAMES = [
  { size: 'small', width: 158, height: 158 },
  { size: 'medium', width: 338, height: 158 },
  { size: 'large', width: 338, height: 354 },
];
const COMPACT_FRAMES = [
  { size: 'small', width: 141, height: 141 },
  { size: 'medium', width: 292, height: 141 },
  { size: 'large', width: 292, height: 311 },
];
const HOME_SCREEN_HEIGHT = 844;
const HOME_SCREEN_STYLE = {
  position: 'fixed',
  inset: 0,
  display: 'grid',
  gap: 20,
  'place-content': 'center',
  background: 'linear-gradient(160deg, #3F5175, #6B6072 60%, #8B6F66)',
};

function renderFrame({ width, height }, innerHtml) {
  return renderBox({ width, height, display: 'grid', 'grid-template': '100% / 100%' }, innerHtml);
}

async function captureStates(phone, { platform, renderTree, renderHtml }) {
  const { width } = phone.page.viewportSize();
  await phone.page.setViewportSize({ width, height: HOME_SCREEN_HEIGHT });
  const frames = REGULAR_FRAMES.every((frame) => frame.width < width) ? REGULAR_FRAMES : COMPACT_FRAMES;
  for (const [state, snapshot] of Object.entries(SNAPSHOTS_BY_STATE)) {
    let html = '';
    for (const frame of frames) {
      html += renderFrame(frame, renderHtml(await renderTree(snapshot, frame)));
    }
    await showHtml(phone.page, renderBox(HOME_SCREEN_STYLE, html));
    await phone.captureScreen(`widget-${platform}-${state}`);
  }
}

export async function captureIosWidgets(phone) {
  await captureStates(phone, { platform: 'ios', renderTree: await createIosRenderer(), renderHtml: renderIosHtml });
}

export async function captureAndroidWidgets(phone) {
  const renderTree = await createAndroidRenderer();
  await captureStates(phone, { platform: 'android', renderTree, renderHtml: renderAndroidHtml });
}

/** Captures the images for Android's widget picker. Copy them to assets/ after changing the widget's design. */
export async function captureWidgetPreviews({ page, outputDirectory }) {
  const renderTree = await createAndroidRenderer();
  await page.addStyleTag({ content: 'html, body { background: none; color-scheme: normal }' });
  for (const frame of REGULAR_FRAMES) {
    await showHtml(page, renderFrame(frame, renderAndroidHtml(await renderTree(ACTIVE_SNAPSHOT, frame))));
    const imagePath = path.join(outputDirectory, `widget-preview-${frame.size}.png`);
    await page.locator('body > div').screenshot({ path: imagePath, omitBackground: true });
  }
}
