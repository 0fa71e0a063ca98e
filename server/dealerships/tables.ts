import type { Generated } from 'kysely';
import type { Permissions, Role } from '@lotlight/domain/access';
import type { DistanceUnit } from '@lotlight/domain/account';

export const ACCESS_EVENTS = [
  'sign_in',
  'permissions',
  'consent',
  'erasure',
  'export',
  'import',
  'settings',
] as const;

export interface DealershipTables {
  dealerships: {
    id: Generated<string>;
    name: string;
    currency: string;
    timeZone: string;
    distanceUnit: Generated<DistanceUnit>;
    aiConsentBy: string | null;
    aiConsentAt: string | null;
    createdAt: Generated<string>;
  };
  memberships: Permissions & {
    userId: string;
    dealershipId: string;
    role: Role;
  };
  accessLog: {
    id: Generated<number>;
    dealershipId: string;
    /** Null for an operator's command. */
    userId: string | null;
    event: (typeof ACCESS_EVENTS)[number];
    detail: string;
    at: Generated<string>;
  };
}
