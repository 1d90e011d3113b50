import {
  BAD_CASE_LABEL,
  breakEvenMonthLabel,
  changeLabel,
  cushionLabel,
  GRID_REHAB_OVERRUNS,
  stressTest,
  type StressTest,
} from '@flipwright/core/deals';
import { formatMoney, formatMoneyShort } from '@flipwright/core/money';
import type { PdfWriter } from '../../infra/pdf';
import { COLORS, PAGE, STYLES } from '../../infra/pdf/style';
import { profitCell, type ReportedDeal } from './reported-deal';

const BARS_HEIGHT = 70;
const LABEL_HEIGHT = 12;

function drawProfitByMonth(pdf: PdfWriter, byMonth: StressTest['byMonth'], plannedMonth: number): void {
  const profits = byMonth.map(({ profit }) => profit);
  const [highest, lowest] = [Math.max(0, ...profits), Math.min(0, ...profits)];
  const pointsPerDollar = BARS_HEIGHT / Math.max(1, highest - lowest);
  const width = PAGE.contentWidth / byMonth.length;
  const labelEvery = Math.ceil(byMonth.length / 12);
  pdf.space(6).makeRoom(BARS_HEIGHT + 5 * LABEL_HEIGHT);
  pdf.paragraph('Profit by months held', STYLES.strong);
  const zeroY = pdf.y + LABEL_HEIGHT + highest * pointsPerDollar;
  byMonth.forEach(({ month, profit }, index) => {
    const place = { x: PAGE.left + index * width, width, align: 'center' } as const;
    const height = Math.abs(profit) * pointsPerDollar;
    const top = profit < 0 ? zeroY : zeroY - height;
    const isPlanned = month === plannedMonth;
    pdf.doc.save().rect(place.x + width * 0.15, top, width * 0.7, height);
    pdf.doc
      .fillOpacity(isPlanned ? 1 : 0.45)
      .fill(COLORS[profitCell(profit).color])
      .restore();
    if ((month - plannedMonth) % labelEvery !== 0) return;
    const style = isPlanned ? { ...STYLES.strong, size: STYLES.note.size } : STYLES.note;
    pdf.type.drawLine(formatMoneyShort(profit), style, { ...place, y: top - LABEL_HEIGHT });
    pdf.type.drawLine(String(month), style, { ...place, y: pdf.y + BARS_HEIGHT + LABEL_HEIGHT + 3 });
  });
  pdf.space(BARS_HEIGHT + 3 * LABEL_HEIGHT);
}

export function writeStressTest(pdf: PdfWriter, { flip }: ReportedDeal): void {
  const test = stressTest(flip);
  pdf.heading('Stress test', 345).rows([
    { label: `Break-even sale price (${cushionLabel(test)})`, value: formatMoney(test.breakEvenArv) },
    { label: 'Longest hold without a loss', value: breakEvenMonthLabel(test.breakEvenMonth) },
    { label: `Bad case (${BAD_CASE_LABEL})`, value: profitCell(test.badCaseProfit) },
  ]);
  pdf.space(6).paragraph('Profit by sale price and rehab overrun', STYLES.strong);
  pdf.table(
    [
      { title: 'Sale price', weight: 1.6 },
      ...GRID_REHAB_OVERRUNS.map((pct) => ({ title: `Rehab ${changeLabel(pct)}`, align: 'right' as const })),
    ],
    test.grid.map(({ arv, arvChangePct, profits }) => ({
      cells: [
        `${formatMoney(arv)} (${changeLabel(arvChangePct)})`,
        ...profits.map((profit, index) => ({ ...profitCell(profit), isStrong: arvChangePct === 0 && index === 0 })),
      ],
    })),
  );
  drawProfitByMonth(pdf, test.byMonth, flip.holdMonths);
}
