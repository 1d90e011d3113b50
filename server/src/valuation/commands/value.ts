import type { CalendarDate } from '@flipwright/core/calendar';
import {
  arvFromComps,
  defaultFilters,
  saleFinderOver,
  selectComps,
  valuationDate,
  type Comp,
} from '@flipwright/core/comps';
import { hasPoint } from '@flipwright/core/geo';
import { homeKey, type HomeRecord } from '@flipwright/core/properties';
import type { HomeValues } from '@flipwright/core/valuation';
import { valuerOver, type PlacedHome } from '@flipwright/core/valuation/model';
import { readRecords } from '../../imports/records/read-records';
import type { Services } from '../../infra/services';
import { findPropertyId } from '../../properties/find-property-id';
import { readProperty } from '../../properties/read-property';
import { readSales } from '../../properties/read-sales';
import { findScope } from '../../properties/scope';
import { searchComps } from '../../properties/search-comps';
import { openValuer } from '../valuer';
import { lastSaleDate, readSalesFile } from './files';

/** Where the sales come from: one file, or the stored data. */
interface SalesSource {
  /** Null when the home's facts or point are not known. */
  homeOf(record: HomeRecord): Promise<PlacedHome | null>;
  value(home: PlacedHome): Promise<{ comps: Comp[]; values: HomeValues | null }>;
}

type Facts = Pick<HomeRecord, Exclude<keyof PlacedHome, 'propertyId'>>;

function placedHomeOf(propertyId: string | null, row: Facts, stored?: Facts | null): PlacedHome | null {
  const known = <Fact extends keyof Facts>(fact: Fact): Facts[Fact] | null => row[fact] ?? stored?.[fact] ?? null;
  const [beds, baths, sqft, homeType] = [known('beds'), known('baths'), known('sqft'), known('homeType')];
  const point = { lat: known('lat'), lng: known('lng') };
  if (beds === null || baths === null || !sqft || !homeType || !hasPoint(point)) return null;
  return {
    propertyId,
    ...point,
    beds,
    baths,
    sqft,
    homeType,
    lotSqft: known('lotSqft'),
    yearBuilt: known('yearBuilt'),
  };
}

export async function fileSource(path: string, today: CalendarDate, asked?: CalendarDate): Promise<SalesSource> {
  const sales = await readSalesFile(path);
  const { asOf } = valuationDate([lastSaleDate(sales)], today, asked);
  console.error(`Values are as of ${asOf}.`);
  const findSales = saleFinderOver(sales);
  const valueHome = valuerOver(sales, asOf);
  return {
    homeOf: async (record) => placedHomeOf(homeKey(record), record),
    async value(home) {
      const { comps } = await selectComps(home, defaultFilters(home.homeType), asOf, findSales);
      return { comps, values: valueHome(home) };
    },
  };
}

/** A row needs only an address: the stored record fills in what it leaves out. */
export function storedSource(services: Services, asked?: CalendarDate): SalesSource {
  const valueNow = openValuer(services, null);
  const valuersThen = new Map<string, ReturnType<typeof valuerOver>>();
  const notes = new Set<string>();
  return {
    async homeOf(record) {
      const id = await findPropertyId(services, null, record);
      return placedHomeOf(id, record, id === null ? null : await readProperty(services, null, { id }));
    },
    async value(home) {
      const scope = await findScope(services, null, home, asked);
      const note = `Values are as of ${scope.asOf}${scope.isSample ? ', from sample data' : ''}.`;
      if (!notes.has(note) && notes.add(note)) console.error(note);
      const { comps } = await searchComps(services, null, home, undefined, asked);
      if (!asked) return { comps, values: await valueNow(home) };
      // The stored models have seen later sales.
      const valueThen =
        valuersThen.get(scope.key) ?? valuerOver(await readSales(services, scope, { to: asked }), asked);
      valuersThen.set(scope.key, valueThen);
      return { comps, values: valueThen(home) };
    },
  };
}

export interface ValuedRow {
  id: string;
  compArv: number | null;
  values: HomeValues | null;
}

/** One for each row of the file, in order. */
export async function valueSubjects(path: string, source: SalesSource): Promise<ValuedRow[]> {
  const rows: ValuedRow[] = [];
  for await (const row of readRecords(path)) {
    const home = row.record && (await source.homeOf(row.record));
    const valued = home && (await source.value(home));
    if (!home)
      console.error(
        `Line ${row.line} has no value: ${row.record ? 'it needs beds, baths, square feet, a home type and a point' : row.reason}.`,
      );
    rows.push({ id: row.id, compArv: valued && arvFromComps(valued.comps, home.sqft), values: valued?.values ?? null });
  }
  return rows;
}
