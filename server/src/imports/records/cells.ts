const BLANK = /^(null|none|nan|nat|n\/?a|#n\/a|\\n|<null>|<na>|undefined|unknown|[-–—.?]+|\$\s*-)$/i;
const UNTIDY = /\s\s|[^\x20-\x7e]|^['=]/;

/** A cell's text without padding or a spreadsheet's text marks. Empty for every way of writing "nothing". */
export function cleanCell(cell: string | undefined): string {
  if (!cell) return '';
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

/** For judgments of a column whose few values repeat on every row. */
export function memoized<Result>(judge: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (results.has(text)) return results.get(text) as Result;
    if (results.size >= 20_000) results.clear();
    const result = judge(text);
    results.set(text, result);
    return result;
  };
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
