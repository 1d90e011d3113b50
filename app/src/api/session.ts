import type { User } from '@flipwright/core/accounts';
import { getMe, type Session } from '@flipwright/core/api/auth';
import { createContext, use } from 'react';
import { ref } from 'valtio';
import { cacheStore } from '@/platform/cache-store';
import { forgetSavedFiles } from '@/platform/files';
import { tokenStore } from '@/platform/token-store';
import { call, hasErrorCode } from './client';
import { queryClient } from './queries';
import { session } from './session-state';

const USER_KEY = 'user';

export const SignedInUser = createContext<User | null>(null);

export function useUser(): User {
  const user = use(SignedInUser);
  if (!user) throw new Error('useUser is for screens behind sign-in');
  return user;
}

async function setUser(user: User): Promise<void> {
  // Compared as a whole. Tracked field by field, a screen that loads later would read an outdated user.
  session.user = ref(user);
  await cacheStore.setItem(USER_KEY, JSON.stringify(user));
}

/** An answer that arrives after its account has signed out is dropped. */
export async function rememberUser(user: User): Promise<void> {
  if (user.id === session.user?.id) await setUser(user);
}

/** Picks up a change of role or profile, or a deletion made elsewhere. With no answer, what is known stays. */
export async function reloadUser(): Promise<void> {
  const { token } = session;
  if (!token) return;
  try {
    const user = await call(getMe, {});
    if (session.token === token) await setUser(user);
  } catch (error) {
    if (session.token === token && hasErrorCode(error, 'account_deleted')) await endSession();
  }
}

const forgetters: (() => void)[] = [forgetSavedFiles];

/** For what a feature keeps in memory outside its screens, which the next person to sign in must not see. */
export function onSessionEnd(forget: () => void): void {
  forgetters.push(forget);
}

/** Forgets the account and all that was cached for it. */
export async function endSession(): Promise<void> {
  Object.assign(session, { status: 'signedOut', token: null, user: null });
  queryClient.clear();
  for (const forget of forgetters) forget();
  await Promise.all([tokenStore.remove(), cacheStore.clear()]);
}

export async function beginSession({ token, user }: Session): Promise<void> {
  if (session.user?.id !== user.id) await endSession();
  await tokenStore.write(token);
  await setUser(user);
  Object.assign(session, { status: 'signedIn', token });
  void queryClient.invalidateQueries();
}

export async function restoreSession(): Promise<void> {
  const [token, cachedUser] = await Promise.all([tokenStore.read(), cacheStore.getItem(USER_KEY)]).catch(() => []);
  session.token = token ?? null;
  session.user = token && cachedUser ? ref(JSON.parse(cachedUser) as User) : null;
  const reloading = reloadUser();
  if (!session.user) await reloading;
  session.status = session.user ? 'signedIn' : 'signedOut';
}
