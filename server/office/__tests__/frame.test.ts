import { sql } from 'kysely';
import { buildOfficeAssets } from '../../../scripts/officeAssets';
import { colors, fonts } from '../../../src/constants/theme';
import {
  addOfficeOwner,
  createOfficeVisitor,
  signInToOffice,
} from '../../../test/support/office';
import { serverForTests } from '../../../test/support/testServer';
import { logAccess } from '../../dealerships/accessLog';

const server = serverForTests();

const sessionCookieOf = ({ answer }) =>
  answer.headers
    .getSetCookie()
    .find(line => line.startsWith('lotlight_office'));

describe('signing in', () => {
  test('leads to the one dealership, or to a choice among those owned', async () => {
    const { owner, office, base } = await addOfficeOwner(server);
    const { user } = owner;
    const managed = await server.addMember('manager', { user });
    expect((await office.get('/office')).location).toBe(`${base}/staff`);

    const second = await server.addMember('owner', { user });
    const { body } = await office.get('/office');
    expect(body).toContain(owner.dealership.id);
    expect(body).toContain(second.dealership.id);
    expect(body).not.toContain(managed.dealership.id);
  });

  test('sets a cookie that scripts, other sites and plain HTTP never get', async () => {
    const { office } = await addOfficeOwner(server);
    expect(sessionCookieOf(office).split('; ').slice(1).sort()).toEqual([
      'HttpOnly',
      'Path=/office',
      'SameSite=Lax',
      'Secure',
    ]);
  });

  test('keeps the address, and not the password, after a mistake', async () => {
    const { email } = await server.addUser();
    const { answer } = await signInToOffice(server.url, {
      email,
      password: 'a-wrong-guess',
    });
    expect(answer.status).toBe(401);
    expect(answer.body).toContain(`value="${email}"`);
    expect(answer.body).not.toContain('a-wrong-guess');
  });

  test('turns away someone who owns nothing', async () => {
    const office = await signInToOffice(
      server.url,
      (await server.addMember('manager')).user,
    );
    expect(office.answer.status).toBe(403);
    expect(sessionCookieOf(office)).toBeUndefined();
  });

  test("does not mix the office's sessions with the app's", async () => {
    const { owner, office } = await addOfficeOwner(server);
    const authorization = `Bearer ${office.cookies.get('lotlight_office')}`;
    expect((await owner.get('/me', { authorization })).status).toBe(401);
    office.cookies.set('lotlight_office', owner.tokens.sessionToken);
    expect((await office.get('/office')).location).toBe('/office/sign-in');
  });

  test.each([
    ['signing out', office => office.post('/office/sign-out')],
    [
      'twelve hours',
      () =>
        server.db
          .updateTable('officeSessions')
          .set({ expiresAt: sql`expires_at - interval '12 hours 1 second'` })
          .execute(),
    ],
  ])('ends on the server after %s', async (_, end) => {
    const { office } = await addOfficeOwner(server);
    const token = office.cookies.get('lotlight_office');
    await end(office);
    office.cookies.set('lotlight_office', token);
    expect((await office.get('/office')).location).toBe('/office/sign-in');
  });
});

test('a post without its own token, or from another site, changes nothing', async () => {
  const { office, base } = await addOfficeOwner(server);
  const other = await addOfficeOwner(server);
  const person = { name: 'Sam', email: 'forged@example.com', role: 'owner' };
  for (const [fields, headers] of [
    [{ _csrf: '' }],
    [{ _csrf: other.office.csrfToken }],
    [{}, { 'sec-fetch-site': 'cross-site' }],
    [{}, { 'sec-fetch-site': 'same-site' }],
  ]) {
    expect(
      (await office.post(`${base}/staff`, { ...person, ...fields }, headers))
        .status,
    ).toBe(403);
  }
  expect((await office.get(`${base}/staff`)).body).not.toContain(person.email);
  expect(
    (
      await createOfficeVisitor(server.url).post(
        '/office/sign-in',
        other.owner.user,
      )
    ).status,
  ).toBe(403);
});

test('an upload needs the token too', async () => {
  const { office, base } = await addOfficeOwner(server);
  const form = new FormData();
  form.set('file', new Blob(['Year,Make,Model']), 'lot.csv');
  const statusWith = async headers =>
    (await office.send('POST', `${base}/import`, form, headers)).status;
  expect(await statusWith({})).toBeGreaterThanOrEqual(400);
  expect(await statusWith({ 'csrf-token': office.csrfToken })).toBe(200);
});

test("people's text stays text on every page", async () => {
  const name = `"><b>Bold & Sons`;
  const dealership = await server.addDealership({ name });
  const { office, base } = await addOfficeOwner(server, { dealership });
  const { user } = await server.addMember('sales', {
    dealership,
    user: await server.addUser({ displayName: name }),
  });
  await office.post(`${base}/staff/${user.id}`, { role: 'manager' });

  const pages = [await office.post(`${base}/staff`, { name, email: name })];
  for (const path of [
    '/staff',
    `/staff/${user.id}`,
    `/staff/${user.id}/remove`,
    '/dealership',
    '/log',
  ]) {
    pages.push(await office.get(base + path));
  }
  for (const { body, headers } of pages) {
    expect(body).toContain('&quot;&gt;&lt;b&gt;Bold &amp; Sons');
    expect(body).not.toContain('<b>');
    expect(headers.get('content-security-policy')).toMatch(
      /^default-src 'self';(?!.*unsafe)/,
    );
  }
});

test('the access log pages through one kind of event, at one dealership', async () => {
  const { office, base, dealership } = await addOfficeOwner(server);
  const elsewhere = await server.addDealership();
  const details = Array.from({ length: 35 }, (_, n) => `Export-${n}`);
  for (const detail of details) {
    await logAccess(server.db, {
      dealershipId: dealership.id,
      event: 'export',
      detail,
    });
    await logAccess(server.db, {
      dealershipId: elsewhere.id,
      event: 'export',
      detail,
    });
  }
  const first = (await office.get(`${base}/log?event=export`)).body;
  const older = /href="([^"]*before[^"]*)"/
    .exec(first)[1]
    .replace('&amp;', '&');
  const second = (await office.get(older)).body;
  expect((first + second).match(/Export-\d+|Signed in to/g)).toEqual(
    details.reverse(),
  );
  expect(second).not.toContain('before=');
  expect((await office.get(`${base}/log?event=sign_in`)).body).toContain(
    'Signed in to the office with a password',
  );
});

test("the style sheet carries the app's theme and fonts, and every variable that it uses", async () => {
  await buildOfficeAssets();
  const { body: sheet } = await server.anonymous.get(
    '/office/assets/office.css',
  );
  expect(sheet).toContain(`--color-accent: ${colors.accent}`);
  expect(
    sheet
      .match(/(?<=var\()--[\w-]+(?=\))/g)
      .filter(name => !sheet.includes(`${name}:`)),
  ).toEqual([]);
  expect(
    (await server.anonymous.get(`/office/assets/${fonts.bold}.ttf`)).status,
  ).toBe(200);
  expect(
    (await server.anonymous.get('/office/assets/missing.css')).status,
  ).toBe(404);
  expect(
    (await server.anonymous.get('/office/assets/..%2Fmain.js')).status,
  ).toBe(400);
});

test('the privacy notice is served without a session or a cookie', async () => {
  const { status, headers, body } = await server.anonymous.get('/privacy');

  expect(status).toBe(200);
  expect(body).toContain('<h1>Privacy</h1>');
  expect(headers.getSetCookie()).toEqual([]);
});
