import type { CalendarDate } from '@flipwright/core/calendar';
import { IMPORT_FIELD_LABELS, type ImportField, type NamedPlace } from '@flipwright/core/imports';
import type { HomeType, Source } from '@flipwright/core/properties';
import type { TableRow } from '../tables/table';
import { cleanCell, quoted } from './cells';
import type { FileDates } from './date-column';
import { NO_DATE } from './dates';
import { readNumber } from './numbers';

/** The index of the column that holds each field. */
export type ColumnIndexes = Partial<Record<ImportField, number>>;

/** What holds for every row of a file. */
export interface FileTraits {
  indexes: ColumnIndexes;
  dates: FileDates;
  hasDecimalCommas: boolean;
  source: Source;
  /** A sale dated after this has not happened. */
  lastPossibleDate: CalendarDate;
  place: NamedPlace | null;
  homeType: HomeType | null;
}

/** A bad cell in one of these is left blank and noted. In any other, it skips the row. */
const DISPENSABLE = new Set<ImportField>([
  'lotSqft',
  'lotAcres',
  'yearBuilt',
  'units',
  'originalPrice',
  'listDate',
  'zip',
  'state',
  'parcelId',
  'parcelCount',
]);
const SIZES = new Set<ImportField>(['beds', 'baths', 'fullBaths', 'bathRooms', 'sqft']);
const LARGE_FROM = 10_000;

/** One row's cells, by field. */
export class Row {
  skipReason: string | undefined;
  notes: string[] | undefined;

  constructor(
    readonly file: FileTraits,
    private readonly source: TableRow,
  ) {
    this.skipReason = source.flaw;
  }

  text(field: ImportField): string {
    const index = this.file.indexes[field];
    return index === undefined ? '' : cleanCell(this.source.cells[index]);
  }

  /** The first reason stands. */
  skip(reason: string): null {
    this.skipReason ??= reason;
    return null;
  }

  reject(field: ImportField, problem: string, keepsRow = DISPENSABLE.has(field)): null {
    const label = IMPORT_FIELD_LABELS[field].replace(/^[A-Z](?=[a-z])|,.*/g, (part) =>
      part[1] ? '' : part.toLowerCase(),
    );
    const reason = `${label} ${quoted(this.text(field))} ${problem}`;
    if (!keepsRow) return this.skip(reason);
    (this.notes ??= []).push(reason);
    return null;
  }

  number(field: ImportField, min: number, max: number, text = this.text(field)): number | null {
    if (text === '') return null;
    const value = readNumber(text, max >= LARGE_FROM, this.file.hasDecimalCommas);
    if (value === null) return this.reject(field, 'is not a number');
    if (value === 'ambiguous')
      return this.reject(field, 'can be read two ways: write it with no mark between the thousands');
    // Listing services do publish a home with 1,658 baths. Its price and place are still worth having.
    if (value > max && SIZES.has(field)) return this.reject(field, 'is out of range', true);
    return value >= min && value <= max ? value : this.reject(field, 'is out of range');
  }

  date(field: ImportField): CalendarDate | null {
    const text = this.text(field);
    if (text === '' || this.skipReason || NO_DATE.test(text)) return null;
    return this.file.dates.read(text, this.source.line) ?? this.reject(field, 'is not a date');
  }
}
