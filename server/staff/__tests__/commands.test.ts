import { runAdmin } from '../../../test/support/processes';
import { serverForTests } from '../../../test/support/testServer';
import { getUser } from '../../auth/users';
import { newSecret } from '../../secrets';

jest.setTimeout(240_000);

const server = serverForTests();

const run = (line, input?, settings = {}) =>
  runAdmin(
    { ...server.environment, ...settings },
    [...line.split(' '), '--json'],
    input,
  );
const admin = async (line, input?) =>
  JSON.parse((await run(line, input)).stdout);

test('an operator adds a dealership and a user, then grants and revokes access', async () => {
  const password = ` ${newSecret()}`;
  const dealership = await admin(
    'dealership add --name Northgate --currency cad --time-zone america/toronto --distance-unit KM',
  );
  const user = await admin(
    'user add --email Ada@Example.com --name Ada --password-stdin',
    `${password}\n`,
  );
  const member = `--email ada@example.com --dealership ${dealership.id}`;
  await admin(`member grant ${member} --role manager`);

  const { body: session } = await server.anonymous.post('/auth/login', {
    email: 'ada@example.com',
    password,
  });
  const memberships = async () =>
    (
      await server.anonymous.get('/me/memberships', {
        authorization: `Bearer ${session.sessionToken}`,
      })
    ).body.items;
  expect(session.user.id).toBe(user.id);
  expect(await memberships()).toMatchObject([
    {
      role: 'manager',
      dealership: {
        id: dealership.id,
        currency: 'CAD',
        timeZone: 'America/Toronto',
        distanceUnit: 'km',
      },
    },
  ]);
  const { passwordHash } = await server.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', user.id)
    .executeTakeFirst();
  expect(passwordHash).toMatch(/^\$argon2id\$/);

  await admin(`member revoke ${member}`);
  expect(await memberships()).toEqual([]);
});

test('a user without a password is invited, or not added at all', async () => {
  const line = 'user add --email ben@example.com --name Ben';
  expect(await run(line, '', { SMTP_URL: '' })).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('SMTP_URL'),
  });
  expect(await admin(line)).toEqual({ id: expect.any(String) });
  expect(server.mailbox.messages).toMatchObject([
    {
      to: 'ben@example.com',
      text: expect.stringContaining('https://lotlight.test/office/invitation/'),
    },
  ]);
});

test("set-password replaces a user's password and ends their sessions", async () => {
  const member = await server.addMember('sales');
  const { email } = member.user;
  const password = newSecret();

  await admin(`user set-password --email ${email} --password-stdin`, password);

  const login = await server.anonymous.post('/auth/login', { email, password });
  expect(login.status).toBe(200);
  expect((await member.get('/me')).status).toBe(401);
});

test("erase removes a former member's name, email and password", async () => {
  const { id, email } = await server.addUser();

  await admin(`user erase --email ${email}`);

  expect(await getUser(server.db, id)).toMatchObject({
    email: `${id}@erased.invalid`,
    displayName: 'Former staff member',
    providers: [],
  });
});

test('erase leaves the account of a current member unchanged', async () => {
  const member = await server.addMember('sales');
  const { email } = member.user;

  const { stderr } = await run(`user erase --email ${email}`);

  expect(stderr).toContain('Revoke their access to Harbor Motors');
  expect((await member.get('/me')).body.email).toBe(email);
});

test('a failure names its cause and prints nothing else', async () => {
  const { user, dealership } = await server.addMember('owner');
  for (const [line, cause] of [
    [
      'dealership add --name X --currency Dollar --time-zone UTC',
      /currency code/,
    ],
    [
      'user add --email cy@example.com --name Cy --password-stdin',
      /at least 12 characters/,
    ],
    [
      `member grant --email no@example.com --dealership ${dealership.id} --role sales`,
      /No user has/,
    ],
    [
      `member revoke --email ${user.email} --dealership ${dealership.id}`,
      /last owner/,
    ],
  ]) {
    expect(await run(line, 'short')).toEqual({
      code: 1,
      stdout: '',
      stderr: expect.stringMatching(cause),
    });
  }
});
