import { z } from 'zod';
import { costSchema, formatMoney, formatNumber, numberBetween, percentOf, roundDollars, sum } from '../money';

export const MAX_REHAB_ITEMS = 200;
export const MAX_REHAB_LABEL_LENGTH = 120;

export const measureSchema = z.object({
  quantity: numberBetween(0, 1_000_000),
  unit: z.string().max(20),
  unitCost: numberBetween(0, 1_000_000),
});
export type Measure = z.infer<typeof measureSchema>;

export function costOfMeasure({ quantity, unitCost }: Pick<Measure, 'quantity' | 'unitCost'>): number {
  return roundDollars(quantity * unitCost);
}

export const rehabItemSchema = z
  .object({
    label: z.string().trim().max(MAX_REHAB_LABEL_LENGTH),
    cost: costSchema,
    /** How the cost was worked out, when it came from a quantity. */
    measure: measureSchema.optional(),
  })
  .refine(({ cost, measure }) => !measure || cost === costOfMeasure(measure), {
    path: ['cost'],
    message: 'The cost must be the quantity times the unit cost.',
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

export function measuredItem(label: string, measure: Measure): RehabItem {
  return { label, cost: costOfMeasure(measure), measure };
}

/** What the line items come to, whichever form is in use. */
export function itemizedRehab({ items, contingencyPct }: Pick<Rehab, 'items' | 'contingencyPct'>): {
  contingency: number;
  total: number;
} {
  const work = sum(items.map((item) => item.cost));
  const contingency = percentOf(work, contingencyPct);
  return { contingency, total: work + contingency };
}

export function rehabTotalOf(rehab: Rehab): number {
  return rehab.mode === 'total' ? rehab.total : itemizedRehab(rehab).total;
}

/** "1,600 sqft × $2.25". One of a thing has none, as it would only repeat the cost. */
export function measureLabel({ quantity, unit, unitCost }: Measure): string | undefined {
  if (quantity === 1 && unit === 'each') return undefined;
  const count = Number.isInteger(quantity) ? formatNumber(quantity) : String(quantity);
  const price = Number.isInteger(unitCost) ? formatMoney(unitCost) : `$${unitCost.toFixed(2)}`;
  const units = unit === 'each' ? '' : unit === 'bath' && quantity !== 1 ? ' baths' : ` ${unit}`;
  return `${count}${units} × ${price}`;
}
