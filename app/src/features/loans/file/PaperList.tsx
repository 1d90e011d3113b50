import { getDeclineNotice, getLetter, getValuationCopy } from '@flipwright/core/api/loans';
import { hasLetter, type Application } from '@flipwright/core/loans';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useDownload } from '@/ui/actions';
import { Column, ListRow } from '@/ui';

function PaperRow({ id, title, endpoint }: { id: string; title: string; endpoint: typeof getLetter }): ReactNode {
  const download = useDownload(endpoint);
  const disabled = !useIsOnline() || download.isPending;
  return (
    <ListRow
      icon={FileText}
      endIcon={Download}
      title={title}
      disabled={disabled}
      onPress={() => download.mutate({ id })}
    />
  );
}

export function letterName({ status }: Pick<Application, 'status'>): string {
  return status === 'pre_approved' ? 'Pre-approval letter' : 'Approval letter';
}

/** The PDFs that the server writes for a submitted application. */
export function PaperList({ application }: { application: Application }): ReactNode {
  const { id, decline } = application;
  return (
    <Column gap="none">
      {hasLetter(application) && <PaperRow id={id} title={letterName(application)} endpoint={getLetter} />}
      {decline && <PaperRow id={id} title="Decline notice" endpoint={getDeclineNotice} />}
      <PaperRow id={id} title="Copy of the valuation" endpoint={getValuationCopy} />
    </Column>
  );
}
