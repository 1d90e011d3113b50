import { changePassword, getSecurity, listDevices } from '@flipwright/core/api/account';
import type { ReactNode } from 'react';
import { call } from '@/api/client';
import { refresh } from '@/api/queries';
import { goBack, showToast, Text, useForm } from '@/ui';
import { AccountScreen } from './AccountScreen';
import { thisDeviceKey } from './device-key';
import { FormFields, PasswordField } from './fields';
import { SubmitButton } from './SubmitButton';

export function PasswordScreen(): ReactNode {
  const form = useForm({
    schema: changePassword.input,
    initialValues: { password: '', newPassword: '' },
    async onSubmit(passwords) {
      await call(changePassword, { ...passwords, deviceKey: await thisDeviceKey() });
      void refresh(listDevices, getSecurity);
      showToast('Password changed.');
      goBack('/profile');
    },
  });
  return (
    <AccountScreen title="Password">
      <FormFields>
        <Text tone="inkMuted">Changing it signs out your other devices.</Text>
        <PasswordField label="Current password" {...form.field('password')} />
        <PasswordField isNew label="New password" onSubmitEditing={form.submit} {...form.field('newPassword')} />
        <SubmitButton label="Change password" form={form} />
        <Text variant="note">{'If you have forgotten it, sign out and choose "Forgot your password?"'}</Text>
      </FormFields>
    </AccountScreen>
  );
}
