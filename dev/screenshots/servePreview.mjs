import path from 'node:path';

import { preview } from 'vite';

import { LOOPBACK_HOST, ROOT_DIRECTORY } from '../server/environment.js';
import { runCommand } from '../server/processes/childProcesses.js';

/** Exports a release build of the browser preview, serves it until this process exits, and returns its URL. */
export async function servePreview() {
  const root = path.join(ROOT_DIRECTORY, 'dev/preview');
  await runCommand('expo', [
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    path.join(root, 'dist'),
    root,
  ]);
  const server = await preview({ configFile: false, root, preview: { host: LOOPBACK_HOST } });
  return server.resolvedUrls.local[0];
}
