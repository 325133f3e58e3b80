// Exports the iOS and Android Hermes bundles from the production entry, and checks that neither includes dev/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/app';
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|tests|benchmarks)\//;

function checkBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapPath = path.join(
    directory,
    readdirSync(directory).find((fileName) => fileName.endsWith('.map')),
  );
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'));
  if (!sources.includes('/App.js')) {
    throw new Error(`${mapPath} does not list /App.js, so its source paths cannot be checked`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle includes development files: ${forbiddenSources.join(', ')}`);
  }
  const megabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB, ${sources.length} modules, none from dev/`);
}

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
const exportArguments = [
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
];
execFileSync('npx', ['expo', 'export', ...exportArguments], { stdio: 'inherit' });
PLATFORMS.forEach(checkBundle);
