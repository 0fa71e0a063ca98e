/** Every link that reaches the app starts with this. */
export const APP_LINK_PREFIX = 'com.lotlight.app://';

export interface Links {
  /** Opens a tel:, mailto:, sms: or web address. Rejects if no app takes it. */
  open(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** The link that started the app, if one did. */
  initial(): Promise<string | null>;
  /** Hears links that arrive while the app runs. Returns how to stop. */
  subscribe(listener: (url: string) => void): () => void;
  /**
   * Where the system browser goes when a sign-in ends. It reaches the app as
   * `com.lotlight.app://sign-in` with the same query.
   */
  signInReturnUrl: string;
}
