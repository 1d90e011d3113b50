import * as api from '@flipwright/core/api/properties';
import { found } from '../infra/errors';
import type { Feature } from '../infra/feature';
import { quick, route } from '../infra/http/route';
import { listDatasets } from './datasets';
import { readProperty } from './read-property';
import { discardDatasetsOf } from './remove-dataset';
import { buildSampleJob, ensureSampleMarket, refreshSampleJob } from './sample/ensure';
import { suggestAddresses } from './search-addresses';
import { searchComps } from './search-comps';
import { emptyDatasetsJob, sweepDatasetsJob } from './sweep';
import { findZipCenter } from './zip-center';

export const propertiesFeature: Feature = {
  routes: [
    quick(
      route(api.geocode, async (context, { q }) => ({ results: await suggestAddresses(context, context.user.id, q) })),
    ),
    route(api.getZipCenter, async (context, { zip }) => ({
      center: await findZipCenter(context, context.user.id, zip),
    })),
    route(api.getProperty, async (context, wanted) =>
      found(await readProperty(context, context.user.id, wanted), 'property'),
    ),
    quick(
      route(api.findComps, (context, { subject, filters }) => searchComps(context, context.user.id, subject, filters)),
    ),
  ],
  jobs: [sweepDatasetsJob, emptyDatasetsJob, refreshSampleJob, buildSampleJob],
  on: { accountDeleting: (services, tx, { userId }) => discardDatasetsOf(services, tx, userId) },
  prepare: ensureSampleMarket,
  exportData: async (services, userId) => ({
    datasets: (await listDatasets(services, userId)).filter((dataset) => dataset.isPrivate),
  }),
};
