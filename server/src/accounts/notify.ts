import type { NotificationTopic } from '@flipwright/core/accounts';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../infra/database/database';
import { prepared } from '../infra/database/prepared';
import type { Letter } from '../infra/mail/letter';
import { queueMail } from '../infra/mail/outbox';
import type { Services } from '../infra/services';
import { users } from './schema';

const { email, emailConfirmed, isActive, mutedTopics } = users;
const selectRecipient = prepared((tx: Transaction) =>
  tx
    .select({ email, emailConfirmed, isActive, mutedTopics })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId'))),
);

/**
 * Emails a user whose address is confirmed and who has not muted the topic, and says whether it did.
 * A null topic cannot be muted.
 */
export async function notify(
  services: Services,
  tx: Transaction,
  userId: string,
  topic: NotificationTopic | null,
  letter: Letter,
): Promise<boolean> {
  const [user] = await selectRecipient(tx, { userId });
  if (!user?.emailConfirmed || !user.isActive || (topic && user.mutedTopics.includes(topic))) return false;
  await queueMail(services, tx, { userId, email: user.email }, letter);
  return Boolean(services.settings.SMTP_URL);
}
