// Packages that ship only source or ES modules, which Jest must compile.
const UNCOMPILED = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@likashefqet',
  '@noble',
  '@scure',
  '@shopify',
  'lucide-react-native',
  'standard-navigation',
];

const on = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
  resolver: 'react-native-worklets/jest/resolver',
  modulePathIgnorePatterns: ['<rootDir>/bench/postgraphile'],
  transform: {
    '\\.mjs$': 'babel-jest',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/jest/seedProperties.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/jest/nativeModules.js'],
});

// Tests that render (.tsx) run as both platforms; the others need run only once.
module.exports = [
  { ...on('ios'), testMatch: ['<rootDir>/{src,native}/**/*.test.{ts,tsx}'] },
  { ...on('android'), testMatch: ['<rootDir>/{src,native}/**/*.test.tsx'] },
];
