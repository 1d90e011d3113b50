import * as api from '@flipwright/core/api/deals';
import type { Feature } from '../infra/feature';
import { route } from '../infra/http/route';
import { readAssumptions, saveAssumptions } from './assumptions';
import { deleteDeal } from './delete';
import { listDeals, readDeal } from './read';
import { duplicateDeal, saveDeal, setDealStatus } from './save';

export const dealsFeature: Feature = {
  routes: [
    route(api.listDeals, async ({ db, user }) => ({ deals: await listDeals(db.read, user.id) })),
    route(api.getDeal, ({ db, user }, { id }) => readDeal(db.read, user.id, id)),
    route(api.saveDeal, saveDeal),
    route(api.setDealStatus, setDealStatus),
    route(api.duplicateDeal, duplicateDeal),
    route(api.deleteDeal, deleteDeal),
    route(api.getAssumptions, ({ db, user }) => readAssumptions(db.read, user.id)),
    route(api.saveAssumptions, saveAssumptions),
  ],
};
