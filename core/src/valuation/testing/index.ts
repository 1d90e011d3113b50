import { addDays, type CalendarDate } from '../../calendar';
import type { UsableSale } from '../../properties';

export const TOWN_CENTER = { lat: 40.2, lng: -82.9 };
export const TYPICAL_HOME = {
  propertyId: null,
  ...TOWN_CENTER,
  ...{ beds: 3, baths: 2, sqft: 1500, lotSqft: 6000, yearBuilt: 1985, homeType: 'single_family' as const },
} as const;

type Home = Pick<UsableSale, 'lat' | 'lng' | 'sqft' | 'baths'>;

/** What a home in the invented town is worth on its last day: $300,000 for the typical one, and more to the north. */
export function trueValue({ lat, lng, sqft, baths }: Home): number {
  const place = 15 * (lat - TOWN_CENTER.lat) + 0.08 * Math.sin(300 * (lng - TOWN_CENTER.lng));
  return 300_000 * (sqft / 1500) ** 0.6 * 1.08 ** (baths - 2) * Math.exp(place);
}

export interface TownOptions {
  homeCount?: number;
  lastDay?: CalendarDate;
  /** The share of homes that are bought at 70% of their value, and resold at 120% of it. */
  flipShare?: number;
  seed?: number;
}

/** Three years of sales in a town two miles across. Prices rise 6% a year, and scatter 6% about the true value. */
export function inventTown({ homeCount = 600, lastDay = '2024-06-30', flipShare = 0.1, seed = 1 }: TownOptions = {}) {
  let state = seed * 7919;
  const random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const normal = () => Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  return Array.from({ length: homeCount }).flatMap((_, index): UsableSale[] => {
    const home = {
      propertyId: `home-${seed}-${index}`,
      address: `${100 + index} Orchard ${seed === 1 ? 'Ln' : 'Ave'}`,
      lat: TOWN_CENTER.lat + 0.03 * (random() - 0.5),
      lng: TOWN_CENTER.lng + 0.04 * (random() - 0.5),
      beds: 2 + Math.floor(3 * random()),
      baths: 1 + Math.floor(3 * random()),
      sqft: Math.round(1500 * Math.exp(0.25 * normal())),
      lotSqft: Math.round(4000 + 4000 * random()),
      yearBuilt: 1960 + Math.floor(50 * random()),
      homeType: 'single_family' as const,
    };
    const sale = (daysAgo: number, condition: number) => ({
      ...home,
      saleDate: addDays(lastDay, -daysAgo),
      salePrice: Math.round(trueValue(home) * condition * 1.06 ** (-daysAgo / 365) * Math.exp(0.06 * normal())),
    });
    const daysAgo = index === 0 ? 0 : Math.floor(1095 * random());
    return random() < flipShare ? [sale(daysAgo + 150, 0.7), sale(daysAgo, 1.2)] : [sale(daysAgo, 1)];
  });
}
