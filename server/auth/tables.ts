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
    expiresAt: string;
  };
}
