import type { NotificationTopic } from '@flipwright/core/accounts';
import { formatDate, type CalendarDate } from '@flipwright/core/calendar';
import { DECISION_DAYS, STATUS_LABELS, VALUATION_RIGHT, type Side } from '@flipwright/core/loans';
import { formatCount } from '@flipwright/core/money';
import { notify } from '../accounts/notify';
import { activeAdminIds } from '../accounts/users';
import type { Transaction } from '../infra/database/database';
import type { Services } from '../infra/services';
import { publicLink } from '../infra/settings';
import type { ApplicationRow } from './schema';

/** It names an application by its reference alone: never a message's text, an amount or a home. */
interface Notice {
  subject: string;
  paragraphs: string[];
  /** Null for a notice that the law requires, which cannot be muted. */
  topic: NotificationTopic | null;
}

async function recipients(tx: Transaction, { userId, expertId }: ApplicationRow, side: Side): Promise<string[]> {
  if (side === 'borrower') return userId ? [userId] : [];
  if (expertId) return [expertId];
  return (await activeAdminIds(tx)).filter((id) => id !== userId);
}

/** The staff's side is the assigned expert, or the admins while there is none. */
export async function tell(
  services: Services,
  tx: Transaction,
  row: ApplicationRow,
  side: Side,
  { subject, paragraphs, topic }: Notice,
): Promise<void> {
  const path = side === 'borrower' ? `/application/${row.id}` : `/staff/queue?id=${row.id}`;
  const action = { label: 'Open the application', url: publicLink(services.settings, path) };
  const letter = { subject: `${subject} (${row.reference})`, paragraphs, action };
  for (const userId of await recipients(tx, row, side)) await notify(services, tx, userId, topic, letter);
}

/** For news of several applications at once. `filter` is the queue's query string. */
export async function tellOfQueue(
  services: Services,
  tx: Transaction,
  userId: string,
  { topic, ...letter }: Notice,
  filter = '',
): Promise<void> {
  const action = { label: 'Open the queue', url: publicLink(services.settings, `/staff/queue${filter}`) };
  await notify(services, tx, userId, topic, { ...letter, action });
}

const update = (subject: string, ...paragraphs: string[]): Notice => ({ subject, paragraphs, topic: 'loanStatus' });

export function receiptNotice({ status }: ApplicationRow): Notice {
  const next = status === 'submitted' ? 'A lending expert will be assigned to it.' : 'It is now in review.';
  const paragraphs = [`We have your application. ${next}`, `${VALUATION_RIGHT} You can download it in the app.`];
  return { subject: 'We have your application', paragraphs, topic: null };
}

export function statusNotice({ status }: ApplicationRow): Notice {
  if (status === 'declined') {
    const paragraphs = [
      'A decision has been made. Sign in to read the notice, and to get the valuation that was used.',
    ];
    return { subject: 'A decision on your application', paragraphs, topic: null };
  }
  const label = STATUS_LABELS[status].toLowerCase();
  return update(`Your application is ${label}`, `Your application is now ${label}. Sign in to see the details.`);
}

export function manyAssignedNotice(count: number): Notice {
  return update(`${count} applications were assigned to you`, 'They are waiting in your queue.');
}

export function decisionsDueNotice(count: number, earliest: CalendarDate): Notice {
  const paragraphs = [
    `An applicant must hear of a decision within ${DECISION_DAYS} days. The earliest deadline is ${formatDate(earliest)}.`,
  ];
  return { subject: `A decision is due on ${formatCount(count, 'application')}`, paragraphs, topic: null };
}

export const NOTICES = {
  newExpert: update('You have a new lending expert', 'Someone new is looking after your application.'),
  newTerms: update('You have new terms', 'Your lending expert has issued new terms. Sign in to read them.'),
  newCondition: update('Your application needs something', 'Sign in to see what your lending expert has asked for.'),
  assigned: update('An application was assigned to you', 'It is waiting in your queue.'),
  withdrawn: update('An application was withdrawn', 'The borrower has withdrawn it.'),
  unassigned: {
    ...update(
      'An application is waiting for an expert',
      'No active expert can take it. Invite one, or take it yourself.',
    ),
    topic: null,
  },
  newMessage: { ...update('You have a new message', 'Sign in to read it and to reply.'), topic: 'messages' },
} satisfies Record<string, Notice>;
