import { randomUUID } from 'node:crypto';
import { URL } from 'node:url';
import axios, { AxiosError } from 'axios';
import { defaultPermissions } from '@lotlight/domain/access';
import { forbidden, Refusal } from '@lotlight/domain/errors';
import { clientOver } from '../support/client';
import { openSession, signedOut } from './accountRoutes';
import { dispatch } from './dispatch';

const FAULTS = {
  401: signedOut(),
  403: forbidden(),
  409: new Refusal('conflict', 'Someone else changed this first'),
};

/** The API in memory, as an axios adapter to put beneath the app's real client. */
export function createFakeApi() {
  const state = { users: [], sessions: new Set(), lots: new Map(), made: {} };
  const faults = [];

  const fake = {
    adapter,
    addDealership,
    addUser,
    addMember,
    anonymous: clientWith({}),
    /** Every request so far, as `{line: 'GET /vehicles', headers, query, body}`. */
    requests: [],
    delayMs: 0,
    /** What the catalog knows, by VIN. */
    vinSpecs: {},
    /** What the AI provider writes; with none it fails. */
    description: null,
    /** Answers matching lines with 401, 403, 409, 'network' or a given `Refusal`. */
    fail(fault, { matching = /./, times = Infinity } = {}) {
      faults.push({ fault: FAULTS[fault] ?? fault, matching, times });
    },
    recover() {
      faults.length = 0;
    },
  };

  async function respond(request) {
    fake.requests.push(request);
    if (fake.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, fake.delayMs));
    }
    const planned = faults.find(
      ({ matching, times }) => times > 0 && matching.test(request.line),
    );
    if (planned) {
      planned.times--;
      throw planned.fault;
    }
    return dispatch(fake, state, request);
  }

  async function adapter(config) {
    const url = new URL(axios.getUri(config), 'https://api.lotlight.test');
    const { status, data } = await respond({
      line: `${config.method.toUpperCase()} ${url.pathname}`,
      headers: config.headers,
      query: Object.fromEntries(url.searchParams),
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    }).catch(error => {
      if (error instanceof Refusal) {
        return { status: error.status, data: error.body };
      }
      throw error === 'network'
        ? new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
        : error;
    });
    const response = {
      status,
      data: JSON.stringify(data) ?? '',
      headers: {},
      config,
    };
    if (config.validateStatus?.(status) === false) {
      throw new AxiosError(
        `Status ${status}`,
        AxiosError.ERR_BAD_REQUEST,
        config,
        {},
        response,
      );
    }
    return response;
  }

  function clientWith(baseHeaders) {
    return clientOver(async (method, url, data, headers) => {
      const response = await axios({
        adapter,
        method,
        url,
        data,
        headers: { ...baseHeaders, ...headers },
        validateStatus: null,
      });
      return { status: response.status, body: response.data };
    });
  }

  function addDealership(fields = {}) {
    const id = randomUUID();
    state.lots.set(id, {
      vehicles: new Map(),
      events: [],
      leads: [],
      activities: [],
    });
    return {
      id,
      name: 'Harbor Motors',
      currency: 'USD',
      timeZone: 'America/Chicago',
      distanceUnit: 'mi',
      aiConsent: null,
      ...fields,
    };
  }

  function addUser(fields = {}) {
    state.users.push({
      id: randomUUID(),
      email: `${randomUUID().slice(0, 13)}@example.com`,
      displayName: 'Robin Vega',
      password: randomUUID(),
      providers: ['password'],
      leadAlerts: true,
      memberships: [],
      ...fields,
    });
    return state.users.at(-1);
  }

  /** A client for a new member. Changes to its `membership` hold from the next request. */
  function addMember(
    role = 'owner',
    { dealership = addDealership(), user = addUser(), permissions } = {},
  ) {
    const membership = {
      dealership,
      role,
      permissions: { ...defaultPermissions(role), ...permissions },
    };
    user.memberships.push(membership);
    const client = clientWith({
      authorization: `Bearer ${openSession(state, user).sessionToken}`,
      'x-dealership-id': dealership.id,
    });
    return {
      ...client,
      user,
      dealership,
      membership,
      session: openSession(state, user),
    };
  }

  return fake;
}
