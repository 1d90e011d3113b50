import { index, integer, json, primaryKey, serialKey, table, text } from './database/columns';

export const secrets = table('secrets', { name: text().primaryKey(), value: text().notNull() });

export const throttles = table(
  'throttles',
  { key: text().primaryKey(), count: integer().notNull(), resetsAt: text().notNull() },
  (row) => [index('throttles_by_reset').on(row.resetsAt)],
);

export const jobs = table(
  'jobs',
  {
    name: text().notNull(),
    key: text().notNull(),
    input: json(),
    dueAt: text().notNull(),
    /** Rises when the job is asked for again, so a request that arrives during a run is not lost. */
    revision: integer().notNull().default(0),
    failures: integer().notNull().default(0),
    leaseId: text(),
    leasedUntil: text(),
  },
  (row) => [primaryKey({ columns: [row.name, row.key] }), index('jobs_by_due').on(row.dueAt)],
);

export const outbox = table(
  'outbox',
  {
    id: text().primaryKey(),
    /** The recipient's account, if there is one. */
    userId: text(),
    recipient: text().notNull(),
    subject: text().notNull(),
    textBody: text().notNull(),
    htmlBody: text().notNull(),
    unsubscribeUrl: text(),
    attempts: integer().notNull().default(0),
    lastError: text(),
    /** Set once the retries have run out. A delivered message is deleted. */
    failedAt: text(),
    createdAt: text().notNull(),
  },
  (row) => [index('outbox_by_user').on(row.userId)],
);

export const auditLog = table(
  'audit_log',
  {
    id: serialKey(),
    /** Null for the server's own acts and the command line. */
    actorId: text(),
    action: text().notNull(),
    subjectId: text(),
    /** Never names, emails or free text: the rows outlive the accounts that they mention. */
    details: json().$type<Record<string, string | number | boolean | null>>().notNull(),
    at: text().notNull(),
  },
  (row) => [index('audit_log_by_subject').on(row.subjectId), index('audit_log_by_action').on(row.action, row.id)],
);
