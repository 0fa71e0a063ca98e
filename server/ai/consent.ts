import { sql } from 'kysely';
import type { Member } from '../auth/identify';
import type { Db } from '../db/connect';
import { logAccess } from '../dealerships/accessLog';
import { announce } from '../live/announce';

/** Accepts or withdraws consent. Repeating the standing answer changes nothing. */
export async function setAiConsent(
  db: Db,
  { dealershipId, userId }: Member,
  accepted: boolean,
) {
  await db.transaction().execute(async trx => {
    const changed = await trx
      .updateTable('dealerships')
      .set({
        aiConsentBy: accepted ? userId : null,
        aiConsentAt: accepted ? sql`now()` : null,
      })
      .where('id', '=', dealershipId)
      .where('aiConsentAt', accepted ? 'is' : 'is not', null)
      .returning('id')
      .executeTakeFirst();
    if (changed) {
      await logAccess(trx, {
        dealershipId,
        userId,
        event: 'consent',
        detail: `${accepted ? 'Gave' : 'Withdrew'} consent to AI descriptions`,
      });
      await announce(trx, dealershipId, { topic: 'access' });
    }
  });
}
