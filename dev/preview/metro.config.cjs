const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config.cjs');

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        name === 'react-native' ? 'react-native-web' : name,
        platform,
      ),
  },
  serializer: {
    getPolyfills: () => [],
    getModulesRunBeforeMainModule: () => [],
  },
});
