import { build } from 'vite';

/** Bundles `entry` in memory, and resolves with the code. Modules named in `external` remain `require` calls. */
export async function bundleModule({ entry, format, external = [], ...viteOptions }) {
  const [{ output }] = await build({
    configFile: false,
    logLevel: 'error',
    build: {
      write: false,
      minify: false,
      lib: { entry, formats: [format], name: 'bundle' },
      rolldownOptions: { external, shimMissingExports: true },
    },
    ...viteOptions,
  });
  return output[0].code;
}
