import type { HomeRecord, Source } from '@flipwright/core/properties';
import { memoized } from '@flipwright/core/text';
import type { TableRow } from '../tables/table';
import { readFacts, readHomeType } from './facts';
import { readLocation } from './location';
import { readMarketFacts, type MarketFacts } from './market';
import { Row, type FileTraits } from './row';

interface RowPlace {
  line: number;
  /** The row's id or parcel cell exactly as written; empty when it has none. */
  id: string;
}

export interface KeptRow extends RowPlace, Pick<MarketFacts, 'lacks'> {
  record: HomeRecord;
  /** Cells that could not be read and were left blank. */
  notes: string[] | undefined;
}

export interface SkippedRow extends RowPlace {
  record: null;
  reason: string;
}

export type ReadRow = KeptRow | SkippedRow;

const SUMMARY_LABEL = /^((grand |sub ?)?totals?|average|median|sum):?$/i;

const sourceNamed = memoized((text): Source | null =>
  /^public.?records?$|county|assessor/i.test(text) ? 'public_record' : /mls/i.test(text) ? 'mls' : null,
);

export function readRow(file: FileTraits, tableRow: TableRow, idIndex: number): ReadRow {
  const { line, cells } = tableRow;
  const id = cells[idIndex] ?? '';
  const row = new Row(file, tableRow);
  if (SUMMARY_LABEL.test(cells[0] ?? '')) row.skip('a row of totals');
  const homeType = readHomeType(row);
  const { sale, listing, lacks } = readMarketFacts(row);
  const { parcelId, address, city, state, zip, lat, lng } = readLocation(row);
  const { beds, baths, sqft, lotSqft, yearBuilt } = readFacts(row);
  if (row.skipReason) return { line, id, record: null, reason: row.skipReason };
  const source = sourceNamed(row.text('source')) ?? file.source;
  // Spelled out, as spreading the parts costs seconds on a million rows.
  // prettier-ignore
  const record = { parcelId, address, city, state, zip, lat, lng, beds, baths, sqft, lotSqft, yearBuilt, homeType, source, sale, listing };
  return { line, id, record, lacks, notes: row.notes };
}
