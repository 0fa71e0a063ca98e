import { Linking } from 'react-native';
import { APP_LINK_PREFIX, type Links } from '../src/services/device';

export const links: Links = {
  // No `canOpenURL` first: it gives false negatives, and `openURL` rejects.
  open: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  initial: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => subscription.remove();
  },
  signInReturnUrl: `${APP_LINK_PREFIX}sign-in`,
};
