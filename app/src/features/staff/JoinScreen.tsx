import { signOut } from '@flipwright/core/api/auth';
import type { OutputOf } from '@flipwright/core/api/endpoint';
import { acceptInvitation, previewInvitation } from '@flipwright/core/api/staff';
import { router, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { call, hasErrorCode } from '@/api/client';
import { useIsOnline } from '@/api/connection';
import { useAction, useApiMutation } from '@/ui/actions';
import { useApiQuery } from '@/api/queries';
import { endSession, reloadUser } from '@/api/session';
import { session, useOptionalUser } from '@/api/session-state';
import { Button, Column, EmptyState, Loading, Notice, QueryView, Screen, showToast, Text } from '@/ui';
import { ROLE_LABELS, ROLE_SUMMARIES } from './roles';

interface OfferProps {
  token: string;
  invitation: OutputOf<typeof previewInvitation>;
}

function NextStep({ token, invitation: { email, hasAccount } }: OfferProps): ReactNode {
  const { status, user } = useSnapshot(session);
  const disabled = !useIsOnline();
  const leave = useAction(() => call(signOut, {}).finally(endSession));
  const accept = useApiMutation(acceptInvitation, {
    async onSuccess({ role }) {
      await reloadUser();
      showToast('Welcome to the staff.');
      router.replace(role === 'admin' ? '/staff/people' : '/staff/queue');
    },
  });

  if (status === 'loading') return <Loading />;
  if (status !== 'signedIn' || !user) {
    const params = { next: `/join?token=${token}`, ...(email && { email }) };
    const label = hasAccount ? 'Sign in to accept' : email ? 'Create your account' : 'Sign in or create an account';
    return <Button kind="primary" label={label} onPress={() => router.replace({ pathname: '/sign-in', params })} />;
  }
  const isInvited = email === null || email === user.email;
  return (
    <>
      <Notice
        mood={isInvited ? 'neutral' : 'caution'}
        message={`You are signed in as ${user.email}.`}
        actions={[{ label: 'Use another account', disabled, onPress: () => leave.mutate() }]}
      />
      {isInvited && (
        <Button
          kind="primary"
          label="Accept invitation"
          busy={accept.isPending}
          disabled={disabled}
          onPress={() => accept.mutate({ token })}
        />
      )}
    </>
  );
}

function Invitation({ token }: { token: string }): ReactNode {
  const preview = useApiQuery(previewInvitation, { token });
  const isDead = hasErrorCode(preview.error, 'not_found') || hasErrorCode(preview.error, 'invalid_input');

  return (
    <Screen title="Join the staff" width="narrow">
      {isDead ? (
        <EmptyState
          icon={Unlink}
          title="This link no longer works"
          message="It has been used, replaced or has expired. Ask for a new one."
          action={{ label: 'Open Flipwright', onPress: () => router.replace('/') }}
        />
      ) : (
        <QueryView query={preview}>
          {(invitation) => (
            <Column gap="lg">
              <Text>
                {invitation.email
                  ? `This invitation is for ${invitation.email}.`
                  : 'This server has no administrator yet. This link makes you the first.'}
              </Text>
              <Column gap="xs">
                <Text variant="heading">{ROLE_LABELS[invitation.role]}</Text>
                <Text tone="inkMuted">{ROLE_SUMMARIES[invitation.role]}</Text>
              </Column>
              <NextStep token={token} invitation={invitation} />
            </Column>
          )}
        </QueryView>
      )}
    </Screen>
  );
}

export function JoinScreen(): ReactNode {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  // Answers are cached by account, so a change of account loads the invitation again.
  return <Invitation key={useOptionalUser()?.id} token={token} />;
}
