import { eq } from 'drizzle-orm';
import type { Transaction } from '../infra/database/database';
import type { FeatureEvents } from '../infra/feature';
import type { Services } from '../infra/services';
import { askForRun } from './run/job';
import { leadScopes } from './schema';
import { currentScope } from './scopes';

/** Asks for a run, and drops what was worked out from a member's files along with the last of them. */
export async function followDatasets(
  services: Services,
  tx: Transaction,
  { ownerId }: FeatureEvents['datasetsChanged'],
): Promise<void> {
  await askForRun(services, tx, 'data');
  if (ownerId === null) return;
  const [own, shared] = [await currentScope(services, tx, ownerId), await currentScope(services, tx, null)];
  if (own.stamp === shared.stamp) await tx.delete(leadScopes).where(eq(leadScopes.key, own.key));
}
