import type { DocumentKind, Need } from '@flipwright/core/loans';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { Button, Column, ListRow } from '@/ui';
import { AddDocumentSheet } from './AddDocumentSheet';

export function NeedRows({ applicationId, needs }: { applicationId: string; needs: Need[] }): ReactNode {
  const isOnline = useIsOnline();
  const [adding, setAdding] = useState<DocumentKind | null>(null);
  return (
    <Column gap="none">
      {needs.map(({ key, text, documentKind, isSent }) => (
        <ListRow
          key={key}
          icon={isSent ? Clock : CircleDashed}
          title={text}
          detail={isSent ? 'Sent. Your expert will check it.' : undefined}
          action={
            documentKind && (
              <Button
                kind="quiet"
                label="Add"
                spokenLabel={`Add: ${text}`}
                disabled={!isOnline}
                onPress={() => setAdding(documentKind)}
              />
            )
          }
        />
      ))}
      {adding && <AddDocumentSheet applicationId={applicationId} kind={adding} onClose={() => setAdding(null)} />}
    </Column>
  );
}
