import { z } from 'zod';
import {
  costSchema,
  formatMoney,
  formatPercent,
  formatSignedMoney,
  NO_FIGURE,
  priceSchema,
  wholeNumberBetween,
} from '../money';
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

interface OutcomeRow {
  label: string;
  forecast: string;
  actual: string;
  difference: string;
}

/** The forecast beside the actual figures, with a dash for what is not known yet. */
export function outcomeRows(flip: Flip, actuals: Actuals): OutcomeRow[] {
  const [forecast, actual] = [calculateFlip(flip), actualResult(flip, actuals)];
  function row(
    label: string,
    planned: number | null,
    real: number | null,
    format: (value: number) => string,
  ): OutcomeRow {
    const change = planned === null || real === null ? null : real - planned;
    const size = change === null ? '' : format(Math.abs(change)).replace('+', '').replace('%', ' pts');
    return {
      label,
      forecast: planned === null ? 'n/a' : format(planned),
      actual: real !== null ? format(real) : actual ? 'n/a' : NO_FIGURE,
      difference: change === null ? NO_FIGURE : `${change > 0 ? '+' : change < 0 ? '−' : ''}${size}`,
    };
  }
  return [
    row('Sale price', flip.arv, actuals.salePrice, formatMoney),
    row('Rehab', flip.rehabTotal, actuals.rehab, formatMoney),
    row('Months', flip.holdMonths, actuals.months, String),
    row('Profit', forecast.profit, actual?.profit ?? null, formatSignedMoney),
    row('ROI', forecast.roiPct, actual?.roiPct ?? null, formatPercent),
  ];
}
