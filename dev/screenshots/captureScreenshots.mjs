// Usage: npm run screenshots -- [--compact] [--large-text] [SCENE_FILE_NAME...]
// Captures every screen and state of the browser preview to screenshots/, at 390 × 844 or, with --compact, 320 × 568.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { DEVICES, openPhone } from './phone.mjs';
import { installTextScaling } from './scaleText.mjs';
import { servePreview } from './servePreview.mjs';
import { launchChromium } from '../../scripts/launchChromium.mjs';
import { ROOT_DIRECTORY } from '../server/environment.js';
import { assertIndexesDeclared } from '../server/indexCheck.js';
import { runScript } from '../server/processes/runScript.js';
import { startBackend } from '../server/processes/startBackend.js';
import { seedDatabase } from '../server/seed/seedDatabase.js';

const SCENE_DIRECTORY = path.join(import.meta.dirname, 'scenes');

async function loadScenes(fileNames) {
  const selectedNames = fileNames.length > 0 ? fileNames.map((name) => `${name}.mjs`) : readdirSync(SCENE_DIRECTORY);
  const modules = await Promise.all(selectedNames.map((name) => import(path.join(SCENE_DIRECTORY, name))));
  return modules.flatMap(Object.entries);
}

await runScript(async (addCleanup) => {
  const { values, positionals } = parseArgs({
    options: { compact: { type: 'boolean' }, 'large-text': { type: 'boolean' } },
    allowPositionals: true,
  });
  const deviceName = values.compact ? 'compact' : 'regular';
  const initScript = values['large-text'] && installTextScaling;
  const outputDirectory = path.join(
    ROOT_DIRECTORY,
    'screenshots',
    initScript ? `${deviceName}-large-text` : deviceName,
  );
  const scenes = await loadScenes(positionals);
  const [url] = await Promise.all([servePreview(), startBackend(addCleanup).then(seedDatabase)]);
  const browser = await launchChromium();
  addCleanup(() => browser.close());

  const failedSceneNames = [];
  for (const [sceneName, runScene] of scenes) {
    const phone = await openPhone(browser, { url, device: DEVICES[deviceName], outputDirectory, initScript });
    try {
      await runScene(phone);
    } catch (error) {
      failedSceneNames.push(sceneName);
      console.error(`${sceneName} failed: ${error.message}`);
      await phone.captureScreen(`failed-${sceneName}`);
    }
    await phone.page.context().close();
  }
  if (failedSceneNames.length > 0) {
    throw new Error(`Scenes failed: ${failedSceneNames.join(', ')}`);
  }
  await assertIndexesDeclared();
  console.log(`Captured ${scenes.length} scenes in ${outputDirectory}`);
});
