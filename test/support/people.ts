import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { defaultPermissions } from '@lotlight/domain/access';
import { openSession } from '../../server/auth/sessions';
import { newSecret } from '../../server/secrets';
import { createClient } from './client';

/** Makes dealerships and signed-in staff for a server at `url` on `db`. */
export function createPeople(db, url) {
  const password = newSecret();
  let passwordHash;

  const insert = (table, values) =>
    db
      .insertInto(table)
      .values(values)
      .returningAll()
      .executeTakeFirstOrThrow();

  const addDealership = (fields = {}) =>
    insert('dealerships', {
      name: 'Harbor Motors',
      currency: 'USD',
      timeZone: 'America/Chicago',
      ...fields,
    });

  async function addUser(fields = {}) {
    passwordHash ??= await hash(password);
    const user = await insert('users', {
      email: `${randomUUID().slice(0, 13)}@example.com`,
      displayName: 'Robin Vega',
      passwordHash,
      ...fields,
    });
    return { ...user, password };
  }

  /** A client for a new member, carrying its `user`, `dealership` and `tokens`. */
  async function addMember(
    role = 'owner',
    { dealership, user, permissions } = {},
  ) {
    dealership ??= await addDealership();
    user ??= await addUser();
    await insert('memberships', {
      userId: user.id,
      dealershipId: dealership.id,
      role,
      ...defaultPermissions(role),
      ...permissions,
    });
    const tokens = await openSession(db, user.id);
    const client = createClient(url, {
      authorization: `Bearer ${tokens.sessionToken}`,
      'x-dealership-id': dealership.id,
    });
    return { ...client, user, dealership, tokens };
  }

  return { addDealership, addUser, addMember, anonymous: createClient(url) };
}
