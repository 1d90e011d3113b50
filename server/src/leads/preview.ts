import type { OutputOf } from '@flipwright/core/api/endpoint';
import type * as api from '@flipwright/core/api/leads';
import { previewSearch, type BuyBox } from '@flipwright/core/leads';
import { readAssumptions } from '../deals/assumptions';
import type { UserContext } from '../infra/http/route';
import { readHistory } from './history';
import { readArea } from './view';

export async function previewBuyBox(context: UserContext, box: BuyBox): Promise<OutputOf<typeof api.previewBuyBox>> {
  const { db, user } = context;
  const { listings, isValued } = await readArea(context, box);
  const history = await readHistory(db.read, user.id);
  const homes = listings.filter(({ propertyId }) => !history.get(propertyId)?.dismissedAt).map(({ home }) => home);
  const assumptions = await readAssumptions(db.read, user.id);
  return { ...previewSearch({ box, assumptions }, homes), isScanning: !isValued };
}
