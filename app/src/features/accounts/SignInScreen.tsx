import { useState, type ReactNode } from 'react';
import { useOptionalUser } from '@/api/session-state';
import { Screen } from '@/ui';
import { CredentialsStep } from './sign-in/CredentialsStep';
import type { Credentials, FinishWithCode } from './sign-in/enter';
import { Masthead } from './sign-in/Masthead';
import { ProfileStep } from './sign-in/ProfileStep';
import { NewPasswordStep, RequestCodeStep } from './sign-in/reset-steps';
import { SecondFactorStep } from './sign-in/SecondFactorStep';

type Place = { typed: Credentials } & ({ step: 'credentials' | 'profile' | 'requestCode' | 'newPassword' } | { step: 'secondFactor'; finish: FinishWithCode });

export function SignInScreen({ email = '' }: { email?: string }): ReactNode {
  const expiredUser = useOptionalUser();
  const [place, go] = useState<Place>({ step: 'credentials', typed: { email: expiredUser?.email ?? email, password: '' } });
  const { step, typed } = place;
  const onBack = (): void => go({ step: 'credentials', typed });
  const goWithEmail = (next: 'requestCode' | 'newPassword') => (address: string) => go({ step: next, typed: { email: address, password: '' } });

  return (
    <Screen title="Flipwright" width="narrow">
      {step === 'credentials' && !expiredUser && <Masthead />}
      {step === 'credentials' && (
        <CredentialsStep
          typed={typed}
          onUnknownEmail={(credentials) => go({ step: 'profile', typed: credentials })}
          onSecondFactor={(credentials, finish) => go({ step: 'secondFactor', typed: credentials, finish })}
          onForgot={goWithEmail('requestCode')}
        />
      )}
      {step === 'profile' && <ProfileStep typed={typed} onBack={onBack} />}
      {step === 'requestCode' && <RequestCodeStep email={typed.email} onBack={onBack} onNext={goWithEmail('newPassword')} />}
      {step === 'newPassword' && <NewPasswordStep email={typed.email} onBack={onBack} onSecondFactor={(finish) => go({ step: 'secondFactor', typed, finish })} />}
      {place.step === 'secondFactor' && <SecondFactorStep finish={place.finish} onBack={onBack} />}
    </Screen>
  );
}
