import type { ApplicationSummary, Side } from '@flipwright/core/loans';
import { getTableColumns } from 'drizzle-orm';
import { users } from '../accounts/schema';
import { applications, NO_CLOSING_DATE, type ApplicationRow } from './schema';

const { answers, consent, pricing, decline, searchText, ...lightColumns } = getTableColumns(applications);

/** Needs a left join of `users` on the expert. */
export const summaryColumns = { ...lightColumns, expertName: users.name };
type SummaryRow = Pick<ApplicationRow, keyof typeof lightColumns> & { expertName: string | null };

export function summaryOf(row: SummaryRow, side: Side): ApplicationSummary {
  return {
    id: row.id,
    reference: row.reference,
    kind: row.kind,
    status: row.status,
    dealId: row.dealId,
    borrowerName: row.borrowerName,
    address: row.address,
    loanAmount: row.loanAmount,
    closingDate: row.closingDate === NO_CLOSING_DATE ? null : row.closingDate,
    decideBy: row.decideBy,
    isSample: row.isSampleHome || row.isSampleProduct,
    expertId: row.expertId,
    expertName: row.expertName,
    unread: side === 'borrower' ? row.borrowerUnread : row.staffUnread,
    submittedAt: row.submittedAt,
    updatedAt: row.updatedAt,
    closedAt: row.closedAt,
  };
}
