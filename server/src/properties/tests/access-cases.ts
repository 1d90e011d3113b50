import * as api from '@flipwright/core/api/properties';
import { accessCase } from '../../testing/access-case';
import { home, neighbors, seedMarket, TOWN } from '../../testing/market';

export const accessCases = [
  accessCase(api.geocode, () => ({ q: '12 elm' })),
  accessCase(api.getZipCenter, () => ({ zip: TOWN.zip })),
  accessCase(api.getProperty, async ({ server }) => {
    const house = home();
    return { id: await (await seedMarket(server, [house])).idOf(house) };
  }),
  accessCase(api.findComps, async ({ server, owner }) => {
    await seedMarket(server, neighbors(3), { ownerId: owner.user.id });
    const { lat, lng } = TOWN;
    return {
      subject: { propertyId: null, lat, lng, beds: 3, baths: 2, sqft: 1500, homeType: 'single_family' as const },
    };
  }),
];
