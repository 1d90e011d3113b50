import { signOut } from '@flipwright/core/api/auth';
import { router } from 'expo-router';
import { call } from '@/api/client';
import { connection } from '@/api/connection';
import { endSession } from '@/api/session';
import { confirm } from '@/ui';

export function goHome(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.replace('/');
}

/** The device forgets the account whether or not the server can be told. */
export async function signOutHere(): Promise<void> {
  const question = {
    title: 'Sign out while offline?',
    message: 'Your saved deals will not open on this device until you are online and sign in again.',
    confirmLabel: 'Sign out',
  };
  if (!connection.isOnline && !(await confirm(question))) return;
  call(signOut, {}).catch(() => undefined);
  goHome();
  await endSession();
}
