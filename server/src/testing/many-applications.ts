import { addDays } from '@flipwright/core/calendar';
import { BLANK_ANSWERS, decisionDeadline, SUBMITTED_STATUSES } from '@flipwright/core/loans';
import { HOUR_MS } from '../infra/clock';
import type { Services } from '../infra/services';
import { answerColumns } from '../loans/applying/drafts';
import { applications, applicationWords } from '../loans/schema';
import { searchRowsOf, searchTextOf } from '../loans/review/search';
import { INVENTED_LENDER, inventedAnswers } from './loans';

const NAMES = ['Ana Reyes', "Tom O'Neil", 'José Núñez', 'Mei Chen', 'Sam Okafor'];
const STREETS = ['Larkspur Way', 'Quillon St', 'Ledger Row'];
const BATCH = 250;

function inventedRow(index: number, userId: string, expertIds: string[]) {
  const status = SUBMITTED_STATUSES[index % SUBMITTED_STATUSES.length]!;
  // In pairs, so that paging meets ties.
  const at = new Date(Date.UTC(2024, 0, 1) + (index >> 1) * HOUR_MS).toISOString();
  const answers = inventedAnswers({
    name: NAMES[index % NAMES.length],
    flipsCompleted: index % 4,
    address: `${1000 + index} ${STREETS[index % STREETS.length]}, Mesa AZ`,
    closingDate: index % 11 === 0 ? null : addDays('2027-01-01', (index * 37) % 90),
  });
  const columns = { ...answerColumns({ ...BLANK_ANSWERS, ...answers }), reference: `R${index}` };
  return {
    ...columns,
    searchText: searchTextOf(columns),
    id: `invented-${index}`,
    userId,
    expertId: status === 'submitted' ? null : expertIds[index % expertIds.length],
    kind: 'full' as const,
    status,
    isSampleHome: false,
    staffUnread: index % 13 === 0 ? 1 : 0,
    decline:
      status === 'declined'
        ? { reasons: ['The application is incomplete'], lender: INVENTED_LENDER, declinedAt: at }
        : null,
    decideBy: decisionDeadline(status, null, at.slice(0, 10)),
    createdAt: at,
    submittedAt: at,
    updatedAt: at,
  };
}

/** Fills the queue straight through the database, with every status in turn. */
export async function addManyApplications({ db }: Services, count: number, userId: string, expertIds: string[]) {
  const rows = Array.from({ length: count }, (_, index) => inventedRow(index, userId, expertIds));
  for (let start = 0; start < count; start += BATCH) {
    const batch = rows.slice(start, start + BATCH);
    await db.transaction(async (tx) => {
      await tx.insert(applications).values(batch);
      await tx.insert(applicationWords).values(batch.flatMap(searchRowsOf));
    });
  }
  return rows;
}
