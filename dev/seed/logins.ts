import type { Role } from '@lotlight/domain/access';

export const PASSWORD = 'lotlight-dev-only';

export const DEALERSHIPS = {
  harbor: {
    name: 'Harbor Motors',
    currency: 'USD',
    timeZone: 'America/Chicago',
    distanceUnit: 'mi',
  },
  summit: {
    name: 'Summit Auto',
    currency: 'CAD',
    timeZone: 'America/Edmonton',
    distanceUnit: 'km',
  },
  empty: {
    name: 'Juniper Road Cars',
    currency: 'USD',
    timeZone: 'America/Denver',
    distanceUnit: 'mi',
  },
} as const;

export type LotName = keyof typeof DEALERSHIPS;

interface Login {
  email: string;
  name: string;
  roles: Partial<Record<LotName, Role>>;
  about: string;
}

export const LOGINS: Login[] = [
  {
    email: 'owner@lotlight.test',
    name: 'Maya Okafor',
    roles: { harbor: 'owner', summit: 'owner', empty: 'owner' },
    about: 'owns three dealerships, one of them empty',
  },
  {
    email: 'manager@lotlight.test',
    name: 'Luis Carvalho',
    roles: { harbor: 'manager', summit: 'sales', empty: 'manager' },
    about: 'manages two and sells at the third',
  },
  {
    email: 'sales@lotlight.test',
    name: 'Erin Lindqvist',
    roles: { harbor: 'sales' },
    about: 'sells at one',
  },
  {
    email: 'nobody@lotlight.test',
    name: 'Noah Brandt',
    roles: {},
    about: 'has no dealership access',
  },
];
