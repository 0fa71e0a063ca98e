import { sql } from 'kysely';
import { LIMITS, RATES } from '@lotlight/domain/limits';
import { createClient } from '../../../test/support/client';
import { spawnServer } from '../../../test/support/processes';
import { serverForTests } from '../../../test/support/testServer';
import { networkOf } from '../network';
import { inTurn } from '../throttle';

jest.setTimeout(180_000);

const server = serverForTests({ TRUST_PROXY: 'loopback' });

const logIn = (
  { email, password = 'a wrong guess' },
  ip,
  client = server.anonymous,
) => client.post('/auth/login', { email, password }, { 'x-forwarded-for': ip });
const statusOf = async (...attempt) => (await logIn(...attempt)).status;
const atOnce = async (count, attempt) =>
  (
    await Promise.all(Array.from({ length: count }, (_, n) => attempt(n)))
  ).sort();
const times = (count, status) => Array(count).fill(status);

test.each([
  ['an account', () => server.addUser()],
  ['an unknown address', () => ({ email: 'nobody@example.com' })],
])(
  '%s takes ten wrong passwords from one address, even at once',
  async (_, make) => {
    const { email } = await make();
    expect(await atOnce(15, () => statusOf({ email }, '192.0.2.1'))).toEqual([
      ...times(10, 401),
      ...times(5, 429),
    ]);
  },
);

test('the block covers one account at one address, for 15 minutes', async () => {
  const [user, colleague] = [await server.addUser(), await server.addUser()];
  await atOnce(10, () => statusOf({ email: user.email }, '192.0.2.2'));

  const blocked = await logIn(user, '192.0.2.2');
  expect(blocked).toMatchObject({ status: 429, body: { code: 'too_many' } });
  expect(Number(blocked.headers.get('retry-after'))).toBeGreaterThan(600);
  expect(await statusOf(colleague, '192.0.2.2')).toBe(200);
  expect(await statusOf(user, '192.0.2.3')).toBe(200);

  await server.db
    .updateTable('rateWindows')
    .set({ endsAt: sql`ends_at - interval '15 minutes'` })
    .execute();
  expect(await statusOf(user, '192.0.2.2')).toBe(200);
});

test('right passwords are not counted, and forgive the typos before them', async () => {
  const user = await server.addUser();
  const typos = () =>
    atOnce(9, () => statusOf({ email: user.email }, '192.0.2.4'));
  await typos();
  expect(await atOnce(20, () => statusOf(user, '192.0.2.4'))).toEqual(
    times(20, 200),
  );
  expect(await typos()).toEqual(times(9, 401));
});

test('guessing at one account from many addresses gets two tries each, and its user still gets in', async () => {
  const user = await server.addUser();
  const { email } = user;
  await atOnce(RATES.wrongPasswordsPerAccount.count, n =>
    statusOf({ email }, `198.51.100.${n}`),
  );
  expect(await atOnce(4, () => statusOf({ email }, '198.51.100.200'))).toEqual([
    401, 401, 429, 429,
  ]);
  expect(await statusOf(user, '198.51.100.201')).toBe(200);
});

test("guessing at many accounts from a shop's address is paced, and its staff still get in", async () => {
  const shop = '203.0.113.7';
  const [regular, newcomer] = [await server.addUser(), await server.addUser()];
  const guess = n => statusOf({ email: `guess${n}@example.com` }, shop);
  await logIn(regular, shop);
  await atOnce(RATES.wrongPasswordsPerNetwork.count, guess);

  const [guesses, staff] = await Promise.all([
    atOnce(30, guess),
    atOnce(5, () => statusOf(regular, shop)),
  ]);
  expect(guesses.filter(status => status === 429).length).toBeGreaterThan(15);
  expect(staff).toEqual(times(5, 200));
  expect(await statusOf(newcomer, shop)).toBe(200);
});

test('blocked guesses take no place in the queue for hashing, which is bounded', async () => {
  const guess = () => statusOf({ email: 'flooded@example.com' }, '192.0.2.5');
  await atOnce(11, guess);
  let release;
  const held = new Promise(resolve => (release = resolve));
  const turns = [inTurn(() => held)];
  try {
    expect(await guess()).toBe(429);

    turns.push(...times(LIMITS.waitingSignIns).map(() => inTurn(() => held)));
    expect(await statusOf({ email: 'late@example.com' }, '192.0.2.6')).toBe(
      429,
    );
  } finally {
    release();
    await Promise.all(turns);
  }
});

test('instances share the count, and one that trusts no proxy ignores its header', async () => {
  const other = await spawnServer({
    ...server.environment,
    PORT: undefined,
    TRUST_PROXY: '',
  });
  try {
    const user = await server.addUser();
    await atOnce(10, () => statusOf({ email: user.email }, '127.0.0.1'));
    expect(await statusOf(user, '192.0.2.9', createClient(other.url))).toBe(
      429,
    );
  } finally {
    await other.stop();
  }
});

test('an IPv6 line counts as one sender, and an IPv4 address has one spelling', () => {
  expect(networkOf('2001:db8:0:1::1')).toBe(networkOf('2001:0DB8:0:1:aaaa::2'));
  expect(networkOf('2001:db8:0:1::1')).not.toBe(networkOf('2001:db8:0:2::1'));
  expect(networkOf('::ffff:192.0.2.1')).toBe(networkOf('192.0.2.1'));
  expect(networkOf('::ffff:192.0.2.1')).not.toBe(networkOf('::ffff:192.0.2.2'));
});
