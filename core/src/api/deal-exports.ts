import { z } from 'zod';
import { worksheetSchema } from '../deals';
import { MAX_DEALS, MAX_WORKSHEET_BYTES } from './deals';
import { byId, defineEndpoint, fileOutput, idSchema } from './endpoint';

const byWorksheet = z.object({ worksheet: worksheetSchema });

export const reportWorksheet = defineEndpoint({
  method: 'post',
  path: '/deal-exports/report',
  summary: 'A PDF report of an analysis, saved or not. It needs an ARV and a purchase price',
  access: 'signedIn',
  maxBytes: MAX_WORKSHEET_BYTES,
  input: byWorksheet,
  output: fileOutput,
});

export const reportDealRecord = defineEndpoint({
  method: 'get',
  path: '/deals/{id}/report',
  summary: "A saved deal's PDF report, with its notes, photos and actual figures",
  access: 'owner',
  input: byId,
  output: fileOutput,
});

export const exportComps = defineEndpoint({
  method: 'post',
  path: '/deal-exports/comps',
  summary: "An analysis's comps as CSV, best first",
  access: 'signedIn',
  maxBytes: MAX_WORKSHEET_BYTES,
  input: byWorksheet,
  output: fileOutput,
});

export const exportDeals = defineEndpoint({
  method: 'post',
  path: '/deal-exports/deals',
  summary: 'Your deals as CSV: those named, or else all',
  access: 'signedIn',
  input: z.object({ ids: z.array(idSchema).min(1).max(MAX_DEALS).optional() }),
  output: fileOutput,
});
