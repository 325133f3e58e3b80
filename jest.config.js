// Without this, Expo replaces `fetch` with a stub, and the app cannot reach the emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@gorhom',
  '@noble',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/{acceptance,screens,services}/**/*.test.js'],
    resolver: '<rootDir>/tests/support/phoneResolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupPhone.js'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src' },
  };
}

const serverProject = {
  displayName: 'server',
  testMatch: ['<rootDir>/tests/{console,domain,functions,pages,rules,stores,utils}/**/*.test.js'],
  transform: {
    '\\.js$': ['babel-jest', { configFile: false, presets: [['@babel/preset-env', { targets: { node: 'current' } }]] }],
  },
  transformIgnorePatterns: ['/node_modules/(?!@noble)'],
};

module.exports = {
  projects: [serverProject, createPhoneProject('ios'), createPhoneProject('android')],
  // `npm test` starts one backend for each worker.
  maxWorkers: Number(process.env.BACKEND_COUNT ?? 1),
  forceExit: true,
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2500MB',
};
