import { useQuery } from '@tanstack/react-query';
import { accountText } from '../constants/text/account';
import { listMemberships } from '../services/account';
import {
  membershipAt,
  selectActiveMembership,
  setMemberships,
  useDealerships,
} from '../stores/dealerships';
import { toast } from '../utils/toast';
import { useApi } from './useApi';

export const membershipsKey = ['memberships'] as const;

/** Keeps the dealerships store in step with the server. */
export function useMembershipsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: membershipsKey,
    refetchOnWindowFocus: 'always',
    queryFn: async ({ signal }) => {
      const memberships = await listMemberships(api, signal);
      const active = selectActiveMembership(
        useDealerships.getState(),
      )?.dealership;
      if (active && !membershipAt(memberships, active.id)) {
        toast.error(accountText.accessLost(active.name));
      }
      setMemberships(memberships);
      return memberships;
    },
  });
}
