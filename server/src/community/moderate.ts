import type * as api from '@flipwright/core/api/community';
import type { ParsedInputOf } from '@flipwright/core/api/endpoint';
import { and, eq } from 'drizzle-orm';
import { notify } from '../accounts/notify';
import { audit } from '../infra/audit';
import type { Transaction } from '../infra/database/database';
import type { UserContext } from '../infra/http/route';
import { findEntry } from './read';
import { communityMembers, entries, reports } from './schema';

async function setSuspended(
  context: UserContext,
  tx: Transaction,
  userId: string,
  isSuspended: boolean,
): Promise<void> {
  const changed = await tx
    .update(communityMembers)
    .set({ isSuspended })
    .where(and(eq(communityMembers.userId, userId), eq(communityMembers.isSuspended, !isSuspended)))
    .returning();
  const action = isSuspended ? 'community.suspended' : 'community.suspension_lifted';
  if (changed.length > 0)
    await audit(context, tx, { actorId: context.user.id, action, subjectId: userId, details: {} });
}

export function moderateEntry(
  context: UserContext,
  { id, decision }: ParsedInputOf<typeof api.moderateEntry>,
): Promise<void> {
  return context.db.transaction(async (tx) => {
    const entry = await findEntry(tx, id);
    if (!entry) return;
    if (decision === 'keep')
      return void (await tx.update(reports).set({ isOpen: false }).where(eq(reports.entryId, id)));
    const kind = entry.postId ? 'reply' : 'post';
    await tx.delete(entries).where(eq(entries.id, id));
    const details = { kind, author: entry.authorId };
    await audit(context, tx, { actorId: context.user.id, action: 'community.removed', subjectId: id, details });
    if (decision === 'suspend') await setSuspended(context, tx, entry.authorId, true);
    await notify(context, tx, entry.authorId, null, {
      subject: `Your ${kind} was removed`,
      paragraphs: [
        `A moderator removed your ${kind} from the Flipwright community, as it broke the posting terms.`,
        ...(decision === 'suspend' ? ['You can no longer post there. The rest of your account works as before.'] : []),
      ],
    });
  });
}

export function liftSuspension(context: UserContext, { id }: { id: string }): Promise<void> {
  return context.db.transaction((tx) => setSuspended(context, tx, id, false));
}
