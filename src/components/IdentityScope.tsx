import { NO_PERMISSION } from '@lotlight/domain/errors';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { ApiContext } from '../hooks/useApi';
import { membershipsKey } from '../hooks/useMemberships';
import { useSessionKeeper } from '../hooks/useSessionKeeper';
import { createPersistOptions } from '../services/cache/persister';
import { createQueryClient } from '../services/cache/queryClient';
import { createApi } from '../services/http/api';
import { hasCode } from '../services/http/ApiError';
import type { HttpClient } from '../services/http/client';
import type { SessionKeeper } from '../services/session/sessionKeeper';
import { useDealerships } from '../stores/dealerships';
import { cancelDialog } from '../stores/dialog';
import { currentIdentity } from '../stores/identity';
import { useSession } from '../stores/session';
import { toast } from '../utils/toast';

interface IdentityScopeProps {
  http: HttpClient;
  children: ReactNode;
}

/**
 * Mounts its children afresh, with an empty cache and their own API, for each
 * session and dealership. Nothing of one can show in the next.
 */
export function IdentityScope(props: IdentityScopeProps) {
  const generation = useSession(state => state.generation);
  const dealershipId = useDealerships(state => state.activeId);
  return <Scope key={`${generation}:${dealershipId}`} {...props} />;
}

function Scope({ http, children }: IdentityScopeProps) {
  const keeper = useSessionKeeper();
  const [{ api, queryClient, persistOptions }] = useState(() =>
    openScope(http, keeper),
  );
  useEffect(
    () => () => {
      cancelDialog();
      // After the screens' own clean-up, which would start the cache's timers again.
      void Promise.resolve().then(() => queryClient.clear());
    },
    [queryClient],
  );
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={() => {
        // Saved answers show at once, but are always asked for again.
        void queryClient.invalidateQueries({ refetchType: 'none' });
      }}
    >
      <ApiContext value={api}>{children}</ApiContext>
    </PersistQueryClientProvider>
  );
}

function openScope(http: HttpClient, keeper: SessionKeeper) {
  const { userId, dealershipId, isCurrent } = currentIdentity();
  const queryClient = createQueryClient();
  const onForbidden = (refusal: unknown) => {
    if (hasCode(refusal, 'forbidden')) {
      toast.error(NO_PERMISSION);
    }
    void queryClient.invalidateQueries({ queryKey: membershipsKey });
  };
  return {
    queryClient,
    api: createApi({ http, keeper, dealershipId, isCurrent, onForbidden }),
    persistOptions: createPersistOptions(
      `${userId}:${dealershipId}`,
      () => dealershipId !== null && isCurrent(),
    ),
  };
}
