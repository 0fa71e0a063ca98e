import type { AxiosRequestConfig } from 'axios';
import { useSession } from '../../stores/session';
import type { SessionKeeper } from '../session/sessionKeeper';
import { getAuthorizationHeader } from '../session/tokens';
import { cancellation, hasStatus } from './ApiError';
import type { HttpClient } from './client';

export interface RequestOptions extends Omit<AxiosRequestConfig, 'headers'> {
  headers?: Record<string, string>;
  idempotencyKey?: string;
}

interface ApiScope {
  http: HttpClient;
  keeper: SessionKeeper;
  dealershipId: string | null;
  /** False once the user or the dealership is another. */
  isCurrent: () => boolean;
  onForbidden: (refusal: unknown) => void;
}

export type Api = ReturnType<typeof createApi>;

/** The server, as one user at one dealership. */
export function createApi({
  http,
  keeper,
  dealershipId,
  isCurrent,
  onForbidden,
}: ApiScope) {
  const currentSession = () =>
    isCurrent() ? useSession.getState().session : null;

  function headers(): Record<string, string> {
    const session = currentSession();
    return {
      ...(session && getAuthorizationHeader(session)),
      ...(dealershipId && { 'X-Dealership-Id': dealershipId }),
    };
  }

  function assertCurrent() {
    if (!isCurrent()) {
      throw cancellation();
    }
  }

  async function request<Body>(
    options: RequestOptions,
    refreshed = false,
  ): Promise<Body> {
    assertCurrent();
    const { idempotencyKey, ...config } = options;
    const sentToken = currentSession()?.sessionToken;
    try {
      return await http
        .send<Body>({
          ...config,
          headers: {
            ...config.headers,
            ...headers(),
            ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
          },
        })
        .finally(assertCurrent);
    } catch (error) {
      if (hasStatus(error, 403) && dealershipId) {
        onForbidden(error);
      }
      if (!hasStatus(error, 401) || !sentToken) {
        throw error;
      }
      // Otherwise another request has renewed the token since this one left.
      if (sentToken === currentSession()?.sessionToken) {
        await (refreshed ? keeper.expire() : keeper.refresh());
      }
      return request(options, true);
    }
  }

  const withoutBody =
    (method: string) =>
    <Body = void>(url: string, options?: RequestOptions) =>
      request<Body>({ ...options, method, url });
  const withBody =
    (method: string) =>
    <Body = void>(url: string, data: unknown = {}, options?: RequestOptions) =>
      request<Body>({ ...options, method, url, data });

  return {
    get: withoutBody('GET'),
    delete: withoutBody('DELETE'),
    post: withBody('POST'),
    put: withBody('PUT'),
    patch: withBody('PATCH'),
    // For what loads without axios, such as images.
    url: http.url,
    headers,
    refreshSession: keeper.refresh,
  };
}
