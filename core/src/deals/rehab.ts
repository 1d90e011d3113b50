import { z } from 'zod';
import { costSchema, numberBetween, percentOf, sum } from '../money';

export const MAX_REHAB_ITEMS = 200;

export const rehabItemSchema = z.object({
  label: z.string().trim().max(120),
  cost: costSchema,
  /** How the cost was worked out, when it came from a quantity. */
  measure: z
    .object({ quantity: numberBetween(0, 1_000_000), unit: z.string().max(20), unitCost: numberBetween(0, 1_000_000) })
    .optional(),
});
export type RehabItem = z.infer<typeof rehabItemSchema>;

/** Both forms are kept, so switching between them loses nothing. */
export const rehabSchema = z.object({
  mode: z.enum(['total', 'items']),
  total: costSchema,
  items: z.array(rehabItemSchema).max(MAX_REHAB_ITEMS),
  /** Added to the items. */
  contingencyPct: numberBetween(0, 100),
});
export type Rehab = z.infer<typeof rehabSchema>;

export function rehabAsTotal(total: number): Rehab {
  return { mode: 'total', total, items: [], contingencyPct: 0 };
}

export function rehabTotalOf(rehab: Rehab): number {
  if (rehab.mode === 'total') return rehab.total;
  const work = sum(rehab.items.map((item) => item.cost));
  return work + percentOf(work, rehab.contingencyPct);
}
