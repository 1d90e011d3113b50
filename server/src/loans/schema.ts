import { DEFAULT_ASSUMPTIONS, type Worksheet } from '@flipwright/core/deals';
import type {
  Answers,
  Application,
  ApplicationKind,
  ApplicationStatus,
  Condition,
  CreditBand,
  Decline,
  DocumentKind,
  Lender,
  LoanProduct,
  LoanValuation,
  Side,
  TimelineEvent,
} from '@flipwright/core/loans';
import { sql } from 'drizzle-orm';
import { users } from '../accounts/schema';
import { deals } from '../deals/schema';
import {
  boolean,
  check,
  index,
  integer,
  json,
  primaryKey,
  real,
  serialKey,
  table,
  text,
  uniqueIndex,
} from '../infra/database/columns';

const [UNLINK, CASCADE] = [{ onDelete: 'set null' }, { onDelete: 'cascade' }] as const;

export const loanProducts = table('loan_products', {
  id: text().primaryKey(),
  version: integer().notNull(),
  name: text().notNull(),
  maxLtcPct: real().notNull(),
  maxArvPct: real().notNull(),
  ratePct: real().notNull(),
  points: real().notNull(),
  fixedFees: integer().notNull(),
  minFlips: integer().notNull(),
  minCreditBand: text().$type<CreditBand>().notNull(),
  termMonths: integer().notNull(),
  minLoan: integer().notNull(),
  maxLoan: integer(),
  states: json().$type<LoanProduct['states']>().notNull(),
  active: boolean().notNull(),
  isSample: boolean().notNull(),
});

export const lenderDetails = table(
  'lender_details',
  { id: integer().primaryKey(), details: json().$type<Lender>().notNull() },
  () => [check('lender_details_single', sql`id = 1`)],
);

/** Sorts after every real closing date. */
export const NO_CLOSING_DATE = '9999-12-31';

export const applications = table(
  'applications',
  {
    id: text().primaryKey(),
    reference: text().notNull(),
    /** Null once the account is deleted: a submitted application is kept. */
    userId: text().references(() => users.id, UNLINK),
    dealId: text().references(() => deals.id, UNLINK),
    expertId: text().references(() => users.id, UNLINK),
    kind: text().$type<ApplicationKind>().notNull(),
    status: text().$type<ApplicationStatus>().notNull(),
    // Copied from the answers and terms, for lists.
    borrowerName: text().notNull(),
    address: text().notNull(),
    loanAmount: integer(),
    closingDate: text().notNull(),
    buyClosingPct: real().notNull().default(DEFAULT_ASSUMPTIONS.buyClosingPct),
    isSampleHome: boolean().notNull(),
    isSampleProduct: boolean().notNull().default(false),
    borrowerUnread: integer().notNull().default(0),
    staffUnread: integer().notNull().default(0),
    createdAt: text().notNull(),
    submittedAt: text(),
    updatedAt: text().notNull(),
    closedAt: text(),
    answers: json().$type<Answers>().notNull(),
    consent: json().$type<Application['consent']>(),
    pricing: json().$type<Application['pricing']>(),
    decline: json().$type<Decline>(),
    /** The application's words, each after a space. Empty in a draft. */
    searchText: text().notNull().default(''),
    /** Null unless a decision is awaited. */
    decideBy: text(),
  },
  (row) => [
    check(
      'applications_status',
      sql`status in ('draft', 'submitted', 'in_review', 'pre_approved', 'conditionally_approved', 'funded', 'declined', 'withdrawn')`,
    ),
    check('applications_submitted', sql`(status = 'draft') = (submitted_at is null)`),
    check('applications_not_own_file', sql`expert_id <> user_id`),
    check('applications_decline_on_record', sql`status <> 'declined' or decline is not null`),
    check('applications_kept_only_when_closed', sql`user_id is not null or closed_at is not null`),
    index('applications_by_user').on(row.userId),
    index('applications_by_deal').on(row.dealId),
    index('applications_by_closed').on(row.closedAt),
    // These end with all that the queue filters by, so that counting and searching read no row.
    index('queue_by_age').on(row.status, row.submittedAt, row.id, row.userId, row.searchText),
    index('queue_by_closing').on(row.status, row.closingDate, row.id, row.userId, row.searchText),
    index('expert_queue_by_age').on(row.expertId, row.status, row.submittedAt, row.id, row.userId, row.searchText),
    index('expert_queue_by_closing').on(row.expertId, row.status, row.closingDate, row.id, row.userId, row.searchText),
    index('queue_due')
      .on(row.decideBy, row.userId)
      .where(sql`decide_by is not null`),
    index('expert_queue_due')
      .on(row.expertId, row.decideBy, row.userId)
      .where(sql`decide_by is not null`),
    index('queue_unread')
      .on(row.status, row.submittedAt, row.id, row.userId, row.searchText)
      .where(sql`staff_unread > 0`),
    index('expert_queue_unread')
      .on(row.expertId, row.status, row.submittedAt, row.id, row.userId, row.searchText)
      .where(sql`staff_unread > 0`),
  ],
);
export type ApplicationRow = typeof applications.$inferSelect;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- drizzle's builder types cannot be named
const ofApplication = () =>
  text()
    .notNull()
    .references(() => applications.id, CASCADE);

/** The deal as it was submitted. It can be megabytes, so it is kept apart. */
export const applicationSnapshots = table('application_snapshots', {
  applicationId: ofApplication().primaryKey(),
  valuation: json().$type<LoanValuation>().notNull(),
  worksheet: json().$type<Worksheet>().notNull(),
});

/** Finds the few applications with a rare word. */
export const applicationWords = table(
  'application_words',
  { applicationId: ofApplication(), word: text().notNull() },
  (row) => [
    primaryKey({ columns: [row.applicationId, row.word] }),
    index('application_words_by_word').on(row.word, row.applicationId),
  ],
);

export const applicationEvents = table(
  'application_events',
  {
    id: serialKey(),
    applicationId: ofApplication(),
    kind: text().$type<TimelineEvent['kind']>().notNull(),
    status: text().$type<ApplicationStatus>().notNull(),
    personId: text().references(() => users.id, UNLINK),
    at: text().notNull(),
  },
  (row) => [index('events_by_application').on(row.applicationId), index('events_by_person').on(row.personId)],
);

/** Rows are only ever added. They copy what they need of a product, so no price change reaches them. */
export const applicationTerms = table(
  'application_terms',
  {
    applicationId: ofApplication(),
    id: text().notNull(),
    version: integer().notNull(),
    productId: text(),
    productName: text(),
    loanAmount: integer().notNull(),
    ratePct: real().notNull(),
    points: real().notNull(),
    fees: integer().notNull(),
    termMonths: integer().notNull(),
    note: text().notNull(),
    isSample: boolean().notNull(),
    issuedAt: text().notNull(),
    validThrough: text().notNull(),
  },
  (row) => [
    primaryKey({ columns: [row.applicationId, row.id] }),
    uniqueIndex('terms_by_version').on(row.applicationId, row.version),
  ],
);

export const applicationConditions = table(
  'application_conditions',
  {
    applicationId: ofApplication(),
    id: text().notNull(),
    text: text().notNull(),
    documentKind: text().$type<DocumentKind>(),
    state: text().$type<Condition['state']>().notNull(),
    createdAt: text().notNull(),
  },
  (row) => [primaryKey({ columns: [row.applicationId, row.id] })],
);

export const applicationDocuments = table(
  'application_documents',
  {
    applicationId: ofApplication(),
    id: text().notNull(),
    kind: text().$type<DocumentKind>().notNull(),
    fileKey: text().notNull(),
    fileName: text().notNull(),
    contentType: text().notNull(),
    byteCount: integer().notNull(),
    side: text().$type<Side>().notNull(),
    uploadedAt: text().notNull(),
  },
  (row) => [primaryKey({ columns: [row.applicationId, row.id] })],
);

export const applicationMessages = table(
  'application_messages',
  {
    applicationId: ofApplication(),
    id: text().notNull(),
    number: integer().notNull(),
    side: text().$type<Side>().notNull(),
    senderId: text().references(() => users.id, UNLINK),
    body: text().notNull(),
    sentAt: text().notNull(),
  },
  (row) => [
    primaryKey({ columns: [row.applicationId, row.id] }),
    uniqueIndex('messages_by_number').on(row.applicationId, row.number),
    index('messages_by_sender').on(row.senderId),
  ],
);

export const applicationNotes = table(
  'application_notes',
  {
    applicationId: ofApplication(),
    id: text().notNull(),
    authorId: text().references(() => users.id, UNLINK),
    body: text().notNull(),
    writtenAt: text().notNull(),
  },
  (row) => [primaryKey({ columns: [row.applicationId, row.id] }), index('notes_by_author').on(row.authorId)],
);

/** Who was assigned last has the highest turn. A count, as a clock cannot tell simultaneous submits apart. */
export const expertTurns = table('expert_turns', {
  expertId: text()
    .primaryKey()
    .references(() => users.id, CASCADE),
  turn: integer().notNull(),
});
