import { sql } from 'kysely';
import type { NewUser, User } from '@lotlight/domain/account';
import { Refusal } from '@lotlight/domain/errors';
import type { Db } from '../db/connect';
import { hashPassword } from './passwords';

const providers = sql<User['providers']>`array_remove(array[
  case when password_hash is not null then 'password' end,
  case when google_sub is not null then 'google' end], null)`.as('providers');

export const USER_COLUMNS = [
  'id',
  'email',
  'displayName',
  'leadAlerts',
  providers,
] as const;

/** Whether someone was invited and has yet to choose a way to sign in. */
export const isNewcomer = (user: User) => user.providers.length === 0;

export const getUser = (db: Db, id: string): Promise<User> =>
  db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

export const findUser = (db: Db, email: string): Promise<User | undefined> =>
  db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('email', '=', email)
    .executeTakeFirst();

export async function addUser(
  db: Db,
  { email, name, password }: NewUser & { password?: string },
): Promise<User> {
  const passwordHash = password ? await hashPassword(password) : null;
  return db
    .insertInto('users')
    .values({ email, displayName: name, passwordHash })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow(
      () => new Refusal('conflict', `${email} already has an account`),
    );
}

/** An account that exists stays exactly as it is, its name included. */
export const findOrAddUser = (
  db: Db,
  { email, name }: NewUser,
): Promise<User> =>
  db
    .insertInto('users')
    .values({ email, displayName: name })
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();

export const changeUser = (
  db: Db,
  id: string,
  changes: Pick<User, 'leadAlerts'>,
): Promise<User> =>
  db
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
