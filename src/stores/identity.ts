import { useDealerships } from './dealerships';
import { useSession } from './session';

/** Who is signed in and where, with a way to ask later whether that still holds. */
export function currentIdentity() {
  const { generation, session } = useSession.getState();
  const dealershipId = useDealerships.getState().activeId;
  return {
    userId: session?.user.id,
    dealershipId,
    isCurrent: () =>
      useSession.getState().generation === generation &&
      useDealerships.getState().activeId === dealershipId,
  };
}
