import { z } from 'zod';
import { calendarDateSchema, daysBetween, type CalendarDate } from '../calendar';
import { usableSaleSchema, type HomeFacts, type UsableSale } from '../properties';
import { compFiltersSchema } from './filters';

/** Above what the widest filters find in a city; it bounds the size of a saved deal. */
export const MAX_COMPS = 20_000;

export const compSchema = usableSaleSchema.extend({
  /** Null for a comp that a member typed without placing it. */
  lat: usableSaleSchema.shape.lat.nullable(),
  lng: usableSaleSchema.shape.lng.nullable(),
  distanceMi: z.number().min(0).max(13_000),
  pricePerSqft: z.number().positive(),
  score: z.number().min(0).max(1),
  isTyped: z.boolean(),
});
export type Comp = z.infer<typeof compSchema>;

/** The outcome of a search: comps from best to worst, and how they were found. */
export const compSetSchema = z.object({
  asOf: calendarDateSchema,
  /** The valuation date is the end of old data, not today: every place that shows the value says "as of". */
  isDated: z.boolean(),
  isSample: z.boolean(),
  /** Some dataset has sales around the subject. */
  isCovered: z.boolean(),
  appliedFilters: compFiltersSchema,
  comps: z.array(compSchema).max(MAX_COMPS),
});
export type CompSet = z.infer<typeof compSetSchema>;

export const SCORE_WEIGHTS = { recency: 0.35, distance: 0.3, size: 0.2, rooms: 0.15 } as const;
export type ScoreParts = Record<keyof typeof SCORE_WEIGHTS, number>;

type Size = Pick<HomeFacts, 'beds' | 'baths' | 'sqft'>;
type Scorable = Size & Pick<Comp, 'saleDate' | 'distanceMi'>;

const clamp = (factor: number): number => Math.min(1, Math.max(0, factor));

export function scoreParts(subject: Size, comp: Scorable, asOf: CalendarDate): ScoreParts {
  return {
    recency: clamp(1 - daysBetween(comp.saleDate, asOf) / 365),
    distance: clamp(1 - comp.distanceMi / 2),
    size: clamp(1 - Math.abs(comp.sqft - subject.sqft) / subject.sqft),
    rooms: clamp(1 - (Math.abs(comp.beds - subject.beds) + Math.abs(comp.baths - subject.baths)) / 4),
  };
}

export function scoreComp(subject: Size, comp: Scorable, asOf: CalendarDate): number {
  const { recency, distance, size, rooms } = scoreParts(subject, comp, asOf);
  return clamp(
    SCORE_WEIGHTS.recency * recency +
      SCORE_WEIGHTS.distance * distance +
      SCORE_WEIGHTS.size * size +
      SCORE_WEIGHTS.rooms * rooms,
  );
}

export function compFromSale(subject: Size, sale: UsableSale, distanceMi: number, asOf: CalendarDate): Comp {
  const { propertyId, address, lat, lng, beds, baths, sqft, lotSqft, yearBuilt, homeType, salePrice, saleDate } = sale;
  const score = scoreComp(subject, { beds, baths, sqft, saleDate, distanceMi }, asOf);
  // Spelled out: spreading the sale took as long as finding it.
  // prettier-ignore
  return {
    propertyId, address, lat, lng, beds, baths, sqft, lotSqft, yearBuilt, homeType, salePrice, saleDate,
    distanceMi, pricePerSqft: salePrice / sqft, score, isTyped: false,
  };
}

const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Highest score first; then nearer, newer, and by id. */
export function compareComps(a: Comp, b: Comp): number {
  return (
    b.score - a.score ||
    a.distanceMi - b.distanceMi ||
    compareText(b.saleDate, a.saleDate) ||
    compareText(a.propertyId, b.propertyId)
  );
}
