import { IMPORT_LIMITS } from '@flipwright/core/imports';
import { formatNumber } from '@flipwright/core/money';
import { AppError } from '../../infra/errors';
import { isKnownHeader } from '../records/synonyms';
import type { TableRow } from './table';

export const HEADER_SEARCH_ROWS = 30;

interface Header {
  index: number;
  cells: string[];
  /** Higher for a likelier header: known names count first, then width. */
  score: number;
}

const isFilled = (cell: string): boolean => cell.trim() !== '';

/** The row with the most known names or, when no row has two, the first that is about as wide as the table. */
export function findHeader(rows: string[][]): Header | null {
  const candidates = rows.slice(0, HEADER_SEARCH_ROWS).map((cells, index) => {
    return { index, cells, known: new Set(cells.filter(isKnownHeader)).size, width: cells.filter(isFilled).length };
  });
  const mostKnown = Math.max(...candidates.map(({ known }) => known));
  const widest = Math.max(...candidates.map(({ width }) => width));
  const header = candidates.find(({ known, width }) => (mostKnown >= 2 ? known === mostKnown : width > widest * 0.6));
  // One cell is a header only if it is a known name, as in a list of addresses.
  if (!header || (header.width < 2 && header.known === 0)) return null;
  return { index: header.index, cells: header.cells, score: header.known * IMPORT_LIMITS.columns + header.width };
}

export function checkColumnCount(count: number): void {
  if (count > IMPORT_LIMITS.columns)
    throw new AppError('too_large', `A file can have ${formatNumber(IMPORT_LIMITS.columns)} columns at most.`);
}

/** A blank header becomes "Column 3", and a repeated one "Price (column 7)". */
export function columnNames(header: string[]): string[] {
  checkColumnCount(header.length);
  const names = header.map((cell) => cell.replace(/\s+/g, ' ').trim().slice(0, 200));
  return names.map((name, index) => {
    if (name === '') return `Column ${index + 1}`;
    return names.indexOf(name) < index ? `${name} (column ${index + 1})` : name;
  });
}

const isSentence = (text: string): boolean => !/\d/.test(text) && text.trim().split(' ').length > 6;

/** False for blank rows, repeats of the header, and one-cell notices such as Redfin's. */
export function isDataRow({ line, cells }: TableRow, header: string[], headerLine: number): boolean {
  const first = cells.find(isFilled);
  if (line <= headerLine || first === undefined) return false;
  if (cells.findLast(isFilled) === first && isSentence(first)) return false;
  return !header.every((name, index) => name === cells[index]);
}
