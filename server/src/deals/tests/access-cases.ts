import * as api from '@flipwright/core/api/deals';
import { accessCase, type Cast } from '../../testing/access-case';
import { inventedWorksheet, saveInventedDeal } from '../../testing/worksheets';

const aDeal = async ({ owner }: Cast) => ({ id: (await saveInventedDeal(owner)).id });

export const accessCases = [
  accessCase(api.listDeals, () => ({})),
  accessCase(api.getDeal, aDeal),
  accessCase(api.saveDeal, async (cast) => ({
    ...(await aDeal(cast)),
    worksheet: inventedWorksheet({ holdMonths: 5 }),
    baseVersion: 1,
  })),
  accessCase(api.setDealStatus, async (cast) => ({ ...(await aDeal(cast)), status: 'archived' as const })),
  accessCase(api.duplicateDeal, async (cast) => ({ ...(await aDeal(cast)), copyId: 'a-copy' })),
  accessCase(api.deleteDeal, aDeal),
  accessCase(api.getAssumptions, () => ({})),
  accessCase(api.saveAssumptions, () => ({ buyClosingPct: 3, holdingPct: 0.5, sellingPct: 7 })),
];
