const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      // Metro prefers this legacy manifest to the package's `exports`, and then
      // bundles react-hook-form twice: as CommonJS and as an ES module.
      /@hookform[/\\]resolvers[/\\]zod[/\\]package\.json$/,
    ],
  },
  transformer: {
    // Hermes reads UTF-8, so nothing needs escaping.
    minifierConfig: { compress: { passes: 2 }, output: { ascii_only: false } },
  },
});
