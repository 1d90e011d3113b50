import type { ParsedInputOf } from '@flipwright/core/api/endpoint';
import type * as api from '@flipwright/core/api/loan-staff';
import { AppError, invalidField } from '../../infra/errors';
import type { UserContext } from '../../infra/http/route';
import { asStaff, refuseIfClosed } from '../access';
import { manyAssignedNotice, NOTICES, tell, tellOfQueue } from '../mail';
import type { ApplicationRow } from '../schema';
import { nextExpert, readWorkloads, reassign, type Workload } from './assign';

function chosenPerson(staff: Workload[], personId: string, row: ApplicationRow): Workload {
  const person = staff.find(({ id }) => id === personId);
  if (!person) throw invalidField('expertId', 'Choose an active expert or admin.');
  if (personId === row.userId)
    throw invalidField('expertId', `${row.reference} is their own application, so someone else must handle it.`);
  return person;
}

export function assignApplications(
  context: UserContext,
  { ids, expertId }: ParsedInputOf<typeof api.assignApplications>,
): Promise<void> {
  const { db, user } = context;
  return db.transaction(async (tx) => {
    const rows: ApplicationRow[] = [];
    for (const id of new Set(ids)) rows.push(await asStaff(tx, user, id));
    const staff = await readWorkloads(tx);
    const others = staff.filter(({ id }) => rows.every((row) => row.expertId !== id));
    const received = new Map<string, ApplicationRow[]>();
    for (const row of rows) {
      const person = expertId === null ? nextExpert(others, row) : chosenPerson(staff, expertId, row);
      if (!person) throw new AppError('conflict', `No other expert can take ${row.reference}. Choose someone by name.`);
      if (person.id === row.expertId) continue;
      refuseIfClosed(row);
      received.set(person.id, [...(received.get(person.id) ?? []), await reassign(context, tx, row, person, user.id)]);
    }
    received.delete(user.id);
    for (const [personId, [first, ...rest]] of received) {
      if (first && rest.length === 0) await tell(context, tx, first, 'staff', NOTICES.assigned);
      else await tellOfQueue(context, tx, personId, manyAssignedNotice(rest.length + 1));
    }
  });
}
