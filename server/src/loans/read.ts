import type { LoanFile } from '@flipwright/core/api/loan-staff';
import {
  loanRatios,
  scenarioOf,
  type Application,
  type ApplicationSummary,
  type Side,
  type Terms,
} from '@flipwright/core/loans';
import { desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { users } from '../accounts/schema';
import type { Reader } from '../infra/database/database';
import { prepared } from '../infra/database/prepared';
import type { Services } from '../infra/services';
import {
  applicationConditions as conditions,
  applicationDocuments as documents,
  applicationEvents as events,
  applicationNotes as notes,
  applications,
  applicationSnapshots as snapshots,
  applicationTerms as terms,
  type ApplicationRow,
} from './schema';
import { summaryColumns, summaryOf } from './summary';

export const FORMER_STAFF = 'Former staff';

const ID = sql.placeholder('id');
const { applicationId: termsOwner, ...termsColumns } = getTableColumns(terms);
const { applicationId: conditionOwner, ...conditionColumns } = getTableColumns(conditions);
const { applicationId: documentOwner, fileKey, ...documentColumns } = getTableColumns(documents);
export { documentColumns };

const selectPerson = prepared((db: Reader) =>
  db.select({ name: users.name, email: users.email, phone: users.phone }).from(users).where(eq(users.id, ID)),
);
const selectTimeline = prepared((db: Reader) =>
  db
    .select({ id: events.id, kind: events.kind, status: events.status, personName: users.name, at: events.at })
    .from(events)
    .leftJoin(users, eq(users.id, events.personId))
    .where(eq(events.applicationId, ID))
    .orderBy(events.id),
);
const selectTerms = prepared((db: Reader) =>
  db.select(termsColumns).from(terms).where(eq(termsOwner, ID)).orderBy(desc(terms.version)),
);
const selectConditions = prepared((db: Reader) =>
  db
    .select(conditionColumns)
    .from(conditions)
    .where(eq(conditionOwner, ID))
    .orderBy(conditions.createdAt, conditions.id),
);
const selectDocuments = prepared((db: Reader) =>
  db.select(documentColumns).from(documents).where(eq(documentOwner, ID)).orderBy(documents.uploadedAt, documents.id),
);
const selectNotes = prepared((db: Reader) =>
  db
    .select({ id: notes.id, authorName: users.name, body: notes.body, writtenAt: notes.writtenAt })
    .from(notes)
    .leftJoin(users, eq(users.id, notes.authorId))
    .where(eq(notes.applicationId, ID))
    .orderBy(desc(notes.writtenAt), notes.id),
);
const selectValuation = prepared((db: Reader) =>
  db.select({ valuation: snapshots.valuation }).from(snapshots).where(eq(snapshots.applicationId, ID)),
);
const selectOwn = prepared((db: Reader) =>
  db
    .select(summaryColumns)
    .from(applications)
    .leftJoin(users, eq(users.id, applications.expertId))
    .where(eq(applications.userId, ID))
    .orderBy(desc(applications.updatedAt), applications.id),
);

async function readPerson(db: Reader, id: string | null): Promise<Application['expert']> {
  return id === null ? null : ((await selectPerson(db, { id }))[0] ?? null);
}

export async function listOwnApplications(db: Reader, userId: string): Promise<ApplicationSummary[]> {
  return (await selectOwn(db, { id: userId })).map((row) => summaryOf(row, 'borrower'));
}

/** Newest first. */
export async function readTerms({ clock }: Services, db: Reader, id: string): Promise<Terms[]> {
  return (await selectTerms(db, { id })).map((row) => ({ ...row, isExpired: row.validThrough < clock.today() }));
}

export async function readApplication(
  services: Services,
  db: Reader,
  row: ApplicationRow,
  side: Side,
): Promise<Application> {
  const { id, answers, buyClosingPct, consent, pricing, decline } = row;
  const expert = await readPerson(db, row.expertId);
  return {
    ...summaryOf({ ...row, expertName: expert?.name ?? null }, side),
    answers,
    buyClosingPct,
    consent,
    pricing,
    decline,
    expert,
    timeline: await selectTimeline(db, { id }),
    terms: await readTerms(services, db, id),
    conditions: await selectConditions(db, { id }),
    documents: await selectDocuments(db, { id }),
  };
}

export async function readLoanFile(services: Services, db: Reader, row: ApplicationRow): Promise<LoanFile> {
  const { id, loanAmount } = row;
  const figures = scenarioOf(row.answers);
  return {
    ...(await readApplication(services, db, row, 'staff')),
    borrowerEmail: (await readPerson(db, row.userId))?.email ?? null,
    ratios: figures && loanAmount !== null ? loanRatios(loanAmount, figures) : null,
    valuation: (await selectValuation(db, { id }))[0]?.valuation ?? null,
    notes: (await selectNotes(db, { id })).map((note) => ({ ...note, authorName: note.authorName ?? FORMER_STAFF })),
  };
}
