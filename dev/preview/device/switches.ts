/** What the stand-in device has done and how it behaves. */
export interface DeviceSwitches {
  /** Every link that was opened, oldest first. */
  openedLinks: string[];
  /** Schemes that no app takes, such as "tel" on a tablet. */
  missingApps: string[];
  cameraAllowed: boolean;
  libraryAllowed: boolean;
}

declare global {
  interface Window {
    /** For the browser's console and for tests. */
    previewDevice: DeviceSwitches;
  }
}

export const switches: DeviceSwitches = {
  openedLinks: [],
  missingApps: [],
  cameraAllowed: true,
  libraryAllowed: true,
};

window.previewDevice = switches;
