import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { leadKeys } from '../services/cache/leadCache';
import { dashboardKey } from './useDashboard';
import { useMembership } from './useMembership';

/** Evicts cached data when the user loses the permission to read it. */
export function useCacheEviction() {
  const queryClient = useQueryClient();
  const { permissions } = useMembership();
  const previous = useRef(permissions);
  useEffect(() => {
    if (previous.current.workLeads && !permissions.workLeads) {
      queryClient.removeQueries({ queryKey: leadKeys.all });
      // The dashboard's recent activity includes buyers' names.
      void queryClient.resetQueries({ queryKey: dashboardKey });
    }
    if (previous.current.viewDashboard && !permissions.viewDashboard) {
      queryClient.removeQueries({ queryKey: dashboardKey });
    }
    previous.current = permissions;
  }, [permissions, queryClient]);
}
