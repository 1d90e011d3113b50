import { MEGABYTE } from '@flipwright/core/api/endpoint';
import { getMarketData, getUpload, uploadFile } from '@flipwright/core/api/imports';
import { IMPORT_LIMITS } from '@flipwright/core/imports';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { ApiError, call } from '@/api/client';
import { useIsOnline } from '@/api/connection';
import { useAction } from '@/ui/actions';
import { remember } from '@/api/queries';
import { useUser } from '@/api/session';
import type { PickedFile } from '@/platform/contracts';
import { pickFile } from '@/platform/files';
import { Button, Column, ListRow, Screen, Section, Text } from '@/ui';
import { Working } from './Working';

const LIMIT_TEXT = `${IMPORT_LIMITS.uploadBytes / MEGABYTE} MB`;
const SOURCES = {
  Redfin:
    'Search an area on a computer, and choose "Download All" under the results. Do it once for sold homes and once for homes for sale.',
  'Your MLS': 'Export closed sales or active listings, with latitude and longitude.',
  'The county': "The assessor's sales file. If it has no points, import a file of parcel points as well.",
  'Anything else': 'Say once which column is which. It is remembered for the next file.',
};

export function ChooseFile({ onUploaded }: { onUploaded(id: string): void }): ReactNode {
  const [share, setShare] = useState(0);
  const isOnline = useIsOnline();
  const isShared = useUser().role === 'admin';
  const sending = useAction(
    async (file: PickedFile) => {
      if (file.size > IMPORT_LIMITS.uploadBytes)
        throw new ApiError('too_large', `That file is over ${LIMIT_TEXT}. Split it in parts.`);
      setShare(0);
      const upload = await call(uploadFile, { fileName: file.name }, { file, onProgress: setShare });
      await remember(getUpload, { id: upload.id }, upload);
      return upload.id;
    },
    { refreshes: [getMarketData], onSuccess: onUploaded },
  );
  // Any type, as phones label a CSV file in several ways. The server judges it by its bytes.
  const choosing = useAction(() => pickFile(['*/*']), { onSuccess: (file) => file && sending.mutate(file) });

  return (
    <Screen
      title="Import a file"
      backTo="/data"
      footer={
        <Button
          kind="primary"
          icon={FileUp}
          label="Choose a file"
          busy={sending.isPending}
          disabled={!isOnline}
          onPress={() => choosing.mutate()}
        />
      }
    >
      {sending.isPending ? (
        <Working label={`Uploading ${sending.variables.name}`} share={share} />
      ) : (
        <Column gap="sm">
          <Text>
            Sold homes give comps, and homes for sale give leads.{' '}
            {isShared ? 'You are an admin, so what you import serves everyone.' : 'Only you see what you import.'}
          </Text>
          <Text variant="note">
            CSV, TSV, XLSX or JSON, up to {LIMIT_TEXT}. You see a preview before anything is imported.
          </Text>
        </Column>
      )}
      <Section title="Where to get one" gap="none">
        {Object.entries(SOURCES).map(([title, detail]) => (
          <ListRow key={title} title={title} detail={detail} />
        ))}
      </Section>
    </Screen>
  );
}
