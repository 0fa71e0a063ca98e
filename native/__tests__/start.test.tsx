import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

const mockTooEarly = name => {
  throw new Error(`${name} was evaluated at start`);
};

jest.mock('react-native-vision-camera', () => mockTooEarly('The camera'));
jest.mock('react-native-nitro-image', () => mockTooEarly('The resizer'));
jest.mock('@zxing/library', () => mockTooEarly('The barcode reader'));

jest.mock('@d11/react-native-fast-image', () => 'FastImage');
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
}));
jest.mock(
  'react-native-file-access',
  () => require('../../test/device/nativeLibraries').fileAccess,
);

it('starts on the real device without evaluating camera or barcode code', async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [name, provideRoot] = register.mock.lastCall;
  const Root = provideRoot();
  render(<Root apiUrl="https://api.lotlight.test" />);
  expect(name).toBe('Lotlight');
  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});
