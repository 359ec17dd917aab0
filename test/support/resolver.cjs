const resolveAsReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveAsReanimated = require('react-native-reanimated/jest/resolver');

// Firestore's React Native build needs XMLHttpRequest, which Jest lacks, and
// the Admin SDK's uuid has a CommonJS build only for Node.
const NODE_BUILDS = ['firebase/firestore', '@firebase/firestore', 'uuid'];

module.exports = (request, options) =>
  resolveAsReanimated(request, {
    ...options,
    conditions: NODE_BUILDS.includes(request)
      ? ['node', 'require', 'default']
      : options.conditions,
    defaultResolver: (path, innerOptions) =>
      resolveAsReactNative(path, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
