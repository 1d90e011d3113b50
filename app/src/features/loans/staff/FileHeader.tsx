import { KIND_LABELS } from '@flipwright/core/loans';
import type { ReactNode } from 'react';
import { Badge, Column, Row, SampleBadge, Text } from '@/ui';
import { StatusBadge } from '../file/StatusBadge';
import { homeLabel } from '../wording';
import type { FileProps } from './file-changes';

export function FileHeader({ file }: FileProps): ReactNode {
  return (
    <Column gap="none">
      <Row wrap gap="sm" testID="file-heading">
        <Text variant="heading">{file.borrowerName}</Text>
        <StatusBadge status={file.status} />
        {file.isSample && <SampleBadge />}
        {file.closedAt && <Badge label="Account deleted" />}
      </Row>
      <Text variant="note" selectable>{`${homeLabel(file)} · ${KIND_LABELS[file.kind]} ${file.reference}`}</Text>
    </Column>
  );
}
