import type { Role } from '@flipwright/core/accounts';
import { listAssignees } from '@flipwright/core/api/loan-staff';
import { listStaff, setStaffActive, setStaffRole, type StaffMember } from '@flipwright/core/api/staff';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useApiMutation } from '@/ui/actions';
import { reloadUser } from '@/api/session';
import { Button, Choice, Columns, confirm, Sheet, showToast, Text } from '@/ui';
import { ROLE_LABELS, ROLE_SUMMARIES, STAFF_ROLE_OPTIONS } from './roles';

const HANDOVER = 'Their open applications go to other experts.';

export function PersonSheet({ person, onClose }: { person: StaffMember; onClose(): void }): ReactNode {
  const { id, name, email, role, isActive } = person;
  const afterChange = {
    refreshes: [listStaff, listAssignees],
    onSuccess() {
      onClose();
      showToast('Saved.');
      return reloadUser();
    },
  };
  const saveRole = useApiMutation(setStaffRole, afterChange);
  const saveActive = useApiMutation(setStaffActive, afterChange);
  const disabled = !useIsOnline() || saveRole.isPending || saveActive.isPending;

  async function changeRole(to: Role): Promise<void> {
    const question =
      to === 'member'
        ? {
            title: `Remove ${name} from the staff?`,
            message: `They keep an ordinary member’s account. ${HANDOVER}`,
            confirmLabel: 'Remove',
            isDestructive: true,
          }
        : { title: `Change ${name} to ${ROLE_LABELS[to]}?`, message: ROLE_SUMMARIES[to], confirmLabel: 'Change role' };
    if (to !== role && (await confirm(question))) saveRole.mutate({ id, role: to });
  }

  async function deactivate(): Promise<void> {
    const message = `They are signed out everywhere, and cannot sign in until reactivated. ${HANDOVER}`;
    if (await confirm({ title: `Deactivate ${name}?`, message, confirmLabel: 'Deactivate', isDestructive: true }))
      saveActive.mutate({ id, isActive: false });
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <Text tone="inkMuted" selectable>
        {email}
      </Text>
      <Choice<Role>
        label="Role"
        options={STAFF_ROLE_OPTIONS}
        hint={ROLE_SUMMARIES[role]}
        value={role}
        disabled={disabled}
        onChange={(to) => void changeRole(to)}
      />
      <Columns minWidth={180}>
        {isActive ? (
          <Button kind="danger" label="Deactivate" disabled={disabled} onPress={() => void deactivate()} />
        ) : (
          <Button
            kind="primary"
            label="Reactivate"
            disabled={disabled}
            onPress={() => saveActive.mutate({ id, isActive: true })}
          />
        )}
        <Button kind="danger" label="Remove from staff" disabled={disabled} onPress={() => void changeRole('member')} />
      </Columns>
    </Sheet>
  );
}
