import type { Security } from '@flipwright/core/accounts';
import { getSecurity, renewRecoveryCodes, turnOffSecondFactor } from '@flipwright/core/api/account';
import type { ParsedInputOf } from '@flipwright/core/api/endpoint';
import { formatCount } from '@flipwright/core/money';
import { useState, type ReactNode } from 'react';
import { call } from '@/api/client';
import { refresh } from '@/api/queries';
import { Column, ListRow, Notice, Sheet, useForm } from '@/ui';
import { CodeField, FormFields, PasswordField } from '../fields';
import { SubmitButton } from '../SubmitButton';

interface Change {
  title: string;
  detail: string;
  make(factors: ParsedInputOf<typeof turnOffSecondFactor>): Promise<void>;
}

function BothFactorsSheet({ change, onClose }: { change: Change; onClose(): void }): ReactNode {
  const form = useForm({
    schema: turnOffSecondFactor.input,
    initialValues: { password: '', secondFactorCode: '' },
    onSubmit: change.make,
  });
  return (
    <Sheet title={change.title} onClose={onClose} footer={<SubmitButton label="Confirm" form={form} />}>
      <FormFields>
        <PasswordField {...form.field('password')} />
        <CodeField
          hint="From your authenticator app, or a recovery code."
          onSubmitEditing={form.submit}
          {...form.field('secondFactorCode')}
        />
      </FormFields>
    </Sheet>
  );
}

export function Manage({ security, onNewCodes }: { security: Security; onNewCodes(codes: string[]): void }): ReactNode {
  const [chosen, choose] = useState<Change | null>(null);
  const changes: Change[] = [
    {
      title: 'Get new recovery codes',
      detail: `You have ${formatCount(security.recoveryCodesLeft, 'code')} left. New ones replace them.`,
      make: async (factors) => onNewCodes((await call(renewRecoveryCodes, factors)).recoveryCodes),
    },
    {
      title: security.secondFactorRequired ? 'Move to another app or phone' : 'Turn it off',
      detail: security.secondFactorRequired
        ? 'Staff must use it, so you set it up again at once.'
        : 'To move to another phone, turn it off and on again.',
      make: (factors) => call(turnOffSecondFactor, factors).then(() => refresh(getSecurity)),
    },
  ];
  return (
    <Column gap="sm">
      <Notice
        mood="gain"
        title="Two-step sign-in is on"
        message="Signing in and resetting your password both ask for a code."
      />
      <Column gap="none">
        {changes.map((change) => (
          <ListRow key={change.title} title={change.title} detail={change.detail} onPress={() => choose(change)} />
        ))}
      </Column>
      {chosen && <BothFactorsSheet change={chosen} onClose={() => choose(null)} />}
    </Column>
  );
}
