import { analyzeWorksheet, breakEvenMonthLabel, cashNeeded, stressTest, type Worksheet } from '@flipwright/core/deals';
import {
  formatCount,
  formatMoney,
  formatMoneyShort,
  formatNumber,
  formatPercent,
  formatSignedMoney,
  NO_FIGURE,
} from '@flipwright/core/money';

interface Measure {
  label: string;
  cells: { text: string; value: number | null; isBest: boolean }[];
  isProfit?: boolean;
}

interface MeasureGroup {
  title: string;
  measures: Measure[];
}

/** The rows of the comparison, with one cell for each worksheet. Narrow cells shorten millions, which would wrap. */
export function compareWorksheets(worksheets: Worksheet[], isNarrow: boolean): MeasureGroup[] {
  const money = (dollars: number): string =>
    (isNarrow && dollars >= 1_000_000 ? formatMoneyShort : formatMoney)(dollars);
  const deals = worksheets.map((worksheet) => {
    const analysis = analyzeWorksheet(worksheet);
    const { flip, result } = analysis;
    return {
      ...worksheet,
      ...analysis,
      cash: flip && result && cashNeeded(flip, result),
      stress: flip && stressTest(flip),
    };
  });

  function row(
    label: string,
    read: (deal: (typeof deals)[number]) => number | null | undefined,
    format: (value: number) => string,
    better?: typeof Math.max,
  ): Measure {
    const values = deals.map(read);
    const known = values.filter((value) => typeof value === 'number');
    const best = better && new Set(known).size > 1 ? better(...known) : NaN;
    const cells = values.map((value) => ({
      value: value ?? null,
      text: typeof value === 'number' ? format(value) : value === null && format === formatPercent ? 'n/a' : NO_FIGURE,
      isBest: value === best,
    }));
    return { label, cells, isProfit: format === formatSignedMoney };
  }

  const { max, min } = Math;
  return [
    {
      title: 'Return',
      measures: [
        row('Profit', (deal) => deal.result?.profit, formatSignedMoney, max),
        row('ROI', (deal) => deal.result?.roiPct, formatPercent, max),
        row('All cash needed', (deal) => deal.cash?.total, money, min),
        row('Return on all cash', (deal) => deal.cash?.returnPct, formatPercent, max),
      ],
    },
    {
      title: 'Risk',
      measures: [
        row('Profit in a bad case', (deal) => deal.stress?.badCaseProfit, formatSignedMoney, max),
        row('Break-even sale price', (deal) => deal.stress?.breakEvenArv, money),
        row('Cushion above break-even', (deal) => deal.stress?.cushionPct, formatPercent, max),
        row(
          'Longest hold without a loss',
          (deal) => deal.stress && (deal.stress.breakEvenMonth ?? 0),
          (month) => breakEvenMonthLabel(month || null),
          max,
        ),
      ],
    },
    {
      title: 'Plan',
      measures: [
        row('ARV', (deal) => deal.arv, money),
        row('Purchase', (deal) => deal.purchasePrice, money),
        row('Rehab', (deal) => deal.rehabTotal, money),
        row('Total costs', (deal) => deal.result?.totalCosts, money),
        row('Loan', (deal) => deal.financing.loanAmount, money),
        row(
          'Hold',
          (deal) => deal.holdMonths,
          (months) => formatCount(months, 'month'),
        ),
      ],
    },
    {
      title: 'Home',
      measures: [
        row('Square feet', (deal) => deal.subject.sqft, formatNumber),
        row('Beds', (deal) => deal.subject.beds, String),
        row('Baths', (deal) => deal.subject.baths, String),
        row('Year built', (deal) => deal.subject.yearBuilt, String),
      ],
    },
  ];
}
