import type { CalendarDate } from '@flipwright/core/calendar';
import { rowCountsSchema, type ImportReport, type ReasonGroup, type RowCounts } from '@flipwright/core/imports';
import { isParcelPoint, whyUnusable, type HomeRecord } from '@flipwright/core/properties';
import type { KeptRow, ReadRow } from './records/read-row';

const MAX_GROUPS = 30;
const MAX_PLACES = 5000;
const SHOWN_PLACES = 5;
const LISTING_COUNTS = { open: 'listings', under_contract: 'underContract', off_market: 'offMarket' } as const;

export const noRows = (): RowCounts =>
  Object.fromEntries(rowCountsSchema.keyof().options.map((name) => [name, 0])) as RowCounts;

class ReasonGroups {
  private readonly groups = new Map<string, ReasonGroup>();

  add(line: number, reason: string): void {
    const kind = reason
      .replace(/ ".*"|, which joins.*/, '')
      .replace(/has \d+ cells?, .*/, 'has too few or too many cells');
    const group = this.groups.get(kind);
    if (group) group.count++;
    else this.groups.set(kind, { reason: kind, count: 1, first: { line, reason } });
  }

  largestFirst(): ReasonGroup[] {
    return [...this.groups.values()].sort((a, b) => b.count - a.count).slice(0, MAX_GROUPS);
  }
}

/** Sums a file's rows up as they pass, in constant memory. */
export class Tally {
  readonly counts = noRows();
  lastListDate: CalendarDate | null = null;
  private firstSaleDate: CalendarDate | null = null;
  private lastSaleDate: CalendarDate | null = null;
  private rowsWithoutPlace = 0;
  private readonly skips = new ReasonGroups();
  private readonly unusable = new ReasonGroups();
  private readonly blanked = new ReasonGroups();
  private readonly places = new Map<string, number>();

  add(row: ReadRow): void {
    this.counts.rows++;
    if (!row.record) {
      this.counts.skippedRows++;
      return this.skips.add(row.line, row.reason);
    }
    const { sale, listing } = row.record;
    row.notes?.forEach((note) => this.blanked.add(row.line, note));
    this.addSale(row);
    if (listing) this.counts[LISTING_COUNTS[listing.status]]++;
    if (listing?.listedOn && listing.listedOn > (this.lastListDate ?? '')) this.lastListDate = listing.listedOn;
    const isPoint = !row.lacks && isParcelPoint(row.record);
    if (!sale && !listing)
      this.counts[isPoint ? 'parcelPoints' : row.lacks === 'sale date' ? 'undated' : 'otherHomes']++;
    this.addPlace(row.record, isPoint);
  }

  summary(): Omit<ImportReport, 'missingColumns' | 'warnings'> {
    return {
      ...this.counts,
      skipReasons: this.skips.largestFirst(),
      unusableReasons: this.unusable.largestFirst(),
      blankedCells: this.blanked.largestFirst(),
      firstSaleDate: this.firstSaleDate,
      lastSaleDate: this.lastSaleDate,
      places: [...this.places]
        .sort((a, b) => b[1] - a[1])
        .slice(0, SHOWN_PLACES)
        .map(([name, count]) => ({ name, count })),
      rowsWithoutPlace: this.rowsWithoutPlace,
    };
  }

  private addSale({ line, record, lacks }: KeptRow): void {
    const { sale, beds, baths, sqft, lotSqft, yearBuilt, homeType, lat, lng } = record;
    if (!sale) return lacks?.startsWith('sale') ? this.unusable.add(line, `no ${lacks}`) : undefined;
    const { price: salePrice, date: saleDate, isNonMarket } = sale;
    this.counts.sales++;
    if (isNonMarket) this.counts.nonMarketSales++;
    if (record.listing) this.counts.earlierSales++;
    if (!this.firstSaleDate || saleDate < this.firstSaleDate) this.firstSaleDate = saleDate;
    if (!this.lastSaleDate || saleDate > this.lastSaleDate) this.lastSaleDate = saleDate;
    // prettier-ignore
    const reason = whyUnusable({ beds, baths, sqft, lotSqft, yearBuilt, homeType, lat, lng, salePrice, saleDate, isNonMarket });
    if (reason) this.unusable.add(line, reason);
    else this.counts.usableSales++;
  }

  private addPlace({ city, state, zip, lat }: HomeRecord, isPoint: boolean): void {
    const name = city ? (state ? `${city}, ${state}` : city) : zip;
    if (name && (this.places.size < MAX_PLACES || this.places.has(name)))
      this.places.set(name, (this.places.get(name) ?? 0) + 1);
    // A parcel point is there to be matched with a sale, and parcel ids match only within a place.
    if (!name && (lat === null || isPoint)) this.rowsWithoutPlace++;
  }
}
