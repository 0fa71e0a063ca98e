const TOOLING = ['./dev', './test', './bench', './scripts'];
const APP = ['./src', './App.tsx'];

const importDirections = [
  { target: APP, from: ['./server', './native', ...TOOLING] },
  { target: './index.js', from: ['./server', ...TOOLING] },
  { target: './server', from: [...APP, './native', ...TOOLING] },
  { target: './domain', from: [...APP, './native', './server', ...TOOLING] },
  {
    target: './native',
    from: ['./App.tsx', './server', './domain', ...TOOLING],
  },
  {
    target: './native',
    from: './src',
    except: ['./services/device', './constants/theme.ts'],
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'dist/', 'build/', 'test-results/'],
  settings: {
    'import/resolver': {
      node: { extensions: ['.js', '.ts', '.tsx'] },
    },
  },
  rules: {
    'import/no-restricted-paths': ['error', { zones: importDirections }],
    'no-restricted-imports': ['error', { patterns: ['@lotlight/server'] }],
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx', '*.mjs'],
      parser: '@typescript-eslint/parser',
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/**', 'native/**', 'App.tsx'],
      rules: { 'react-native/no-color-literals': 'error' },
    },
    {
      files: ['server/**', 'dev/**', 'test/**', 'bench/**', 'scripts/**'],
      env: { node: true },
    },
    {
      files: ['**/__tests__/**'],
      rules: { 'import/no-restricted-paths': 'off' },
    },
  ],
};
