import { sql } from 'kysely';
import { startGoogle } from '../../../dev/standIns/google';
import { codeIn } from '../../../test/support/mail';
import { serverForTests } from '../../../test/support/testServer';
import { newSecret } from '../../secrets';
import { challengeOf } from '../google/grants';
import { findUser } from '../users';

const APP = 'com.lotlight.app://sign-in';

let google;
const server = serverForTests(
  async () => (google = await startGoogle()).settings,
);
afterEach(() => {
  google.claims = {};
});
afterAll(() => google.close());

const start = (verifier, returnTo = APP, api = server) =>
  api.anonymous.get(
    `/auth/google/start?${new URLSearchParams({ challenge: challengeOf(verifier), returnTo })}`,
  );

/** Plays the browser, and gives what it carries back to the app. */
async function visitGoogle(choice) {
  const verifier = newSecret();
  const atGoogle = (await start(verifier)).headers.get('location');
  const answer = await fetch(`${atGoogle}&${new URLSearchParams(choice)}`, {
    redirect: 'manual',
  });
  const { pathname, search } = new URL(answer.headers.get('location'));
  const callback = pathname + search;
  const link = (await server.anonymous.get(callback)).headers.get('location');
  return {
    link,
    callback,
    verifier,
    code: new URL(link).searchParams.get('code'),
  };
}

const exchange = ({ code, verifier }, confirmation?) =>
  server.anonymous.post('/auth/google/exchange', {
    code,
    verifier,
    confirmation,
  });

test('the browser is sent to Google with state, nonce and PKCE', async () => {
  const { searchParams } = new URL(
    (await start(newSecret())).headers.get('location'),
  );
  expect(Object.fromEntries(searchParams)).toMatchObject({
    redirect_uri: 'https://lotlight.test/auth/google/callback',
    state: expect.stringMatching(/.{43}/),
    nonce: expect.stringMatching(/.{43}/),
    code_challenge_method: 'S256',
  });
});

test('a vouched address signs its user in, with a code that works once and only for its verifier', async () => {
  const { id, email } = await server.addUser();
  const trip = await visitGoogle({ email: email.toUpperCase() });
  expect(trip.link).toBe(`${APP}?code=${trip.code}`);

  expect((await exchange({ ...trip, verifier: newSecret() })).status).toBe(401);
  const answers = await Promise.all([exchange(trip), exchange(trip)]);
  expect(answers.sort((a, b) => a.status - b.status)).toMatchObject([
    { status: 200, body: { user: { id, providers: ['password', 'google'] } } },
    { status: 401 },
  ]);
  expect((await server.anonymous.get(trip.callback)).body).toContain(
    'This sign-in is over',
  );
  expect(server.logLines.join()).not.toContain(trip.code);
});

test('a code expires', async () => {
  const trip = await visitGoogle({ email: (await server.addUser()).email });
  await server.db
    .updateTable('googleGrants')
    .set({ expiresAt: sql`expires_at - interval '2 minutes'` })
    .execute();
  expect((await exchange(trip)).status).toBe(401);
});

test('an unknown address is refused, and no user is made', async () => {
  const email = 'stranger@example.com';
  expect((await visitGoogle({ email })).link).toBe(
    `${APP}?error=unknown_account`,
  );
  expect(await findUser(server.db, email)).toBeUndefined();
});

test('cancelling returns to the app', async () => {
  expect((await visitGoogle({ email: '', cancel: '' })).link).toBe(
    `${APP}?error=cancelled`,
  );
});

test('an address that Google does not vouch for is confirmed once, by a mailed code', async () => {
  const { email } = await server.addUser();
  const trip = await visitGoogle({ email, unvouched: 'on' });
  const mail = server.mailbox.messages.find(({ to }) => to === email);
  expect(trip.link).toMatch(/&confirm=1$/);

  for (const wrong of [undefined, '0']) {
    expect((await exchange(trip, wrong)).body.fields).toHaveProperty(
      'confirmation',
    );
  }
  expect((await findUser(server.db, email)).providers).toEqual(['password']);
  expect((await exchange(trip, codeIn(mail.text))).status).toBe(200);
  expect(
    (await exchange(await visitGoogle({ email, unvouched: 'on' }))).status,
  ).toBe(200);
});

test.each([
  ['lotlight.test@gmail.com', { hd: undefined }, false],
  ['lookalike@gmail.com.example', { hd: undefined }, true],
  ['unverified@example.com', { email_verified: false }, true],
])('%s with %j needs confirming: %s', async (email, claims, needsIt) => {
  await server.addUser({ email });
  google.claims = claims;
  expect((await visitGoogle({ email })).link.endsWith('&confirm=1')).toBe(
    needsIt,
  );
});

test('once linked, a user follows the Google account and not its address', async () => {
  const [user, other] = [await server.addUser(), await server.addUser()];
  google.claims = { sub: 'first holder' };
  await exchange(await visitGoogle({ email: user.email }));
  expect(
    (await exchange(await visitGoogle({ email: other.email }))).body.user.id,
  ).toBe(user.id);

  google.claims = { sub: 'next holder of the address' };
  expect((await visitGoogle({ email: user.email })).link).toBe(
    `${APP}?error=unknown_account`,
  );
});

test.each([
  { nonce: 'another' },
  { aud: 'another' },
  { iss: 'another' },
  { exp: 1 },
])('an ID token with %j is refused', async claims => {
  google.claims = claims;
  expect(
    (await visitGoogle({ email: (await server.addUser()).email })).link,
  ).toBe(`${APP}?error=failed`);
});

test.each([
  'https://elsewhere.test/open/sign-in',
  'https://lotlight.test.elsewhere.test/open/sign-in',
  `${APP}/more`,
  'other.app://sign-in',
])('a sign-in cannot return to %s', async returnTo => {
  const { status, headers } = await start(newSecret(), returnTo);
  expect([status, headers.get('location')]).toEqual([400, null]);
});

describe('without Google', () => {
  const unset = serverForTests();
  const cutOff = serverForTests(async () => {
    const stopped = await startGoogle();
    await stopped.close();
    return stopped.settings;
  });

  test.each([
    ['unavailable', unset],
    ['failed', cutOff],
  ])('the browser returns to the app with "%s"', async (error, api) => {
    expect((await start(newSecret(), APP, api)).headers.get('location')).toBe(
      `${APP}?error=${error}`,
    );
  });
});
