import { assignApplications, getLoanFile, getQueue, listAssignees } from '@flipwright/core/api/loan-staff';
import type { ApplicationSummary } from '@flipwright/core/loans';
import { formatCount } from '@flipwright/core/money';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useApiQuery } from '@/api/queries';
import { ROLE_LABELS } from '@/features/staff/roles';
import { Column, ListRow, OfflineBanner, QueryView, Sheet, showToast } from '@/ui';
import { useApiMutation } from '@/ui/actions';

interface AssignSheetProps {
  applications: ApplicationSummary[];
  onAssigned?(): void;
  onClose(): void;
}

export function AssignSheet({ applications, onAssigned, onClose }: AssignSheetProps): ReactNode {
  const staff = useApiQuery(listAssignees, {}, { staleTime: 0 });
  const assign = useApiMutation(assignApplications, {
    refreshes: [getLoanFile, getQueue, listAssignees],
    onSuccess(_nothing, { expertId }) {
      const person = staff.data?.assignees.find(({ id }) => id === expertId);
      showToast(person ? `Assigned to ${person.name}.` : 'Shared out.');
      onClose();
      onAssigned?.();
    },
  });
  const disabled = !useIsOnline() || assign.isPending;
  const assignTo = (expertId: string | null) => () =>
    assign.mutate({ ids: applications.map(({ id }) => id), expertId });
  const isMany = applications.length > 1;
  return (
    <Sheet title={isMany ? `Assign ${formatCount(applications.length, 'application')}` : 'Assign to'} onClose={onClose}>
      <OfflineBanner />
      <QueryView query={staff}>
        {({ assignees }) => (
          <Column gap="none">
            {isMany && (
              <ListRow
                title="Share them out"
                detail="Each goes to the least busy expert who holds none of these now"
                endIcon={null}
                disabled={disabled}
                onPress={assignTo(null)}
              />
            )}
            {assignees.map(({ id, name, role, openCount }) => (
              <ListRow
                key={id}
                title={name}
                detail={ROLE_LABELS[role]}
                trailing={`${openCount} open`}
                endIcon={applications.every(({ expertId }) => expertId === id) ? Check : null}
                disabled={disabled}
                onPress={assignTo(id)}
              />
            ))}
          </Column>
        )}
      </QueryView>
    </Sheet>
  );
}
