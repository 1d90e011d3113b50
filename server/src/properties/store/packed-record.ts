import type { HomeKeys, HomeRecord } from '@flipwright/core/properties';

export type KeyedRecord = HomeRecord & HomeKeys;

/** Arrays are half the size of objects, and do not depend on the order in which a reader set the fields. */
export function packFacts(record: HomeRecord): string {
  const {
    address,
    city,
    state,
    zip,
    lat,
    lng,
    beds,
    baths,
    sqft,
    lotSqft,
    yearBuilt,
    homeType,
    source,
    sale,
    listing,
  } = record;
  // prettier-ignore
  return JSON.stringify([
    address, city, state, zip, lat, lng, beds, baths, sqft, lotSqft, yearBuilt, homeType, source,
    sale && [sale.price, sale.date, sale.isNonMarket],
    listing && [listing.price, listing.status, listing.listedOn, listing.originalPrice],
  ]);
}

export function withKeys({ parcelKey, addressKey }: HomeKeys, packedFacts: string): string {
  return `${JSON.stringify([parcelKey, addressKey]).slice(0, -1)},${packedFacts.slice(1)}`;
}

export function unpack(packed: string): KeyedRecord {
  // prettier-ignore
  const [
    parcelKey, addressKey, address, city, state, zip, lat, lng, beds, baths, sqft, lotSqft, yearBuilt, homeType, source,
    sale, listing,
  ] = JSON.parse(packed);
  // prettier-ignore
  return {
    parcelId: parcelKey, parcelKey, addressKey, address, city, state, zip, lat, lng, beds, baths, sqft, lotSqft,
    yearBuilt, homeType, source,
    sale: sale && { price: sale[0], date: sale[1], isNonMarket: sale[2] },
    listing: listing && { price: listing[0], status: listing[1], listedOn: listing[2], originalPrice: listing[3] },
  };
}
