import { sql } from 'kysely';
import type { Db } from '../db/connect';

// Every instance agrees on the database's clock.
export const NOW = sql<string>`now()`;

export const after = (count: number, unit: 'minutes' | 'hours' | 'days') =>
  sql<string>`now() + ${`${count} ${unit}`}::interval`;

const EXPIRING = [
  'sessions',
  'spentRefreshTokens',
  'officeSessions',
  'knownNetworks',
  'mailedCodes',
  'invitations',
  'googleRequests',
  'googleGrants',
] as const;

export async function pruneSessionsAndCodes(db: Db) {
  for (const table of EXPIRING) {
    await db.deleteFrom(table).where('expiresAt', '<', NOW).execute();
  }
}
