import * as exportsApi from '@flipwright/core/api/deal-exports';
import * as recordsApi from '@flipwright/core/api/deal-records';
import * as templatesApi from '@flipwright/core/api/deal-templates';
import * as api from '@flipwright/core/api/deals';
import { eq } from 'drizzle-orm';
import type { Feature } from '../infra/feature';
import { quick, route } from '../infra/http/route';
import { addAnalyzeCommand } from './analyze/command';
import { readAssumptions, saveAssumptions } from './assumptions';
import { exportComps, exportDeals } from './csv';
import { deleteDeal } from './delete';
import { fillDemo } from './demo';
import { exportData } from './export-data';
import { addPhoto, deletePhoto, discardPhotos, downloadPhoto } from './photos';
import { listDeals, openDeal } from './read';
import { readRecord, saveRecord } from './record';
import { reportDealRecord, reportWorksheet } from './report';
import { duplicateDeal, saveDeal, setDealStatus } from './save';
import { deals } from './schema';
import { deleteTemplate, listTemplates, saveTemplate } from './templates';

export const dealsFeature: Feature = {
  routes: [
    quick(route(api.listDeals, async ({ db, user }) => ({ deals: await listDeals(db.read, user.id) }))),
    route(api.getDeal, ({ db, user }, { id }) => openDeal(db.read, user.id, id)),
    route(api.saveDeal, saveDeal),
    route(api.setDealStatus, setDealStatus),
    route(api.duplicateDeal, duplicateDeal),
    route(api.deleteDeal, deleteDeal),
    route(api.getAssumptions, ({ db, user }) => readAssumptions(db.read, user.id)),
    route(api.saveAssumptions, saveAssumptions),
    route(recordsApi.getDealRecord, ({ db, user }, { id }) => readRecord(db.read, user.id, id)),
    route(recordsApi.saveDealRecord, saveRecord),
    route(recordsApi.addDealPhoto, addPhoto),
    route(recordsApi.getDealPhoto, downloadPhoto),
    route(recordsApi.deleteDealPhoto, deletePhoto),
    route(templatesApi.listRehabTemplates, async ({ db, user }) => ({
      templates: await listTemplates(db.read, user.id),
    })),
    route(templatesApi.saveRehabTemplate, saveTemplate),
    route(templatesApi.deleteRehabTemplate, deleteTemplate),
    route(exportsApi.reportWorksheet, reportWorksheet),
    route(exportsApi.reportDealRecord, reportDealRecord),
    route(exportsApi.exportComps, async (_context, { worksheet }) => exportComps(worksheet)),
    route(exportsApi.exportDeals, exportDeals),
  ],
  on: { accountDeleting: (services, tx, { userId }) => discardPhotos(services, tx, eq(deals.userId, userId)) },
  addCommands: addAnalyzeCommand,
  exportData,
  fillDemo,
};
