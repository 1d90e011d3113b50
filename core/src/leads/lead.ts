import { z } from 'zod';
import { calendarDateSchema, timestampSchema } from '../calendar';
import { listingSchema, propertyIdSchema, subjectSchema } from '../properties';

/** An open listing with what the comps say it is worth. Nothing in it depends on a buy box. */
export const valuedListingSchema = subjectSchema
  .omit({ lastSalePrice: true, lastSaleDate: true, isApproximate: true })
  .extend({
    propertyId: propertyIdSchema,
    listing: listingSchema,
    /** Null with no comps. */
    arv: z.int().nullable(),
    compCount: z.int(),
    /** Set when the value is as of an earlier date than today. */
    datedAsOf: calendarDateSchema.nullable(),
  });
export type ValuedListing = z.infer<typeof valuedListingSchema>;

/** `lead` meets the minimums at list price; `offer` only somewhat below it. */
export const LEAD_KINDS = ['lead', 'offer'] as const;
export type LeadKind = (typeof LEAD_KINDS)[number];

export const MATCH_LABELS = {
  strong: 'Strong match',
  good: 'Good match',
  narrow: 'Narrow match',
  few_comps: 'Few comps',
  odd_price: 'Check the price',
} as const;
export type MatchGrade = keyof typeof MATCH_LABELS;

/** The same flip, sold at the renovated value instead of the comps' ARV. */
export const secondOpinionSchema = z.union([
  z.object({ verdict: z.enum(['confirmed', 'disagrees']), value: z.int(), profit: z.int() }),
  z.object({ verdict: z.enum(['pending', 'unavailable']) }),
]);
export type SecondOpinion = z.infer<typeof secondOpinionSchema>;

export const leadSchema = z.object({
  /** A member has one lead for a property, so this is the property's id too. */
  id: propertyIdSchema,
  propertyId: propertyIdSchema,
  home: valuedListingSchema,
  kind: z.enum(LEAD_KINDS),
  state: z.enum(['new', 'saved']),
  dealId: z.string().nullable(),
  /** Null for an offer, and for a lead that the job has yet to record. */
  foundAt: timestampSchema.nullable(),
  listPrice: z.int(),
  /** What the estimates assume: the list price, or for an offer the highest price that meets the minimums. */
  purchasePrice: z.int(),
  estRehab: z.int(),
  estArv: z.int(),
  estProfit: z.int(),
  estRoiPct: z.number(),
  /** The profit beyond what the minimums ask, as a share of the ARV. */
  marginPct: z.number(),
  match: z.enum(Object.keys(MATCH_LABELS) as MatchGrade[]),
  secondOpinion: secondOpinionSchema,
});
export type Lead = z.infer<typeof leadSchema>;
