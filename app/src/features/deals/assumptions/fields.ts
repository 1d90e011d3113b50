import type { Assumptions } from '@flipwright/core/deals';

export const ASSUMPTION_FIELDS: { name: keyof Assumptions; label: string; suffix: string; hint: string }[] = [
  {
    name: 'buyClosingPct',
    label: 'Buy closing',
    suffix: '% of purchase',
    hint: 'Title, escrow, inspection and recording',
  },
  {
    name: 'holdingPct',
    label: 'Holding',
    suffix: '% a month',
    hint: 'Of the purchase price, for tax, insurance, utilities and dues',
  },
  { name: 'sellingPct', label: 'Selling', suffix: '% of ARV', hint: 'Commissions, closing and concessions' },
];

export function areSameAssumptions(a: Record<keyof Assumptions, number | null>, b: Assumptions): boolean {
  return ASSUMPTION_FIELDS.every(({ name }) => a[name] === b[name]);
}
