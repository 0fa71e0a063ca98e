import { sessionSchema } from '@lotlight/domain/account';
import type { z } from 'zod';
import { hasStatus } from '../http/ApiError';
import type { HttpClient } from '../http/client';

export const tokensSchema = sessionSchema.omit({ user: true });
export type Tokens = z.infer<typeof tokensSchema>;

export const getAuthorizationHeader = ({ sessionToken }: Tokens) => ({
  Authorization: `Bearer ${sessionToken}`,
});

export const requestRefresh = async (
  http: HttpClient,
  { refreshToken }: Tokens,
) =>
  sessionSchema.parse(
    await http.send({
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken },
    }),
  );

const requestLogout = (http: HttpClient, tokens: Tokens) =>
  http.send({
    method: 'POST',
    url: '/auth/logout',
    data: {},
    headers: getAuthorizationHeader(tokens),
  });

/** Resolves to true once the server no longer has the session of `tokens`. */
export async function revokeSession(http: HttpClient, tokens: Tokens) {
  try {
    await requestLogout(http, tokens).catch(async error => {
      if (!hasStatus(error, 401)) {
        throw error;
      }
      // `sessionToken` has expired, but `refreshToken` may still be valid.
      await requestLogout(http, await requestRefresh(http, tokens));
    });
    return true;
  } catch (error) {
    return hasStatus(error, 401);
  }
}
