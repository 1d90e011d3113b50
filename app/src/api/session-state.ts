import type { User } from '@flipwright/core/accounts';
import { proxy, useSnapshot } from 'valtio';

interface SessionState {
  /** With `expired`, the screens stay as they are beneath a request to sign in again. */
  status: 'loading' | 'signedOut' | 'signedIn' | 'expired';
  token: string | null;
  user: User | null;
}

export const session = proxy<SessionState>({ status: 'loading', token: null, user: null });

/** Null on a public screen. */
export function useOptionalUser(): User | null {
  return useSnapshot(session).user as User | null;
}
