import { assembleCast } from '../../testing/access-case';
import { submitInvented } from '../../testing/loans';
import { startTestServer } from '../../testing/vitest';

export async function startLender() {
  return assembleCast(await startTestServer(), 'owner');
}

/** With one application of `owner`'s, in review with `expert`. */
export async function startReview() {
  const cast = await startLender();
  return { ...cast, id: (await submitInvented(cast.owner)).id };
}
