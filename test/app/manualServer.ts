import { randomUUID } from 'node:crypto';
import { defaultPermissions } from '@lotlight/domain/access';
import { ERROR_STATUS } from '@lotlight/domain/errors';
import { AxiosError } from 'axios';
import { createApi } from '../../src/services/http/api';
import { createHttpClient } from '../../src/services/http/client';
import { createSessionKeeper } from '../../src/services/session/sessionKeeper';
import { useDealerships } from '../../src/stores/dealerships';
import { currentIdentity } from '../../src/stores/identity';
import { createTestDevice } from '../device/testDevice';

export const settled = () => new Promise(setImmediate);

/** An axios adapter whose requests wait, so that a test decides their order. */
export function createManualServer() {
  const waiting = [];
  const adapter = config =>
    new Promise((resolve, reject) => {
      const fail = response =>
        reject(new AxiosError('Failed', undefined, config, {}, response));
      waiting.push({
        url: config.url,
        headers: config.headers,
        body: config.data && JSON.parse(config.data),
        answer: data => resolve({ status: 200, data }),
        refuse: code =>
          fail({ status: ERROR_STATUS[code], data: { code, message: code } }),
        fail,
      });
    });

  /** Takes every request that is waiting at this path. */
  async function take(url) {
    await settled();
    const taken = waiting.filter(request => request.url === url);
    taken.forEach(request => waiting.splice(waiting.indexOf(request), 1));
    return taken;
  }
  return { adapter, take };
}

export const aSession = (
  user = {
    id: randomUUID(),
    email: 'robin@example.com',
    displayName: 'Robin Vega',
    providers: ['password'],
    leadAlerts: true,
  },
) => ({ sessionToken: randomUUID(), refreshToken: randomUUID(), user });

export const aMembership = () => ({
  role: 'owner',
  permissions: defaultPermissions('owner'),
  dealership: {
    id: randomUUID(),
    name: 'Harbor Motors',
    currency: 'USD',
    timeZone: 'America/Chicago',
    distanceUnit: 'mi',
    aiConsent: null,
  },
});

/** The app's services without its screens, signed in at the first of two dealerships. */
export async function signedInServices() {
  const server = createManualServer();
  const device = createTestDevice();
  const http = createHttpClient('https://api.lotlight.test', server.adapter);
  const keeper = createSessionKeeper(http, device);
  const session = aSession();
  const memberships = [aMembership(), aMembership()];
  await keeper.begin(session);
  useDealerships.setState({
    memberships,
    activeId: memberships[0].dealership.id,
  });
  const onForbidden = jest.fn();
  const api = createApi({ http, keeper, onForbidden, ...currentIdentity() });
  return {
    server,
    device,
    http,
    keeper,
    session,
    memberships,
    api,
    onForbidden,
  };
}
