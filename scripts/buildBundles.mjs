// Exports the iOS and Android Hermes bundles from the production entry. metro.config.js keeps dev/ out of them.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/app';
const MAX_BUNDLE_BYTE_COUNT = 12_000_000;

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
execFileSync('expo', ['export', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeFlags], { stdio: 'inherit' });

const { fileMetadata } = JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
for (const platform of ['ios', 'android']) {
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
  console.log(`${platform}: ${(size / 1e6).toFixed(1)} MB`);
  if (size > MAX_BUNDLE_BYTE_COUNT) {
    throw new Error(`The ${platform} bundle must be at most ${MAX_BUNDLE_BYTE_COUNT} bytes, is ${size}`);
  }
}
