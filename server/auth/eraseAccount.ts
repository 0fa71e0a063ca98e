import { Refusal } from '@lotlight/domain/errors';
import type { Db } from '../db/connect';
import { listMemberships } from '../staff/queries';

const CREDENTIAL_TABLES = [
  'sessions',
  'officeSessions',
  'invitations',
  'googleGrants',
] as const;

/** Anonymizes the row of `userId`, which history still references, and deletes its credentials. */
export const eraseAccount = (db: Db, userId: string) =>
  db.transaction().execute(async trx => {
    // Updated first: the row lock waits for a grant in progress, so the check below sees it.
    await trx
      .updateTable('users')
      .set({
        email: `${userId}@erased.invalid`,
        displayName: 'Former staff member',
        passwordHash: null,
        googleSub: null,
      })
      .where('id', '=', userId)
      .execute();
    const [membership] = await listMemberships(trx, userId);
    if (membership) {
      const { name, id } = membership.dealership;
      throw new Refusal(
        'conflict',
        `Revoke their access to ${name} (${id}) first`,
      );
    }
    for (const table of CREDENTIAL_TABLES) {
      await trx.deleteFrom(table).where('userId', '=', userId).execute();
    }
  });
