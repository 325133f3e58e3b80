const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForWorklets = require('react-native-worklets/jest/resolver');

// Auth keeps its React Native build, which has getReactNativePersistence.
const FIREBASE_PACKAGE_PATTERN = /^firebase\/|^@firebase\/(?!auth$)/;

module.exports = function resolveModule(request, options) {
  if (FIREBASE_PACKAGE_PATTERN.test(request)) {
    return options.defaultResolver(request, { ...options, conditions: ['browser', 'require'] });
  }
  return resolveForWorklets(request, {
    ...options,
    defaultResolver: (path, workletOptions) =>
      resolveForReactNative(path, { ...workletOptions, defaultResolver: options.defaultResolver }),
  });
};
