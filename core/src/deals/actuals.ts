import { z } from 'zod';
import { costSchema, priceSchema, wholeNumberBetween } from '../money';
import { calculateFlip, type Flip, type FlipResult } from './profit';

/** How a flip turned out. Each is null until it is known. */
export const actualsSchema = z.object({
  rehab: costSchema.nullable(),
  /** A real flip may run past the longest hold that can be planned. */
  months: wholeNumberBetween(1, 120).nullable(),
  salePrice: priceSchema.nullable(),
});
export type Actuals = z.infer<typeof actualsSchema>;

export const NO_ACTUALS: Actuals = { rehab: null, months: null, salePrice: null };

/** The deal's own formula on the three actual figures. Null until all are known, so no forecast passes for a result. */
export function actualResult(forecast: Flip, { rehab, months, salePrice }: Actuals): FlipResult | null {
  if (rehab === null || months === null || salePrice === null) return null;
  return calculateFlip({ ...forecast, rehabTotal: rehab, holdMonths: months, arv: salePrice });
}
