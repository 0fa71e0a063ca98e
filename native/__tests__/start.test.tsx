import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

// Jest evaluates every static import, so this covers the signed-in screens too.
const mockRecordEvaluation = jest.fn();

jest.mock('react-native-vision-camera', () => mockRecordEvaluation('camera'));
jest.mock('react-native-nitro-image', () => mockRecordEvaluation('resizer'));
jest.mock('@zxing/library', () => mockRecordEvaluation('barcode reader'));
jest.mock('react-native-chart-kit/v2', () => mockRecordEvaluation('chart'));

jest.mock('@d11/react-native-fast-image', () => 'FastImage');
jest.mock('@swan-io/react-native-browser', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
}));
jest.mock(
  'react-native-file-access',
  () => require('../../test/device/nativeLibraries').fileAccess,
);

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const [componentName, getRootComponent] = registerComponent.mock.lastCall;

it('registers the component name that the native projects start', () => {
  expect(componentName).toBe('Lotlight');
});

it('starts without evaluating camera, barcode or chart code', async () => {
  const Root = getRootComponent();
  render(<Root apiUrl="https://api.lotlight.test" appVersion="1.2.3" />);
  await screen.findByRole('button', { name: 'Sign in' });
  expect(mockRecordEvaluation).not.toHaveBeenCalled();
});
