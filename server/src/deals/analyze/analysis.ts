import type { CalendarDate } from '@flipwright/core/calendar';
import { rankComps, type CompFilters, type RankedComp } from '@flipwright/core/comps';
import {
  analyzeWorksheet,
  cashNeeded,
  costLines,
  dataNotices,
  maxOffer,
  rehabAsTotal,
  seventyPercentOffer,
  stressTest,
  usesSampleData,
  type Line,
  type Target,
  type Worksheet,
} from '@flipwright/core/deals';
import type { Subject } from '@flipwright/core/properties';

export interface AnalyzeOptions {
  purchase?: number;
  rehab?: number;
  arv?: number;
  hold?: number;
  targetRoi?: number;
  targetProfit?: number;
}

/** What `flipwright analyze --json` prints. Whatever cannot be worked out is null. */
export interface PrintedAnalysis {
  subject: Subject;
  asOf: CalendarDate;
  isDated: boolean;
  isSample: boolean;
  notices: string[];
  filters: CompFilters;
  comps: RankedComp[];
  arvComputed: number | null;
  arv: number | null;
  purchase: number | null;
  rehab: number;
  holdMonths: number;
  costs: Line[] | null;
  totalCosts: number | null;
  profit: number | null;
  roiPct: number | null;
  cashNeeded: number | null;
  target: Target | null;
  maxOffer: number | null;
  seventyPercentOffer: number | null;
  breakEvenArv: number | null;
  breakEvenMonth: number | null;
  badCaseProfit: number | null;
}

export function analyzeWith(opened: Worksheet, options: AnalyzeOptions): PrintedAnalysis {
  const { purchase = opened.purchasePrice, hold: holdMonths = opened.holdMonths, rehab = 0 } = options;
  const { targetRoi: roiPct = null, targetProfit: profit = null } = options;
  const worksheet = {
    ...opened,
    purchasePrice: purchase,
    rehab: rehabAsTotal(rehab),
    arvOverride: options.arv ?? null,
    holdMonths,
  };
  const { subject, compSet } = worksheet;
  const { arvComputed, arv, rehabTotal, flip, result } = analyzeWorksheet(worksheet);
  const unpriced = arv === null ? null : { ...worksheet, arv, rehabTotal };
  const target = roiPct === null && profit === null ? null : { roiPct, profit };
  const stress = flip && stressTest(flip);
  return {
    subject,
    asOf: compSet.asOf,
    isDated: compSet.isDated,
    isSample: usesSampleData(worksheet),
    notices: dataNotices(worksheet),
    filters: compSet.appliedFilters,
    comps: rankComps(compSet.comps, []),
    arvComputed,
    arv,
    purchase,
    rehab,
    holdMonths,
    costs: flip && result && costLines(flip, result),
    totalCosts: result?.totalCosts ?? null,
    profit: result?.profit ?? null,
    roiPct: result?.roiPct ?? null,
    cashNeeded: flip && result && cashNeeded(flip, result).total,
    target,
    maxOffer: unpriced && target && maxOffer(unpriced, target),
    seventyPercentOffer: unpriced && seventyPercentOffer(unpriced),
    breakEvenArv: stress?.breakEvenArv ?? null,
    breakEvenMonth: stress?.breakEvenMonth ?? null,
    badCaseProfit: stress?.badCaseProfit ?? null,
  };
}
