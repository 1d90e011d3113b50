import type { Subject } from '@flipwright/core/properties';
import type { Estimate } from '@flipwright/core/valuation';
import { memo, type ReactNode } from 'react';
import { Disclosure } from '@/ui';
import { EvidenceList } from './EvidenceList';
import { useResales } from './resales';
import { TrackRecord } from './TrackRecord';

interface DetailsProps {
  subject: Subject;
  estimate: Estimate;
}

function MarkedEvidence({ subject, estimate: { evidence } }: DetailsProps): ReactNode {
  return <EvidenceList evidence={evidence} subjectId={subject.propertyId} resales={useResales(subject, evidence)} />;
}

/** Nothing here depends on a price, so a keystroke redraws none of it. */
export const EstimateDetails = memo(function EstimateDetails({ subject, estimate }: DetailsProps): ReactNode {
  return (
    <>
      <Disclosure title="Sales behind it" detail="With adjustments for date, size and the rest">
        <MarkedEvidence subject={subject} estimate={estimate} />
      </Disclosure>
      <TrackRecord estimate={estimate} />
    </>
  );
});
