import { parseStreetAddress } from '../addresses';
import { daysBetween } from '../calendar';
import { milesBetween } from '../geo';
import { groupBy } from './group-by';
import type { UsableSale } from './sale';

/** A county records a deed up to some weeks after the closing that the MLS reports. */
const RECORDING_DAYS = 45;
const UNADDRESSED_DAYS = 7;
const SAME_LOT_MILES = 0.05;

export interface StoredSale extends UsableSale {
  datasetId: number;
}

const daysApart = (a: StoredSale, b: StoredSale): number => Math.abs(daysBetween(a.saleDate, b.saleDate));

/** The later record first, and of one day's records the one from the later file. */
const byPrecedence = (a: StoredSale, b: StoredSale): number =>
  daysBetween(a.saleDate, b.saleDate) || b.datasetId - a.datasetId || b.salePrice - a.salePrice;

function isSameSaleOfHome(a: StoredSale, b: StoredSale): boolean {
  if (a.saleDate === b.saleDate) return true;
  return a.datasetId !== b.datasetId && a.salePrice === b.salePrice && daysApart(a, b) <= RECORDING_DAYS;
}

/** For two records of one price whose homes could not be matched, such as a street spelled two ways. */
function isSameSaleUnderTwoIds(a: StoredSale, b: StoredSale): boolean {
  if (a.propertyId === b.propertyId || a.datasetId === b.datasetId || milesBetween(a, b) > SAME_LOT_MILES) return false;
  const [one, other] = [parseStreetAddress(a.address), parseStreetAddress(b.address)];
  if (one.number && other.number) {
    const isSameDoor = parseInt(one.number) === parseInt(other.number) && one.unit === other.unit;
    return isSameDoor && daysApart(a, b) <= RECORDING_DAYS;
  }
  const isSameSize = Math.abs(a.sqft - b.sqft) <= 0.1 * a.sqft;
  return one.number !== other.number && isSameSize && daysApart(a, b) <= UNADDRESSED_DAYS;
}

function withoutRepeats(group: StoredSale[], isRepeat: (a: StoredSale, b: StoredSale) => boolean): StoredSale[] {
  const kept: StoredSale[] = [];
  for (const sale of group) if (!kept.some((held) => isRepeat(held, sale))) kept.push(sale);
  return kept;
}

/** Each sale once, however many files hold it. The subject's record is the one kept, so that it is known as its own. */
export function distinctSales(sales: readonly StoredSale[], subjectId: string | null = null): StoredSale[] {
  const ofHomes = [...groupBy(sales, (sale) => sale.propertyId).values()].flatMap((ofHome) =>
    ofHome.length === 1 ? ofHome : withoutRepeats(ofHome.sort(byPrecedence), isSameSaleOfHome),
  );
  if (ofHomes.every((sale) => sale.datasetId === ofHomes[0]?.datasetId)) return ofHomes;
  const isSubject = (sale: StoredSale): number => Number(sale.propertyId === subjectId);
  const repeats = new Set<StoredSale>();
  const degrees = SAME_LOT_MILES / 68;
  for (const atPrice of groupBy(ofHomes, (sale) => sale.salePrice).values()) {
    atPrice.sort((a, b) => a.lat - b.lat);
    atPrice.forEach((sale, index) => {
      for (let next = index + 1; !repeats.has(sale); next++) {
        const other = atPrice[next];
        if (!other || other.lat - sale.lat > degrees) break;
        if (repeats.has(other) || !isSameSaleUnderTwoIds(sale, other)) continue;
        repeats.add((isSubject(other) - isSubject(sale) || byPrecedence(sale, other)) > 0 ? sale : other);
      }
    });
  }
  return ofHomes.filter((sale) => !repeats.has(sale));
}
