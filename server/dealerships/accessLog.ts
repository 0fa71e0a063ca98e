import type { Insertable } from 'kysely';
import type { Db } from '../db/connect';
import type { DealershipTables } from './tables';

export async function logAccess(
  db: Db,
  entry: Insertable<DealershipTables['accessLog']>,
) {
  await db.insertInto('accessLog').values(entry).execute();
}
