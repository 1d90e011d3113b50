import * as api from '@flipwright/core/api/valuation';
import type { Feature } from '../infra/feature';
import { route } from '../infra/http/route';
import { addValuationCommands } from './commands';
import { estimateHome } from './estimate';
import { cancelFit, fitModelsJob, refitOutdated, requestFit } from './fit-job';
import { listResales } from './resales';

export const valuationFeature: Feature = {
  routes: [
    route(api.getEstimate, (context, input) => estimateHome(context, context.user.id, input)),
    route(api.findResales, listResales),
  ],
  jobs: [fitModelsJob],
  on: { datasetsChanged: requestFit, accountDeleting: cancelFit },
  addCommands: addValuationCommands,
  prepare: refitOutdated,
};
