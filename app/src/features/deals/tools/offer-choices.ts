import type { Target } from '@flipwright/core/deals';
import { useState } from 'react';
import { useUser } from '@/api/session';

export interface OfferChoices {
  goal: 'roiPct' | 'profit';
  roiPct: number;
  profit: number;
  productId: string | null;
  cashOnHand: number | null;
}

const STARTING_CHOICES: OfferChoices = {
  goal: 'roiPct',
  roiPct: 15,
  profit: 30_000,
  productId: null,
  cashOnHand: null,
};
const lastChoicesByUser = new Map<string, OfferChoices>();

/** An investor's target and cash are the same from one address to the next, so they are kept while the app runs. */
export function useOfferChoices(): [OfferChoices, (patch: Partial<OfferChoices>) => void] {
  const { id } = useUser();
  const [choices, setChoices] = useState(lastChoicesByUser.get(id) ?? STARTING_CHOICES);
  const change = (patch: Partial<OfferChoices>): void => {
    const next = { ...choices, ...patch };
    lastChoicesByUser.set(id, next);
    setChoices(next);
  };
  return [choices, change];
}

export function targetOf(choices: OfferChoices): Target {
  return { [choices.goal]: choices[choices.goal] };
}
