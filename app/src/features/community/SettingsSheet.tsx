import { getMembership, getThread, listPosts, setBlocked, type Membership } from '@flipwright/core/api/community';
import type { ReactNode } from 'react';
import { useApiMutation } from '@/ui/actions';
import { Button, ListRow, Section } from '@/ui';
import { MembershipSheet } from './MembershipSheet';

export function SettingsSheet({
  membership: { displayName, blocked },
  onClose,
}: {
  membership: Membership;
  onClose(): void;
}): ReactNode {
  const unblock = useApiMutation(setBlocked, { refreshes: [getMembership, listPosts, getThread] });
  return (
    <MembershipSheet displayName={displayName} submitLabel="Save" onClose={onClose}>
      {blocked.length > 0 && (
        <Section title="Blocked" gap="none">
          {blocked.map(({ id, displayName: name }) => (
            <ListRow
              key={id}
              title={name}
              trailing={
                <Button
                  kind="quiet"
                  label="Unblock"
                  spokenLabel={`Unblock ${name}`}
                  onPress={() => unblock.mutate({ id, isBlocked: false })}
                />
              }
            />
          ))}
        </Section>
      )}
    </MembershipSheet>
  );
}
