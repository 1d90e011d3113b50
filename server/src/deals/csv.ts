import { setImmediate } from 'node:timers/promises';
import type { RecordInput } from '@flipwright/core/api/deal-records';
import type { DealSummary } from '@flipwright/core/api/deals';
import type { FileDownload } from '@flipwright/core/api/endpoint';
import { rankComps, type RankedComp } from '@flipwright/core/comps';
import {
  actualResult,
  allComps,
  analyzeWorksheet,
  breakEvenArv,
  cashNeeded,
  usesSampleData,
  type Analysis,
  type CashNeeded,
  type Worksheet,
} from '@flipwright/core/deals';
import { HOME_TYPE_LABELS, type HomeFacts } from '@flipwright/core/properties';
import { csvDownload, type CsvColumns } from '../infra/csv-download';
import type { UserContext } from '../infra/http/route';
import { listDeals, readDeal } from './read';
import { readRecord } from './record';
import { verifiedWorksheet } from './verify';

const rounded = (value: number | null | undefined, decimals: number): number | null =>
  typeof value === 'number' ? Number(value.toFixed(decimals)) : null;

const FACT_COLUMNS: CsvColumns<HomeFacts> = {
  'Home type': (home) => HOME_TYPE_LABELS[home.homeType],
  Beds: (home) => home.beds,
  Baths: (home) => home.baths,
  Sqft: (home) => home.sqft,
  'Year built': (home) => home.yearBuilt,
};

type DealRow = Worksheet['subject'] &
  Pick<Worksheet, 'holdMonths' | 'financing'> &
  DealSummary &
  Analysis &
  RecordInput & { asOf: string; cash: CashNeeded | null };

const DEAL_COLUMNS: CsvColumns<DealRow> = {
  Address: (deal) => deal.address,
  City: (deal) => deal.city,
  State: (deal) => deal.state,
  ZIP: (deal) => deal.zip,
  ...FACT_COLUMNS,
  Status: (deal) => deal.status,
  'Sample data': (deal) => deal.isSample,
  'Value as of': (deal) => deal.asOf,
  'ARV from comps': (deal) => deal.arvComputed,
  ARV: (deal) => deal.arv,
  Purchase: (deal) => deal.purchasePrice,
  Rehab: (deal) => deal.rehabTotal,
  'Hold months': (deal) => deal.holdMonths,
  Loan: (deal) => deal.financing.loanAmount,
  'Buy closing': (deal) => deal.result?.buyClosing,
  Holding: (deal) => deal.result?.holding,
  Selling: (deal) => deal.result?.selling,
  Financing: (deal) => deal.result?.financing.total,
  'Total costs': (deal) => deal.result?.totalCosts,
  Profit: (deal) => deal.profit,
  'ROI %': (deal) => rounded(deal.roiPct, 1),
  'All cash needed': (deal) => deal.cash?.total,
  'Return on all cash %': (deal) => rounded(deal.cash?.returnPct, 1),
  'Break-even ARV': (deal) => deal.flip && breakEvenArv(deal.flip),
  'Actual sale price': (deal) => deal.actuals.salePrice,
  'Actual rehab': (deal) => deal.actuals.rehab,
  'Actual months': (deal) => deal.actuals.months,
  'Actual profit': (deal) => deal.flip && actualResult(deal.flip, deal.actuals)?.profit,
  Notes: (deal) => deal.notes,
  Updated: (deal) => deal.updatedAt,
};

export async function exportDeals({ db, user }: UserContext, { ids }: { ids?: string[] }): Promise<FileDownload> {
  const rows: DealRow[] = [];
  for (const id of new Set(ids ?? (await listDeals(db.read, user.id)).map((deal) => deal.id))) {
    const { worksheet, ...summary } = await readDeal(db.read, user.id, id);
    const { notes, actuals } = await readRecord(db.read, user.id, id);
    const { subject, holdMonths, financing, compSet } = worksheet;
    const analysis = analyzeWorksheet(worksheet);
    const cash = analysis.flip && analysis.result && cashNeeded(analysis.flip, analysis.result);
    rows.push({ ...subject, ...summary, ...analysis, holdMonths, financing, notes, actuals, cash, asOf: compSet.asOf });
    // A worksheet can be large, so other requests get a turn between deals.
    await setImmediate();
  }
  return csvDownload('deals.csv', DEAL_COLUMNS, rows);
}

export function exportComps(sent: Worksheet): FileDownload {
  const worksheet = verifiedWorksheet(sent);
  const columns: CsvColumns<RankedComp> = {
    Address: (comp) => comp.address,
    'Sale date': (comp) => comp.saleDate,
    'Sale price': (comp) => comp.salePrice,
    'Price per sqft': (comp) => rounded(comp.pricePerSqft, 2),
    ...FACT_COLUMNS,
    Miles: (comp) => rounded(comp.distanceMi, 2),
    Score: (comp) => rounded(comp.score, 3),
    Included: (comp) => comp.included,
    Best: (comp) => comp.isBest,
    'Typed in': (comp) => comp.isTyped,
    'Sample data': (comp) => usesSampleData(worksheet) && !comp.isTyped,
    Latitude: (comp) => comp.lat,
    Longitude: (comp) => comp.lng,
  };
  return csvDownload('comps.csv', columns, rankComps(allComps(worksheet), worksheet.excludedCompIds));
}
