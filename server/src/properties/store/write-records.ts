import { hasPoint } from '@flipwright/core/geo';
import { groupBy, isParcelPoint } from '@flipwright/core/properties';
import { and, inArray, sql } from 'drizzle-orm';
import type { Services } from '../../infra/services';
import { bulkInsert } from '../batches';
import { homeRecords, parcelPoints, type NewHomeRow } from '../schema';
import { identify, type IdentifiedRecord, type Importer } from './identify';
import type { Spool } from './spool';
import { DatasetWriter, ROWS_PER_BATCH, TermSorter } from './writer';

const insertPoints = bulkInsert(parcelPoints);

function rowOf({ record, propertyId, isLinked }: IdentifiedRecord, datasetId: number, hasSibling: boolean): NewHomeRow {
  const { parcelKey, addressKey, address, city, state, zip, lat, lng, source, sale, listing } = record;
  const { beds, baths, sqft, lotSqft, yearBuilt, homeType } = record;
  // prettier-ignore
  return {
    datasetId, propertyId, isLinked, hasSibling, parcelKey, addressKey, address, city, state, zip, lat, lng,
    beds, baths, sqft, lotSqft, yearBuilt, homeType, source,
    salePrice: sale?.price ?? null,
    saleDate: sale?.date ?? null,
    isNonMarket: sale?.isNonMarket ?? false,
    cell: null,
    listPrice: listing?.price ?? null,
    listingStatus: listing?.status ?? null,
    listedOn: listing?.listedOn ?? null,
    originalPrice: listing?.originalPrice ?? null,
  };
}

const saleDateOf = ({ record }: IdentifiedRecord): string => record.sale?.date ?? '';

const isLatest = (home: IdentifiedRecord, ofHome: readonly IdentifiedRecord[]): boolean =>
  ofHome.every((other) => other === home || saleDateOf(other) < saleDateOf(home));

async function writeHomes(writer: DatasetWriter, homes: IdentifiedRecord[]): Promise<void> {
  const { datasetId } = writer;
  const groups = [...groupBy(homes, (home) => home.propertyId).values()];
  await writer.addHomes(groups.flatMap((rows) => rows.map((home) => rowOf(home, datasetId, !isLatest(home, rows)))));
  const continued = homes.filter((home) => home.isContinued).map((home) => home.propertyId);
  if (continued.length === 0) return;
  const isOfThem = and(inArray(homeRecords.propertyId, continued), sql`${homeRecords.datasetId} + 0 = ${datasetId}`);
  await writer.write(async (tx) => void (await tx.update(homeRecords).set({ hasSibling: true }).where(isOfThem)));
}

export async function writeRecords(
  services: Services,
  importer: Importer,
  spool: Spool,
  onStored: (rowCount: number) => unknown,
): Promise<void> {
  const datasetId = importer.id;
  const writer = new DatasetWriter(services, datasetId);
  const terms = new TermSorter();
  try {
    let rowCount = 0;
    for (const batch of spool.batches(ROWS_PER_BATCH)) {
      const points = batch.filter(isParcelPoint).filter(hasPoint);
      const pointRows = points.map(({ parcelKey, lat, lng }) => ({ datasetId, parcelKey: parcelKey ?? '', lat, lng }));
      if (points.length > 0) await writer.write((tx) => insertPoints(tx, pointRows));
      const homes = batch.filter((record) => !isParcelPoint(record));
      for (const { addressKey } of homes) if (addressKey !== null) terms.addAddress(addressKey);
      if (homes.length > 0) await writeHomes(writer, await identify(services.db.read, importer, homes));
      await onStored((rowCount += batch.length));
    }
    await writer.addTerms(terms);
    await writer.finish();
  } finally {
    terms.close();
  }
}
