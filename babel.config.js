module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without a version, Babel copies its newer helpers into every module.
      { enableBabelRuntime: require('@babel/runtime/package.json').version },
    ],
  ],
  plugins: [
    // zod re-exports namespaces, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    // Metro handles `import()` itself; Jest needs it turned into `require`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
