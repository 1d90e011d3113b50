import { formatDate } from '@flipwright/core/calendar';
import type { Estimate } from '@flipwright/core/valuation';
import type { ReactNode } from 'react';
import { Row, SampleBadge, Text } from '@/ui';

/** What the figures mean, and what they rest on. */
export function Basis({ estimate: { isSample, isDated, asOf } }: { estimate: Estimate }): ReactNode {
  return (
    <Row wrap>
      {isSample && <SampleBadge />}
      <Text variant="note">
        Each range should hold 8 sales in 10.{isDated ? ` Values are as of ${formatDate(asOf)}.` : ''}
      </Text>
    </Row>
  );
}
