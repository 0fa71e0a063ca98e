import { onlineManager, QueryClient } from '@tanstack/react-query';
import { hasCode, isUnreachable } from '../http/ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Allows the answer onto the device's plain storage. Never a buyer's details. */
      persist?: boolean;
      /** Fields that are saved with these values in place of their own. */
      blankOnDevice?: Record<string, unknown>;
    };
  }
}

const FRESH_MS = 30_000;
const KEPT_MS = 24 * 60 * 60 * 1000;

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // 'always' fails while offline. The default would wait, and replay writes.
      mutations: { networkMode: 'always', gcTime: 0 },
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        staleTime: FRESH_MS,
        gcTime: KEPT_MS,
        retry: (failures, error) =>
          failures === 0 &&
          onlineManager.isOnline() &&
          (isUnreachable(error) || hasCode(error, 'unavailable')),
      },
    },
  });
