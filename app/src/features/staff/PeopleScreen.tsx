import { listStaff, revokeInvitation, type Invitation, type StaffMember } from '@flipwright/core/api/staff';
import { formatTimestamp } from '@flipwright/core/calendar';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useApiMutation } from '@/ui/actions';
import { useApiQuery } from '@/api/queries';
import { useUser } from '@/api/session';
import { StaffSecondFactorSwitch } from '@/features/accounts/StaffSecondFactorSwitch';
import { Badge, Button, Column, ListRow, Notice, QueryView, Section, showToast } from '@/ui';
import { AdminScreen } from './AdminScreen';
import { InviteSheet } from './InviteSheet';
import { PersonSheet } from './PersonSheet';
import { ROLE_LABELS } from './roles';

function InvitationRow({ invitation: { id, email, role, expiresAt } }: { invitation: Invitation }): ReactNode {
  const isOnline = useIsOnline();
  const revoke = useApiMutation(revokeInvitation, {
    refreshes: [listStaff],
    onSuccess: () => showToast('Invitation revoked.'),
  });
  return (
    <ListRow
      title={email ?? 'Any address'}
      detail={`${ROLE_LABELS[role]} · expires ${formatTimestamp(expiresAt)}`}
      action={
        <Button
          kind="quiet"
          label="Revoke"
          spokenLabel={`Revoke ${email}`}
          busy={revoke.isPending}
          disabled={!isOnline}
          onPress={() => revoke.mutate({ id })}
        />
      }
    />
  );
}

function PersonRow({ person, onPress }: { person: StaffMember; onPress(): void }): ReactNode {
  const { id, name, email, emailConfirmed, role, isActive } = person;
  return (
    <ListRow
      title={id === useUser().id ? `${name} (you)` : name}
      detail={`${ROLE_LABELS[role]} · ${email}${emailConfirmed ? '' : ' (not confirmed)'}`}
      trailing={!isActive && <Badge label="Deactivated" mood="caution" />}
      onPress={onPress}
    />
  );
}

export function PeopleScreen(): ReactNode {
  const staff = useApiQuery(listStaff, {});
  const [isInviting, setIsInviting] = useState(false);
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = staff.data?.people.find(({ id }) => id === openId);

  return (
    <AdminScreen
      title="People"
      onRefresh={staff.refetch}
      actions={<Button kind="quiet" icon={UserPlus} label="Invite" onPress={() => setIsInviting(true)} />}
    >
      <QueryView query={staff}>
        {({ people, invitations }) => (
          <>
            {!people.some(({ role, isActive }) => role === 'expert' && isActive) && (
              <Notice
                mood="caution"
                title="No lending expert is active"
                message="New applications wait until you invite one, or assign them to an administrator."
              />
            )}
            <Column gap="none">
              {people.map((person) => (
                <PersonRow key={person.id} person={person} onPress={() => setOpenId(person.id)} />
              ))}
            </Column>
            {invitations.length > 0 && (
              <Section title="Invited" gap="none">
                {invitations.map((invitation) => (
                  <InvitationRow key={invitation.id} invitation={invitation} />
                ))}
              </Section>
            )}
            <Section title="Sign-in">
              <StaffSecondFactorSwitch />
            </Section>
          </>
        )}
      </QueryView>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
      {opened && <PersonSheet person={opened} onClose={() => setOpenId(null)} />}
    </AdminScreen>
  );
}
