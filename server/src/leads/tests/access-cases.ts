import * as api from '@flipwright/core/api/leads';
import { eq } from 'drizzle-orm';
import { accessCase, type Cast } from '../../testing/access-case';
import { runLeadsHere, saveTownBox, seedTown, TOWN_BOX, TOWN_LISTINGS } from '../../testing/leads';
import { buyBoxes } from '../schema';

async function withLead({ server, owner }: Cast) {
  const market = await seedTown(server);
  await saveTownBox(owner);
  await runLeadsHere(server);
  return { propertyId: await market.idOf(TOWN_LISTINGS.bargain) };
}

export const accessCases = [
  accessCase(api.getBuyBox, () => ({})),
  accessCase(api.saveBuyBox, () => TOWN_BOX),
  accessCase(api.previewBuyBox, () => TOWN_BOX),
  accessCase(api.suggestZips, () => ({})),
  accessCase(api.listLeads, () => ({})),
  accessCase(api.exportLeads, () => ({})),
  accessCase(api.dismissLead, withLead),
  accessCase(api.undoDismissal, () => ({ propertyId: 'never-dismissed' })),
  // Only the owner has a buy box that the home fits.
  accessCase(api.saveLead, withLead, { alsoAllowed: [404] }),
  accessCase(api.unsubscribe, async ({ server, owner }) => {
    await saveTownBox(owner);
    const [box] = await server.services.db.read.select().from(buyBoxes).where(eq(buyBoxes.userId, owner.user.id));
    return { token: box!.unsubscribeToken };
  }),
  accessCase(api.listLeadRuns, () => ({})),
  accessCase(api.startLeadRun, () => ({})),
];
