import { z } from 'zod';
import {
  arvFromComps,
  compFiltersSchema,
  compSchema,
  compSetSchema,
  defaultFilters,
  includedComps,
  MAX_COMPS,
  type Comp,
  type CompSet,
} from '../comps';
import { priceSchema } from '../money';
import { propertyIdSchema, subjectSchema, type Subject } from '../properties';
import { planSchema } from '../valuation/estimate';
import { financingSchema, NO_FINANCING } from './financing';
import {
  assumptionsSchema,
  calculateFlip,
  DEFAULT_HOLD_MONTHS,
  holdMonthsSchema,
  type Assumptions,
  type Flip,
  type FlipResult,
} from './profit';
import { rehabAsTotal, rehabSchema, rehabTotalOf } from './rehab';

export const MAX_TYPED_COMPS = 50;

/** All the facts, comps and choices of one analysis. A saved deal is a snapshot of one. */
export const worksheetSchema = z.object({
  subject: subjectSchema,
  filters: compFiltersSchema,
  compSet: compSetSchema,
  typedComps: z.array(compSchema).max(MAX_TYPED_COMPS),
  /** May name comps that today's filters hide, so an exclusion survives a filter change. */
  excludedCompIds: z.array(propertyIdSchema).max(MAX_COMPS),
  arvOverride: priceSchema.nullable(),
  purchasePrice: priceSchema.nullable(),
  rehab: rehabSchema,
  holdMonths: holdMonthsSchema,
  financing: financingSchema,
  assumptions: assumptionsSchema,
  /** The beds, baths and size after the work, for the renovated estimate. The ARV does not use them. */
  plan: planSchema.nullish(),
});
export type Worksheet = z.infer<typeof worksheetSchema>;

export function newWorksheet(subject: Subject, compSet: CompSet, assumptions: Assumptions): Worksheet {
  return {
    subject,
    filters: defaultFilters(subject.homeType),
    compSet,
    typedComps: [],
    excludedCompIds: [],
    arvOverride: null,
    purchasePrice: subject.listing?.price ?? null,
    rehab: rehabAsTotal(0),
    holdMonths: DEFAULT_HOLD_MONTHS,
    financing: { ...NO_FINANCING },
    assumptions: { ...assumptions },
  };
}

export function allComps({ compSet, typedComps }: Pick<Worksheet, 'compSet' | 'typedComps'>): Comp[] {
  return [...compSet.comps, ...typedComps];
}

/** The ARV that the included comps give, whatever the override. */
export function compArvOf(
  worksheet: Pick<Worksheet, 'subject' | 'compSet' | 'typedComps' | 'excludedCompIds'>,
): number | null {
  return arvFromComps(includedComps(allComps(worksheet), worksheet.excludedCompIds), worksheet.subject.sqft);
}

export interface Analysis {
  arvComputed: number | null;
  /** The override, or else the comps' ARV. */
  arv: number | null;
  rehabTotal: number;
  /** Both are null until there is an ARV and a purchase price. */
  flip: Flip | null;
  result: FlipResult | null;
}

export function arvInUse({ arvOverride }: Worksheet, compArv: number | null): number | null {
  return arvOverride ?? compArv;
}

/** A caller that holds the comps' ARV passes it, which saves sorting them again. */
export function analyzeWorksheet(worksheet: Worksheet, arvComputed: number | null = compArvOf(worksheet)): Analysis {
  const { purchasePrice, holdMonths, financing, assumptions } = worksheet;
  const arv = arvInUse(worksheet, arvComputed);
  const rehabTotal = rehabTotalOf(worksheet.rehab);
  const flip =
    arv === null || purchasePrice === null
      ? null
      : { arv, purchasePrice, rehabTotal, holdMonths, financing, assumptions };
  return { arvComputed, arv, rehabTotal, flip, result: flip && calculateFlip(flip) };
}
