import { daysBetween } from '../calendar';
import { groupBy, type UsableSale } from '../properties';

/** Sooner than this it is a wholesale or a corrected deed, with no time for work. */
const QUICK_RESALE_DAYS = { least: 60, most: 365 } as const;

type DatedSale = Pick<UsableSale, 'propertyId' | 'saleDate' | 'salePrice'>;

/** Records rarely say which homes were renovated. A quick resale is the usable sign. */
export function findQuickResales<Sale extends DatedSale>(sales: readonly Sale[]): { bought: Sale; sold: Sale }[] {
  return [...groupBy(sales, (sale) => sale.propertyId).values()].flatMap((ofHome) => {
    if (ofHome.length < 2) return [];
    ofHome.sort((a, b) => daysBetween(b.saleDate, a.saleDate) || a.salePrice - b.salePrice);
    return ofHome.flatMap((sold, index) => {
      const bought = ofHome[index - 1];
      if (!bought) return [];
      const held = daysBetween(bought.saleDate, sold.saleDate);
      return held >= QUICK_RESALE_DAYS.least && held <= QUICK_RESALE_DAYS.most ? [{ bought, sold }] : [];
    });
  });
}
