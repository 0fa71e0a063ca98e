import { sql } from 'kysely';
import { LIMITS, RATES } from '@lotlight/domain/limits';
import { eventually } from '../../../test/support/eventually';
import { codeIn, mailCausedBy } from '../../../test/support/mail';
import { signInToOffice } from '../../../test/support/office';
import { serverForTests } from '../../../test/support/testServer';
import { newSecret } from '../../secrets';

const server = serverForTests({ TRUST_PROXY: 'loopback' });

const ask = (email, headers?) =>
  server.anonymous.post('/auth/forgot-password', { email }, headers);
const codeFor = async ({ email }) =>
  codeIn(await mailCausedBy(server.mailbox, email, () => ask(email)));
const reset = ({ email }, code, password = newSecret()) =>
  server.anonymous.post('/auth/reset-password', { email, code, password });
const logInStatus = async (email, password) =>
  (await server.anonymous.post('/auth/login', { email, password })).status;

const WRONG_CODE = {
  status: 400,
  body: { fields: { code: 'That code is wrong or has expired' } },
};

describe('a forgotten password', () => {
  test('is replaced with a mailed code, which ends every other session', async () => {
    const phone = await server.addMember('owner');
    const { user } = phone;
    const office = await signInToOffice(server.url, user);
    const [code, password] = [await codeFor(user), newSecret()];

    const { body } = await reset(
      user,
      ` ${code.slice(0, 4)} ${code.slice(4)} `,
      password,
    );

    expect(
      (await phone.get('/me', { authorization: `Bearer ${body.sessionToken}` }))
        .status,
    ).toBe(200);
    expect((await phone.get('/me')).status).toBe(401);
    expect((await office.get('/office')).location).toBe('/office/sign-in');
    expect(await logInStatus(user.email, user.password)).toBe(401);
    expect(await logInStatus(user.email, password)).toBe(200);
    expect(server.logLines.join()).not.toContain(code);
  });

  test('lifts the block that wrong guesses at it caused', async () => {
    const user = await server.addUser();
    const password = newSecret();
    await Promise.all(
      Array.from({ length: 10 }, () => logInStatus(user.email, password)),
    );
    expect(await logInStatus(user.email, password)).toBe(429);
    await reset(user, await codeFor(user), password);
    expect(await logInStatus(user.email, password)).toBe(200);
  });

  test('takes a code once, even when it is sent several times at once', async () => {
    const user = await server.addUser();
    const code = await codeFor(user);
    const answers = await Promise.all([1, 2, 3].map(() => reset(user, code)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test("refuses another account's, a replaced and an expired code", async () => {
    const user = await server.addUser();
    const [replaced, latest] = [await codeFor(user), await codeFor(user)];
    expect(await reset(await server.addUser(), latest)).toMatchObject(
      WRONG_CODE,
    );
    expect(await reset(user, replaced)).toMatchObject(WRONG_CODE);
    await server.db
      .updateTable('mailedCodes')
      .set({ expiresAt: sql`expires_at - interval '15 minutes'` })
      .execute();
    expect(await reset(user, latest)).toMatchObject(WRONG_CODE);
  });

  test.each([
    [LIMITS.mailedCodeTries - 1, 200],
    [LIMITS.mailedCodeTries, 400],
  ])(
    'after %i wrong codes, answers the right one with %i',
    async (tries, status) => {
      const user = await server.addUser();
      const code = await codeFor(user);
      await Promise.all(Array.from({ length: tries }, () => reset(user, '0')));
      expect((await reset(user, code)).status).toBe(status);
    },
  );

  test('keeps the code when the new password is too short', async () => {
    const user = await server.addUser();
    const code = await codeFor(user);
    expect((await reset(user, code, 'too short')).body.fields).toEqual({
      password: 'Use at least 12 characters',
    });
    expect((await reset(user, code)).status).toBe(200);
  });

  test('answers an unknown address as a known one, and mails nothing', async () => {
    const email = 'nobody@example.com';
    expect(await ask(email)).toMatchObject({ status: 204, body: '' });
    await eventually(async () => {
      const jobs =
        await sql`select from graphile_worker.jobs where task_identifier = 'mail_reset_code'`.execute(
          server.db,
        );
      expect(jobs.rows).toEqual([]);
    });
    expect(server.mailbox.messages.map(({ to }) => to)).not.toContain(email);
    expect(await reset({ email }, '0')).toMatchObject(WRONG_CODE);
  });

  test("limits a stranger's requests without using up the user's", async () => {
    const { email } = await server.addUser();
    const answers = await Promise.all(
      Array.from({ length: 20 }, () =>
        ask(email, { 'x-forwarded-for': '192.0.2.1' }),
      ),
    );
    expect(answers.filter(({ status }) => status === 204)).toHaveLength(
      RATES.mailedCodes.count,
    );
    expect((await ask(email)).status).toBe(204);
  });
});

describe('changing a password', () => {
  test('keeps this session and ends the others', async () => {
    const phone = await server.addMember('sales');
    const { user } = phone;
    const tablet = await server.addMember('sales', { user });
    const password = `caf\u00e9 ${newSecret()}`;

    expect(
      (
        await phone.post('/me/password', {
          currentPassword: user.password,
          password,
        })
      ).status,
    ).toBe(204);

    expect((await phone.get('/me')).status).toBe(200);
    expect((await tablet.get('/me')).status).toBe(401);
    expect(await logInStatus(user.email, password.normalize('NFD'))).toBe(200);
  });

  test('needs the current one, and limits guesses at it', async () => {
    const phone = await server.addMember('sales');
    const guess = () =>
      phone.post('/me/password', {
        currentPassword: 'a wrong guess',
        password: newSecret(),
      });
    for (let n = 0; n < RATES.wrongPasswords.count; n++) {
      expect((await guess()).body.fields).toEqual({
        currentPassword: "That isn't your current password",
      });
    }
    expect((await guess()).status).toBe(429);
  });
});

describe('on a server that cannot send mail', () => {
  const mute = serverForTests({ SMTP_URL: '' });

  test('asking for a code says so, to known and unknown addresses alike', async () => {
    for (const email of [(await mute.addUser()).email, 'nobody@example.com']) {
      expect(
        await mute.anonymous.post('/auth/forgot-password', { email }),
      ).toMatchObject({
        status: 503,
        body: { message: expect.stringContaining('email') },
      });
    }
  });
});
