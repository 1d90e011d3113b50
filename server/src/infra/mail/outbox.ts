import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { MINUTE_MS } from '../clock';
import type { Transaction } from '../database/database';
import { prepared } from '../database/prepared';
import type { Job } from '../jobs/job';
import { outlastOutage } from '../jobs/outlast-outage';
import { enqueue } from '../jobs/queue';
import { outbox } from '../schema';
import type { Services } from '../services';
import { letterAsHtml, letterAsText, type Letter } from './letter';

const MAIL_RETRY_DELAYS_MS = [MINUTE_MS, 10 * MINUTE_MS, 60 * MINUTE_MS];

async function deliver({ db, mailer, settings, clock }: Services, id: string, signal?: AbortSignal): Promise<void> {
  const [mail] = await db.read.select().from(outbox).where(eq(outbox.id, id));
  if (!mail) return;
  try {
    if (!mailer) throw new Error('SMTP_URL is not set');
    await mailer.send({
      // The same on every try, so an inbox can drop a copy that was sent just before a crash.
      messageId: `<${id}@flipwright>`,
      from: settings.MAIL_FROM,
      to: { name: '', address: mail.recipient },
      subject: mail.subject,
      text: mail.textBody,
      html: mail.htmlBody,
      headers: mail.unsubscribeUrl
        ? {
            'List-Unsubscribe': { prepared: true, value: `<${mail.unsubscribeUrl}>` },
            'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
          }
        : {},
    });
  } catch (error) {
    const attempts = mail.attempts + 1;
    const failedAt = attempts > MAIL_RETRY_DELAYS_MS.length ? clock.now() : null;
    const lastError = (error as Error).message;
    await db.transaction(async (tx) =>
      tx.update(outbox).set({ attempts, failedAt, lastError }).where(eq(outbox.id, id)),
    );
    // Without its code, or a relay's timeout would pass for an outage of the database and use up no retry.
    throw new Error(`Mail was not sent: ${lastError}`);
  }
  await outlastOutage(() => db.transaction(async (tx) => tx.delete(outbox).where(eq(outbox.id, id))), signal);
}

export const deliverMailJob: Job<string> = { name: 'deliver-mail', run: deliver, retryDelaysMs: MAIL_RETRY_DELAYS_MS };

interface Recipient {
  userId: string | null;
  email: string;
}

const given = sql.placeholder;
const insertMail = prepared((tx: Transaction) =>
  tx.insert(outbox).values({
    id: given('id'),
    userId: given('userId'),
    recipient: given('recipient'),
    subject: given('subject'),
    textBody: given('textBody'),
    htmlBody: given('htmlBody'),
    unsubscribeUrl: given('unsubscribeUrl'),
    createdAt: given('createdAt'),
  }),
);

/** Sent only if the transaction commits. With no mail relay nothing is queued. */
export async function queueMail(services: Services, tx: Transaction, to: Recipient, letter: Letter): Promise<void> {
  // A worker thread has the settings of its parent, but not a mailer that was passed in.
  if (!services.settings.SMTP_URL) return;
  const id = randomUUID();
  await insertMail(tx, {
    id,
    userId: to.userId,
    recipient: to.email,
    subject: letter.subject,
    textBody: letterAsText(letter),
    htmlBody: await letterAsHtml(letter),
    unsubscribeUrl: letter.unsubscribeUrl ?? null,
    createdAt: services.clock.now(),
  });
  await enqueue(services, tx, deliverMailJob, { key: id, input: id });
}
