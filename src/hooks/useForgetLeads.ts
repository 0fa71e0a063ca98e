import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { usePermission } from './usePermission';

/** Drops every cached buyer when the user loses the right to work leads. */
export function useForgetLeads() {
  const queryClient = useQueryClient();
  const allowed = usePermission('workLeads');
  const wasAllowed = useRef(allowed);
  useEffect(() => {
    if (wasAllowed.current && !allowed) {
      queryClient.removeQueries({ queryKey: ['leads'] });
      void queryClient.resetQueries({ queryKey: ['dashboard'] });
    }
    wasAllowed.current = allowed;
  }, [allowed, queryClient]);
}
