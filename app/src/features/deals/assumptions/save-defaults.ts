import { getAssumptions, saveAssumptions } from '@flipwright/core/api/deals';
import { listLeads } from '@flipwright/core/api/leads';
import type { Assumptions } from '@flipwright/core/deals';
import { call } from '@/api/client';
import { refresh, remember } from '@/api/queries';
import { showToast } from '@/ui';

export async function saveDefaults(assumptions: Assumptions): Promise<void> {
  await remember(getAssumptions, {}, await call(saveAssumptions, assumptions), { offline: true });
  void refresh(listLeads);
  showToast('Saved. New deals and your leads will use these.');
}
