import { addDays, daysBetween, type CalendarDate } from '@flipwright/core/calendar';
import { hasPoint } from '@flipwright/core/geo';
import { addressLabel, isParcelPoint, usableSaleOf, type HomeRecord } from '@flipwright/core/properties';
import type { DatasetRow } from '../datasets';

const PLACES_SHOWN = 3;
const MAX_PLACES_COUNTED = 10_000;
const FEWEST_TELLING_DAYS = 3;
const QUIET_GAPS = 3;

type DatasetFacts = Pick<
  DatasetRow,
  'firstSaleDate' | 'lastSaleDate' | 'madeFrom' | 'madeUntil' | 'places' | 'counts' | 'unplacedCount'
>;

/** Counts and dates of a file, gathered as it is read. */
export class Summary {
  readonly counts = { rows: 0, sales: 0, usableSales: 0, listings: 0, points: 0 };
  private unplacedCount = 0;
  private readonly saleDays = new Set<CalendarDate>();
  private readonly listingDays = new Set<CalendarDate>();
  private readonly places = new Map<string, number>();

  constructor(private readonly today: CalendarDate) {}

  add(record: HomeRecord): void {
    const { sale, listing } = record;
    this.counts.rows++;
    if (sale) this.counts.sales++;
    if (usableSaleOf(record, '')) this.counts.usableSales++;
    if (listing?.status === 'open') this.counts.listings++;
    if (isParcelPoint(record)) this.counts.points++;
    if (record.parcelId !== null && !hasPoint(record)) this.unplacedCount++;
    // A date in the future is a slip, and must not make old data look current.
    if (sale && sale.date <= this.today) this.saleDays.add(sale.date);
    if (listing?.listedOn && listing.listedOn <= this.today) this.listingDays.add(listing.listedOn);
    const place = addressLabel({ address: '', city: record.city, state: record.state });
    if (place && this.places.size < MAX_PLACES_COUNTED) this.places.set(place, (this.places.get(place) ?? 0) + 1);
  }

  /** A file was made after its newest date, and before a few more listings would have come at its usual pace. */
  private madeUntil(madeFrom: CalendarDate | null): CalendarDate {
    const [first, ...later] = [...this.listingDays].sort();
    if (!madeFrom || !first || this.listingDays.size < FEWEST_TELLING_DAYS) return this.today;
    const until = addDays(madeFrom, Math.ceil((QUIET_GAPS * daysBetween(first, madeFrom)) / later.length));
    return until < this.today ? until : this.today;
  }

  facts(observedOn?: CalendarDate): DatasetFacts {
    const saleDays = [...this.saleDays].sort();
    const newest = [...saleDays, ...this.listingDays].sort().at(-1) ?? null;
    const places = [...this.places].sort(([, a], [, b]) => b - a).slice(0, PLACES_SHOWN);
    return {
      firstSaleDate: saleDays[0] ?? null,
      lastSaleDate: saleDays.at(-1) ?? null,
      // Earlier sales alone do not tell when a file of listings was made.
      madeFrom: observedOn ?? (this.counts.listings > 0 && this.listingDays.size === 0 ? null : newest),
      madeUntil: observedOn ?? this.madeUntil(newest),
      places: places.map(([place]) => place),
      counts: this.counts,
      unplacedCount: this.unplacedCount,
    };
  }
}
