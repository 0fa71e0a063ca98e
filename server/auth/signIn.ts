import type { Session } from '@lotlight/domain/account';
import { Refusal } from '@lotlight/domain/errors';
import type { Db } from '../db/connect';
import { logAccountEvent } from '../dealerships/accessLog';
import { matchesHash } from './passwords';
import { openSession } from './sessions';
import { limitGuesses, type Claimant } from './throttle';
import { getUser } from './users';

export type Proof = 'a password' | 'Google' | 'a mailed code';

/** Opens the app or the office to a user, in the transaction that proved who they are. */
export type Admit<T> = (trx: Db, userId: string, proof: Proof) => Promise<T>;

export const admitToApp: Admit<Session> = async (trx, userId, proof) => {
  await logAccountEvent(trx, userId, `Signed in to the app with ${proof}`);
  return {
    ...(await openSession(trx, userId)),
    user: await getUser(trx, userId),
  };
};

export type Credentials = Claimant & { password: string };

/** Does `work` if the password is right and stays so. Gives nothing if it is wrong. */
export async function withPassword<T>(
  db: Db,
  credentials: Credentials,
  work: (trx: Db, userId: string) => Promise<T>,
): Promise<T | undefined> {
  const passwordHash = await limitGuesses(db, credentials, async () => {
    const user = await db
      .selectFrom('users')
      .select('passwordHash')
      .where('email', '=', credentials.email)
      .executeTakeFirst();
    const stored = user?.passwordHash;
    return (await matchesHash(stored, credentials.password))
      ? stored
      : undefined;
  });
  if (!passwordHash) {
    return undefined;
  }
  return db.transaction().execute(async trx => {
    // A password that was replaced while it was being checked opens nothing.
    const user = await trx
      .selectFrom('users')
      .select('id')
      .where('email', '=', credentials.email)
      .where('passwordHash', '=', passwordHash)
      .forNoKeyUpdate()
      .executeTakeFirst();
    return user && work(trx, user.id);
  });
}

export async function signInWithPassword<T>(
  db: Db,
  credentials: Credentials,
  admit: Admit<T>,
): Promise<T> {
  const admitted = await withPassword(db, credentials, (trx, userId) =>
    admit(trx, userId, 'a password'),
  );
  if (admitted === undefined) {
    throw new Refusal('wrong_credentials', 'Wrong email or password');
  }
  return admitted;
}
