import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ChooseFile } from './ChooseFile';
import { UploadView } from './UploadView';

/** The upload's id is in the address, so a reload or a restart comes back to it. */
export function ImportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const show = (uploadId?: string): void => router.setParams({ id: uploadId });
  return id ? <UploadView key={id} id={id} onStartOver={() => show()} /> : <ChooseFile onUploaded={show} />;
}
