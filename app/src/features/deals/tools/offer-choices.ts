import type { Target } from '@flipwright/core/deals';
import { useState } from 'react';
import { onSessionEnd } from '@/api/session';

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
let lastChoices = STARTING_CHOICES;
onSessionEnd(() => (lastChoices = STARTING_CHOICES));

function remember(choices: OfferChoices): OfferChoices {
  lastChoices = choices;
  return choices;
}

/** An investor's target and cash are the same from one address to the next, so they are kept while the app runs. */
export function useOfferChoices(): [OfferChoices, (patch: Partial<OfferChoices>) => void] {
  const [choices, setChoices] = useState(lastChoices);
  return [choices, (patch) => setChoices(remember({ ...choices, ...patch }))];
}

export function targetOf(choices: OfferChoices): Target {
  return { [choices.goal]: choices[choices.goal] };
}
