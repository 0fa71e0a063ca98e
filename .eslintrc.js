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

// APIs that work in the browser preview and in Jest, but not on a phone.
const hermesRules = {
  'no-restricted-globals': [
    'error',
    { name: 'URL', message: "React Native's URL parses only http(s) URLs." },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
      message: 'Hermes does not implement this Intl API.',
    },
    {
      selector: 'MemberExpression[property.name=/^format(ToParts|Range)/]',
      message: 'Hermes lacks this method or returns unreliable parts on iOS.',
    },
  ],
};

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
      files: ['src/**', 'domain/**', 'native/**', 'App.tsx'],
      excludedFiles: ['**/__tests__/**'],
      rules: hermesRules,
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
