import * as api from '@flipwright/core/api/imports';
import { eq } from 'drizzle-orm';
import type { Feature } from '../infra/feature';
import { route } from '../infra/http/route';
import { addDatasetsCommand } from './command/datasets';
import { addImportCommand } from './command/import';
import { makeInbox } from './inbox';
import { readMarketData, removeMarketData } from './market-data';
import { rememberedMappings, uploads } from './schema';
import { deleteUploads, discardUpload, expireUploadJob } from './uploads/discard';
import { describeUpload, readUpload, unfinishedUploads } from './uploads/read';
import { chooseForUpload, confirmUpload, receiveUpload } from './uploads/requests';
import { importUploadJob, previewUploadJob } from './uploads/work';

export const importsFeature: Feature = {
  routes: [
    route(api.getMarketData, readMarketData),
    route(api.removeOwnDataset, (context, { id }) =>
      removeMarketData(context, { id, ownerId: context.user.id }, context.user.id),
    ),
    route(api.removeSharedDataset, (context, { id }) =>
      removeMarketData(context, { id, ownerId: null }, context.user.id),
    ),
    route(api.uploadFile, (context, { fileName }) => receiveUpload(context, fileName)),
    route(api.getUpload, async ({ db, user }, { id }) => describeUpload(await readUpload(db.read, user.id, id))),
    route(api.chooseForUpload, (context, { id, choices }) => chooseForUpload(context, id, choices)),
    route(api.confirmUpload, (context, { id }) => confirmUpload(context, id)),
    route(api.discardUpload, (context, { id }) => discardUpload(context, id)),
  ],
  jobs: [previewUploadJob, importUploadJob, expireUploadJob],
  on: { accountDeleting: (services, tx, { userId }) => deleteUploads(services, tx, eq(uploads.userId, userId)) },
  prepare: makeInbox,
  addCommands(program, withServices) {
    addImportCommand(program, withServices);
    addDatasetsCommand(program, withServices);
  },
  async exportData({ db }, userId) {
    const mappings = await db.read.select().from(rememberedMappings).where(eq(rememberedMappings.ownerId, userId));
    return {
      unfinishedUploads: (await unfinishedUploads(db.read, userId)).map(describeUpload),
      columnMappings: mappings.map(({ mapping }) => mapping),
    };
  },
};
