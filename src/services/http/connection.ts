import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

const RECHECK_MS = 3000;

/**
 * Keeps react-query's `onlineManager` true while our server answers. The
 * system's word that the network is gone counts at once; only the server's own
 * answer brings the app back.
 */
export function createConnectionMonitor(serverAnswers: () => Promise<boolean>) {
  let watching = false;
  let pending: Promise<boolean> | undefined;
  let recheck: ReturnType<typeof setTimeout> | undefined;

  function settle(online: boolean) {
    pending = undefined;
    clearTimeout(recheck);
    onlineManager.setOnline(online);
    if (!online && focusManager.isFocused()) {
      recheck = setTimeout(check, RECHECK_MS);
    }
  }

  async function check() {
    if (watching && !pending) {
      const asked = (pending = serverAnswers());
      const online = await asked;
      if (pending === asked) {
        settle(online);
      }
    }
  }

  /** Asks the server when something suggests that the known state is wrong. */
  function suspect(online: boolean) {
    if (online !== onlineManager.isOnline()) {
      void check();
    }
  }

  function watch() {
    watching = true;
    // Left on, NetInfo's own check would call Google every minute on iOS.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
      isConnected === false ? settle(false) : suspect(true),
    );
    const appState = AppState.addEventListener('change', state => {
      focusManager.setFocused(state !== 'background');
      suspect(true);
    });
    return () => {
      watching = false;
      stopNetInfo();
      appState.remove();
      settle(true);
    };
  }

  return { watch, suspect };
}
