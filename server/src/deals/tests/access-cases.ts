import * as exportsApi from '@flipwright/core/api/deal-exports';
import * as recordsApi from '@flipwright/core/api/deal-records';
import * as templatesApi from '@flipwright/core/api/deal-templates';
import * as api from '@flipwright/core/api/deals';
import { accessCase, type Cast } from '../../testing/access-case';
import { inventedWorksheet, saveInventedDeal } from '../../testing/worksheets';
import { ACTUALS, inventedPhoto, TEMPLATE } from './fixtures';

const aDeal = async ({ owner }: Cast) => ({ id: (await saveInventedDeal(owner)).id });
const aTemplate = ({ owner }: Cast) =>
  owner.call(templatesApi.saveRehabTemplate, { ...TEMPLATE, id: crypto.randomUUID(), name: crypto.randomUUID() });

async function aPhoto(cast: Cast) {
  const address = { ...(await aDeal(cast)), photoId: 'front' };
  await cast.owner.call(recordsApi.addDealPhoto, address, await inventedPhoto());
  return address;
}

export const accessCases = [
  accessCase(api.listDeals, () => ({})),
  accessCase(api.getDeal, aDeal),
  accessCase(api.saveDeal, async (cast) => ({
    ...(await aDeal(cast)),
    worksheet: inventedWorksheet({ holdMonths: 5 }),
    baseVersion: 1,
  })),
  accessCase(api.setDealStatus, async (cast) => ({ ...(await aDeal(cast)), status: 'archived' as const })),
  accessCase(api.duplicateDeal, async (cast) => ({ ...(await aDeal(cast)), copyId: crypto.randomUUID() })),
  accessCase(api.deleteDeal, aDeal),
  accessCase(api.getAssumptions, () => ({})),
  accessCase(api.saveAssumptions, () => ({ buyClosingPct: 3, holdingPct: 0.5, sellingPct: 7 })),
  accessCase(recordsApi.getDealRecord, aDeal),
  accessCase(recordsApi.saveDealRecord, async (cast) => ({ ...(await aDeal(cast)), notes: 'Call', actuals: ACTUALS })),
  accessCase(recordsApi.addDealPhoto, async (cast) => ({ ...(await aDeal(cast)), photoId: 'back' }), {
    upload: () => inventedPhoto(),
  }),
  accessCase(recordsApi.getDealPhoto, aPhoto),
  accessCase(recordsApi.deleteDealPhoto, aPhoto),
  accessCase(templatesApi.listRehabTemplates, () => ({})),
  accessCase(templatesApi.saveRehabTemplate, aTemplate),
  accessCase(templatesApi.deleteRehabTemplate, async (cast) => ({ id: (await aTemplate(cast)).id })),
  accessCase(exportsApi.reportWorksheet, () => ({ worksheet: inventedWorksheet() })),
  accessCase(exportsApi.reportDealRecord, aDeal),
  accessCase(exportsApi.exportComps, () => ({ worksheet: inventedWorksheet() })),
  accessCase(exportsApi.exportDeals, () => ({})),
];
