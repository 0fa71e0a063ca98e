import type { Membership, User } from '@lotlight/domain/account';
import { requiredContext } from '../utils/requiredContext';

/** Who is signed in, and what they are at the active dealership. */
export const [MembershipContext, useMembership] = requiredContext<
  Membership & { user: User }
>('membership');
