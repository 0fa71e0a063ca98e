import { freePort } from '../../dev/listen';
import { spawnServer } from '../../test/support/processes';
import { readSettings } from '../settings';

const DATABASE_URL = 'postgres://localhost/lotlight';

test('needs only the database, and takes an empty setting as unset', () => {
  const settings = readSettings({ DATABASE_URL, PORT: '', SMTP_URL: '' });
  expect(settings).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
  expect(settings.TRUST_PROXY).toBeUndefined();
});

test.each([
  ['true', ['loopback', 'linklocal', 'uniquelocal']],
  ['false', []],
  ['10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
])('TRUST_PROXY=%s trusts %j', (TRUST_PROXY, expected) => {
  expect(readSettings({ DATABASE_URL, TRUST_PROXY }).TRUST_PROXY).toEqual(
    expected,
  );
});

test.each([
  [{ DATABASE_URL: undefined }, 'DATABASE_URL: Set it to'],
  [{ PORT: 'eighty' }, 'PORT'],
  [{ PUBLIC_URL: 'lotlight.example' }, 'PUBLIC_URL: Use an http'],
  [{ TRUST_PROXY: 'everyone' }, "List your proxies' addresses"],
  [
    { SMTP_URL: 'smtp://localhost', MAIL_FROM: 'a@example.com' },
    'SMTP_URL also needs PUBLIC_URL',
  ],
  [{ LEAD_SMTP_PORT: '2525' }, 'also needs LEAD_MAIL_DOMAIN'],
])('names what is wrong with %j', (environment, message) => {
  expect(() => readSettings({ DATABASE_URL, ...environment })).toThrow(message);
});

test('says in one line, without the password, what to set when PostgreSQL is away', async () => {
  const away = `postgres://app:hunter2@127.0.0.1:${await freePort()}/lotlight`;
  const { message } = await spawnServer({ DATABASE_URL: away }).catch(
    error => error,
  );
  expect(message.trim().split('\n')).toEqual([
    expect.stringMatching(/Can't reach PostgreSQL.*set DATABASE_URL/),
  ]);
  expect(message).not.toContain('hunter2');
});
