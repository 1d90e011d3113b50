import { hasPoint } from '@flipwright/core/geo';
import type { Services } from '../../infra/services';
import { bulkInsert } from '../batches';
import { parcelPoints, type NewHomeRow } from '../schema';
import { identify, type IdentifiedRecord, type Importer } from './identify';
import type { Spool } from './spool';
import { isParcelPoint } from './summary';
import { DatasetWriter, ROWS_PER_BATCH, TermSorter } from './writer';

const insertPoints = bulkInsert(parcelPoints);

function rowOf({ record, propertyId, isLinked }: IdentifiedRecord, datasetId: number): NewHomeRow {
  const { parcelKey, addressKey, address, city, state, zip, lat, lng, source, sale, listing } = record;
  const { beds, baths, sqft, lotSqft, yearBuilt, homeType } = record;
  // prettier-ignore
  return {
    datasetId, propertyId, isLinked, parcelKey, addressKey, address, city, state, zip, lat, lng,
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
      const identified = await identify(services.db.read, importer, homes);
      if (homes.length > 0) await writer.addHomes(identified.map((home) => rowOf(home, datasetId)));
      await onStored((rowCount += batch.length));
    }
    await writer.addTerms(terms);
    await writer.finish();
  } finally {
    terms.close();
  }
}
