import type { Generated } from 'kysely';

export interface AuthTables {
  users: {
    id: Generated<string>;
    email: string;
    displayName: string;
    passwordHash: string | null;
    googleSub: string | null;
    leadAlerts: Generated<boolean>;
    createdAt: Generated<string>;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    tokenHash: Buffer;
    tokenExpiresAt: string;
    refreshHash: Buffer;
    rotationSalt: string | null;
    expiresAt: string;
  };
  spentRefreshTokens: {
    refreshHash: Buffer;
    sessionId: string;
    expiresAt: string;
  };
  officeSessions: {
    id: Generated<string>;
    userId: string;
    tokenHash: Buffer;
    expiresAt: string;
  };
  /** Where an account has given its right password from. */
  knownNetworks: { key: Buffer; expiresAt: string };
  mailedCodes: {
    key: Buffer;
    codeHash: string;
    tries: number;
    expiresAt: string;
  };
  invitations: {
    tokenHash: Buffer;
    userId: string;
    /** Null for an operator's invitation. */
    dealershipId: string | null;
    expiresAt: string;
  };
  /** A browser that has been sent to Google. */
  googleRequests: {
    stateHash: Buffer;
    nonce: string;
    /** Our PKCE verifier towards Google. */
    verifier: string;
    /** The app's PKCE challenge towards us. */
    challenge: string;
    returnTo: string;
    expiresAt: string;
  };
  /** A code that the browser carries back to the app. */
  googleGrants: {
    codeHash: Buffer;
    challenge: string;
    userId: string;
    googleSub: string;
    needsConfirmation: boolean;
    expiresAt: string;
  };
}
