import type { DealSummary } from '@flipwright/core/api/deals';
import { formatMoney } from '@flipwright/core/money';

/** Tells apart several deals on one home. */
export function priceLine({ purchasePrice }: DealSummary): string {
  return purchasePrice === null ? 'No price yet' : `Buy at ${formatMoney(purchasePrice)}`;
}
