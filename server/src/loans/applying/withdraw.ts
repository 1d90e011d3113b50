import type { ParsedInputOf } from '@flipwright/core/api/endpoint';
import type * as api from '@flipwright/core/api/loans';
import { canWithdraw, isOpen, type Application } from '@flipwright/core/loans';
import type { Transaction } from '../../infra/database/database';
import { AppError } from '../../infra/errors';
import type { UserContext } from '../../infra/http/route';
import type { Services } from '../../infra/services';
import { asOwner } from '../access';
import { NOTICES, statusNotice, tell } from '../mail';
import { readApplication } from '../read';
import { recordMove } from '../record';
import type { ApplicationRow } from '../schema';

/** A decline that came before stays on record. */
export async function withdraw(services: Services, tx: Transaction, row: ApplicationRow): Promise<ApplicationRow> {
  const withdrawn = await recordMove(services, tx, row, { status: 'withdrawn', actorId: row.userId });
  if (isOpen(row.status)) await tell(services, tx, withdrawn, 'staff', NOTICES.withdrawn);
  return withdrawn;
}

export function withdrawApplication(
  context: UserContext,
  { id }: ParsedInputOf<typeof api.withdrawApplication>,
): Promise<Application> {
  return context.db.transaction(async (tx) => {
    const row = await asOwner(tx, context.user, id);
    if (row.status === 'withdrawn') return readApplication(context, tx, row, 'borrower');
    if (!canWithdraw(row.status)) {
      const why =
        row.status === 'draft'
          ? 'A draft has not been submitted. Delete it instead.'
          : 'This loan has been funded, so it cannot be withdrawn.';
      throw new AppError('conflict', why);
    }
    const withdrawn = await withdraw(context, tx, row);
    await tell(context, tx, withdrawn, 'borrower', statusNotice(withdrawn));
    return readApplication(context, tx, withdrawn, 'borrower');
  });
}
