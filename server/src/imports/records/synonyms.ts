import { IMPORT_FIELDS, type ImportField } from '@flipwright/core/imports';

/**
 * The headers that mean each field, the surest first. Letter case, spaces and punctuation do not count.
 * Ids that are not parcels (an MLS number, a site's property id) are left out, as different parcel ids never merge.
 */
const SYNONYMS: Record<ImportField, string> = {
  parcelId: `parcel id, parcel number, parcel no, parcel num, parcel nbr, parcel, parid, apn, tax key, tax parcel id,
    tax parcel number, tax parcel, assessor parcel number, assessors parcel number, parcel identification number, pin,
    parcel pin, parcel apn, apn number, parcel key, tax map number, map parcel, pin number, pid, folio, folio number, tax id, tax id number, ain, tmk, tms, strap, ssl, gpin, pams pin,
    print key, schedule number, opa account num, account number, account no`,
  address: `situs address, property address, site address, prop address, prop addr, situs addr, site addr, situs,
    physical address, phy addr1, location address, property street address, situs street address, property full address,
    parcel address, property location, full street line, street address,
    address, unparsed address, full address, address line 1, address 1, addr, formatted address, street line, street`,
  unit: `unit, unit number, unit no, unit num, unit nbr, situs unit, apt, apt number, apartment number, address line 2,
    address 2`,
  streetNumber: `street number, street no, street num, house number, house no, house num, house nbr, st num, st no,
    situs number, address number, street number numeric`,
  streetPrefix: 'street dir prefix, street direction, street dir, street prefix, pre dir, pre direction, compass point',
  streetName: 'street name, st name, str name, situs street, situs street name',
  streetSuffix: 'street suffix, street type, st suffix, st type, str suffix',
  streetDirection: 'street dir suffix, post dir, post direction, street post direction',
  city: `situs city, property city, site city, prop city, phy city, physical city, city, city name, postal city,
    city town, town, municipality`,
  state: 'situs state, property state, site state, prop state, state, state or province, state code, state province',
  zip: `situs zip, situs zip code, property zip, property zip code, site zip, prop zip, phy zipcd, zip, zip code,
    zip or postal code, postal code, zip postal code, zip5, postcode`,
  lat: 'lat, latitude, geo lat, geo latitude, property latitude, centroid lat, lat dd, point y, y',
  lng: 'lng, longitude, lon, long, geo lon, geo longitude, property longitude, centroid lon, long dd, point x, x',
  point: 'coordinates, geometry coordinates, the geom, geom, geometry, location, location 1, lat long, lat lng, point',
  salePrice: `sale price, close price, sold price, closed price, closing price, sales price, selling price, price sold,
    sale amount, sale amt, sales amount, sold amount, sale prc, sale prc1, sale price 1, sp, consideration,
    total consideration, transfer amount, transfer price, sale consideration, purchase price, last sale price, last sold price,
    last sale amount, last sales price`,
  saleDate: `sale date, close date, sold date, closed date, closing date, sales date, date sold, date of sale,
    date closed, selling date, settled date, settlement date, close of escrow, close of escrow date, coe date, sale dt,
    sold on, sale date 1, last sold date, last sale date, last sales date, transfer date, date of transfer,
    conveyance date, deed date, document date, instrument date, recording date, recorded date, date recorded`,
  price: 'price, current price, list sold price, lp sp price',
  listPrice: 'list price, listing price, asking price, current list price, listed price, price listed, lp',
  originalPrice: 'original list price, original price, orig list price, orig price, original listing price, olp',
  listDate: `list date, listing date, listing contract date, on market date, date listed, listed date, listed on,
    list dt`,
  status: 'standard status, status, mls status, listing status, home status, property status, stat, st',
  saleType: 'sale type, type of sale, listing type, transaction type',
  homeType: `home type, property type, prop type, type of property, dwelling type, land use description,
    property use description, use description, property class description, class description, land use, property use,
    property class, building type, bldg type, residential type, type, use, class`,
  style: `property sub type, prop sub type, sub type, property sub type text, structure type, style, building style,
    house style, dwelling style`,
  units: 'number of units total, number of units, units, total units, living units, dwelling units, num units',
  beds: `beds, bedrooms, bedrooms total, beds total, total bedrooms, total beds, bdrms, bedrms, bed, bedroom, br, bd,
    bds, brs, number of bedrooms, no of bedrooms, num bedrooms, num beds, bedroom count, bed count, rmbed`,
  baths: `baths, bathrooms total decimal, bathrooms, total baths, baths total, total bathrooms, bathrooms total, bath,
    bathroom, ba, bths, number of bathrooms, no of bathrooms, num bathrooms, num baths, bathroom count, bath count`,
  fullBaths: `full baths, bathrooms full, baths full, full bathrooms, full bath, fbath, fbaths, fb, bath full,
    bath full count, total full baths, number of full baths, num full baths, fixbath`,
  halfBaths: `half baths, bathrooms half, baths half, half bathrooms, half bath, hbath, hbaths, hb, bath half,
    bath half count, total half baths, number of half baths, num half baths, partial baths, bathrooms partial, fixhalf, hf bathrm`,
  threeQuarterBaths: 'bathrooms three quarter, three quarter baths, baths three quarter, 3/4 baths, bath 3qtr count',
  bathRooms: 'bathrooms total integer',
  sqft: `sqft, living area, square feet, square ft, sq feet, square footage, living sqft, sqft living, living area sqft,
    living square feet, sqft liv area, sqft la, liv area, total living area, tot lvg area, sqft tot living, sfla, gla,
    gross living area, finished sqft, finished square feet, finished area, total finished sqft, fin sqft, heated sqft,
    sqft heated, heated area, heated square feet, total livable area, approx sqft, apx sqft, est sqft, interior sqft,
    home sqft, above grade finished area, sqft total, total sqft, total square feet, building sqft, bldg sqft,
    building square feet, building area total, building area, gross square feet, sf, sqft finished, finished sq feet,
    living sf, total living sqft, total heated area, square feet living area, home size, house size`,
  lotSqft: `lot sqft, lot size square feet, lot size sqft, lot square feet, lot square footage, sqft lot, lot sf,
    land sqft, land square feet, land sf, lnd sqfoot, approx lot sqft, lot size, lot area`,
  lotAcres: 'lot size acres, lot acres, acres, acreage, land acres, total acres, total acreage, lot acreage',
  yearBuilt: `year built, yr built, yr blt, year blt, built, actual year built, act yr blt, ayb, build year, built year,
    year property built`,
  qualified: `qualified sales, qualified sale, qualified, sale qualified, sales validity, sale validity, validity,
    valid sale, arms length, arms length sale, is arms length, sale qualification, qualification, qualification code,
    qual code, validity code, market sale, terms of sale`,
  nonMarket: `non market, is non market, non market sale, unqualified, non arms length, multi parcel, multi parcel sale,
    multiple parcels, is multisale`,
  deedType: 'deed type, instrument type, sale instrument, document type, doc type, deed, instrument, sale deed type',
  parcelCount: 'number of parcels, parcel count, num parcels, num parcels sale, no of parcels',
  source: 'source',
};

/** "$" stays, as "$/Square Feet" is not "Square Feet". */
export function headerKey(header: string): string {
  return header
    .toLowerCase()
    .replace(/\((\$|usd|[mdy/.-]{6,10})\)|\$\s*$/g, '')
    .replace(/[^\p{L}\p{N}$%]/gu, '');
}

export const SYNONYM_KEYS = Object.fromEntries(
  IMPORT_FIELDS.map((field) => [field, SYNONYMS[field].split(',').map(headerKey)]),
) as Record<ImportField, string[]>;

const KNOWN_KEYS = new Set(['id', ...Object.values(SYNONYM_KEYS).flat()]);

export function isKnownHeader(header: string): boolean {
  return KNOWN_KEYS.has(headerKey(header));
}
