import { useState, type ReactNode } from 'react';
import { useOptionalUser } from '@/api/session-state';
import { Column, Screen, space, useIsWide } from '@/ui';
import { CredentialsStep } from './sign-in/CredentialsStep';
import type { Credentials, FinishWithCode } from './sign-in/enter';
import { Masthead } from './sign-in/Masthead';
import { ProfileStep } from './sign-in/ProfileStep';
import { NewPasswordStep, RequestCodeStep } from './sign-in/reset-steps';
import { SecondFactorStep } from './sign-in/SecondFactorStep';

type Place = { typed: Credentials } & (
  { step: 'credentials' | 'profile' | 'requestCode' | 'newPassword' } | { step: 'secondFactor'; finish: FinishWithCode }
);

function Frame({ hasMasthead, children }: { hasMasthead: boolean; children: ReactNode }): ReactNode {
  const isSideBySide = useIsWide() && hasMasthead;
  return (
    <Screen title="Flipwright" width={isSideBySide ? 'normal' : 'narrow'}>
      <Column gap="xl" style={isSideBySide && { flexDirection: 'row', gap: 2 * space.xl, paddingTop: 2 * space.xl }}>
        {hasMasthead && (
          <Column grow={isSideBySide}>
            <Masthead />
          </Column>
        )}
        <Column grow={isSideBySide}>{children}</Column>
      </Column>
    </Screen>
  );
}

export function SignInScreen({ email = '' }: { email?: string }): ReactNode {
  const expiredUser = useOptionalUser();
  const isWide = useIsWide();
  const [place, go] = useState<Place>({
    step: 'credentials',
    typed: { email: expiredUser?.email ?? email, password: '' },
  });
  const { step, typed } = place;
  const onBack = (): void => go({ step: 'credentials', typed });
  const goWithEmail = (next: 'requestCode' | 'newPassword') => (address: string) =>
    go({ step: next, typed: { email: address, password: '' } });

  return (
    <Frame hasMasthead={!expiredUser && (step === 'credentials' || isWide)}>
      {step === 'credentials' && (
        <CredentialsStep
          typed={typed}
          onUnknownEmail={(credentials) => go({ step: 'profile', typed: credentials })}
          onSecondFactor={(credentials, finish) => go({ step: 'secondFactor', typed: credentials, finish })}
          onForgot={goWithEmail('requestCode')}
        />
      )}
      {step === 'profile' && <ProfileStep typed={typed} onBack={onBack} />}
      {step === 'requestCode' && (
        <RequestCodeStep email={typed.email} onBack={onBack} onNext={goWithEmail('newPassword')} />
      )}
      {step === 'newPassword' && (
        <NewPasswordStep
          email={typed.email}
          onBack={onBack}
          onSecondFactor={(finish) => go({ step: 'secondFactor', typed, finish })}
        />
      )}
      {place.step === 'secondFactor' && <SecondFactorStep finish={place.finish} onBack={onBack} />}
    </Frame>
  );
}
