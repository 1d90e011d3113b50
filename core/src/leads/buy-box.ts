import { z } from 'zod';
import { ROUGH_REHAB_PER_SQFT } from '../deals';
import { hasPoint, milesBetween, pointSchema, zipSchema, type MaybePoint, type Point } from '../geo';
import { costSchema, floorDollars, formatCount, numberBetween, priceSchema, wholeNumberBetween } from '../money';
import { HOME_TYPES, homeTypeSchema } from '../properties';

const MAX_ZIPS = 100;
export const MAX_RADIUS_MILES = 50;

export const buyBoxFieldsSchema = z.object({
  zips: z
    .array(zipSchema)
    .max(MAX_ZIPS, `Enter at most ${MAX_ZIPS} ZIP codes.`)
    .overwrite((zips) => [...new Set(zips)]),
  centerLat: pointSchema.shape.lat.nullable().default(null),
  centerLng: pointSchema.shape.lng.nullable().default(null),
  radiusMi: numberBetween(0.1, MAX_RADIUS_MILES).nullable().default(null),
  priceMin: costSchema,
  priceMax: priceSchema,
  bedsMin: wholeNumberBetween(0, 20),
  bathsMin: numberBetween(0, 20),
  /** None means any. */
  homeTypes: z.array(homeTypeSchema).max(HOME_TYPES.length),
  minRoiPct: numberBetween(0, 1000),
  minProfit: costSchema,
  maxRehab: costSchema,
  rehabPerSqft: numberBetween(0, 1000).default(ROUGH_REHAB_PER_SQFT),
  alertsOn: z.boolean(),
});
export type BuyBox = z.infer<typeof buyBoxFieldsSchema>;

export const buyBoxSchema = buyBoxFieldsSchema.superRefine((box, context) => {
  const refuse = (field: keyof BuyBox, message: string): void =>
    context.addIssue({ code: 'custom', path: [field], message });
  const hasCenter = box.centerLat !== null && box.centerLng !== null;
  const hasPartOfCircle = box.centerLat !== null || box.centerLng !== null || box.radiusMi !== null;
  if (!hasPartOfCircle && box.zips.length === 0) refuse('zips', 'Enter a ZIP code, or pick a point and a radius.');
  if (hasPartOfCircle && !hasCenter) refuse('centerLat', 'Pick the center of the radius.');
  if (hasCenter && box.radiusMi === null) refuse('radiusMi', 'Enter a radius in miles.');
  if (box.priceMin > box.priceMax) refuse('priceMax', 'The highest price must not be below the lowest.');
});

/** What the editor starts with. It has no area yet, so it cannot be saved as it is. */
export const STARTING_BUY_BOX: BuyBox = {
  zips: [],
  centerLat: null,
  centerLng: null,
  radiusMi: null,
  priceMin: 0,
  priceMax: 600_000,
  bedsMin: 0,
  bathsMin: 0,
  homeTypes: [],
  minRoiPct: 10,
  minProfit: 20_000,
  maxRehab: 75_000,
  rehabPerSqft: ROUGH_REHAB_PER_SQFT,
  alertsOn: true,
};

export type Area = Pick<BuyBox, 'zips' | 'centerLat' | 'centerLng' | 'radiusMi'>;

interface Circle {
  center: Point;
  miles: number;
}

export function circleOf({ centerLat: lat, centerLng: lng, radiusMi: miles }: Area): Circle | null {
  return lat === null || lng === null || miles === null ? null : { center: { lat, lng }, miles };
}

/** In any of the ZIP codes, or within the radius. */
export function isInArea(area: Area, place: MaybePoint & { zip: string | null }): boolean {
  if (place.zip !== null && area.zips.includes(place.zip)) return true;
  const circle = circleOf(area);
  return circle !== null && hasPoint(place) && milesBetween(circle.center, place) <= circle.miles;
}

/** "85201, 85203 and 3-mile radius" */
export function describeArea({ zips, radiusMi }: Area): string {
  const zipText = zips.length > 3 ? formatCount(zips.length, 'ZIP code') : zips.join(', ');
  return [zipText, radiusMi !== null && `${radiusMi}-mile radius`].filter(Boolean).join(' and ');
}

/** The rehab cap is also a cap on size. Null when rehab is free, so that any size fits. */
export function largestSqft({ maxRehab, rehabPerSqft }: Pick<BuyBox, 'maxRehab' | 'rehabPerSqft'>): number | null {
  // Rehab is rounded to whole dollars, so up to 50 cents over the cap still fits.
  return rehabPerSqft > 0 ? floorDollars((maxRehab + 0.4999) / rehabPerSqft) : null;
}
