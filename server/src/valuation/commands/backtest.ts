import { formatDate, type CalendarDate } from '@flipwright/core/calendar';
import { median } from '@flipwright/core/comps';
import { formatMoneyShort, formatNumber, formatPercent } from '@flipwright/core/money';
import { HOME_TYPE_LABELS, HOME_TYPES, type UsableSale } from '@flipwright/core/properties';
import { MIN_SALES_FOR_A_FIGURE, type HomeValues } from '@flipwright/core/valuation';
import { backtest, marketsOf, studyRatios, type RatioStudy, type Trial } from '@flipwright/core/valuation/model';
import { AppError } from '../../infra/errors';

const SALES_PER_QUARTER = 2500;

interface Group {
  label: string;
  saleCount: number;
  /** Null under 30 sales. */
  study: RatioStudy | null;
}

interface BacktestReport {
  from: CalendarDate;
  to: CalendarDate;
  isSample: boolean;
  groups: Group[];
}

function groupOf(label: string, trials: readonly Trial[], kind: keyof HomeValues = 'asIs'): Group {
  return { label, saleCount: trials.length, study: studyRatios(trials, kind) };
}

/** Banded by the estimate, which a user knows beforehand. Bands of the price would put every low outlier in the lowest. */
function priceBands(trials: readonly Trial[]): Group[] {
  const valueOf = (trial: Trial): number => trial.values.asIs.value;
  const values = trials.map(valueOf);
  const middle = median(values) ?? 0;
  const halves = [values.filter((value) => value <= middle), values.filter((value) => value >= middle)];
  const [lower = 0, upper = 0] = halves.map((half) => median(half) ?? 0);
  const edges = [...new Set([lower, middle, upper].map((edge) => Number(edge.toPrecision(2))))];
  return [0, ...edges].map((least, index) => {
    const under = edges[index] ?? Infinity;
    const label =
      under === Infinity
        ? `${formatMoneyShort(least)} and up`
        : `${least === 0 ? 'Under' : `${formatMoneyShort(least)} to`} ${formatMoneyShort(under)}`;
    return groupOf(
      label,
      trials.filter((trial) => valueOf(trial) >= least && valueOf(trial) < under),
    );
  });
}

export async function backtestSales(
  { sales, isSample }: { sales: readonly UsableSale[]; isSample: boolean },
  lastDay: CalendarDate,
  quarters: number,
): Promise<BacktestReport> {
  const markets = marketsOf(sales);
  let trials: Trial[] = [];
  for (const [index, market] of markets.entries()) {
    console.error(`Testing market ${index + 1} of ${markets.length}, with ${formatNumber(market.sales.length)} sales.`);
    trials = trials.concat(await backtest(market.sales, lastDay, { quarters, salesPerQuarter: SALES_PER_QUARTER }));
  }
  const sampled = trials.filter((trial) => trial.isSampled);
  const dates = trials.map(({ sale }) => sale.saleDate).sort();
  const [from, to] = [dates[0], dates.at(-1)];
  if (!from || !to || sampled.length < MIN_SALES_FOR_A_FIGURE)
    throw new AppError(
      'invalid_input',
      `Too few sales for a backtest: ${sampled.length} could be tested, and a figure needs ${MIN_SALES_FOR_A_FIGURE}.`,
    );
  const groups = [
    groupOf('All sales', sampled),
    ...priceBands(sampled),
    ...HOME_TYPES.map((type) =>
      groupOf(
        HOME_TYPE_LABELS[type],
        sampled.filter(({ sale }) => sale.homeType === type),
      ),
    ),
    groupOf(
      'Quick resales',
      trials.filter((trial) => trial.isResale),
      'renovated',
    ),
  ];
  return { from, to, isSample, groups: groups.filter((group) => group.saleCount > 0) };
}

function cellsOf({ label, saleCount, study }: Group): string[] {
  if (!study) return [label, formatNumber(saleCount), 'too few'];
  const percents = [study.estimateErrorPct, study.compErrorPct, study.biasPct].map((each) => formatPercent(each));
  return [
    label,
    formatNumber(saleCount),
    ...percents,
    study.cod.toFixed(1),
    study.prd.toFixed(3),
    formatPercent(study.rangeHeldPct),
  ];
}

export function backtestText({ from, to, isSample, groups }: BacktestReport): string {
  const rows = [['', 'Sales', 'Error', 'Comp ARV', 'Bias', 'COD', 'PRD', 'In range'], ...groups.map(cellsOf)];
  return [
    `Sales from ${formatDate(from)} to ${formatDate(to)}, each valued from the sales before its quarter.`,
    ...(isSample ? ['Sample data: these sales are invented, so the figures prove nothing.'] : []),
    '',
    ...rows.map(([label = '', ...figures]) => label.padEnd(18) + figures.map((cell) => cell.padStart(10)).join('')),
    '',
    "Error is the estimate's median error, and Comp ARV that of the comps' median price per sqft.",
    'Price bands go by the estimate. Quick resales test the renovated value; the other rows test the as-is value.',
  ].join('\n');
}
