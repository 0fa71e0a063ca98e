import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  changePassword,
  changeUser,
  getUser,
  requestResetCode,
  type PasswordChange,
  type ResetRequest,
} from '../services/account';
import { setUser } from '../stores/session';
import { useApi } from './useApi';
import { useMembership } from './useMembership';
import { useWrite } from './useWrite';

const userKey = ['me'] as const;

/** The signed-in user, read again in case they changed on another device. */
export function useFreshUser() {
  const api = useApi();
  useQuery({
    queryKey: userKey,
    queryFn: async ({ signal }) => {
      const user = await getUser(api, signal);
      setUser(user);
      return user;
    },
  });
  return useMembership().user;
}

export function useLeadAlerts() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { user } = useMembership();
  const { isPending, variables, submit } = useWrite({
    scope: { id: 'leadAlerts' },
    send: (leadAlerts: boolean) => changeUser(api, { leadAlerts }),
    onMutate: () => queryClient.cancelQueries({ queryKey: userKey }),
    onSuccess: setUser,
  });
  const enabled = isPending ? variables : user.leadAlerts;
  return { enabled, toggle: () => submit(!enabled) };
}

export function usePasswordChange() {
  const api = useApi();
  return useWrite({
    send: (change: PasswordChange) => changePassword(api, change),
    quiet: () => true,
  }).mutateAsync;
}

export function useResetCodeRequest() {
  const api = useApi();
  return (request: ResetRequest) => requestResetCode(api, request);
}
