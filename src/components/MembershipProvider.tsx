import { useMemo, type PropsWithChildren } from 'react';
import { MembershipContext } from '../hooks/useMembership';
import { selectActiveMembership, useDealerships } from '../stores/dealerships';
import { useSession } from '../stores/session';

export function MembershipProvider({ children }: PropsWithChildren) {
  const user = useSession(state => state.session?.user);
  const membership = useDealerships(selectActiveMembership);
  const member = useMemo(
    () => (user && membership ? { ...membership, user } : null),
    [user, membership],
  );
  return <MembershipContext value={member}>{children}</MembershipContext>;
}
