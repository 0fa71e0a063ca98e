import { meets } from '@lotlight/domain/access';
import { clockIn, todayIn } from '@lotlight/domain/calendar';
import { forbidden, notFound } from '@lotlight/domain/errors';
import { accountRoutes, signedOut } from './accountRoutes';
import { dashboardRoute } from './dashboardRoute';
import { leadRoutes } from './leadRoutes';
import { vehicleRoutes } from './vehicleRoutes';

const ROUTES = [
  ...accountRoutes,
  ...vehicleRoutes,
  ...leadRoutes,
  dashboardRoute,
];

function admit(state, access, headers) {
  if (access === 'public') {
    return {};
  }
  const session = [...state.sessions].find(
    open => headers.get('authorization') === `Bearer ${open.sessionToken}`,
  );
  if (!session) {
    throw signedOut();
  }
  const { user } = session;
  if (access === 'signedIn') {
    return { session, user };
  }
  const membership = user.memberships.find(
    ({ dealership }) => dealership.id === headers.get('x-dealership-id'),
  );
  if (!membership || !meets(membership, access)) {
    throw forbidden();
  }
  const { id, timeZone } = membership.dealership;
  return {
    ...membership,
    user,
    lot: state.lots.get(id),
    clock: clockIn(timeZone),
    today: todayIn(timeZone),
  };
}

/** Answers one request as the server would, or throws its `Refusal`. */
export async function dispatch(fake, state, { line, headers, query, body }) {
  const found = ROUTES.find(({ pattern }) => pattern.test(line));
  if (!found) {
    throw notFound('Route');
  }
  const call = {
    fake,
    state,
    params: found.pattern.exec(line).groups,
    ...admit(state, found.access, headers),
  };
  const answer = () =>
    found.answer(call, line.startsWith('GET') ? query : body);
  if (!found.creates) {
    const data = await answer();
    return { status: data ? 200 : 204, data };
  }
  const key = headers.get('idempotency-key');
  const scope = [call.user.id, call.dealership.id, line, key].join();
  return {
    status: 201,
    data: key ? (state.made[scope] ??= answer()) : answer(),
  };
}
