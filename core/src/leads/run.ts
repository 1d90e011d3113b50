import { z } from 'zod';
import { timestampSchema } from '../calendar';
import { formatCount } from '../money';

export const RUN_TRIGGER_LABELS = {
  schedule: 'On schedule',
  command: 'From the command line',
  admin: 'By an admin',
  data: 'After a change of data',
  day: 'On a new day',
  buyBox: 'For a changed buy box',
} as const;
export type RunTrigger = keyof typeof RUN_TRIGGER_LABELS;

export const runCountsSchema = z.object({
  listingsValued: z.int(),
  boxesScanned: z.int(),
  leadsFound: z.int(),
  digestsQueued: z.int(),
});
export type RunCounts = z.infer<typeof runCountsSchema>;

export const leadRunSchema = runCountsSchema.extend({
  id: z.int(),
  trigger: z.enum(Object.keys(RUN_TRIGGER_LABELS) as RunTrigger[]),
  /** `interrupted` never finished, and a later run did its work. */
  status: z.enum(['running', 'finished', 'failed', 'interrupted']),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
});
export type LeadRun = z.infer<typeof leadRunSchema>;

export function describeRunCounts({ listingsValued, boxesScanned, leadsFound, digestsQueued }: RunCounts): string {
  if (listingsValued === 0 && boxesScanned === 0) return 'Nothing had changed.';
  return [
    `Valued ${formatCount(listingsValued, 'listing')}`,
    `scanned ${formatCount(boxesScanned, 'buy box', 'buy boxes')}`,
    `found ${formatCount(leadsFound, 'new lead')}`,
    `queued ${formatCount(digestsQueued, 'digest')}.`,
  ].join(', ');
}
