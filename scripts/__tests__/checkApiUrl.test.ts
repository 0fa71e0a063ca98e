import { spawnSync } from 'node:child_process';

const check = address =>
  spawnSync(process.execPath, [require.resolve('../checkApiUrl'), address], {
    encoding: 'utf8',
  });

it.each(['https://lotlight.example.com', 'https://example.com:8443/lot/'])(
  'lets a release be built for %s',
  address => {
    expect(check(address).status).toBe(0);
  },
);

it.each([
  '',
  'https://',
  'http://lotlight.example.com',
  'lotlight.example.com',
  'https://robin:secret@example.com',
  'https://example.com/?key=secret',
  'https://example.com/"',
])('stops a release build for "%s"', address => {
  const { status, stderr } = check(address);
  expect(status).toBe(1);
  expect(stderr).toContain('LOTLIGHT_API_URL');
  expect(stderr).not.toContain('secret');
});
