const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  transformer: {
    // Hermes reads UTF-8, so nothing needs escaping.
    minifierConfig: { compress: { passes: 2 }, output: { ascii_only: false } },
  },
});
