import { randomBytes } from 'node:crypto';
import type { Db } from '../db/connect';
import { logAccess } from '../dealerships/accessLog';
import type { Settings } from '../settings';

// Hexadecimal, because mail systems may change the case of an address.
const newKey = () => randomBytes(16).toString('hex');

/** The dealership's key, made when it is first asked for. */
export async function intakeKey(db: Db, dealershipId: string) {
  const { key } = await db
    .insertInto('intakeKeys')
    .values({ dealershipId, key: newKey() })
    .onConflict(on => on.column('dealershipId').doUpdateSet({ dealershipId }))
    .returning('key')
    .executeTakeFirstOrThrow();
  return key;
}

/** The old key stops working at once. `userId` is null for an operator. */
export const replaceIntakeKey = (
  db: Db,
  dealershipId: string,
  userId: string | null,
) =>
  db.transaction().execute(async trx => {
    await trx
      .deleteFrom('intakeKeys')
      .where('dealershipId', '=', dealershipId)
      .execute();
    await logAccess(trx, {
      dealershipId,
      userId,
      event: 'settings',
      detail: 'Replaced the lead address',
    });
    return intakeKey(trx, dealershipId);
  });

export async function dealershipWithKey(db: Db, key: string) {
  if (!/^[\da-f]+$/i.test(key)) {
    return undefined;
  }
  const row = await db
    .selectFrom('intakeKeys')
    .select('dealershipId')
    .where('key', '=', key.toLowerCase())
    .executeTakeFirst();
  return row?.dealershipId;
}

/** What a dealer gives a listing site; null where this server is not set up for it. */
export const intakeAddresses = (settings: Settings, key: string) => ({
  email: settings.LEAD_MAIL_DOMAIN
    ? `${key}@${settings.LEAD_MAIL_DOMAIN}`
    : null,
  url: settings.PUBLIC_URL ? `${settings.PUBLIC_URL}/intake/${key}` : null,
});
