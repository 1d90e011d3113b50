import { listDeals } from '@flipwright/core/api/deals';
import { dismissLead, listLeads, saveLead, undoDismissal } from '@flipwright/core/api/leads';
import type { Lead } from '@flipwright/core/leads';
import { call } from '@/api/client';
import { showFailure } from '@/ui/actions';
import { refresh } from '@/api/queries';
import { openSavedDeal } from '@/features/deals/saved-deals';
import { showToast } from '@/ui';
import { changeHeldLead } from './use-leads';

/** Not a hook, as the card that starts it may be gone before it ends. */
async function attempt(act: () => Promise<void>): Promise<void> {
  await act().catch((error: unknown) => showFailure(error, () => void attempt(act)));
  void refresh(listLeads);
}

export function dismiss({ propertyId, home }: Lead): Promise<void> {
  const undo = (): void => void attempt(() => call(undoDismissal, { propertyId }));
  return attempt(async () => {
    await changeHeldLead(propertyId, () => null);
    await call(dismissLead, { propertyId });
    showToast(`Dismissed ${home.address || 'the home'}.`, { action: { label: 'Undo', onPress: undo } });
  });
}

export function save({ propertyId }: Lead): Promise<void> {
  return attempt(async () => {
    const { dealId } = await call(saveLead, { propertyId });
    await changeHeldLead(propertyId, (lead) => ({ ...lead, state: 'saved', dealId }));
    void refresh(listDeals);
    showToast('Saved to your deals.', { action: { label: 'Open', onPress: () => openSavedDeal(dealId) } });
  });
}
