import { hasPoint } from '@flipwright/core/geo';
import { groupBy, isParcelPoint } from '@flipwright/core/properties';
import type { Services } from '../../infra/services';
import type { NewHomeRow } from '../schema';
import { identify, type IdentifiedRecord, type Importer } from './identify';
import type { Spool } from './spool';
import { ROWS_PER_BATCH, writeDataset, type DatasetWriter } from './writer';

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
  const byId = groupBy(homes, (home) => home.propertyId);
  await writer.addHomes(
    homes.map((home) => rowOf(home, writer.datasetId, !isLatest(home, byId.get(home.propertyId) ?? []))),
    homes.filter((home) => home.isContinued).map((home) => home.propertyId),
  );
}

export async function writeRecords(
  services: Services,
  importer: Importer,
  spool: Spool,
  onStored: (rowCount: number) => unknown,
): Promise<void> {
  await writeDataset(services, importer.id, spool.rowCount, async (writer) => {
    let rowCount = 0;
    for await (const batch of spool.batches(ROWS_PER_BATCH)) {
      await writer.addPoints(batch.filter(isParcelPoint).filter(hasPoint));
      const homes = batch.filter((record) => !isParcelPoint(record));
      await writer.addAddresses(homes);
      await writer.storeRowsLike(homes);
      await writeHomes(writer, await identify(services.db.read, importer, homes));
      await onStored((rowCount += batch.length));
    }
  });
}
