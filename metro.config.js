const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const DEVELOPMENT_DIRECTORY_NAMES = ['dev', 'tests', 'benchmarks'];

function createDirectoryPattern(directoryName) {
  const directory = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${directory.replace(/\W/g, '\\$&')}`);
}

// A blocked file cannot be resolved, so a production bundle that imports one fails to build.
const config = getDefaultConfig(__dirname);
config.resolver.blockList = [config.resolver.blockList, DEVELOPMENT_DIRECTORY_NAMES.map(createDirectoryPattern)].flat();

module.exports = config;
