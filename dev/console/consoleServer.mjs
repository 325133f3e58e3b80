import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { build, createServer, mergeConfig, preview } from 'vite';

import productionConfig from '../../console/vite.config.js';
import { EMULATOR_PORTS, LOOPBACK_HOST } from '../server/environment.js';

const DEV_CONFIG = {
  ...productionConfig,
  configFile: false,
  root: import.meta.dirname,
  logLevel: 'warn',
  define: { 'import.meta.env.EMULATOR_PORTS': EMULATOR_PORTS },
};

/** Serves the dev entry with hot reload. Resolves with `{ url, stopServer }`. */
export async function startConsoleServer(port) {
  const server = await createServer({ ...DEV_CONFIG, server: { host: LOOPBACK_HOST, port, strictPort: true } });
  await server.listen();
  return { url: server.resolvedUrls.local[0], stopServer: () => server.close() };
}

/**
 * Builds the entry in `root` and serves it as a plain static host would: under a sub-path, with no rewrite rule.
 * Resolves with `{ url, stopServer }`.
 */
export async function serveConsoleBuild(root = DEV_CONFIG.root) {
  const siteDirectory = await mkdtemp(path.join(tmpdir(), 'aurelane-console-'));
  await build(
    mergeConfig(DEV_CONFIG, {
      root,
      envDir: false,
      build: { outDir: path.join(siteDirectory, 'staff'), emptyOutDir: true },
    }),
  );
  const server = await preview({
    configFile: false,
    appType: 'mpa',
    build: { outDir: siteDirectory },
    preview: { host: LOOPBACK_HOST, port: 0 },
  });

  async function stopServer() {
    await server.close();
    await rm(siteDirectory, { recursive: true });
  }
  return { url: `${server.resolvedUrls.local[0]}staff/`, stopServer };
}
