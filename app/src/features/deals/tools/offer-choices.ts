import { targetSchema, type Target } from '@flipwright/core/deals';
import { costSchema } from '@flipwright/core/money';
import { useEffect } from 'react';
import { proxy, useSnapshot } from 'valtio';
import { z } from 'zod';
import { onSessionEnd } from '@/api/session';
import { cacheStore } from '@/platform/cache-store';

const STORAGE_KEY = 'offer-choices';

const offerChoicesSchema = targetSchema.extend({
  goal: z.enum(['roiPct', 'profit']),
  productId: z.string().nullable(),
  cashOnHand: costSchema.nullable(),
});
export type OfferChoices = z.infer<typeof offerChoicesSchema>;

const STARTING_CHOICES: OfferChoices = {
  goal: 'roiPct',
  roiPct: 15,
  profit: 30_000,
  productId: null,
  cashOnHand: null,
};
const choices = proxy({ ...STARTING_CHOICES });
onSessionEnd(() => Object.assign(choices, STARTING_CHOICES));

async function restore(): Promise<void> {
  const stored = await cacheStore.getItem(STORAGE_KEY);
  if (stored) Object.assign(choices, offerChoicesSchema.safeParse(JSON.parse(stored)).data);
}

function choose(patch: Partial<OfferChoices>): void {
  Object.assign(choices, patch);
  void cacheStore.setItem(STORAGE_KEY, JSON.stringify(choices));
}

/** An investor's target and cash are the same from one address to the next, so the device keeps them until sign-out. */
export function useOfferChoices(): [OfferChoices, (patch: Partial<OfferChoices>) => void] {
  useEffect(() => void restore(), []);
  return [useSnapshot(choices, { sync: true }), choose];
}

export function targetOf({ goal, ...amounts }: OfferChoices): Target {
  return { [goal]: amounts[goal] };
}
