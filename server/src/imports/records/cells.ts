const BLANK = /^(null|none|nan|nat|n\/?a|#n\/a|\\n|<null>|<na>|undefined|unknown|[-–—.?]+|\$\s*-)$/i;
const PLAINLY_A_FIGURE = /^-?\d[\d./-]*$/;
const UNTIDY = /\s\s|[^\x20-\x7e]|^['=]/;

/** A cell's text without padding or a spreadsheet's text marks. Empty for every way of writing "nothing". */
export function cleanCell(cell: string | undefined): string {
  if (!cell) return '';
  if (PLAINLY_A_FIGURE.test(cell)) return cell;
  let text = cell.trim();
  if (UNTIDY.test(text))
    text = text
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .replace(/^="(.*)"$|^'(?=[-\d])/, '$1')
      .trim();
  return text.length <= 9 && BLANK.test(text) ? '' : text;
}

/** "SINGLE_FAMILY" and "SingleFamily" become "single family". */
export function wordsOf(text: string): string {
  return text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^a-z\d+]+/g, ' ')
    .trim();
}

export function quoted(text: string): string {
  return `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;
}
