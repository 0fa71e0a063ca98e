import { ROOT } from '../build';
import { faultsOf } from '../checks';

const GOOD = {
  scriptBytes: 4_000_000,
  autolinked: ['react-native-keychain', '@d11/react-native-fast-image'],
  sources: [
    'index.js',
    'domain/vin.ts',
    'src/services/device/index.ts',
    'node_modules/zod/index.js',
    'node_modules/react-native/index.js',
    'node_modules/react-native-keychain/src/index.ts',
    'node_modules/@d11/react-native-fast-image/src/index.tsx',
  ],
};

const faultsWith = changes => faultsOf({ ...GOOD, ...changes }, ROOT);

it('passes a bundle of the app and its linked packages', () => {
  expect(faultsWith({})).toEqual([]);
});

it.each([
  'dev/seed/logins.ts',
  'test/device/testDevice.tsx',
  'server/app.ts',
  'src/utils/__tests__/cars.ts',
])('refuses %s', source => {
  expect(faultsWith({ sources: [...GOOD.sources, source] })).toEqual([
    `${source} must not ship`,
  ]);
});

it('refuses native code that autolinking would leave out', () => {
  expect(faultsWith({ autolinked: ['react-native-keychain'] })).toEqual([
    'autolinking does not find @d11/react-native-fast-image',
  ]);
});

it('refuses a bundle that has grown too large', () => {
  expect(faultsWith({ scriptBytes: 4_500_000 })).toEqual([
    'its JavaScript must stay under 4.50 MB',
  ]);
});

it('does not pass a source map whose paths it cannot judge', () => {
  expect(faultsWith({ sources: ['/home/lotlight/index.js'] })).toEqual([
    'the source map does not list index.js',
  ]);
});
