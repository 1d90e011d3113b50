import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { COLORS, lineHeight, PAGE, STYLES, type Color, type TextStyle } from './style';
import { drawTable, type Cell, type Column, type TableRow } from './table';
import { Typesetter } from './typesetter';

export interface PdfOptions {
  /** Names the document and its file. */
  title: string;
  /** At the foot of every page, beside its number. Two lines at most are shown. */
  footer: string;
  /** Stamps every page SAMPLE. */
  isSample?: boolean;
}

interface LedgerRow {
  label: string;
  value: Cell;
  isTotal?: boolean;
}

const FULL_WIDTH = { x: PAGE.left, width: PAGE.contentWidth };

/** Writes from the top of the page down, and starts new pages as it needs them. */
export class PdfWriter {
  /** For drawings. Text goes through `type`, which has the fonts. */
  readonly doc: PDFKit.PDFDocument;
  readonly type: Typesetter;
  y: number = PAGE.top;

  constructor(private readonly options: PdfOptions) {
    const info = { Title: options.title, Creator: 'Flipwright' };
    this.doc = new PDFDocument({ size: [PAGE.width, PAGE.height], margin: 0, bufferPages: true, lang: 'en-US', info });
    this.type = new Typesetter(this.doc);
  }

  title(text: string): this {
    return this.text(text, STYLES.title).space(2);
  }

  /** `keepWith` is the height of what must follow it on the same page. */
  heading(text: string, keepWith = 70): this {
    this.space(16).makeRoom(lineHeight(STYLES.heading) + keepWith);
    return this.text(text, STYLES.heading).space(2).rule('ink').space(3);
  }

  paragraph(text: string, style: Partial<TextStyle> = {}): this {
    return this.text(text, { ...STYLES.body, ...style }).space(6);
  }

  note(text: string): this {
    return this.text(text, STYLES.note).space(4);
  }

  /** Ruled rows with a label at the left and its value at the right. */
  rows(rows: LedgerRow[]): this {
    const tableRows = rows.map(({ label, value, isTotal }) => ({ cells: [label, value], isTotal }));
    return this.table([{ weight: 3 }, { weight: 2, align: 'right' }], tableRows);
  }

  table(columns: Column[], rows: TableRow[]): this {
    drawTable(this, columns, rows);
    return this;
  }

  /** Headline figures, side by side on a band. */
  figures(figures: { label: string; value: string; color?: Color }[]): this {
    const [height, inset] = [56, 12];
    const width = PAGE.contentWidth / figures.length;
    this.makeRoom(height);
    this.doc.rect(PAGE.left, this.y, PAGE.contentWidth, height).fill(COLORS.paper);
    figures.forEach(({ label, value, color = 'ink' }, index) => {
      const place = { x: PAGE.left + index * width + inset, width: width - inset };
      const size = STYLES.figure.size * Math.min(1, place.width / this.type.widthOf(value, STYLES.figure));
      this.type.drawLine(label, STYLES.note, { ...place, y: this.y + 9 });
      this.type.drawLine(value, { ...STYLES.figure, size, color }, { ...place, y: this.y + 21 });
    });
    return this.space(height + 8);
  }

  rule(color: Color): this {
    this.doc.moveTo(PAGE.left, this.y).lineTo(PAGE.left + PAGE.contentWidth, this.y);
    this.doc.lineWidth(0.6).stroke(COLORS[color]);
    return this;
  }

  space(height: number): this {
    this.y += height;
    return this;
  }

  /** Starts a new page unless `height` fits on this one, and says whether it did. */
  makeRoom(height: number): boolean {
    if (this.y + height <= PAGE.bottom) return false;
    this.doc.addPage();
    this.y = PAGE.top;
    return true;
  }

  finish(): Promise<Uint8Array> {
    const { count } = this.doc.bufferedPageRange();
    for (let page = 0; page < count; page++) {
      this.doc.switchToPage(page);
      this.drawFooter(`Page ${page + 1} of ${count}`);
      if (this.options.isSample) this.drawSampleStamp();
    }
    this.doc.end();
    return buffer(this.doc);
  }

  private text(text: string, style: TextStyle): this {
    for (const line of this.type.wrap(text, style, PAGE.contentWidth)) {
      this.makeRoom(lineHeight(style));
      this.type.drawLine(line, style, { ...FULL_WIDTH, y: this.y });
      this.space(lineHeight(style));
    }
    return this;
  }

  private drawFooter(pageLabel: string): void {
    this.y = PAGE.bottom + 14;
    this.rule('rule').space(4);
    this.type.drawLine(pageLabel, STYLES.note, { ...FULL_WIDTH, y: this.y, align: 'right' });
    const lines = this.type.wrap(this.options.footer, STYLES.note, PAGE.contentWidth - 70);
    lines.slice(0, 2).forEach((line, index) => {
      const shown = index === 1 && lines.length > 2 ? `${line}…` : line;
      this.type.drawLine(shown, STYLES.note, { ...FULL_WIDTH, y: this.y + index * lineHeight(STYLES.note) });
    });
  }

  private drawSampleStamp(): void {
    const mark = { ...STYLES.strong, color: 'caution' } as const;
    this.type.drawLine('SAMPLE', mark, { ...FULL_WIDTH, y: PAGE.top - 24, align: 'right' });
    this.doc.save().rotate(-35, { origin: [PAGE.width / 2, PAGE.height / 2] });
    this.doc.fillOpacity(0.07);
    this.type.drawLine('SAMPLE', { ...mark, size: 120 }, { x: 0, width: PAGE.width, y: 310, align: 'center' });
    this.doc.restore();
  }
}
