module.exports = {
  presets: ['module:@react-native/babel-preset'],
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
