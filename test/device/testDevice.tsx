import { randomBytes } from 'node:crypto';
import { useEffect, useEffectEvent } from 'react';
import { Image, View } from 'react-native';
import {
  APP_LINK_PREFIX,
  greyFrame,
  keepChosen,
  type Device,
  type ViewfinderProps,
} from '../../src/services/device';
import { createMemorySecureStorage } from './memorySecureStorage';

const DEFAULT_SCRIPT = {
  initialLink: null as string | null,
  /** Schemes that no app takes, such as "tel". */
  missingApps: [] as string[],
  /** The user cancels the system's confirmation of each link. */
  cancelsLinks: false,
  cameraAllowed: true,
  hasCamera: true,
  storageFull: false,
  frame: greyFrame(new Uint8Array(64), { width: 8, height: 8 }, 'G'),
  /** How many photos the user picks, or what happens instead. */
  library: 1 as number | 'cancelled' | 'denied',
};

/** A device for Jest. `script` may be changed at any time. */
export function createTestDevice(given: Partial<typeof DEFAULT_SCRIPT> = {}) {
  const script = { ...DEFAULT_SCRIPT, ...given };
  const openedLinks: string[] = [];
  const linkListeners = new Set<(url: string) => void>();
  const files = new Set<string>();
  let photosMade = 0;

  function makePhoto() {
    if (script.storageFull) {
      throw new Error('No space left on device');
    }
    const file = `photo-${++photosMade}.jpg`;
    files.add(file);
    return file;
  }

  const camera = {
    hasTorch: true,
    takePhoto: async () => makePhoto(),
    grabFrame: async () => script.frame,
  };

  function Viewfinder({ onReady, onUnavailable }: ViewfinderProps) {
    const start = useEffectEvent(() =>
      script.hasCamera ? onReady(camera) : onUnavailable(),
    );
    useEffect(() => {
      start();
    }, []);
    return <View testID="viewfinder" />;
  }

  const device = {
    secureStorage: createMemorySecureStorage(),
    links: {
      async open(url) {
        if (script.missingApps.some(app => url.startsWith(`${app}:`))) {
          throw new Error(`No app handles the URL ${url}`);
        }
        if (script.cancelsLinks) {
          return false;
        }
        openedLinks.push(url);
        return true;
      },
      async openSettings() {
        openedLinks.push('app-settings:');
      },
      initial: async () => script.initialLink,
      subscribe(listener) {
        linkListeners.add(listener);
        return () => linkListeners.delete(listener);
      },
      signInReturnUrl: `${APP_LINK_PREFIX}sign-in`,
    },
    randomBytes: length => new Uint8Array(randomBytes(length)),
    Gradient: View,
    CachedImage: ({ uri, headers, ...props }) => (
      <Image testID="cached-image" source={{ uri, headers }} {...props} />
    ),
    clearImageCache: jest.fn(async () => {}),
    camera: {
      hasPermission: async () => script.cameraAllowed,
      requestPermission: async () => script.cameraAllowed,
      Viewfinder,
    },
    photoLibrary: {
      async pick(limit) {
        if (typeof script.library === 'string') {
          return { outcome: script.library };
        }
        const chosen = Array.from({ length: script.library });
        return keepChosen(chosen, limit, async () => makePhoto());
      },
    },
    photoFiles: {
      list: async () => [...files],
      uri: async file => `file:///photos/${file}`,
      appendToForm: async (form, field, file) => form.append(field, file),
      async remove(file) {
        files.delete(file);
      },
    },
  } satisfies Device;

  return {
    ...device,
    script,
    openedLinks,
    files,
    /** Delivers a link as if another app had opened it. */
    receiveLink: (url: string) => linkListeners.forEach(hear => hear(url)),
  };
}
