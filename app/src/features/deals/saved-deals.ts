import type { DealSummary } from '@flipwright/core/api/deals';
import { formatMoney } from '@flipwright/core/money';
import { router } from 'expo-router';

export const dealPath = (id: string): `/analyzer?${string}` => `/analyzer?dealId=${id}`;
export const openSavedDeal = (id: string): void => router.push(dealPath(id));

/** Tells apart several deals on one home. */
export function priceLine({ purchasePrice }: DealSummary): string {
  return purchasePrice === null ? 'No price yet' : `Buy at ${formatMoney(purchasePrice)}`;
}

const wordsOf = (text: string): string[] => text.toLowerCase().match(/[^\s,.#]+/g) ?? [];

/** Those whose address has a word that begins with each word typed. */
export function dealsMatching(deals: DealSummary[], typed: string): DealSummary[] {
  const starts = wordsOf(typed);
  return deals.filter(({ label }) => {
    const words = wordsOf(label);
    return starts.every((start) => words.some((word) => word.startsWith(start)));
  });
}
