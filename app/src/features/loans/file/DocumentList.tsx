import { deleteDocument, getApplication, getDocument } from '@flipwright/core/api/loans';
import { DOCUMENT_KIND_LABELS, type Application, type LoanDocument, type Side } from '@flipwright/core/loans';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useApiMutation, useDownload } from '@/ui/actions';
import { Button, Column, confirm, IconButton, ListRow, Row, Sheet, space, Text } from '@/ui';
import { ApiImage } from '@/ui/ApiImage';
import { formatDay } from '../wording';
import { AddDocumentSheet } from './AddDocumentSheet';
import { UploadRows } from './UploadRows';

interface DocumentListProps {
  application: Pick<Application, 'id' | 'status' | 'documents' | 'closedAt'>;
  /** Whose screen this is. */
  side: Side;
}

function DocumentRow({
  application,
  document,
}: Pick<DocumentListProps, 'application'> & { document: LoanDocument }): ReactNode {
  const isOnline = useIsOnline();
  const download = useDownload(getDocument);
  const removal = useApiMutation(deleteDocument, { refreshes: [getApplication] });
  const { id: documentId, kind, fileName, contentType, side, uploadedAt } = document;
  const target = { id: application.id, documentId };
  const isPdf = contentType === 'application/pdf';
  const [isViewing, setIsViewing] = useState(false);
  const save = (): void => download.mutate(target);
  const remove = async (): Promise<void> => {
    const question = { title: 'Remove this document?', message: fileName, confirmLabel: 'Remove', isDestructive: true };
    if (await confirm(question)) removal.mutate(target);
  };
  const buttons = (
    <Row gap="none">
      <IconButton
        label={`Open ${fileName}`}
        icon={isPdf ? Download : Eye}
        disabled={!isOnline || download.isPending}
        onPress={isPdf ? save : () => setIsViewing(true)}
      />
      {application.status === 'draft' && (
        <IconButton
          label={`Remove ${fileName}`}
          icon={X}
          disabled={!isOnline || removal.isPending}
          onPress={() => void remove()}
        />
      )}
      {isViewing && (
        <Sheet
          title={DOCUMENT_KIND_LABELS[kind]}
          onClose={() => setIsViewing(false)}
          footer={<Button label="Save a copy" icon={Download} busy={download.isPending} onPress={save} />}
        >
          <ApiImage
            endpoint={getDocument}
            input={target}
            label={fileName}
            resizeMode="contain"
            style={{ aspectRatio: 1 }}
          />
        </Sheet>
      )}
    </Row>
  );
  return (
    <ListRow
      icon={isPdf ? FileText : Image}
      title={DOCUMENT_KIND_LABELS[kind]}
      detail={`${fileName} · ${formatDay(uploadedAt)}${side === 'staff' ? ' · from the lender' : ''}`}
      action={buttons}
    />
  );
}

/** Ruled rows, for a section with no gap. */
export function DocumentList({ application, side }: DocumentListProps): ReactNode {
  const isOnline = useIsOnline();
  const [isAdding, setIsAdding] = useState(false);
  const { id, documents, status, closedAt } = application;
  const canAdd = !closedAt && (side === 'staff' || status !== 'withdrawn');
  return (
    <Column gap="none">
      {documents.length === 0 && (
        <Text tone="inkMuted" style={{ paddingTop: space.md }}>
          No documents yet.
        </Text>
      )}
      {documents.map((document) => (
        <DocumentRow key={document.id} application={application} document={document} />
      ))}
      <UploadRows applicationId={id} />
      {canAdd && (
        <Row style={{ paddingTop: space.md }}>
          <Button label="Add a document" icon={Plus} disabled={!isOnline} onPress={() => setIsAdding(true)} />
        </Row>
      )}
      {isAdding && <AddDocumentSheet applicationId={id} kind={null} onClose={() => setIsAdding(false)} />}
    </Column>
  );
}
