import { APP_LINK_PREFIX, type Links } from '../../../src/services/device';
import { announce } from './announce';
import { switches } from './switches';

/** `/open/leads/1` in the preview is `com.lotlight.app://leads/1` on a phone. */
const PREVIEW_PREFIX = `${location.origin}/open/`;
const AWAITING_BROWSER = 'lotlight-awaiting-browser';
const APP_NAMES: Record<string, string> = {
  tel: 'the dialer',
  sms: 'messages',
  mailto: 'the mail app',
};

const otherTabs = new BroadcastChannel('lotlight-links');

/** A second tab plays the system browser, and hands its link to the first. */
async function takeStartingLink(): Promise<string | null> {
  if (!location.href.startsWith(PREVIEW_PREFIX)) {
    return null;
  }
  const link = APP_LINK_PREFIX + location.href.slice(PREVIEW_PREFIX.length);
  history.replaceState(null, '', '/');
  const { held } = await navigator.locks.query();
  if (!held?.some(lock => lock.name === AWAITING_BROWSER)) {
    return link;
  }
  otherTabs.postMessage(link);
  window.close();
  return null;
}

function openBrowserTab(url: string) {
  const untilThisTabCloses = () => new Promise(() => {});
  void navigator.locks.request(
    AWAITING_BROWSER,
    { mode: 'shared' },
    untilThisTabCloses,
  );
  if (!window.open(url)) {
    throw new Error('The browser blocked the new tab');
  }
}

const startingLink = takeStartingLink();

export const links: Links = {
  async open(url) {
    const scheme = new URL(url).protocol.slice(0, -1);
    if (switches.missingApps.includes(scheme)) {
      throw new Error(`No app opens ${scheme}: links`);
    }
    const app = APP_NAMES[scheme];
    if (app) {
      announce(`A phone would open ${app}: ${url}`);
    } else {
      openBrowserTab(url);
    }
    switches.openedLinks.push(url);
    return true;
  },
  async openSettings() {
    announce('A phone would open the system settings');
    switches.openedLinks.push('app-settings:');
  },
  initial: () => startingLink,
  subscribe(listener) {
    const handleMessage = (event: MessageEvent<string>) => listener(event.data);
    otherTabs.addEventListener('message', handleMessage);
    return () => otherTabs.removeEventListener('message', handleMessage);
  },
  signInReturnUrl: `${PREVIEW_PREFIX}sign-in`,
};
