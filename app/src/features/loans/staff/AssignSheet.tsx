import { assignApplication, listAssignees } from '@flipwright/core/api/loan-staff';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useApiMutation } from '@/ui/actions';
import { useApiQuery } from '@/api/queries';
import { ROLE_LABELS } from '@/features/staff/roles';
import { Column, ListRow, QueryView, Sheet, showToast } from '@/ui';
import { showFile, type FileSheetProps } from './file-changes';

export function AssignSheet({ file, onClose }: FileSheetProps): ReactNode {
  const staff = useApiQuery(listAssignees, {}, { staleTime: 0 });
  const assign = useApiMutation(assignApplication, {
    async onSuccess(assigned) {
      onClose();
      await showFile(assigned);
      showToast(`Assigned to ${assigned.expertName}.`);
    },
  });
  return (
    <Sheet title="Assign to" onClose={onClose}>
      <QueryView query={staff}>
        {({ assignees }) => (
          <Column gap="none">
            {assignees.map(({ id, name, role, openCount }) => (
              <ListRow
                key={id}
                title={name}
                detail={ROLE_LABELS[role]}
                trailing={`${openCount} open`}
                endIcon={id === file.expertId ? Check : null}
                disabled={assign.isPending}
                onPress={() => assign.mutate({ id: file.id, expertId: id })}
              />
            ))}
          </Column>
        )}
      </QueryView>
    </Sheet>
  );
}
