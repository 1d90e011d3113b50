import type { FileDownload } from '@flipwright/core/api/endpoint';
import { MATCH_LABELS, sortLeads, type Lead, type LeadView } from '@flipwright/core/leads';
import { HOME_TYPE_LABELS, knownListedOn } from '@flipwright/core/properties';
import { csvDownload, type CsvColumns } from '../infra/csv-download';
import type { UserContext } from '../infra/http/route';
import { currentLeads, readView } from './view';

const COLUMNS: CsvColumns<Lead> = {
  Address: ({ home }) => home.address,
  City: ({ home }) => home.city,
  State: ({ home }) => home.state,
  ZIP: ({ home }) => home.zip,
  'Home type': ({ home }) => HOME_TYPE_LABELS[home.homeType],
  Beds: ({ home }) => home.beds,
  Baths: ({ home }) => home.baths,
  Sqft: ({ home }) => home.sqft,
  'List price': (lead) => lead.listPrice,
  'Earlier price': ({ home }) => home.listing.earlierPrice,
  'Purchase price': (lead) => lead.purchasePrice,
  Rehab: (lead) => lead.estRehab,
  ARV: (lead) => lead.estArv,
  'ARV as of': ({ home }) => home.datedAsOf,
  Comps: ({ home }) => home.compCount,
  Profit: (lead) => lead.estProfit,
  'ROI %': (lead) => Number(lead.estRoiPct.toFixed(1)),
  Match: (lead) => (lead.kind === 'lead' ? MATCH_LABELS[lead.match] : 'Worth an offer'),
  'Second opinion': ({ secondOpinion }) => secondOpinion.verdict,
  'Renovated value': ({ secondOpinion }) => ('value' in secondOpinion ? secondOpinion.value : null),
  'Listed on': ({ home }) => home.listing.listedOn,
  'Last seen': ({ home }) => knownListedOn(home.listing),
  'Saved as a deal': (lead) => lead.state === 'saved',
  'Sample data': ({ home }) => home.isSample,
};

export async function exportLeads(context: UserContext, view: LeadView): Promise<FileDownload> {
  const read = await readView(context, view);
  const leads = read ? sortLeads(await currentLeads(context, read, read.leads), view.sort) : [];
  return csvDownload(view.kind === 'lead' ? 'leads.csv' : 'worth-an-offer.csv', COLUMNS, leads);
}
