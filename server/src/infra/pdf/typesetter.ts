import { fontFor, loadFont, type FontName } from './fonts';
import { COLORS, lineHeight, type TextStyle } from './style';

export type Alignment = 'left' | 'center' | 'right';

interface Place {
  x: number;
  y: number;
  width: number;
  align?: Alignment;
}

interface Run {
  text: string;
  font: FontName;
  isRightToLeft: boolean;
}

const RIGHT_TO_LEFT =
  /([\p{sc=Arabic}\p{sc=Hebrew}](?:[\p{sc=Arabic}\p{sc=Hebrew}\p{M} ]*[\p{sc=Arabic}\p{sc=Hebrew}\p{M}])?)/u;
const LETTERS = /\P{M}\p{M}*|\p{M}+/gu;
const UNPRINTABLE = '\uFFFD';
const lettersOf = (text: string): string[] => text.match(LETTERS) ?? [];

function runsOf(text: string, { typeface }: TextStyle): Run[] {
  const runs: Run[] = [];
  text.split(RIGHT_TO_LEFT).forEach((part, index) => {
    const isRightToLeft = index % 2 === 1;
    for (const letter of lettersOf(part)) {
      const known = fontFor(letter, isRightToLeft ? 'sans' : typeface);
      const [font, drawn] = known ? [known, letter] : (['sans', UNPRINTABLE] as const);
      const last = runs.at(-1);
      if (last?.font === font && last.isRightToLeft === isRightToLeft) last.text += drawn;
      else runs.push({ text: drawn, font, isRightToLeft });
    }
  });
  return runs;
}

/** pdfkit draws a string in one font, and leaves a blank for a letter that the font lacks. This picks a font for each. */
export class Typesetter {
  constructor(private readonly doc: PDFKit.PDFDocument) {}

  /** Breaks at spaces, and inside a word only when it is longer than a line. */
  wrap(text: string, style: TextStyle, width: number): string[] {
    const printable = text.normalize().replace(/[\p{Cf}\p{Variation_Selector}]/gu, '');
    return printable.split(/\r\n?|\n/).flatMap((paragraph) => {
      const lines: string[] = [];
      let [line, used] = ['', 0];
      const add = (piece: string, gap: string): void => {
        const needed = this.widthOf(gap + piece, style);
        if (line !== '' && used + needed > width) {
          lines.push(line);
          line = '';
        }
        [line, used] = line === '' ? [piece, this.widthOf(piece, style)] : [line + gap + piece, used + needed];
      };
      for (const word of paragraph.split(/[\s\p{Cc}]+/u).filter(Boolean)) {
        const pieces = this.widthOf(word, style) > width ? lettersOf(word) : [word];
        pieces.forEach((piece, index) => add(piece, index === 0 ? ' ' : ''));
      }
      return [...lines, line];
    });
  }

  widthOf(line: string, style: TextStyle): number {
    return runsOf(line, style).reduce((width, run) => width + this.select(run, style).widthOfString(run.text), 0);
  }

  /** `y` is the top of the line. */
  drawLine(line: string, style: TextStyle, { x, y, width, align = 'left' }: Place): void {
    let left = align === 'left' ? x : x + (width - this.widthOf(line, style)) / (align === 'center' ? 2 : 1);
    const baseline = y + lineHeight(style) * 0.75;
    for (const run of runsOf(line, style)) {
      // With features given, pdfkit shapes the run whole, so right-to-left words keep their order.
      const shaping = run.isRightToLeft ? { features: [] } : {};
      this.select(run, style).fillColor(COLORS[style.color]);
      this.doc.text(run.text, left, baseline, { lineBreak: false, baseline: 'alphabetic', ...shaping });
      left += this.doc.widthOfString(run.text);
    }
  }

  private select({ font }: Run, { size }: TextStyle): PDFKit.PDFDocument {
    // pdfkit takes an opened font, which its published types do not say.
    return this.doc.font(loadFont(font) as never).fontSize(size);
  }
}
