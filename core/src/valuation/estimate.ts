import { z } from 'zod';
import { calendarDateSchema } from '../calendar';
import { compSetSchema } from '../comps';
import { subjectSchema, usableSaleSchema } from '../properties';
import { accuracySchema } from './accuracy';

/** What an estimate is made from. No offer or asking price is among it. */
export const valuedHomeSchema = subjectSchema.pick({
  propertyId: true,
  lat: true,
  lng: true,
  beds: true,
  baths: true,
  sqft: true,
  lotSqft: true,
  yearBuilt: true,
  homeType: true,
});
export type ValuedHome = z.infer<typeof valuedHomeSchema>;

/** The home as it will be after the work. */
export const planSchema = subjectSchema.pick({ beds: true, baths: true, sqft: true });
export type Plan = z.infer<typeof planSchema>;

/** Eight sales in ten should land from `low` to `high`. */
export const valueRangeSchema = z.object({ value: z.int(), low: z.int(), high: z.int() });
export type ValueRange = z.infer<typeof valueRangeSchema>;

export const homeValuesSchema = z.object({ asIs: valueRangeSchema, renovated: valueRangeSchema });
export type HomeValues = z.infer<typeof homeValuesSchema>;

export const ADJUSTMENT_LABELS = {
  date: 'Market since the sale',
  size: 'Size',
  rooms: 'Beds and baths',
  lot: 'Lot',
  age: 'Age',
  homeType: 'Home type',
  location: 'Location',
  condition: 'Condition',
} as const;
export type AdjustmentKind = keyof typeof ADJUSTMENT_LABELS;
export const ADJUSTMENT_KINDS = Object.keys(ADJUSTMENT_LABELS) as AdjustmentKind[];

/** A sale behind an estimate. Its price plus its adjustments is `adjustedPrice`. */
export const evidenceSchema = usableSaleSchema.extend({
  distanceMi: z.number(),
  weightPct: z.number(),
  adjustments: z.array(z.object({ kind: z.enum(ADJUSTMENT_KINDS), dollars: z.int() })),
  adjustedPrice: z.int(),
});
export type Evidence = z.infer<typeof evidenceSchema>;

export const estimateSchema = z.object({
  ...compSetSchema.pick({ asOf: true, isDated: true, isSample: true }).shape,
  ...homeValuesSchema.shape,
  /** What one more bath would add to the renovated value. Null where the sales show no gain. */
  addedBathValue: z.int().nullable(),
  /** The quick resales in this market that the uplift was learned from. With none it is a cautious default. */
  resaleCount: z.int(),
  /** The sales that weigh most in the as-is value. */
  evidence: z.array(evidenceSchema),
  /** Null when the market has too few sales to test on. */
  accuracy: accuracySchema.nullable(),
  /** The backtest has not finished, so `accuracy` is still to come. */
  isBeingTested: z.boolean().optional(),
});
export type Estimate = z.infer<typeof estimateSchema>;

export const NO_ESTIMATE_MESSAGES = {
  no_location: 'Place the home on the map to get a second opinion.',
  too_few_sales: 'There are too few similar sales around this home for a second opinion.',
  fitting: 'The newest sales are still being studied. The second opinion will be ready shortly.',
} as const;
export type NoEstimateReason = keyof typeof NO_ESTIMATE_MESSAGES;

export const opinionSchema = z.union([
  z.object({ estimate: estimateSchema, reason: z.null() }),
  z.object({ estimate: z.null(), reason: z.enum(Object.keys(NO_ESTIMATE_MESSAGES) as NoEstimateReason[]) }),
]);
export type Opinion = z.infer<typeof opinionSchema>;

export const quickResaleSchema = z.object({
  propertyId: usableSaleSchema.shape.propertyId,
  boughtOn: calendarDateSchema,
  boughtFor: z.int(),
  soldOn: calendarDateSchema,
  soldFor: z.int(),
});
export type QuickResale = z.infer<typeof quickResaleSchema>;
