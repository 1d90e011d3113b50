import { randomUUID } from 'node:crypto';
import type { ParsedInputOf } from '@flipwright/core/api/endpoint';
import type * as api from '@flipwright/core/api/loans';
import { MAX_MESSAGES, type Message, type Side } from '@flipwright/core/loans';
import { formatNumber } from '@flipwright/core/money';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { users } from '../accounts/schema';
import { MINUTE_MS } from '../infra/clock';
import type { Reader } from '../infra/database/database';
import { prepared } from '../infra/database/prepared';
import { AppError } from '../infra/errors';
import type { UserContext } from '../infra/http/route';
import { spend, type RateLimit } from '../infra/throttle';
import { asParticipant, refuseIfClosed } from './access';
import { NOTICES, tell } from './mail';
import { FORMER_STAFF } from './read';
import { updateApplication } from './record';
import { applicationMessages as messages, applications, type ApplicationRow } from './schema';

const MESSAGE_LIMIT: RateLimit = { name: 'send-message', max: 60, windowMs: 10 * MINUTE_MS };

const UNREAD_COLUMNS = { borrower: 'borrowerUnread', staff: 'staffUnread' } as const;
const columns = {
  id: messages.id,
  number: messages.number,
  side: messages.side,
  body: messages.body,
  sentAt: messages.sentAt,
};

const selectAfter = prepared((db: Reader) =>
  db
    .select({ ...columns, senderName: users.name })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(and(eq(messages.applicationId, sql.placeholder('id')), gt(messages.number, sql.placeholder('after'))))
    .orderBy(messages.number),
);

function nameOf({ borrowerName }: ApplicationRow, side: Side, accountName: string | null): string {
  return side === 'borrower' ? borrowerName : (accountName ?? FORMER_STAFF);
}

export async function readMessages(db: Reader, row: ApplicationRow, after = 0): Promise<Message[]> {
  const found = await selectAfter(db, { id: row.id, after });
  return found.map((message) => ({ ...message, senderName: nameOf(row, message.side, message.senderName) }));
}

export function sendMessage(
  context: UserContext,
  { id, body, messageId = randomUUID() }: ParsedInputOf<typeof api.sendMessage>,
): Promise<Message> {
  const { user, clock } = context;
  return context.db.transaction(async (tx) => {
    const { row, side } = await asParticipant(tx, user, id);
    const inThread = eq(messages.applicationId, id);
    const senderName = nameOf(row, side, user.name);
    const [sent] = await tx
      .select(columns)
      .from(messages)
      .where(and(inThread, eq(messages.id, messageId)));
    if (sent?.body === body && sent.side === side) return { ...sent, senderName };
    if (sent) throw new AppError('conflict', 'Another message already has that id.');
    if (row.status === 'draft') throw new AppError('conflict', 'Submit the application to message your expert.');
    refuseIfClosed(row);
    const number = (await tx.$count(messages, inThread)) + 1;
    if (number > MAX_MESSAGES)
      throw new AppError('too_large', `An application can have ${formatNumber(MAX_MESSAGES)} messages.`);
    await spend(context, tx, MESSAGE_LIMIT, user.id);
    const message = { id: messageId, number, side, body, sentAt: clock.now() };
    const otherSide = side === 'borrower' ? 'staff' : 'borrower';
    const unread = UNREAD_COLUMNS[otherSide];
    await updateApplication(context, tx, row, { [unread]: row[unread] + 1 });
    await tx.insert(messages).values({ ...message, applicationId: id, senderId: user.id });
    await tell(context, tx, row, otherSide, NOTICES.newMessage);
    return { ...message, senderName };
  });
}

export function markMessagesRead(
  { db, user }: UserContext,
  { id, through }: ParsedInputOf<typeof api.markMessagesRead>,
): Promise<void> {
  return db.transaction(async (tx) => {
    const { row, side } = await asParticipant(tx, user, id);
    if (side === 'staff' && row.expertId !== null && row.expertId !== user.id) return;
    const isLater = and(eq(messages.applicationId, id), ne(messages.side, side), gt(messages.number, through));
    const [unread, remaining] = [UNREAD_COLUMNS[side], await tx.$count(messages, isLater)];
    // A late request from another device must not bring read messages back.
    if (remaining < row[unread])
      await tx
        .update(applications)
        .set({ [unread]: remaining })
        .where(eq(applications.id, id));
  });
}
