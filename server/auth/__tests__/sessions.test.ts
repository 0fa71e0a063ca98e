import { sql } from 'kysely';
import { serverForTests } from '../../../test/support/testServer';
import { pruneSessionsAndCodes } from '../expiry';

const server = serverForTests();

const logIn = ({ email, password }) =>
  server.anonymous.post('/auth/login', { email, password });
const refresh = ({ refreshToken }) =>
  server.anonymous.post('/auth/refresh', { refreshToken });
const bearer = ({ sessionToken }) => ({
  authorization: `Bearer ${sessionToken}`,
});
const statusWith = async tokens =>
  (await server.anonymous.get('/me', bearer(tokens))).status;
const newSession = async () => (await logIn(await server.addUser())).body;
const expire = (session, column) =>
  server.db
    .updateTable('sessions')
    .set({ [column]: sql`now() - interval '1 second'` })
    .where('userId', '=', session.user.id)
    .execute();

describe('signing in', () => {
  test('takes the address as people type it', async () => {
    const user = await server.addUser();
    const { status, body } = await logIn({
      ...user,
      email: ` ${user.email.toUpperCase()} `,
    });
    expect(status).toBe(200);
    expect(body.user).toEqual({
      id: user.id,
      email: user.email,
      displayName: user.displayName,
      providers: ['password'],
      leadAlerts: true,
    });
    expect(await statusWith(body)).toBe(200);
  });

  test('answers alike for a wrong password, no password and no account', async () => {
    const users = [
      await server.addUser(),
      await server.addUser({ passwordHash: null }),
      { email: 'nobody@example.com' },
    ];
    for (const { email } of users) {
      expect(
        await logIn({ email, password: 'not the password' }),
      ).toMatchObject({
        status: 401,
        body: { code: 'wrong_credentials', message: 'Wrong email or password' },
      });
    }
  });

  test('leaves no token or password in the database or the log', async () => {
    const user = await server.addUser();
    const first = (await logIn(user)).body;
    const second = (await refresh(first)).body;
    const rows = await server.db.selectFrom('sessions').selectAll().execute();
    const kept = rows.flatMap(Object.values).join() + server.logLines.join();
    for (const secret of [
      user.password,
      first.sessionToken,
      first.refreshToken,
      second.sessionToken,
      second.refreshToken,
    ]) {
      expect(kept).not.toContain(secret);
    }
  });

  test('lists memberships by name', async () => {
    const { user, get } = await server.addMember('sales');
    const dealership = await server.addDealership({ name: 'alder Auto' });
    await server.addMember('manager', {
      user,
      dealership,
      permissions: { workLeads: false },
    });
    expect((await get('/me/memberships')).body).toMatchObject({
      items: [
        {
          dealership: {
            id: dealership.id,
            currency: 'USD',
            distanceUnit: 'mi',
            aiConsent: null,
          },
          role: 'manager',
          permissions: {
            editVehicles: true,
            managePhotos: false,
            workLeads: false,
            viewDashboard: true,
          },
        },
        { dealership: { name: 'Harbor Motors' }, role: 'sales' },
      ],
      nextCursor: null,
    });
  });

  test('a user turns their lead alerts off', async () => {
    const member = await server.addMember('sales');
    await member.patch('/me', {
      leadAlerts: false,
      email: 'other@example.com',
    });
    expect((await member.get('/me')).body).toMatchObject({
      leadAlerts: false,
      email: member.user.email,
    });
  });
});

describe('refreshing', () => {
  test('replaces an expired session token', async () => {
    const first = await newSession();
    await expire(first, 'tokenExpiresAt');
    expect(await statusWith(first)).toBe(401);
    const second = (await refresh(first)).body;
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect(await statusWith(second)).toBe(200);
    expect(await statusWith(first)).toBe(401);
  });

  test('gives every repeat the same answer until that is used', async () => {
    const first = await newSession();
    const answers = await Promise.all(
      Array.from({ length: 8 }, () => refresh(first)),
    );
    const { body } = await refresh(first);
    expect(answers.map(answer => answer.body)).toEqual(Array(8).fill(body));
    expect(await statusWith(body)).toBe(200);
  });

  test('a retry after the undelivered session token expired returns a valid one', async () => {
    const first = await newSession();
    await refresh(first);
    await expire(first, 'tokenExpiresAt');

    const retried = (await refresh(first)).body;

    expect(await statusWith(retried)).toBe(200);
  });

  test('ends the session on reuse after the new session token was used', async () => {
    const first = await newSession();
    const second = (await refresh(first)).body;
    await statusWith(second);
    expect((await refresh(first)).status).toBe(401);
    expect(await statusWith(second)).toBe(401);
    expect((await refresh(second)).status).toBe(401);
  });

  test('ends the session on reuse after the new refresh token was used', async () => {
    const first = await newSession();
    const third = (await refresh((await refresh(first)).body)).body;
    expect((await refresh(first)).status).toBe(401);
    expect(await statusWith(third)).toBe(401);
  });

  test('takes neither token for the other', async () => {
    const session = await newSession();
    expect((await refresh({ refreshToken: session.sessionToken })).status).toBe(
      401,
    );
    expect(await statusWith({ sessionToken: session.refreshToken })).toBe(401);
    expect(await statusWith(session)).toBe(200);
  });

  test('refuses an idle session, which is then pruned', async () => {
    const [idle, active] = [await newSession(), await newSession()];
    await expire(idle, 'expiresAt');
    expect((await refresh(idle)).status).toBe(401);
    await pruneSessionsAndCodes(server.db);
    const left = await server.db
      .selectFrom('sessions')
      .select('userId')
      .where('userId', 'in', [idle.user.id, active.user.id])
      .execute();
    expect(left).toEqual([{ userId: active.user.id }]);
  });
});

test('signing out ends that session only', async () => {
  const user = await server.addUser();
  const [phone, tablet] = [(await logIn(user)).body, (await logIn(user)).body];
  expect(
    (await server.anonymous.post('/auth/logout', undefined, bearer(phone)))
      .status,
  ).toBe(204);
  expect(await statusWith(phone)).toBe(401);
  expect((await refresh(phone)).status).toBe(401);
  expect(await statusWith(tablet)).toBe(200);
});
