import { createFakeApi } from '..';
import { serverForTests } from '../../support/testServer';

/** Runs the same tests on the fake and on the real server, so that they cannot drift. */
export function describeBothApis(tests) {
  describe('the fake', () => {
    tests(createFakeApi());
  });
  describe('the server', () => {
    tests(serverForTests());
  });
}

export const refusal = (status, code, details = {}) => ({
  status,
  body: { code, ...details },
});
