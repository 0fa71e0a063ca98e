import { sql } from 'kysely';
import { linkIn, mailCausedBy } from '../../../test/support/mail';
import {
  addOfficeOwner,
  createOfficeVisitor,
} from '../../../test/support/office';
import { serverForTests } from '../../../test/support/testServer';
import { findUser } from '../../auth/users';
import { newSecret } from '../../secrets';

const server = serverForTests();

const invite = ({ office, base }, email, name = 'Sam') =>
  mailCausedBy(server.mailbox, email, () =>
    office.post(`${base}/staff`, { name, email, role: 'sales' }),
  );

async function accept(mail, password = newSecret()) {
  const visitor = createOfficeVisitor(server.url);
  await visitor.get('/office/sign-in');
  return (
    await visitor.post(linkIn(mail).pathname, {
      name: 'Samira Ortiz',
      password,
    })
  ).status;
}

const logIn = (email, password) =>
  server.anonymous.post('/auth/login', { email, password });

test('an invited person sets a password from a link that only they see, once', async () => {
  const host = await addOfficeOwner(server);
  const [email, password] = ['sam@example.com', newSecret()];
  const mail = await invite(host, email);
  const { origin, pathname } = linkIn(mail);
  const token = pathname.split('/').at(-1);
  expect(origin).toBe('https://lotlight.test');
  // Mail filters open links; that must not use one up.
  expect((await server.anonymous.get(pathname)).status).toBe(200);

  expect(await accept(mail, 'too short')).toBe(400);
  expect(
    (
      await Promise.all([accept(mail, password), accept(mail, password)])
    ).sort(),
  ).toEqual([303, 404]);
  expect(await accept(mail)).toBe(404);

  expect((await logIn(email, password)).body.user.displayName).toBe(
    'Samira Ortiz',
  );
  const log = (await host.office.get(`${host.base}/log`)).body;
  expect(log).toContain('Signed in to the app with a password');
  expect(log + server.logLines.join()).not.toContain(token);
});

test('inviting someone who works elsewhere gives no power over their account', async () => {
  const elsewhere = await server.addMember('owner');
  const { email, password } = elsewhere.user;
  const mail = await invite(await addOfficeOwner(server), email, 'Renamed');

  expect(mail).not.toContain('http');
  expect((await logIn(email, password)).body.user.displayName).toBe(
    elsewhere.user.displayName,
  );
  const { items } = (await elsewhere.get('/me/memberships')).body;
  expect(items.map(({ role }) => role).sort()).toEqual(['owner', 'sales']);
});

test.each([
  [
    'withdrawn',
    ({ office, base }, user) => office.post(`${base}/staff/${user.id}/remove`),
  ],
  [
    'expired',
    () =>
      server.db
        .updateTable('invitations')
        .set({ expiresAt: sql`expires_at - interval '7 days 2 hours'` })
        .execute(),
  ],
  [
    'overtaken',
    async (_, user) =>
      accept(await invite(await addOfficeOwner(server), user.email)),
  ],
])('a link that was %s sets no password', async (fate, befall) => {
  const host = await addOfficeOwner(server);
  const email = `${fate}@example.com`;
  const mail = await invite(host, email);
  await befall(host, await findUser(server.db, email));
  expect(await accept(mail)).toBe(404);
});

test('an invitation can be sent again', async () => {
  const host = await addOfficeOwner(server);
  const email = 'again@example.com';
  await invite(host, email);
  const { id } = await findUser(server.db, email);
  const mail = await mailCausedBy(server.mailbox, email, () =>
    host.office.post(`${host.base}/staff/${id}/invitation`),
  );
  expect(await accept(mail)).toBe(303);
});

test('inviting a colleague leaves their role, and keeps what was typed', async () => {
  const { owner, office, base } = await addOfficeOwner(server);
  const { status, body } = await office.post(`${base}/staff`, {
    name: 'Typed Name',
    email: owner.user.email.toUpperCase(),
    role: 'sales',
  });
  expect(status).toBe(400);
  expect(body).toContain('already on the staff');
  expect(body).toContain('value="Typed Name"');
});

describe('when mail cannot be sent', () => {
  const mute = serverForTests({ SMTP_URL: '' });

  test('the owner is told, on the page that sends it again', async () => {
    const { office, base } = await addOfficeOwner(mute);
    const { location } = await office.post(`${base}/staff`, {
      name: 'Sam',
      email: 'sam@example.com',
      role: 'sales',
    });
    expect((await office.get(location)).body).toMatch(
      /has no invitation yet.*Send it again/s,
    );
  });
});
