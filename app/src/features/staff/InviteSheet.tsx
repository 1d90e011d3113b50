import type { OutputOf } from '@flipwright/core/api/endpoint';
import { INVITATION_DAYS, inviteStaff, listStaff, type StaffRole } from '@flipwright/core/api/staff';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { call } from '@/api/client';
import { refresh } from '@/api/queries';
import { Button, Choice, Notice, Sheet, showToast, TextField, useForm } from '@/ui';
import { FormSheet } from '@/ui/FormSheet';
import { ROLE_SUMMARIES, STAFF_ROLE_OPTIONS } from './roles';

type Sent = OutputOf<typeof inviteStaff>;

function SentSheet({ sent: { link, email, isMailed }, onClose }: { sent: Sent; onClose(): void }): ReactNode {
  const copy = async (): Promise<void> =>
    showToast((await setStringAsync(link)) ? 'Link copied.' : 'Select the link and copy it.');
  return (
    <Sheet
      title="Invitation ready"
      onClose={onClose}
      footer={<Button kind="primary" icon={Copy} label="Copy link" onPress={() => void copy()} />}
    >
      <Notice
        mood={isMailed ? 'gain' : 'caution'}
        message={
          isMailed
            ? `The link is being emailed to ${email}.`
            : `This server sends no email, so pass the link on to ${email} yourself.`
        }
      />
      <TextField
        label="Invitation link"
        hint={`It works once, for ${INVITATION_DAYS} days, and is not shown again.`}
        value={link}
        onChange={() => undefined}
        selectTextOnFocus
        showSoftInputOnFocus={false}
      />
    </Sheet>
  );
}

export function InviteSheet({ onClose }: { onClose(): void }): ReactNode {
  const [sent, setSent] = useState<Sent | null>(null);
  const form = useForm({
    schema: inviteStaff.input,
    initialValues: { email: '', role: 'expert' as StaffRole },
    async onSubmit(input) {
      setSent(await call(inviteStaff, input));
      await refresh(listStaff);
    },
  });
  if (sent) return <SentSheet sent={sent} onClose={onClose} />;
  return (
    <FormSheet title="Invite to the staff" form={form} submitLabel="Create invitation" onClose={onClose}>
      <TextField
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoFocus
        onSubmitEditing={form.submit}
        {...form.field('email')}
      />
      <Choice
        label="Role"
        options={STAFF_ROLE_OPTIONS}
        hint={ROLE_SUMMARIES[form.values.role]}
        {...form.field('role')}
      />
    </FormSheet>
  );
}
