// Exports the iOS and Android Hermes bundles from the production entry, and checks that neither includes dev/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/app';
const INSPECTION_DIRECTORY = 'dist/inspection';
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|tests|benchmarks)\//;
const MAX_BYTECODE_BYTE_COUNT = 12_000_000;

function exportBundles(outputDirectory, flags) {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('expo', ['export', ...platformFlags, '--output-dir', outputDirectory, ...flags], { stdio: 'inherit' });
}

function findBundleFile(outputDirectory, platform, extensionPattern) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return path.join(
    directory,
    readdirSync(directory).find((fileName) => extensionPattern.test(fileName)),
  );
}

function assertNoDevelopmentSources(platform) {
  const mapPath = findBundleFile(INSPECTION_DIRECTORY, platform, /\.map$/);
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'));
  if (!sources.includes('/App.js')) {
    throw new Error(`${mapPath} does not list /App.js, so its source paths cannot be checked`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle includes development files: ${forbiddenSources.join(', ')}`);
  }
}

function assertBundleSize(platform) {
  const { size } = statSync(findBundleFile(OUTPUT_DIRECTORY, platform, /\.(hbc|js)$/));
  console.log(`${platform}: ${(size / 1e6).toFixed(1)} MB`);
  if (size > MAX_BYTECODE_BYTE_COUNT) {
    throw new Error(`The ${platform} bundle must be at most ${MAX_BYTECODE_BYTE_COUNT} bytes, is ${size}`);
  }
}

// The module list comes from a JavaScript export, because composing a bytecode source map takes many minutes.
exportBundles(INSPECTION_DIRECTORY, ['--no-bytecode', '--no-minify', '--source-maps']);
PLATFORMS.forEach(assertNoDevelopmentSources);
rmSync(INSPECTION_DIRECTORY, { recursive: true });

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
exportBundles(OUTPUT_DIRECTORY, hasHermesCompiler ? [] : ['--no-bytecode']);
PLATFORMS.forEach(assertBundleSize);
