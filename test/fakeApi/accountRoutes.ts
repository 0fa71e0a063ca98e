import { randomUUID } from 'node:crypto';
import {
  loginSchema,
  refreshSchema,
  userChangesSchema,
  userSchema,
} from '@lotlight/domain/account';
import { aiConsentSchema } from '@lotlight/domain/description';
import { Refusal } from '@lotlight/domain/errors';
import { pageFrom, route } from './routing';

export const signedOut = () =>
  new Refusal('unauthenticated', 'Sign in to continue');

export function openSession(state, user) {
  const tokens = { sessionToken: randomUUID(), refreshToken: randomUUID() };
  state.sessions.add({ ...tokens, user });
  return { ...tokens, user: userSchema.parse(user) };
}

export const accountRoutes = [
  route('GET /health', { access: 'public' }, () => ({ status: 'ok' })),

  route(
    'POST /auth/login',
    { access: 'public', input: loginSchema },
    ({ state }, { email, password }) => {
      const user = state.users.find(
        known => known.email === email && known.password === password,
      );
      if (!user) {
        throw new Refusal('wrong_credentials', 'Wrong email or password');
      }
      return openSession(state, user);
    },
  ),

  route(
    'POST /auth/refresh',
    { access: 'public', input: refreshSchema },
    ({ state }, { refreshToken }) => {
      const session = [...state.sessions].find(
        open => open.refreshToken === refreshToken,
      );
      if (!state.sessions.delete(session)) {
        throw signedOut();
      }
      return openSession(state, session.user);
    },
  ),

  route('POST /auth/logout', { access: 'signedIn' }, ({ state, session }) => {
    state.sessions.delete(session);
  }),

  route('GET /me', { access: 'signedIn' }, ({ user }) =>
    userSchema.parse(user),
  ),

  route(
    'PATCH /me',
    { access: 'signedIn', input: userChangesSchema },
    ({ user }, changes) => userSchema.parse(Object.assign(user, changes)),
  ),

  route('GET /me/memberships', { access: 'signedIn' }, ({ user }) =>
    pageFrom(user.memberships),
  ),

  route(
    'POST /dealerships/:id/ai-consent',
    { access: 'editVehicles', input: aiConsentSchema },
    ({ dealership, user, clock }, { accepted }) =>
      Object.assign(dealership, {
        aiConsent: accepted
          ? { acceptedBy: user.id, acceptedAt: clock.now }
          : null,
      }),
  ),

  // Stays open and says nothing.
  route('GET /live', { access: 'member' }, () => new Promise(() => {})),
];
