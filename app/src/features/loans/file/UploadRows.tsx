import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { Button, Column, ProgressBar, Row, Rule, space, Text } from '@/ui';
import { dropUpload, sendUpload, useUploads } from './uploads';

/** The files that are on their way, or that failed. */
export function UploadRows({ applicationId }: { applicationId: string }): ReactNode {
  const isOnline = useIsOnline();
  return useUploads(applicationId).map(({ documentId, file, share, failure }) => (
    <Column key={documentId} gap="sm" style={{ paddingTop: space.md }}>
      <Row justify="space-between" wrap>
        <Column gap="none" style={{ flexShrink: 1 }}>
          <Text numberOfLines={1}>{file.name}</Text>
          <Text variant="note" tone={failure ? 'loss' : undefined}>
            {failure?.message ?? (share < 1 ? `Uploading, ${Math.floor(share * 100)}%` : 'Checking the file')}
          </Text>
        </Column>
        {failure && (
          <Row gap="none">
            {failure.canRetry && (
              <Button
                kind="quiet"
                label="Retry"
                spokenLabel={`Retry ${file.name}`}
                disabled={!isOnline}
                onPress={() => void sendUpload(documentId)}
              />
            )}
            <Button
              kind="quiet"
              label="Remove"
              spokenLabel={`Remove ${file.name}`}
              onPress={() => dropUpload(documentId)}
            />
          </Row>
        )}
      </Row>
      {failure ? <Rule /> : <ProgressBar label={`Uploading ${file.name}`} share={share} />}
    </Column>
  ));
}
