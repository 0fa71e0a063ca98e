module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without a version, Babel copies its newer helpers into every module.
      { enableBabelRuntime: require('@babel/runtime/package.json').version },
    ],
  ],
  // Shorter output, for code that never lists a module's keys or calls a class without `new`.
  assumptions: { enumerableModuleMeta: true, noClassCalls: true },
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
