import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { digest, newSecret } from '../secrets';

export async function openSession(db: Db, userId: string) {
  const tokens = { sessionToken: newSecret(), refreshToken: newSecret() };
  await db
    .insertInto('sessions')
    .values({
      userId,
      tokenHash: digest(tokens.sessionToken),
      tokenExpiresAt: sql`now() + interval '12 hours'`,
      refreshHash: digest(tokens.refreshToken),
      expiresAt: sql`now() + interval '30 days'`,
    })
    .execute();
  return tokens;
}
