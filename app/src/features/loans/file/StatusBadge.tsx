import { STATUS_LABELS, type ApplicationStatus } from '@flipwright/core/loans';
import type { ReactNode } from 'react';
import { Badge, type Mood } from '@/ui';

const STATUS_MOODS: Record<ApplicationStatus, Mood> = {
  draft: 'neutral',
  submitted: 'accent',
  in_review: 'accent',
  pre_approved: 'gain',
  conditionally_approved: 'gain',
  funded: 'gain',
  declined: 'loss',
  withdrawn: 'neutral',
};

export function StatusBadge({ status }: { status: ApplicationStatus }): ReactNode {
  return <Badge label={STATUS_LABELS[status]} mood={STATUS_MOODS[status]} />;
}
