import type { Services } from '../infra/services';
import { daysAgo, home, neighbors, seedMarket, soldHome } from './market';

/**
 * 7 Alder Way has 1,500 sqft and 8 matching comps, 1 to 8 Birch Ln, nearest first, at $180 to $250 a square foot.
 * Their median of $215 gives an ARV of $322,500. All sold over a month ago.
 */
export async function seedAnalyzerMarket(server: { services: Services }) {
  const subject = home({ address: '7 Alder Way', sale: { price: 150_000, date: '2019-05-17', isNonMarket: false } });
  const comps = neighbors(8, (index) => ({
    address: `${index + 1} Birch Ln`,
    price: 1500 * (180 + 10 * index),
    date: daysAgo(45),
  }));
  const unlike = [soldHome({ homeType: 'condo', price: 900_000 }), soldHome({ beds: 6, price: 900_000 })];
  const sizeless = home({ address: '9 Cedar Ct', sqft: null });
  const market = await seedMarket(server, [subject, ...comps, ...unlike, sizeless]);
  return `/analyzer?propertyId=${encodeURIComponent(await market.idOf(subject))}`;
}
