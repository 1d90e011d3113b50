import { phoneSchema } from '@flipwright/core/accounts';
import { updateProfile } from '@flipwright/core/api/account';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { call } from '@/api/client';
import { rememberUser, useUser } from '@/api/session';
import { showToast, TextField, useForm, useLeaveGuard } from '@/ui';
import { AccountScreen } from './AccountScreen';
import { FormFields } from './fields';
import { ProfileFields } from './ProfileFields';
import { SubmitButton } from './SubmitButton';

const schema = updateProfile.input.extend({
  phone: z.preprocess((typed: string) => typed.trim() || null, phoneSchema.nullable()),
});

export function ContactDetailsScreen(): ReactNode {
  const { name, state, flipsCompleted, phone } = useUser();
  const saved = {
    name,
    state: state as string | null,
    flipsCompleted: flipsCompleted as number | null,
    phone: phone ?? '',
  };
  const form = useForm({
    schema,
    initialValues: saved,
    async onSubmit(details) {
      await rememberUser(await call(updateProfile, details));
      form.resetForm({ values: { ...details, phone: details.phone ?? '' } });
      showToast('Contact details saved.');
    },
  });
  useLeaveGuard(form.dirty);
  return (
    <AccountScreen title="Contact details">
      <FormFields>
        <ProfileFields name={form.field('name')} state={form.field('state')} flips={form.field('flipsCompleted')} />
        <TextField
          label="Phone (optional)"
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={form.submit}
          {...form.field('phone')}
        />
        <SubmitButton label="Save" form={form} />
      </FormFields>
    </AccountScreen>
  );
}
