import { MEGABYTE } from '@flipwright/core/api/endpoint';
import { uploadDocument } from '@flipwright/core/api/loans';
import { MAX_DOCUMENT_MEGABYTES, type DocumentKind } from '@flipwright/core/loans';
import { proxy, ref, useSnapshot } from 'valtio';
import { subscribeKey } from 'valtio/utils';
import { ApiError, call, errorMessage } from '@/api/client';
import { connection } from '@/api/connection';
import { newId } from '@/api/new-id';
import { refresh } from '@/api/queries';
import { onSessionEnd } from '@/api/session';
import type { PickedFile } from '@/platform/contracts';
import { showToast } from '@/ui';
import { APPLICATION_VIEWS } from './use-messages';

interface Upload {
  documentId: string;
  applicationId: string;
  kind: DocumentKind;
  file: PickedFile;
  /** From 0 to 1. */
  share: number;
  failure: { message: string; canRetry: boolean } | null;
}

/** Outside any screen, so an upload goes on, and can be retried, after a change of step or tab. */
const uploads = proxy<Record<string, Upload>>({});

export function useUploads(applicationId: string): Upload[] {
  const all = Object.values(useSnapshot(uploads)) as Upload[];
  return all.filter((upload) => upload.applicationId === applicationId);
}

export function dropUpload(documentId: string): void {
  delete uploads[documentId];
}

onSessionEnd(() => Object.keys(uploads).forEach(dropUpload));

export async function sendUpload(documentId: string): Promise<void> {
  const upload = uploads[documentId];
  if (!upload) return;
  const { applicationId: id, kind, file } = upload;
  Object.assign(upload, { share: 0, failure: null });
  try {
    if (file.size > MAX_DOCUMENT_MEGABYTES * MEGABYTE)
      throw new ApiError('too_large', `That file is over the limit of ${MAX_DOCUMENT_MEGABYTES} MB.`);
    const onProgress = (share: number): void => void (upload.share = share);
    await call(uploadDocument, { id, documentId, kind, fileName: file.name }, { file, onProgress });
    await refresh(...APPLICATION_VIEWS);
    dropUpload(documentId);
  } catch (error) {
    const isFilesFault = error instanceof ApiError && ['too_large', 'unsupported_file'].includes(error.code);
    const message = connection.isOnline ? errorMessage(error) : 'It will be sent when you are back online.';
    upload.failure = { message, canRetry: !isFilesFault };
    showToast(`${file.name} was not added${isFilesFault ? '' : ' yet'}.`, { tone: 'loss' });
  }
}

subscribeKey(connection, 'isOnline', (isOnline) => {
  for (const { documentId, failure } of Object.values(uploads))
    if (isOnline && failure?.canRetry) void sendUpload(documentId);
});

export function startUpload({ file, ...target }: Pick<Upload, 'applicationId' | 'kind' | 'file'>): void {
  const documentId = newId();
  uploads[documentId] = { ...target, documentId, file: ref(file), share: 0, failure: null };
  void sendUpload(documentId);
}
