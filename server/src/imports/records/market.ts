import type { CalendarDate } from '@flipwright/core/calendar';
import type { ImportField } from '@flipwright/core/imports';
import { roundDollars } from '@flipwright/core/money';
import type { HomeRecord } from '@flipwright/core/properties';
import type { Row } from './row';
import { isQualified, marksNonMarket, standingOf, yesOrNo, type Standing } from './statuses';

const MAX_RECORDED_PRICE = 2_000_000_000;

export interface MarketFacts extends Pick<HomeRecord, 'sale' | 'listing'> {
  /** What kept a row that speaks of a sale or a listing from being one. */
  lacks: 'sale date' | 'sale price' | 'list price' | null;
}

function readPrice(row: Row, field: ImportField): number | null {
  const price = row.number(field, 0, MAX_RECORDED_PRICE);
  return price === null ? null : roundDollars(price);
}

function isNonMarket(row: Row): boolean {
  const qualified = row.text('qualified');
  const flag = row.text('nonMarket');
  return (
    // Beside "Valid Sale", such a column lists the many reasons why a sale is not.
    (qualified !== '' && isQualified(qualified) !== true) ||
    flag === '1' ||
    yesOrNo(flag) === true ||
    marksNonMarket(flag) ||
    marksNonMarket(row.text('deedType')) ||
    marksNonMarket(row.text('saleType')) ||
    (row.number('parcelCount', 0, 9999) ?? 1) > 1
  );
}

function statedStanding(row: Row): Standing | null {
  const bySaleType = standingOf(row.text('saleType'));
  if (bySaleType === 'unbuilt' || bySaleType === 'rental') return bySaleType;
  // A county's "Land Contract" is a sale type too, so that column never makes a listing.
  return standingOf(row.text('status')) ?? (bySaleType === 'sold' ? 'sold' : null);
}

interface Figures {
  salePrice: number | null;
  listPrice: number | null;
  saleDate: CalendarDate | null;
  listedOn: CalendarDate | null;
}

/** Without a status, a row is a listing only when nothing says that it has sold since. */
function impliedStanding(row: Row, { salePrice, listPrice, saleDate, listedOn }: Figures): Standing | null {
  if (row.text('status') !== '') return salePrice && saleDate ? 'sold' : row.reject('status', 'is not known');
  if (listPrice && listedOn && saleDate && listedOn > saleDate) return 'open';
  if (saleDate || salePrice) return 'sold';
  return listPrice || listedOn ? 'open' : null;
}

export function readMarketFacts(row: Row): MarketFacts {
  const stated = statedStanding(row);
  if (stated === 'rental') row.skip('not for sale: a rental');
  if (stated === 'unbuilt') row.skip('not a home: an unbuilt plan');
  const price = readPrice(row, 'price');
  const figures = {
    salePrice: readPrice(row, 'salePrice'),
    listPrice: readPrice(row, 'listPrice'),
    saleDate: row.date('saleDate'),
    listedOn: row.date('listDate'),
  };
  const standing = stated ?? impliedStanding(row, figures);
  const { saleDate: date, listedOn } = figures;
  const hasHappened = date !== null && date <= row.file.lastPossibleDate;
  const saleAt = (salePrice: number | null): HomeRecord['sale'] =>
    salePrice !== null && hasHappened ? { price: salePrice, date, isNonMarket: isNonMarket(row) } : null;

  if (standing === 'open' || standing === 'under_contract' || standing === 'off_market') {
    const asking = figures.listPrice || price;
    const originalPrice = readPrice(row, 'originalPrice') || null;
    const listing = asking ? { price: asking, status: standing, listedOn, originalPrice } : null;
    // Beside a listing, a sale is an earlier one. One dated since the listing began is a closing still expected.
    const isEarlier = standing === 'off_market' || !listedOn || (date !== null && date <= listedOn);
    return {
      sale: isEarlier ? saleAt(figures.salePrice || null) : null,
      listing,
      lacks: listing ? null : 'list price',
    };
  }
  if (date && !hasHappened) row.reject('saleDate', 'is in the future');
  // Beside a column of sale prices, a plain "Price" is what was asked.
  const salePrice = row.file.indexes.salePrice === undefined ? price : figures.salePrice;
  const lacks = date ? (salePrice === null ? 'sale price' : null) : standing || price ? 'sale date' : null;
  return { sale: saleAt(salePrice), listing: null, lacks };
}
