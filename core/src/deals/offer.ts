import { z } from 'zod';
import { costSchema, floorDollars, formatMoney, MAX_PRICE, numberBetween } from '../money';
import { calculateFlip, type Flip } from './profit';
import { highestPassing } from './search';

export const targetSchema = z.object({ profit: costSchema, roiPct: numberBetween(0, 1000) });

/** What a flip must earn. With both set it must meet both; with neither it must break even. */
export interface Target {
  profit?: number | null;
  roiPct?: number | null;
}

/** "15% ROI and $30,000 profit" */
export function targetLabel({ roiPct = null, profit = null }: Target): string {
  const parts = [roiPct !== null && `${roiPct}% ROI`, profit !== null && `${formatMoney(profit)} profit`];
  return parts.filter(Boolean).join(' and ') || 'breaking even';
}

export type UnpricedFlip = Omit<Flip, 'purchasePrice'>;

/** A return on no invested cash has no ROI, and meets any ROI target as long as it loses nothing. */
export function meetsTarget(
  { profit, cashInvested }: { profit: number; cashInvested: number },
  target: Target,
): boolean {
  const profitForRoi = (Math.max(0, cashInvested) * (target.roiPct ?? 0)) / 100;
  return profit >= Math.max(target.profit ?? 0, profitForRoi - 1e-7);
}

/** The highest price that meets the target, with the loan as it is. Null when not even $1 does. */
export function maxOffer(flip: UnpricedFlip, target: Target): number | null {
  const { arv, rehabTotal, holdMonths, financing, assumptions } = flip;
  const priced = { arv, rehabTotal, holdMonths, financing, assumptions, purchasePrice: 0 };
  return highestPassing(1, Math.min(arv, MAX_PRICE), (price) => {
    priced.purchasePrice = price;
    return meetsTarget(calculateFlip(priced), target);
  });
}

/** The rule of thumb: 70% of the ARV, less the rehab. Null when nothing is left. */
export function seventyPercentOffer({ arv, rehabTotal }: Pick<Flip, 'arv' | 'rehabTotal'>): number | null {
  const offer = floorDollars(arv * 0.7) - rehabTotal;
  return offer >= 1 ? offer : null;
}
