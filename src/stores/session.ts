import type { Session, User } from '@lotlight/domain/account';
import { create } from 'zustand';

interface SessionState {
  session: Session | null;
  /** Rises at each sign-in and sign-out, but not when tokens are renewed. */
  generation: number;
  /** The last session was ended by the server, not by the user. */
  expired: boolean;
}

export const useSession = create<SessionState>(() => ({
  session: null,
  generation: 0,
  expired: false,
}));

export const replaceSession = (session: Session | null, expired = false) =>
  useSession.setState(({ generation }) => ({
    session,
    expired,
    generation: generation + 1,
  }));

export const setUser = (user: User) =>
  useSession.setState(({ session }) => ({
    session: session && { ...session, user },
  }));
