import { closeBrowser, openBrowser } from '@swan-io/react-native-browser';
import { Linking, Platform } from 'react-native';
import { APP_LINK_PREFIX, type Links } from '../src/services/device';

// App Review rejects a sign-in that switches to Safari. Android keeps `Linking`,
// because `openBrowser` crashes there when no browser is installed.
const needsSafariView = (url: string) =>
  Platform.OS === 'ios' && /^https?:/.test(url);

async function openSafariView(url: string) {
  await openBrowser(url, { dismissButtonStyle: 'cancel' });
  return true;
}

async function openExternalApp(url: string) {
  // `canOpenURL` gives false negatives, so it only classifies a failure.
  const opened = await Linking.openURL(url).then(
    // The iOS simulator resolves to false for tel: instead of rejecting.
    result => result !== false,
    () => false,
  );
  // iOS reports the same failure when the user cancels its "Call…?" prompt.
  if (!opened && !(await Linking.canOpenURL(url))) {
    throw new Error(`No app handles the URL scheme "${url.split(':')[0]}"`);
  }
  return opened;
}

export const links: Links = {
  open: url =>
    needsSafariView(url) ? openSafariView(url) : openExternalApp(url),
  openSettings: () => Linking.openSettings(),
  initial: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      // The Safari view stays open after it redirects to the app.
      closeBrowser();
      listener(url);
    });
    return () => subscription.remove();
  },
  signInReturnUrl: `${APP_LINK_PREFIX}sign-in`,
};
