import { DOCUMENT_KIND_LABELS, MAX_DOCUMENT_MEGABYTES, type DocumentKind } from '@flipwright/core/loans';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import { useState, type ReactNode } from 'react';
import { useAction } from '@/ui/actions';
import { pickFile } from '@/platform/files';
import { pickPhoto } from '@/platform/pick-photo';
import { Button, Choice, optionsOf, Sheet, Text } from '@/ui';
import { PhotoPermissionNotice } from '@/ui/PhotoPermissionNotice';
import { startUpload } from './uploads';

const KIND_OPTIONS = optionsOf(DOCUMENT_KIND_LABELS);
const PICKERS = { photo: pickPhoto, pdf: () => pickFile(['application/pdf']) };

interface AddDocumentSheetProps {
  applicationId: string;
  /** Null asks what the document is. */
  kind: DocumentKind | null;
  onClose(): void;
}

export function AddDocumentSheet({ applicationId, kind: given, onClose }: AddDocumentSheetProps): ReactNode {
  const [kind, setKind] = useState(given ?? 'other');
  // The sheet stays open behind the picker, as iOS would close the two together.
  const pick = useAction((source: keyof typeof PICKERS) => PICKERS[source](), {
    onSuccess(file) {
      if (!file || file === 'denied') return;
      startUpload({ applicationId, kind, file });
      onClose();
    },
  });
  const footer = (
    <>
      <Button label="Choose a PDF" icon={FileText} onPress={() => pick.mutate('pdf')} />
      <Button kind="primary" label="Choose a photo" icon={Image} onPress={() => pick.mutate('photo')} />
    </>
  );
  return (
    <Sheet title={given ? DOCUMENT_KIND_LABELS[given] : 'Add a document'} onClose={onClose} footer={footer}>
      {pick.data === 'denied' && <PhotoPermissionNotice />}
      {!given && <Choice label="What is it?" options={KIND_OPTIONS} value={kind} onChange={setKind} />}
      <Text variant="note">
        {`A photo or a PDF of up to ${MAX_DOCUMENT_MEGABYTES} MB. A photo's location is removed. Cover any Social Security number first.`}
      </Text>
    </Sheet>
  );
}
