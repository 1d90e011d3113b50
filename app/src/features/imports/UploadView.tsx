import { describeContents, isAtWork, type Upload } from '@flipwright/core/imports';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { hasErrorCode } from '@/api/client';
import { useIsOnline } from '@/api/connection';
import { Button, Column, EmptyState, QueryView, Screen, Text } from '@/ui';
import { PreviewView } from './PreviewView';
import { useUpload, type UploadControls } from './use-upload';
import { Working } from './Working';

const TITLES = {
  reading: 'Preview',
  previewed: 'Preview',
  importing: 'Importing',
  imported: 'Import',
  failed: 'Import',
};

function Imported({ upload: { preview, wasAlreadyImported, isShared } }: { upload: Upload }): ReactNode {
  if (wasAlreadyImported)
    return (
      <EmptyState
        icon={CircleCheck}
        title="Already imported"
        message="The same rows were imported before, so nothing changed."
      />
    );
  const report = preview?.report;
  const whom = isShared ? 'Everyone can now find these homes.' : 'You can now find these homes. Nobody else sees them.';
  const gaps = report?.missingColumns.length ? ` ${report.warnings[0]}` : '';
  return (
    <EmptyState
      icon={CircleCheck}
      title={report ? `Imported ${describeContents(report)}` : 'Imported'}
      message={`${whom}${gaps}`}
    />
  );
}

function Body({
  upload,
  controls,
  isLocked,
}: {
  upload: Upload;
  controls: UploadControls;
  isLocked: boolean;
}): ReactNode {
  const { status, preview, error, progress } = upload;
  if (status === 'imported') return <Imported upload={upload} />;
  if (status === 'failed')
    return <EmptyState icon={CircleAlert} title="Nothing was imported" message={error ?? undefined} />;
  if (preview && status !== 'importing')
    return <PreviewView preview={preview} choices={upload.choices} onChoose={controls.choose} isLocked={isLocked} />;
  return (
    <Column>
      <Working label={status === 'reading' ? 'Reading the file' : 'Importing'} share={progress} />
      <Text variant="note">This goes on if you leave. You will find it under Market data.</Text>
    </Column>
  );
}

interface FooterProps {
  upload: Upload;
  controls: UploadControls;
  isLocked: boolean;
  onStartOver(): void;
}

function Footer({ upload, controls, isLocked, onStartOver }: FooterProps): ReactNode {
  const { status, preview, isShared } = upload;
  const isOnline = useIsOnline();
  const discard = { onPress: controls.discard, disabled: !isOnline };
  if (status === 'imported')
    return (
      <>
        <Button label="Import another" onPress={onStartOver} />
        {preview?.report?.listings ? (
          <Button kind="primary" label="Find leads" onPress={() => router.dismissTo('/leads')} />
        ) : (
          <Button kind="primary" label="Analyze a home" onPress={() => router.dismissTo('/')} />
        )}
      </>
    );
  if (status === 'failed') return <Button kind="primary" label="Choose another file" {...discard} />;
  if (status === 'importing') return <Button label="Stop importing" {...discard} />;
  return (
    <>
      <Button label="Discard" {...discard} />
      <Button
        kind="primary"
        label={isShared ? 'Import for everyone' : 'Import'}
        busy={controls.isBusy || (status === 'reading' && preview !== null)}
        disabled={isLocked || !preview || preview.obstacle !== null}
        onPress={controls.confirm}
      />
    </>
  );
}

export function UploadView({ id, onStartOver }: { id: string; onStartOver(): void }): ReactNode {
  const controls = useUpload(id, onStartOver);
  const { query } = controls;
  const isGone = hasErrorCode(query.error, 'not_found');
  const upload = isGone ? undefined : query.data;
  const isLocked = !useIsOnline() || controls.isBusy || (upload !== undefined && isAtWork(upload));
  return (
    <Screen
      title={upload ? TITLES[upload.status] : 'Import'}
      subtitle={upload?.fileName}
      backTo="/data"
      footer={upload && <Footer {...{ upload, controls, isLocked, onStartOver }} />}
    >
      {isGone ? (
        <EmptyState
          icon={CircleAlert}
          title="This upload is gone"
          message="An upload is kept for a day."
          action={{ label: 'Start again', onPress: onStartOver }}
        />
      ) : (
        <QueryView query={query}>{(data) => <Body upload={data} {...{ controls, isLocked }} />}</QueryView>
      )}
    </Screen>
  );
}
