import { setNotification } from '@flipwright/core/api/account';
import type { BuyBox } from '@flipwright/core/leads';
import type { ReactNode } from 'react';
import { useApiMutation } from '@/ui/actions';
import { reloadUser, useUser } from '@/api/session';
import { Checkbox, Notice, Section, type Form } from '@/ui';
import { ConfirmEmailNotice } from '../../accounts/ConfirmEmailNotice';

export function AlertFields({ form }: { form: Form<BuyBox> }): ReactNode {
  const isMuted = useUser().mutedTopics.includes('leads');
  const unmute = useApiMutation(setNotification, { onSuccess: reloadUser });
  const turnOn = {
    label: 'Turn them on',
    busy: unmute.isPending,
    onPress: () => unmute.mutate({ topic: 'leads', isOn: true }),
  };
  return (
    <Section title="Alerts">
      <Checkbox
        label="Email me new leads"
        hint="One digest for each scan that finds something"
        {...form.field('alertsOn')}
      />
      {form.values.alertsOn && <ConfirmEmailNotice />}
      {form.values.alertsOn && isMuted && (
        <Notice mood="caution" message="Emails about leads are off in your profile." actions={[turnOn]} />
      )}
    </Section>
  );
}
