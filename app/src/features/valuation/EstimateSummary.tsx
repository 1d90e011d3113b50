import { NO_ESTIMATE_MESSAGES, type NoEstimateReason, type Opinion } from '@flipwright/core/valuation';
import type { ReactNode } from 'react';
import { Column, Disclosure, Text } from '@/ui';
import { Basis } from './Basis';
import { EvidenceList } from './EvidenceList';
import { TrackRecord } from './TrackRecord';
import { ValueRanges } from './ValueRanges';

const WHY_NONE: Record<NoEstimateReason, string> = {
  ...NO_ESTIMATE_MESSAGES,
  no_location: 'There is no estimate, because the home was not placed on the map.',
  fitting: 'There is no estimate, because the newest sales were still being studied.',
};

/** An opinion as it was when it was taken, to read only. It makes no request. */
export function EstimateSummary({ opinion, compArv }: { opinion: Opinion; compArv?: number | null }): ReactNode {
  const { estimate, reason } = opinion;
  if (!estimate) return <Text variant="note">{WHY_NONE[reason]}</Text>;
  return (
    <Column>
      <ValueRanges asIs={estimate.asIs} renovated={estimate.renovated} compArv={compArv} />
      <Basis estimate={estimate} />
      <Column gap="none">
        <Disclosure title="Sales behind it">
          <EvidenceList evidence={estimate.evidence} />
        </Disclosure>
        <TrackRecord estimate={estimate} />
      </Column>
    </Column>
  );
}
