import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS } from '@lotlight/domain/limits';
import { alertJob } from '../../server/alerts/jobs';
import { intakeOf } from '../leads/intake';
import { adf } from '../leads/messages';
import { eventually } from '../support/eventually';
import { watchLive } from '../support/live';
import { mailCausedBy } from '../support/mail';
import { addOfficeOwner } from '../support/office';
import { startTestServer } from '../support/testServer';
import { startLink } from './support/link';
import { lockVehicleRow } from './support/locks';

jest.mock('@lotlight/domain/live', () => ({ LIVE_HEARTBEAT_SECONDS: 3 }));

const UNAVAILABLE = {
  status: 503,
  body: {
    code: 'unavailable',
    message: expect.stringContaining("can't reach its database"),
  },
};

let server, link, directUrl, owner, car;
beforeEach(async () => {
  jest.replaceProperty(LIMITS, 'silentDatabaseSeconds', 1);
  jest.replaceProperty(LIMITS, 'idleTransactionSeconds', 3);
  server = await startTestServer(async ({ DATABASE_URL }) => {
    directUrl = DATABASE_URL;
    link = await startLink(DATABASE_URL);
    return { DATABASE_URL: link.url };
  });
  owner = await server.addMember();
  car = await owner.addVehicle();
});
afterEach(async () => {
  await server.close();
  link.close();
  jest.restoreAllMocks();
});

const reprice = () => owner.patch(`/vehicles/${car.id}`, { priceCents: 100 });
const untilOk = request =>
  eventually(async () => expect((await request()).status).toBe(200), 40_000);

async function expectFullService() {
  const stream = await watchLive(server.url, owner);
  const intake = await intakeOf(server, owner);
  let id;
  await mailCausedBy(
    server.mailbox,
    owner.user.email,
    async () => ([id] = await intake.send(adf())),
  );
  await stream.hears([{ topic: 'leads', id }]);
}

test('cut off, every route answers 503; back, requests, alerts and live updates resume', async () => {
  const { office } = await addOfficeOwner(server);
  const intake = await intakeOf(server, owner);
  const stream = await watchLive(server.url, owner);
  const lock = await lockVehicleRow(directUrl, car);
  const inFlight = reprice();
  await lock.waitForBlockedQueries();

  link.cut();
  await lock.release();
  const { email, password } = owner.user;
  const answers = await Promise.all([
    inFlight,
    owner.get('/health'),
    owner.get('/vehicles'),
    owner.get('/live'),
    owner.post('/auth/login', { email, password }),
    intake.post(adf()),
  ]);
  expect(answers).toMatchObject(answers.map(() => UNAVAILABLE));
  expect(await office.get('/office')).toMatchObject({
    status: 503,
    body: expect.stringContaining('Back in a moment'),
  });
  await stream.ended;

  link.restore();
  expect((await owner.get(`/vehicles/${car.id}`)).body).toEqual(car);
  await expectFullService();
});

test('frozen, requests are refused instead of left hanging; back, everything resumes', async () => {
  const stream = await watchLive(server.url, owner);
  link.freeze();
  const answers = await Promise.all([
    ...Array.from({ length: 30 }, () => owner.get('/health')),
    ...Array.from({ length: 30 }, reprice),
  ]);
  expect(answers).toMatchObject(answers.map(() => UNAVAILABLE));
  expect(server.logLines.join()).toContain('the database stopped answering');
  await stream.ended;

  link.restore();
  await untilOk(reprice);
  await expectFullService();
});

test('after a failover, a write that was stranded halfway fails, and its locks are freed', async () => {
  const lock = await lockVehicleRow(directUrl, car);
  const stranded = reprice();
  await lock.waitForBlockedQueries();
  link.freeze();
  link.restore();
  await lock.release();

  expect(await stranded).toMatchObject(UNAVAILABLE);
  await untilOk(reprice);
});

test('a statement that is only slow is left to finish', async () => {
  const lock = await lockVehicleRow(directUrl, car);
  const waiting = reprice();
  await lock.waitForBlockedQueries();
  await sleep(LIMITS.silentDatabaseSeconds * 3_000);
  await lock.release();
  expect((await waiting).status).toBe(200);
});

test('a job that loses the database halfway is run again once it is back', async () => {
  jest.replaceProperty(LIMITS, 'silentWorkerSeconds', 2);
  const job = new EventEmitter();
  const { run } = alertJob;
  jest.spyOn(alertJob, 'run').mockImplementationOnce(async (...args) => {
    job.emit('started');
    await once(job, 'cut');
    return run(...args);
  });
  const intake = await intakeOf(server, owner);
  await Promise.all([once(job, 'started'), intake.send(adf())]);

  await mailCausedBy(server.mailbox, owner.user.email, async () => {
    link.cut();
    job.emit('cut');
    await eventually(() =>
      expect(server.logLines.join()).toContain('job queue unreachable'),
    );
    link.restore();
  });
  expect(server.mailbox.messages).toHaveLength(1);
});
