import * as api from '@flipwright/core/api/leads';
import { STARTING_BUY_BOX } from '@flipwright/core/leads';
import type { Feature } from '../infra/feature';
import { publicRoute, route } from '../infra/http/route';
import { saveBuyBox, scanAgain, unsubscribe } from './buy-box';
import { addLeadsCommand } from './command';
import { dismissLead, undoDismissal } from './dismiss';
import { exportLeads } from './export-csv';
import { exportData } from './export-data';
import { listLeads } from './list';
import { previewBuyBox } from './preview';
import { askForRun, leadJob, nextScheduledRun } from './run/job';
import { recentRuns } from './run/log';
import { saveLead } from './save-lead';
import { followDatasets } from './follow-datasets';
import { readSearch } from './searches';
import { suggestZips } from './zips';

export const leadsFeature: Feature = {
  routes: [
    route(api.getBuyBox, async ({ db, user }) => ({ buyBox: (await readSearch(db.read, user.id))?.box ?? null })),
    route(api.saveBuyBox, saveBuyBox),
    route(api.previewBuyBox, previewBuyBox),
    route(api.suggestZips, suggestZips),
    route(api.listLeads, listLeads),
    route(api.exportLeads, exportLeads),
    route(api.dismissLead, dismissLead),
    route(api.undoDismissal, undoDismissal),
    route(api.saveLead, saveLead),
    publicRoute(api.unsubscribe, unsubscribe),
    route(api.listLeadRuns, async ({ db }) => ({
      runs: await recentRuns(db.read),
      nextRunAt: await nextScheduledRun(db.read),
    })),
    route(api.startLeadRun, (context) => context.db.transaction((tx) => askForRun(context, tx, 'admin'))),
  ],
  jobs: [leadJob],
  on: {
    datasetsChanged: followDatasets,
    assumptionsChanged: (services, tx, { userId }) => scanAgain(services, tx, userId),
  },
  addCommands: addLeadsCommand,
  exportData,
  async fillDemo(services, { member }) {
    await saveBuyBox(
      { ...services, user: member },
      { ...STARTING_BUY_BOX, zips: ['85201', '85203', '85204', '85210'] },
    );
  },
};
