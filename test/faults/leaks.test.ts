import { freePort } from '../../dev/listen';
import { startStandIns } from '../../dev/standIns';
import { alertJob } from '../../server/alerts/jobs';
import { challengeOf } from '../../server/auth/google/grants';
import { newSecret } from '../../server/secrets';
import { intakeOf } from '../leads/intake';
import { adf } from '../leads/messages';
import { createClient } from '../support/client';
import { eventually } from '../support/eventually';
import { codeIn, linkIn, mailCausedBy } from '../support/mail';
import { addOfficeOwner } from '../support/office';
import { runAdmin } from '../support/processes';
import { serverForTests } from '../support/testServer';
import { startLink } from './support/link';

const BUYER = {
  buyerName: 'Ottoline Quarrie',
  buyerEmail: 'quarrie@example.com',
  buyerPhone: '512-555-0147',
  message: 'Quarrie needs credit',
};
const INQUIRY = adf({
  name: `<name>${BUYER.buyerName}</name>`,
  email: BUYER.buyerEmail,
  comments: BUYER.message,
});

let standIns;
const secrets = ['Ottoline', 'Quarrie', 'quarrie', '555-0147'];
function secret(value) {
  expect(value).toMatch(/.{6}/);
  secrets.push(value);
  return value;
}

const server = serverForTests(async () => {
  standIns = await startStandIns();
  secret(standIns.settings.GOOGLE_CLIENT_SECRET);
  return {
    ...standIns.settings,
    AI_API_KEY: secret(newSecret()),
    LEAD_SMTP_PORT: String(await freePort()),
    LEAD_MAIL_DOMAIN: 'leads.lotlight.test',
    LOG_LEVEL: 'debug',
  };
});
afterAll(() => standIns.close());

const logged = () => server.logLines.map(line => JSON.parse(line));

function expectNoLeak(refusals) {
  expect(refusals.filter(({ status }) => status < 400)).toEqual([]);
  const texts = [
    ...server.logLines,
    ...refusals.map(({ body }) => JSON.stringify(body)),
  ];
  expect(
    texts.filter(text => secrets.some(value => text.includes(value))),
  ).toEqual([]);
}

test('signing in, in every way, leaves no password, token or code in logs or errors', async () => {
  const { owner, office, base } = await addOfficeOwner(server);
  const { anonymous } = server;
  const [email, password] = [
    secret(owner.user.email),
    secret(owner.user.password),
  ];
  office.cookies.forEach(secret);
  const { body: session } = await anonymous.post('/auth/login', {
    email,
    password,
  });
  await anonymous.post('/auth/refresh', {
    refreshToken: secret(session.refreshToken),
  });

  const invitee = {
    email: secret('newhire@example.com'),
    name: 'Sam',
    role: 'sales',
  };
  const { pathname } = linkIn(
    await mailCausedBy(standIns.mailbox, invitee.email, () =>
      office.post(`${base}/staff`, invitee),
    ),
  );
  await office.post(secret(pathname), { name: 'Sam', password });

  const verifier = secret(newSecret());
  const next = ({ headers }) => new URL(headers.get('location'));
  const atGoogle = next(
    await anonymous.get(
      `/auth/google/start?challenge=${challengeOf(verifier)}&returnTo=com.lotlight.app://sign-in`,
    ),
  );
  const callback = next(
    await fetch(`${atGoogle}&email=${email}`, { redirect: 'manual' }),
  );
  ['code', 'state'].forEach(name => secret(callback.searchParams.get(name)));
  const grant = next(
    await anonymous.get(callback.pathname + callback.search),
  ).searchParams.get('code');
  await anonymous.post('/auth/google/exchange', {
    code: secret(grant),
    verifier,
  });

  const code = secret(
    codeIn(
      await mailCausedBy(standIns.mailbox, email, () =>
        anonymous.post('/auth/forgot-password', { email }),
      ),
    ),
  );
  const reset = { email, code, password: secret(newSecret()) };
  expect((await anonymous.post('/auth/reset-password', reset)).status).toBe(
    200,
  );

  expectNoLeak([
    await anonymous.post('/auth/reset-password', reset),
    await anonymous.post('/auth/login', { email, password }),
    await anonymous.post('/auth/login', {
      email: password,
      password: [password],
    }),
    await anonymous.post('/auth/login', `{"password": ${password}}`, {
      'content-type': 'application/json',
    }),
    await anonymous.post('/auth/refresh', session),
    await createClient(server.url, {
      authorization: `Bearer ${secret(session.sessionToken)}`,
    }).get('/me'),
  ]);
});

test("lead work leaves no buyer's detail or key in logs or errors", async () => {
  const owner = await server.addMember();
  const intake = await intakeOf(server, owner);
  await intake.mail({ text: INQUIRY });
  const lead = await owner.addLead(BUYER);
  expect((await owner.get('/leads?q=Quarrie')).body.items).not.toEqual([]);
  await owner.post(`/dealerships/${owner.dealership.id}/ai-consent`, {
    accepted: true,
  });
  standIns.ai.behaviour = 'fail';

  expectNoLeak([
    await owner.post('/ai/description', {
      specs: {},
      features: [],
      mileage: 1,
      exteriorColor: 'Red',
      interiorColor: '',
    }),
    await owner.patch(`/leads/${lead.id}`, {
      buyerEmail: BUYER.buyerName,
      status: BUYER.message,
    }),
    await owner.get(`/intake/${secret(intake.key)}`),
    await owner.post(`/intake/${intake.key}%ff`, INQUIRY),
    await owner.post(`/intake/${intake.key.repeat(9)}`, INQUIRY),
    await intake.post(''),
  ]);
  expect(logged()).toContainEqual(
    expect.objectContaining({ route: '/intake/:key', status: 400 }),
  );
});

test('a failure that quotes a buyer is logged by its code and place, under the id that the user sees', async () => {
  const owner = await server.addMember();
  const intake = await intakeOf(server, owner);
  const { pool } = server.context;
  await pool.query(
    'alter table leads add constraint broken check (buyer_name::integer > 0) not valid',
  );
  const failed = await owner.post('/leads', BUYER);
  const deferred = await intake
    .mail({ text: INQUIRY })
    .catch(error => ({ status: error.responseCode, body: error.response }));
  await pool.query('alter table leads drop constraint broken');

  expectNoLeak([failed, deferred]);
  const { err } = logged().find(
    line => line.err && failed.body.message.includes(line.reqId),
  );
  expect(err).toMatchObject({ type: 'DatabaseError', code: '22P02' });
  expect(err.frames.join()).toContain('server/leads/');
});

test('a job that fails on a buyer is logged by its name', async () => {
  jest
    .spyOn(alertJob, 'run')
    .mockRejectedValueOnce(new Error(`No mailbox\n    at ${BUYER.buyerEmail}`));
  await (await intakeOf(server, await server.addMember())).send(INQUIRY);
  await eventually(() =>
    expect(logged()).toContainEqual(
      expect.objectContaining({ job: alertJob.name }),
    ),
  );
  expectNoLeak([]);
});

test('a fault in the set-up is logged in its own words', async () => {
  const { pool } = server.context;
  await pool.query('alter table rate_windows rename to mislaid');
  await server.anonymous.post('/auth/forgot-password', {
    email: BUYER.buyerEmail,
  });
  await pool.query('alter table mislaid rename to rate_windows');
  expect(logged().map(({ err }) => err?.message)).toContain(
    'relation "rate_windows" does not exist',
  );
});

test('a command that cannot reach the database does not print its password', async () => {
  const link = await startLink(server.environment.DATABASE_URL);
  link.cut();
  const address = Object.assign(new URL(link.url), {
    password: secret(newSecret()),
  });
  const { code, stderr } = await runAdmin({ DATABASE_URL: address.href }, [
    'backup',
    'create',
    server.environment.PHOTO_DIR,
  ]).finally(link.close);
  expect(code).toBe(1);
  expect(stderr).toContain("Can't reach PostgreSQL");
  expect(stderr).not.toContain(address.password);
});
