import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { session } from '@/api/session-state';
import { SignInScreen } from './SignInScreen';

// A path of this app. Browsers read "//" and "/\" as another site, and skip tabs and line breaks.
const OWN_PATH = /^\/(?![/\\])\S*$/;

/** For public pages that need an account: /sign-in?email=…&next=… */
export function SignInLinkScreen(): ReactNode {
  const { email, next } = useLocalSearchParams();
  const { status } = useSnapshot(session);
  if (status === 'loading') return null;
  if (status === 'signedIn') return <Redirect href={typeof next === 'string' && OWN_PATH.test(next) ? next : '/'} />;
  return <SignInScreen email={typeof email === 'string' ? email : undefined} />;
}
