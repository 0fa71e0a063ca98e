/* eslint-env jest */
const { configure } = require('@testing-library/react-native');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
require('@shopify/flash-list/jestSetup');

configure({ asyncUtilTimeout: 15_000 });

beforeEach(async () => {
  // The whole app runs on real timers, so it also updates between a test's steps.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  await require('@react-native-async-storage/async-storage').default.clear();
});
