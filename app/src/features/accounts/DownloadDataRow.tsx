import { downloadMyData } from '@flipwright/core/api/account';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useDownload } from '@/ui/actions';
import { ListRow } from '@/ui';

export function DownloadDataRow(): ReactNode {
  const download = useDownload(downloadMyData);
  return (
    <ListRow
      title="Download my data"
      detail={download.isPending ? 'Gathering your records…' : 'Your records, photos and documents in one ZIP file'}
      icon={Download}
      endIcon={null}
      disabled={!useIsOnline() || download.isPending}
      onPress={() => download.mutate({})}
    />
  );
}
