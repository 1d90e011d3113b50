import { z } from 'zod';
import { calendarDateSchema } from '../calendar';
import { compareComps, includedComps } from '../comps';
import {
  allComps,
  analyzeWorksheet,
  calculateFlip,
  NO_FINANCING,
  usesSampleData,
  type Flip,
  type Worksheet,
} from '../deals';
import { homeTypeSchema } from '../properties';

const MAX_SHARED_COMPS = 6;
const SQFT_STEP = 500;
const REHAB_STEP = 5000;
const PRICE_PER_SQFT_STEP = 10;

const sharedCompSchema = z.object({
  address: z.string(),
  salePrice: z.int(),
  saleDate: calendarDateSchema,
  sqft: z.int(),
  distanceMi: z.number(),
});

/** All that other members ever see of a deal. It is for an all-cash purchase, as loan terms are never shown. */
export const sharedDealSchema = z.object({
  /** Otherwise the size and amounts are rounded, and there is no address and no list of comps. */
  isExact: z.boolean(),
  address: z.string().nullable(),
  city: z.string().nullable(),
  state: z.string().nullable(),
  /** These three, and all about the comps, are null for a home that is for sale, unless exact. */
  homeType: homeTypeSchema.nullable(),
  beds: z.int().nullable(),
  sqft: z.int().nullable(),
  /** Both are null unless exact: with them, most homes for sale in a city are the only one of their kind. */
  baths: z.number().nullable(),
  yearBuilt: z.int().nullable(),
  isSample: z.boolean(),
  /** The valuation date of old data; only its year, unless exact. */
  datedAsOf: z.string().nullable(),
  purchase: z.int(),
  rehab: z.int(),
  arv: z.int(),
  isOwnArv: z.boolean(),
  holdMonths: z.int(),
  otherCosts: z.int(),
  profit: z.int(),
  roiPct: z.number().nullable(),
  compCount: z.int().nullable(),
  compPricePerSqft: z.object({ low: z.number(), high: z.number() }).nullable(),
  comps: z.array(sharedCompSchema),
});
export type SharedDeal = z.infer<typeof sharedDealSchema>;

/** Something never rounds to nothing. */
function roundTo(value: number, step: number): number {
  return value === 0 ? 0 : Math.max(1, Math.round(value / step)) * step;
}

function roundPrice(price: number): number {
  return roundTo(price, price < 100_000 ? 5000 : price < 500_000 ? 10_000 : price < 1_000_000 ? 25_000 : 50_000);
}

function roundFlip(flip: Flip): Flip {
  const { purchasePrice, arv, rehabTotal } = flip;
  return {
    ...flip,
    purchasePrice: roundPrice(purchasePrice),
    arv: roundPrice(arv),
    rehabTotal: roundTo(rehabTotal, REHAB_STEP),
  };
}

function pricePerSqftRange(comps: { pricePerSqft: number }[], step: number): SharedDeal['compPricePerSqft'] {
  if (comps.length === 0) return null;
  const steps = comps.map((comp) => comp.pricePerSqft / step);
  return { low: Math.floor(Math.min(...steps)) * step, high: Math.ceil(Math.max(...steps)) * step };
}

/** Even rounded, these and the price would find a home on a listing site. Price per sqft would give the size away. */
const KEPT_BACK_WHILE_FOR_SALE = { homeType: null, beds: null, sqft: null, compCount: null, compPricePerSqft: null };

/** Null until the deal has a purchase price and an ARV. */
export function shareDeal(worksheet: Worksheet, isExact: boolean): SharedDeal | null {
  const { flip } = analyzeWorksheet(worksheet);
  if (!flip) return null;
  const { subject, compSet } = worksheet;
  const comps = includedComps(allComps(worksheet), worksheet.excludedCompIds).sort(compareComps);
  // Profit comes from the rounded amounts: from the true ones, it would give the asking price away.
  const result = calculateFlip({ ...(isExact ? flip : roundFlip(flip)), financing: NO_FINANCING });
  return {
    isExact,
    address: isExact ? subject.address : null,
    city: subject.city,
    state: subject.state,
    homeType: subject.homeType,
    beds: subject.beds,
    baths: isExact ? subject.baths : null,
    sqft: isExact ? subject.sqft : roundTo(subject.sqft, SQFT_STEP),
    yearBuilt: isExact ? subject.yearBuilt : null,
    isSample: usesSampleData(worksheet),
    datedAsOf: compSet.isDated ? compSet.asOf.slice(0, isExact ? undefined : 4) : null,
    purchase: result.purchase,
    rehab: result.rehab,
    arv: result.arv,
    isOwnArv: worksheet.arvOverride !== null,
    holdMonths: flip.holdMonths,
    otherCosts: result.totalCosts - result.purchase - result.rehab,
    profit: result.profit,
    roiPct: result.roiPct,
    compCount: comps.length,
    compPricePerSqft: pricePerSqftRange(comps, isExact ? 1 : PRICE_PER_SQFT_STEP),
    comps: isExact ? comps.slice(0, MAX_SHARED_COMPS).map((comp) => sharedCompSchema.parse(comp)) : [],
    ...(subject.listing && !isExact && KEPT_BACK_WHILE_FOR_SALE),
  };
}
