import { createHmac } from 'node:crypto';
import type { Session } from '@lotlight/domain/account';
import { LIMITS } from '@lotlight/domain/limits';
import type { Db } from '../db/connect';
import { digest, newSecret } from '../secrets';
import { after, NOW } from './expiry';

type Tokens = Omit<Session, 'user'>;

const toSessionColumns = (tokens: Tokens) => ({
  tokenHash: digest(tokens.sessionToken),
  tokenExpiresAt: after(LIMITS.sessionTokenHours, 'hours'),
  refreshHash: digest(tokens.refreshToken),
  expiresAt: after(LIMITS.idleSessionDays, 'days'),
});

export async function openSession(db: Db, userId: string): Promise<Tokens> {
  const tokens = { sessionToken: newSecret(), refreshToken: newSecret() };
  await db
    .insertInto('sessions')
    .values({ userId, ...toSessionColumns(tokens) })
    .execute();
  return tokens;
}

// Derived, so that a repeated request gets the same pair though only hashes are kept.
function deriveNextTokens(refreshToken: string, salt: string): Tokens {
  const derive = (use: string) =>
    createHmac('sha256', refreshToken)
      .update(`${use} ${salt}`)
      .digest('base64url');
  return { sessionToken: derive('session'), refreshToken: derive('refresh') };
}

const lockSessionOf = (trx: Db, refreshHash: Buffer) =>
  trx
    .selectFrom('sessions')
    .select(['id', 'userId', 'refreshHash', 'rotationSalt'])
    .where(
      'id',
      '=',
      trx
        .selectFrom('sessions')
        .select('id')
        .where('refreshHash', '=', refreshHash)
        .unionAll(
          trx
            .selectFrom('spentRefreshTokens')
            .select('sessionId as id')
            .where('refreshHash', '=', refreshHash),
        ),
    )
    .where('expiresAt', '>', NOW)
    .forUpdate()
    .executeTakeFirst();

/**
 * Trades a refresh token for the next pair. A phone that lost the answer may ask
 * again until that pair is first used; any later reuse ends the session.
 */
export const rotateSession = (db: Db, refreshToken: string) =>
  db.transaction().execute(async trx => {
    const refreshHash = digest(refreshToken);
    const session = await lockSessionOf(trx, refreshHash);
    if (!session) {
      return undefined;
    }
    const { id, userId } = session;

    if (session.refreshHash.equals(refreshHash)) {
      const rotationSalt = newSecret();
      const tokens = deriveNextTokens(refreshToken, rotationSalt);
      const next = { ...toSessionColumns(tokens), rotationSalt };
      await trx
        .updateTable('sessions')
        .set(next)
        .where('id', '=', id)
        .execute();
      await trx
        .insertInto('spentRefreshTokens')
        .values({ refreshHash, sessionId: id, expiresAt: next.expiresAt })
        .execute();
      return { userId, tokens };
    }

    if (session.rotationSalt) {
      const tokens = deriveNextTokens(refreshToken, session.rotationSalt);
      if (session.refreshHash.equals(digest(tokens.refreshToken))) {
        // The retry can come days later, when the undelivered token has expired.
        await trx
          .updateTable('sessions')
          .set(toSessionColumns(tokens))
          .where('id', '=', id)
          .execute();
        return { userId, tokens };
      }
    }
    await endSession(trx, id);
    return undefined;
  });

export async function endSession(db: Db, sessionId: string) {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

/** Signs a user out of the app and the office everywhere, but for one session. */
export async function endOtherSessions(
  db: Db,
  userId: string,
  keptId: string | null,
) {
  for (const table of ['sessions', 'officeSessions'] as const) {
    await db
      .deleteFrom(table)
      .where('userId', '=', userId)
      .where('id', 'is distinct from', keptId)
      .execute();
  }
}
