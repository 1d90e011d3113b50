import type { Database, Transaction } from '../infra/database/database';
import { asAppError } from '../infra/errors';

const lastInLine = new WeakMap<Database, Promise<void>>();

/**
 * Any two submits conflict, as each reads the workloads that the other changes, and PostgreSQL would undo and rerun them
 * over and over. So a server sends its own one at a time. A busy database turns the whole line away at once.
 */
export function transactInTurn<T>(db: Database, work: (tx: Transaction) => Promise<T>): Promise<T> {
  const result = (lastInLine.get(db) ?? Promise.resolve()).then(() => db.transaction(work));
  const turn = result.then(
    () => undefined,
    (error: unknown) => {
      if (asAppError(error).code !== 'busy') return;
      lastInLine.delete(db);
      throw error;
    },
  );
  lastInLine.set(db, turn);
  // Nobody may be waiting behind this turn to hear of its failure.
  turn.catch(() => undefined);
  return result;
}
