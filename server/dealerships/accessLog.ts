import type { Insertable } from 'kysely';
import { LIMITS } from '@lotlight/domain/limits';
import type { Db } from '../db/connect';
import type { DealershipTables } from './tables';

export type AccessEvent = DealershipTables['accessLog']['event'];

/** Who acts, and where. An operator's command has no user. */
export interface Actor {
  dealershipId: string;
  userId: string | null;
}

export async function logAccess(
  db: Db,
  {
    dealershipId,
    userId,
    event,
    detail,
    at,
  }: Insertable<DealershipTables['accessLog']>,
) {
  await db
    .insertInto('accessLog')
    .values({ dealershipId, userId, event, detail, at })
    .execute();
}

/** A sign-in or a new password concerns every dealership that the user can enter. */
export async function logAccountEvent(db: Db, userId: string, detail: string) {
  await db
    .insertInto('accessLog')
    .columns(['dealershipId', 'userId', 'event', 'detail'])
    .expression(eb =>
      eb
        .selectFrom('memberships')
        .select([
          'dealershipId',
          'userId',
          eb.val('sign_in').as('event'),
          eb.val(detail).as('detail'),
        ])
        .where('userId', '=', userId),
    )
    .execute();
}

/** One page of the log, newest first, and the `before` that gives the next. */
export async function readAccessLog(
  db: Db,
  dealershipId: string,
  { event, before }: { event?: AccessEvent; before?: number },
) {
  let query = db
    .selectFrom('accessLog')
    .leftJoin('users', 'users.id', 'userId')
    .select(['accessLog.id', 'event', 'detail', 'at', 'displayName', 'email'])
    .where('dealershipId', '=', dealershipId)
    .orderBy('accessLog.id', 'desc')
    .limit(LIMITS.pageSize + 1);
  if (event) {
    query = query.where('event', '=', event);
  }
  if (before) {
    query = query.where('accessLog.id', '<', before);
  }
  const rows = await query.execute();
  const entries = rows.slice(0, LIMITS.pageSize);
  return {
    entries,
    older: rows.length > entries.length ? entries.at(-1)?.id : undefined,
  };
}
