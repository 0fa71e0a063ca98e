import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../stores/session';
import { useApi } from './useApi';
import { membershipsKey } from './useMemberships';
import { useOnline } from './useOnline';

/**
 * What `CachedImage` needs to load a path, or null if there is nothing to show.
 * A photo that failed is tried again with the next token or connection.
 */
export function usePhotoSource(path: string | null | undefined) {
  const api = useApi();
  const queryClient = useQueryClient();
  const headers = useSession(useShallow(() => api.headers()));
  const attempt = `${path} ${headers.Authorization} ${useOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  if (failedAttempt && failedAttempt !== attempt) {
    setFailedAttempt(undefined);
  }

  function onError() {
    setFailedAttempt(attempt);
    // An image cannot tell a 401 from other faults. This request can, and renews the token.
    void queryClient.refetchQueries(
      { queryKey: membershipsKey },
      { cancelRefetch: false },
    );
  }

  return path && !failedAttempt
    ? { uri: api.url(path), headers, onError }
    : null;
}
