import type { Device } from '@flipwright/core/accounts';
import { and, desc, eq, gt } from 'drizzle-orm';
import { found } from '../infra/errors';
import type { SignedInContext } from '../infra/http/route';
import type { Services } from '../infra/services';
import { sessions } from './schema';
import { endSessions, SESSION_IDLE_MS } from './sessions';

/** The current one first, then the most recently used. */
export async function devicesOf({ db, clock }: Services, userId: string, currentSessionId?: string): Promise<Device[]> {
  const rows = await db.read
    .select({
      id: sessions.id,
      name: sessions.deviceName,
      signedInAt: sessions.createdAt,
      lastSeenAt: sessions.lastSeenAt,
    })
    .from(sessions)
    .where(and(eq(sessions.userId, userId), gt(sessions.lastSeenAt, clock.after(-SESSION_IDLE_MS))))
    .orderBy(desc(eq(sessions.id, currentSessionId ?? '')), desc(sessions.lastSeenAt));
  return rows.map((row) => ({ ...row, isCurrent: row.id === currentSessionId }));
}

export async function signOutDevice({ db, user }: SignedInContext, { id }: { id: string }): Promise<void> {
  const [ended] = await db.transaction(async (tx) =>
    tx
      .delete(sessions)
      .where(and(eq(sessions.id, id), eq(sessions.userId, user.id)))
      .returning({ id: sessions.id }),
  );
  found(ended, 'device');
}

export function signOutOtherDevices({ db, user, sessionId }: SignedInContext): Promise<void> {
  return db.transaction((tx) => endSessions(tx, user.id, sessionId));
}

export async function signOut({ db, sessionId }: SignedInContext): Promise<void> {
  await db.transaction(async (tx) => void (await tx.delete(sessions).where(eq(sessions.id, sessionId))));
}
