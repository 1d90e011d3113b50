import { sum } from '@flipwright/core/money';
import { lineHeight, PAGE, STYLES, type Color, type TextStyle } from './style';
import type { Alignment, Typesetter } from './typesetter';

export interface Column {
  /** A table whose columns have no titles has no header. */
  title?: string;
  /** Its share of the page's width, 1 by default. */
  weight?: number;
  align?: Alignment;
}

export type Cell = string | { text: string; color?: Color; isStrong?: boolean };

export interface TableRow {
  cells: Cell[];
  /** Set in bold under a double rule. */
  isTotal?: boolean;
}

/** What a table needs of the writer. */
interface Sheet {
  type: Typesetter;
  y: number;
  makeRoom(height: number): boolean;
  space(height: number): this;
  rule(color: Color): this;
}

const PADDING = 3;
const GUTTER = 8;
/** A taller row may break across pages. */
const MAX_UNBROKEN_LINES = 8;

function styleOf(cell: Cell, base: TextStyle): TextStyle {
  if (typeof cell === 'string') return base;
  return { ...(cell.isStrong ? STYLES.strong : base), color: cell.color ?? base.color };
}

/** The header is repeated on each page. */
export function drawTable(pdf: Sheet, columns: Column[], rows: TableRow[]): void {
  const weights = columns.map(({ weight = 1 }) => weight);
  const unit = (PAGE.contentWidth + GUTTER) / sum(weights);
  const places = columns.map(({ weight = 1, align }, index) => ({
    x: PAGE.left + unit * sum(weights.slice(0, index)),
    width: unit * weight - GUTTER,
    align,
  }));

  function drawRow({ cells, isTotal }: TableRow, base: TextStyle): void {
    const laidOut = places.map((place, index) => {
      const cell = cells[index] ?? '';
      const style = styleOf(cell, base);
      return { place, style, lines: pdf.type.wrap(typeof cell === 'string' ? cell : cell.text, style, place.width) };
    });
    const lineCount = Math.max(...laidOut.map(({ lines }) => lines.length));
    const leading = lineHeight(base);
    if (pdf.makeRoom(Math.min(lineCount, MAX_UNBROKEN_LINES) * leading + 3 * PADDING)) drawHeader();
    if (isTotal) for (const gap of [0, 2]) pdf.space(gap).rule('ink');
    pdf.space(PADDING);
    for (let line = 0; line < lineCount; line++) {
      if (pdf.makeRoom(leading)) drawHeader();
      for (const { place, style, lines } of laidOut)
        pdf.type.drawLine(lines[line] ?? '', style, { ...place, y: pdf.y });
      pdf.space(leading);
    }
    pdf.space(PADDING);
    if (!isTotal) pdf.rule('rule');
  }

  function drawHeader(): void {
    if (columns.some(({ title }) => title)) drawRow({ cells: columns.map(({ title = '' }) => title) }, STYLES.note);
  }

  pdf.makeRoom(3 * lineHeight(STYLES.body) + 6 * PADDING);
  drawHeader();
  for (const row of rows) drawRow(row, row.isTotal ? STYLES.strong : STYLES.body);
  pdf.space(6);
}
