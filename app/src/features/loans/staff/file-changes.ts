import { getLoanFile, getQueue, listAssignees, type LoanFile } from '@flipwright/core/api/loan-staff';
import { queryClient, queryKeyOf, refresh, remember } from '@/api/queries';

/** Shows the file that a write answered with, in place of any older answer that is still on its way. */
export async function showFile(file: LoanFile): Promise<void> {
  const input = { id: file.id };
  await queryClient.cancelQueries({ queryKey: queryKeyOf(getLoanFile, input) });
  await remember(getLoanFile, input, file);
  void refresh(getQueue, listAssignees);
}

export interface FileProps {
  file: LoanFile;
}

export interface FileSheetProps extends FileProps {
  onClose(): void;
}
