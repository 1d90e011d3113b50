import type { Transaction } from './database/database';
import { auditLog } from './schema';
import type { Services } from './services';

type AuditEntry = Omit<typeof auditLog.$inferSelect, 'id' | 'at'>;

export async function audit({ clock }: Services, tx: Transaction, entry: AuditEntry): Promise<void> {
  await tx.insert(auditLog).values({ ...entry, at: clock.now() });
}
