import { and, eq } from 'drizzle-orm';
import { HOUR_MS } from '../infra/clock';
import { AppError } from '../infra/errors';
import type { UserContext } from '../infra/http/route';
import { spend, type RateLimit } from '../infra/throttle';
import { readVisibleEntry } from './read';
import { helpfulMarks } from './schema';

const MARKS: RateLimit = { name: 'community-marks', max: 300, windowMs: HOUR_MS };

export function markHelpful(
  context: UserContext,
  { id, isHelpful }: { id: string; isHelpful: boolean },
): Promise<void> {
  const userId = context.user.id;
  return context.db.transaction(async (tx) => {
    const entry = await readVisibleEntry(tx, userId, id);
    if (entry.authorId === userId) throw new AppError('conflict', 'You cannot mark your own words as helpful.');
    await spend(context, tx, MARKS, userId);
    if (isHelpful) await tx.insert(helpfulMarks).values({ entryId: id, userId }).onConflictDoNothing();
    else await tx.delete(helpfulMarks).where(and(eq(helpfulMarks.entryId, id), eq(helpfulMarks.userId, userId)));
  });
}
