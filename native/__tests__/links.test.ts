import { closeBrowser, openBrowser } from '@swan-io/react-native-browser';
import { Linking, Platform } from 'react-native';
import { links } from '../links';

jest.mock('@swan-io/react-native-browser', () => ({
  openBrowser: jest.fn(),
  closeBrowser: jest.fn(),
}));

const PHONE_URL = 'tel:+13125550142';
const SIGN_IN_URL = 'https://api.lotlight.test/auth/google/start';

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

it('opens a web URL in the Safari view on iOS', async () => {
  expect(await links.open(SIGN_IN_URL)).toBe(true);
  expect(openBrowser.mock.lastCall[0]).toBe(SIGN_IN_URL);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

it('opens a web URL in the default browser on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Linking.openURL.mockResolvedValue(true);
  expect(await links.open(SIGN_IN_URL)).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith(SIGN_IN_URL);
  expect(openBrowser).not.toHaveBeenCalled();
});

it('closes the Safari view when a link returns to the app', () => {
  links.subscribe(jest.fn());
  Linking.addEventListener.mock.lastCall[1]({ url: links.signInReturnUrl });
  expect(closeBrowser).toHaveBeenCalledTimes(1);
});

it('opens a URL for which canOpenURL gives a false negative', async () => {
  Linking.openURL.mockResolvedValue(true);
  Linking.canOpenURL.mockResolvedValue(false);
  expect(await links.open(PHONE_URL)).toBe(true);
  expect(Linking.openURL).toHaveBeenCalledWith(PHONE_URL);
});

it('resolves to false when the user cancels the iOS call prompt', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  Linking.canOpenURL.mockResolvedValue(true);
  expect(await links.open(PHONE_URL)).toBe(false);
});

it('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found'));
  Linking.canOpenURL.mockResolvedValue(false);
  await expect(links.open('mailto:dana@example.com')).rejects.toThrow(
    'No app handles the URL scheme "mailto"',
  );
});

it('rejects on the iOS simulator, where openURL resolves to false', async () => {
  Linking.openURL.mockResolvedValue(false);
  Linking.canOpenURL.mockResolvedValue(false);
  await expect(links.open(PHONE_URL)).rejects.toThrow(
    'No app handles the URL scheme "tel"',
  );
});

it('has no initial link after a plain start', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(undefined);
  expect(await links.initial()).toBeNull();
});

it('passes on incoming links until told to stop', () => {
  const remove = jest.fn();
  const heard = jest.fn();
  Linking.addEventListener.mockReturnValueOnce({ remove });
  const stop = links.subscribe(heard);
  Linking.addEventListener.mock.lastCall[1]({
    url: 'com.lotlight.app://leads/1',
  });
  stop();
  expect(heard).toHaveBeenCalledWith('com.lotlight.app://leads/1');
  expect(remove).toHaveBeenCalled();
});
