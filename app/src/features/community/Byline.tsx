import type { Entry } from '@flipwright/core/community';
import { formatCount } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { Badge, Row, Text } from '@/ui';
import { postedOn } from './wording';

export function Byline({
  entry,
}: {
  entry: Pick<Entry, 'author' | 'createdAt' | 'editedAt'> & { isSample?: boolean };
}): ReactNode {
  const { author, createdAt, editedAt, isSample } = entry;
  const facts = [
    !author.isExpert && `${formatCount(author.flipsCompleted, 'flip')}, self-reported`,
    postedOn(createdAt),
    editedAt && 'edited',
  ];
  return (
    <Row wrap style={{ rowGap: 0 }}>
      <Text variant="label">{author.displayName}</Text>
      {author.isExpert && <Badge label="Lending expert" mood="accent" />}
      {isSample && <Badge label="Sample post" mood="caution" />}
      <Text variant="note">{facts.filter(Boolean).join(' · ')}</Text>
    </Row>
  );
}
