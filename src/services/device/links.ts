/** Every link that reaches the app starts with this. */
export const APP_LINK_PREFIX = 'com.lotlight.app://';

export interface Links {
  /**
   * Opens a tel:, mailto:, sms: or http(s) URL. Resolves to false if the user
   * cancels the system's confirmation, and rejects if no app handles `url`.
   */
  open(url: string): Promise<boolean>;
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
