import { RATES } from '@lotlight/domain/limits';
import { serverForTests } from '../../test/support/testServer';

const server = serverForTests();
const ORIGIN = { origin: 'https://elsewhere.example' };

test.each([
  ['an answer', '/health'],
  ['a refusal', '/vehicles'],
  ['an unknown route', '/nothing'],
  ['an unreadable address', '/vehicles/%ff'],
  ['an office page', '/office/sign-in'],
])(
  '%s carries the secure headers, and nothing for another origin',
  async (_, path) => {
    const headers = Object.fromEntries(
      (await server.anonymous.get(path, ORIGIN)).headers,
    );
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-security-policy': expect.stringMatching(
        /default-src '(self|none)'/,
      ),
      'referrer-policy': expect.stringMatching(/^(no-referrer|same-origin)$/),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'x-frame-options': expect.stringMatching(/^(DENY|SAMEORIGIN)$/),
      'x-request-id': expect.any(String),
    });
    expect(Object.keys(headers).join()).not.toMatch(
      /access-control|x-powered-by/,
    );
  },
);

test("another origin's preflight is refused", async () => {
  const { status, headers } = await server.anonymous.send(
    'OPTIONS',
    '/vehicles',
    undefined,
    {
      ...ORIGIN,
      'access-control-request-method': 'POST',
    },
  );
  expect([status, headers.get('access-control-allow-origin')]).toEqual([
    404,
    null,
  ]);
});

describe.each([
  ['no proxy is set', undefined, 429],
  ['another proxy is set', '192.0.2.0/24', 429],
  ['the sender is the proxy', 'true', 204],
])('when %s', (_, TRUST_PROXY, status) => {
  const behind = serverForTests({ TRUST_PROXY });

  test(`a second X-Forwarded-For past a network's limit gets ${status}`, async () => {
    jest.replaceProperty(RATES, 'recoveriesPerNetwork', {
      count: 1,
      seconds: 900,
    });
    const askFrom = address =>
      behind.anonymous.post(
        '/auth/forgot-password',
        { email: 'sam@example.com' },
        { 'x-forwarded-for': address },
      );
    expect((await askFrom('203.0.113.1')).status).toBe(204);
    expect((await askFrom('203.0.113.2')).status).toBe(status);
  });
});
