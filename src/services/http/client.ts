import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import { isUnreachable, toApiError } from './ApiError';
import { createConnectionMonitor } from './connection';

const REQUEST_TIMEOUT_MS = 20_000;
const HEALTH_TIMEOUT_MS = 8_000;

export type HttpClient = ReturnType<typeof createHttpClient>;

/** The app's one axios client. It knows nothing of who is signed in. */
export function createHttpClient(baseURL: string, adapter?: AxiosAdapter) {
  const instance = axios.create({
    baseURL,
    adapter,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
  });
  const connection = createConnectionMonitor(() =>
    instance.get('/health', { timeout: HEALTH_TIMEOUT_MS }).then(
      () => true,
      () => false,
    ),
  );

  /** Resolves to the answer's body, or rejects with an `ApiError`. */
  async function send<Body>(config: AxiosRequestConfig): Promise<Body> {
    try {
      const { data } = await instance.request<Body>(config);
      connection.suspect(true);
      return data;
    } catch (cause) {
      const error = toApiError(cause);
      if (isUnreachable(error)) {
        connection.suspect(false);
      }
      throw error;
    }
  }

  return {
    send,
    url: (path: string) => instance.getUri({ url: path }),
    watchConnection: connection.watch,
  };
}
