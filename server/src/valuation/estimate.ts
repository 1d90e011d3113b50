import { hasPoint } from '@flipwright/core/geo';
import type { Opinion, Plan, ValuedHome } from '@flipwright/core/valuation';
import { explainHome, marketAt } from '@flipwright/core/valuation/model';
import type { Services } from '../infra/services';
import { findScope } from '../properties/scope';
import { marketsOfScope } from './markets';
import { findModel } from './models';
import { loadAppraiser, nearestAppraiser } from './surroundings';

/** From the shared sales and, given a member, their own. It never fits a model, so it is safe in a request. */
export async function estimateHome(
  services: Services,
  userId: string | null,
  { subject, plan }: { subject: ValuedHome; plan?: Plan },
): Promise<Opinion> {
  if (!hasPoint(subject)) return { estimate: null, reason: 'no_location' };
  const scope = await findScope(services, userId, subject);
  const market = marketAt(await marketsOfScope(services, scope), subject);
  const stored = market && (await findModel(services, market));
  if (market && !stored) return { estimate: null, reason: 'fitting' };
  if (!stored?.model) return { estimate: null, reason: 'too_few_sales' };

  const { model, accuracy, isTested } = stored;
  const appraiser = await nearestAppraiser(subject, (bounds) => loadAppraiser(services, scope, model, bounds));
  const explanation = explainHome(appraiser, subject, plan);
  if (!explanation) return { estimate: null, reason: 'too_few_sales' };
  const { asOf, isDated, isSample } = scope;
  const estimate = { asOf, isDated, isSample, ...explanation, accuracy, ...(!isTested && { isBeingTested: true }) };
  return { estimate, reason: null };
}
